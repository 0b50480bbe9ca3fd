import {NativeModules} from 'react-native';

// The real library runs over this fake of its native module.
const credentialsByService = new Map();
NativeModules.RNKeychainManager = {
  getGenericPasswordForOptions: async ({service}) =>
    credentialsByService.get(service) ?? false,
  async setGenericPasswordForOptions(options, username, password) {
    credentialsByService.set(options.service, {username, password, options});
  },
};
const {secureStorage} = require('./secureStorage');

beforeEach(() => credentialsByService.clear());

test('reads a missing item as null', async () => {
  expect(await secureStorage.getItem('entitlement')).toBeNull();
});

test('keeps one value per key', async () => {
  await secureStorage.setItem('first', 'a');
  await secureStorage.setItem('second', 'b');
  expect(await secureStorage.getItem('first')).toBe('a');
});

test('writes items that need no biometrics and stay on the device', async () => {
  await secureStorage.setItem('entitlement', '{}');
  const [{options}] = credentialsByService.values();
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
