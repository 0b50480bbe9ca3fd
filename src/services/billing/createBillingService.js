import {YEARLY_PRODUCT_ID} from '../../constants/storeListing';
import {
  applyGracePeriod,
  createEntitlement,
  FREE_ENTITLEMENT,
  isAnswerConclusive,
} from '../../domain/entitlement/entitlementRules';
import {createObservable} from '../async/createObservable';
import {withTimeout} from '../async/withTimeout';
import {readEntitlementCache, writeEntitlementCache} from './entitlementCache';

/**
 * @typedef {import('../../domain/entitlement/entitlementRules').Entitlement} Entitlement
 * @typedef {{displayPrice: string, trialDays: number}} Offer `trialDays` is 0 without an eligible trial.
 * @typedef {'restored' | 'nothingToRestore' | 'unavailable'} RestoreOutcome
 * @typedef {'purchased' | 'pending' | 'cancelled' | 'failed' | 'restored'} PurchaseOutcome
 *
 * @typedef {object} BillingService Only `getOffer` rejects.
 * @property {() => Promise<Entitlement>} loadCache Call it first. It does not contact the store.
 * @property {() => Promise<Entitlement>} getStatus Falls back to the cache after the timeout.
 * @property {() => Promise<Offer>} getOffer Rejects if the store is slow or unreachable.
 * @property {() => Promise<PurchaseOutcome>} purchaseYearly
 * @property {() => Promise<RestoreOutcome>} restore
 * @property {(listener: (entitlement: Entitlement) => void) => () => void} onChange
 */

const STORE_TIMEOUT_MS = 10_000;

/**
 * @param {import('../serviceTypes').Services} services
 * @returns {BillingService}
 */
export function createBillingService({billing, secureStorage}) {
  const entitlement = createObservable(FREE_ENTITLEMENT);
  let trialDays = 0;
  // Requests overlap, and the answer to an older one must not replace that to a newer one.
  let requestCount = 0;
  let lastAnsweredRequest = 0;

  function saveCache() {
    writeEntitlementCache(secureStorage, {
      entitlement: entitlement.get(),
      trialDays,
    });
  }

  function applyAnswer(purchase, requestNumber) {
    if (requestNumber < lastAnsweredRequest) {
      return;
    }
    lastAnsweredRequest = requestNumber;
    const next = createEntitlement(purchase, {trialDays, nowMs: Date.now()});
    if (entitlement.get().premium && !next.premium) {
      trialDays = 0;
    }
    entitlement.set(next);
    saveCache();
  }

  function applyFailure(requestNumber) {
    if (requestNumber < lastAnsweredRequest) {
      return;
    }
    const cached = entitlement.get();
    entitlement.set(applyGracePeriod(cached, Date.now()));
    // A free state is not written back, since it may represent a cache that could not be read.
    if (cached.premium) {
      saveCache();
    }
  }

  async function queryStore(requestNumber) {
    const purchase = await billing.getPurchase(YEARLY_PRODUCT_ID);
    if (!isAnswerConclusive(purchase, Date.now())) {
      // Only a product query shows that the store is reachable.
      await billing.getOffer(YEARLY_PRODUCT_ID);
    }
    applyAnswer(purchase, requestNumber);
  }

  async function loadCache() {
    const cache = await readEntitlementCache(secureStorage);
    trialDays = cache.trialDays;
    // The grace period applies only once a check fails: an expired cache has usually been renewed.
    entitlement.set({...cache.entitlement, isOffline: false});
    return entitlement.get();
  }

  async function getStatus() {
    const requestNumber = ++requestCount;
    try {
      // An answer that arrives after the timeout is still applied, through onChange.
      await withTimeout(queryStore(requestNumber), STORE_TIMEOUT_MS);
    } catch {
      applyFailure(requestNumber);
    }
    return entitlement.get();
  }

  function getOffer() {
    return withTimeout(billing.getOffer(YEARLY_PRODUCT_ID), STORE_TIMEOUT_MS);
  }

  async function restore() {
    // No timeout applies, because the store can prompt for sign-in.
    const isSynced = await billing.syncPurchases().then(
      () => true,
      () => false,
    );
    const {premium, isOffline} = await getStatus();
    if (premium && !isOffline) {
      return 'restored';
    }
    return isSynced && !isOffline ? 'nothingToRestore' : 'unavailable';
  }

  async function requestPurchase() {
    const offer = await getOffer();
    // No timeout applies to the purchase sheet.
    const {outcome, purchase} = await billing.purchase(YEARLY_PRODUCT_ID);
    if (outcome === 'alreadyOwned') {
      return (await restore()) === 'restored' ? 'restored' : 'failed';
    }
    if (outcome === 'purchased') {
      trialDays = offer.trialDays;
      applyAnswer(purchase, ++requestCount);
    } else if (outcome === 'pending') {
      trialDays = offer.trialDays;
      saveCache();
    }
    return outcome;
  }

  return {
    loadCache,
    getStatus,
    getOffer,
    purchaseYearly: () => requestPurchase().catch(() => 'failed'),
    restore,
    onChange: entitlement.subscribe,
  };
}
