import {createFakeBilling} from '../fakeBilling';

const ACCOUNT_KEY = 'storeAccount';

/** The fake store, with its subscription kept across reloads as a store account keeps it. */
export async function createPreviewBilling(secureStorage) {
  const billing = createFakeBilling();
  billing.setSubscription(JSON.parse(await secureStorage.getItem(ACCOUNT_KEY)));
  billing.subscribe(subscription =>
    secureStorage.setItem(ACCOUNT_KEY, JSON.stringify(subscription)),
  );
  return billing;
}
