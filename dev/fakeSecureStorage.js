/**
 * @returns {import('../src/services/serviceTypes').SecureStorage} In memory, with its `values` and
 *   the writable fault setting `isLocked`.
 */
export function createFakeSecureStorage() {
  function assertUnlocked() {
    if (secureStorage.isLocked) {
      throw new Error('The keychain is locked');
    }
  }

  const secureStorage = {
    values: new Map(),
    isLocked: false,

    async getItem(key) {
      assertUnlocked();
      return secureStorage.values.get(key) ?? null;
    },
    async setItem(key, value) {
      assertUnlocked();
      secureStorage.values.set(key, value);
    },
  };
  return secureStorage;
}
