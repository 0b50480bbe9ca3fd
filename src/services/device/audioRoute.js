import {Platform} from 'react-native';
import {AudioManager} from 'react-native-audio-api';

const POLL_INTERVAL_MS = 1000;

// iOS also reports the app's own session changes, with other reasons.
const HARDWARE_CHANGE_REASONS = [
  'NewDeviceAvailable',
  'OldDeviceUnavailable',
  'NoSuitableRouteForCategory',
];

// An Android device, such as a watch, that carries only calls and never the app's audio.
const CALL_ONLY_CATEGORY = 'Bluetooth SCO';

// Matches iOS port types and Android device categories, in order of priority. Android's "Other (n)"
// is an AudioDeviceInfo type: 11, 12 and 22 are USB, 23 a hearing aid, 26 and 27 Bluetooth LE.
const ROUTE_PATTERNS = [
  ['bluetooth', /^Bluetooth( A2DP|A2DPOutput|LE|HFP)$|^Other \((23|26|27)\)$/],
  ['wired', /^(Headphones|Wired Head(set|phones))$/],
  ['unknown', /^(USBAudio|LineOut|AirPlay|CarAudio|Other \((11|12|22)\))$/],
];

/**
 * @param {{category: string}[]} outputDevices
 * @returns {import('../serviceTypes').OutputRoute}
 */
export function classifyOutputRoute(outputDevices) {
  const [route] = ROUTE_PATTERNS.find(([, pattern]) =>
    outputDevices.some(({category}) => pattern.test(category)),
  ) ?? ['speaker'];
  return route;
}

function pollDevices(onChange) {
  let previousIds = null;
  let isSubscribed = true;
  async function compareDevices() {
    const {availableInputs, availableOutputs} =
      await AudioManager.getDevicesInfo();
    const ids = [...availableInputs, ...availableOutputs]
      .filter(({category}) => category !== CALL_ONLY_CATEGORY)
      .map(({id}) => id)
      .sort()
      .join();
    if (isSubscribed && previousIds !== null && ids !== previousIds) {
      onChange();
    }
    previousIds = ids;
  }
  compareDevices();
  const intervalId = setInterval(compareDevices, POLL_INTERVAL_MS);
  return () => {
    isSubscribed = false;
    clearInterval(intervalId);
  };
}

/** Calls `onChange` when an audio device is attached or removed. Returns the unsubscribe function. */
export function subscribeToRouteChanges(onChange) {
  // Android never emits 'routeChange'.
  if (Platform.OS === 'android') {
    return pollDevices(onChange);
  }
  const subscription = AudioManager.addSystemEventListener(
    'routeChange',
    ({reason}) => HARDWARE_CHANGE_REASONS.includes(reason) && onChange(),
  );
  return () => subscription.remove();
}
