import {addHours, addYears} from 'date-fns';
import {createObservable} from '../src/services/async/createObservable';

const TRIAL_DAYS = 3;
const SLOW_DELAY_MS = 15_000;

export const BILLING_MODES = [
  'normal',
  'slow',
  'offline',
  'refuse',
  'pending',
  'cancel',
];

/**
 * Returns the record of a subscription that starts now.
 * @param {'none' | 'trial' | 'active' | 'expired' | 'refunded'} status
 * @returns {import('../src/domain/entitlement/entitlementRules').StorePurchase | null}
 */
export function createSubscription(status) {
  const nowMs = Date.now();
  const expiryByStatus = {
    trial: addHours(nowMs, 24 * TRIAL_DAYS),
    active: addYears(nowMs, 1),
    expired: new Date(nowMs),
    refunded: addYears(nowMs, 1),
  };
  return status === 'none'
    ? null
    : {
        purchasedAtMs: nowMs,
        expiresAtMs: expiryByStatus[status].getTime(),
        isTrial: status === 'trial',
        isRevoked: status === 'refunded',
      };
}

/**
 * An in-memory store. Its subscription expires and does not renew.
 * @param {{isSubscribed?: boolean, mode?: string, storeId?: 'appStore' | 'googlePlay'}} [options]
 * @returns {import('../src/services/serviceTypes').StoreBilling} With the writable `mode` (one of
 *   BILLING_MODES), `setSubscription`, which takes a result of `createSubscription`, and
 *   `approvePurchase`, which completes a pending purchase.
 */
export function createFakeBilling({
  isSubscribed = false,
  mode = 'normal',
  storeId = 'appStore',
} = {}) {
  const subscription = createObservable(
    createSubscription(isSubscribed ? 'active' : 'none'),
  );
  const isTrialEligible = () => subscription.get() === null;

  async function delayIfSlow() {
    if (billing.mode === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    }
  }

  async function connect() {
    await delayIfSlow();
    if (billing.mode === 'offline') {
      throw new Error('The store is unreachable');
    }
  }

  function listPurchase() {
    const purchase = subscription.get();
    if (!purchase || purchase.expiresAtMs <= Date.now()) {
      return null;
    }
    if (storeId === 'appStore') {
      return purchase;
    }
    return purchase.isRevoked
      ? null
      : {...purchase, expiresAtMs: null, isTrial: null};
  }

  const billing = {
    storeId,
    mode,
    setSubscription: subscription.set,
    approvePurchase: () =>
      subscription.set(
        createSubscription(isTrialEligible() ? 'trial' : 'active'),
      ),

    async getOffer() {
      await connect();
      return {
        displayPrice: '$19.99',
        trialDays: isTrialEligible() ? TRIAL_DAYS : 0,
      };
    },
    async getPurchase() {
      await delayIfSlow();
      // An offline store can answer "no purchases" without an error.
      return billing.mode === 'offline' ? null : listPurchase();
    },
    async purchase() {
      await connect();
      if (billing.mode === 'refuse') {
        throw new Error('The payment was declined');
      }
      if (billing.mode === 'cancel') {
        return {outcome: 'cancelled', purchase: null};
      }
      if (billing.mode === 'pending') {
        return {outcome: 'pending', purchase: null};
      }
      if (listPurchase()?.isRevoked === false) {
        return {outcome: 'alreadyOwned', purchase: null};
      }
      billing.approvePurchase();
      return {outcome: 'purchased', purchase: listPurchase()};
    },
    syncPurchases: connect,
    subscribe: subscription.subscribe,
  };
  return billing;
}
