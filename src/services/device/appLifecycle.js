import {AppState} from 'react-native';

// iOS reports 'inactive' under a system dialog, where the app is still visible.
const isForegroundState = state => state !== 'background';

/** @type {import('../serviceTypes').AppLifecycle} */
export const appLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(isForegroundState(state));
      }
    });
    return () => subscription.remove();
  },
};
