// A fake of react-native-permissions 5. Tests control it through `fakePermissionSystem`.
import {Platform} from 'react-native';

export const RESULTS = {
  UNAVAILABLE: 'unavailable',
  BLOCKED: 'blocked',
  DENIED: 'denied',
  GRANTED: 'granted',
};

export const PERMISSIONS = {
  IOS: {MICROPHONE: 'ios.permission.MICROPHONE'},
  ANDROID: {RECORD_AUDIO: 'android.permission.RECORD_AUDIO'},
};

export const fakePermissionSystem = {
  isUserAllowing: true,
  openedSettingsPages: [],
};

// iOS shows its dialog once, and Android twice.
let remainingDialogCount = Platform.OS === 'ios' ? 1 : 2;
let isGranted = false;

function getResult(permission) {
  if (!permission.startsWith(Platform.OS)) {
    return RESULTS.UNAVAILABLE;
  }
  if (isGranted) {
    return RESULTS.GRANTED;
  }
  return remainingDialogCount > 0 ? RESULTS.DENIED : RESULTS.BLOCKED;
}

export async function check(permission) {
  const result = getResult(permission);
  // Android's check never reports BLOCKED.
  return Platform.OS === 'android' && result === RESULTS.BLOCKED
    ? RESULTS.DENIED
    : result;
}

export async function request(permission) {
  if (getResult(permission) === RESULTS.DENIED) {
    remainingDialogCount -= 1;
    isGranted = fakePermissionSystem.isUserAllowing;
  }
  return getResult(permission);
}

export async function openSettings(page = 'application') {
  fakePermissionSystem.openedSettingsPages.push(page);
}
