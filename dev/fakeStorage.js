// Android stores a larger value but cannot read it back.
const MAX_READABLE_LENGTH = 2_000_000;

/**
 * @returns {import('../src/services/serviceTypes').KeyValueStorage} In memory, with its `values` and
 *   the writable fault settings `failsToRead`, `failsToWrite` and `readDelayMs`.
 */
export function createFakeStorage() {
  const values = new Map();

  function readValue(key) {
    const value = values.get(key) ?? null;
    if (storage.failsToRead || value?.length > MAX_READABLE_LENGTH) {
      throw new Error(`Cannot read ${key}`);
    }
    return value;
  }

  function assertWritable() {
    if (storage.failsToWrite) {
      throw new Error('database or disk is full');
    }
  }

  const storage = {
    values,
    failsToRead: false,
    failsToWrite: false,
    readDelayMs: 0,

    async getMany(keys) {
      if (storage.readDelayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, storage.readDelayMs));
      }
      return Object.fromEntries(keys.map(key => [key, readValue(key)]));
    },
    async setMany(entries) {
      assertWritable();
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      assertWritable();
      keys.forEach(key => values.delete(key));
    },
  };
  return storage;
}
