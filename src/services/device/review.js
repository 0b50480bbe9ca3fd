import {AppState} from 'react-native';
import InAppReview from 'react-native-in-app-review';

// An iOS app is 'inactive' early in its launch, and the library then finds no scene to present in.
function waitUntilActive() {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/** @type {import('../serviceTypes').Review} */
export const review = {
  async requestReview() {
    if (AppState.currentState !== 'active') {
      await waitUntilActive();
    }
    try {
      await InAppReview.RequestInAppReview();
    } catch {
      // It throws or rejects without Play services. There is no fallback.
    }
  },
};
