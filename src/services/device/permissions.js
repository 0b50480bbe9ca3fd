import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const MICROPHONE = Platform.select({
  ios: PERMISSIONS.IOS.MICROPHONE,
  android: PERMISSIONS.ANDROID.RECORD_AUDIO,
});

function convertResult(result) {
  if (result === RESULTS.GRANTED) {
    return 'granted';
  }
  return result === RESULTS.DENIED ? 'requestable' : 'blocked';
}

/** @type {import('../serviceTypes').Permissions} */
export const permissions = {
  checkMicrophone: async () => convertResult(await check(MICROPHONE)),
  requestMicrophone: async () => convertResult(await request(MICROPHONE)),
  openSettings: () => openSettings('application'),
};
