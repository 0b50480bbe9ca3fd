import InAppReview from 'react-native-in-app-review';

/** @type {import('../serviceTypes').Review} */
export const review = {
  async requestReview() {
    try {
      await InAppReview.RequestInAppReview();
    } catch {
      // It throws or rejects without Play services or an active scene. There is no fallback.
    }
  },
};
