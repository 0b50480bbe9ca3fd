import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const getServiceName = key => `com.pitchline.app.${key}`;

/** @type {import('../serviceTypes').SecureStorage} */
export const secureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({
      service: getServiceName(key),
    });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // The other storage types ask for biometrics.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
};
