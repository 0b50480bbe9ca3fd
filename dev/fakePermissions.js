/**
 * @returns {import('../src/services/serviceTypes').Permissions} With the writable `microphone` status,
 *   the `answer` that a request receives, and `openSettingsCount`.
 */
export function createFakePermissions() {
  const permissions = {
    microphone: 'granted',
    answer: 'granted',
    openSettingsCount: 0,

    checkMicrophone: async () => permissions.microphone,
    async requestMicrophone() {
      if (permissions.microphone === 'requestable') {
        permissions.microphone = permissions.answer;
      }
      return permissions.microphone;
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}
