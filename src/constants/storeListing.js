// Everything that identifies the app to the stores and to its users. Set before a release.
import packageJson from '../../package.json';

const APPLICATION_ID = 'com.pitchline.app';
// Assigned by App Store Connect when the app is created.
const APP_STORE_ID = '0000000000';

export const APP_VERSION = packageJson.version;
export const FEEDBACK_ADDRESS = 'feedback@pitchline.example';

/** The auto-renewing yearly subscription. It has the same id in both stores. */
export const YEARLY_PRODUCT_ID = 'pitchline_premium_yearly';

/** Keyed by `storeId` of the billing adapter. */
export const STORE_LISTINGS = {
  appStore: {
    name: 'the App Store',
    pageUrl: `https://apps.apple.com/app/id${APP_STORE_ID}`,
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  googlePlay: {
    name: 'Google Play',
    pageUrl: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
    subscriptionsUrl: `https://play.google.com/store/account/subscriptions?sku=${YEARLY_PRODUCT_ID}&package=${APPLICATION_ID}`,
  },
};
