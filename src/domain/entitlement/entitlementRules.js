import {addYears, differenceInYears} from 'date-fns';
import {millisecondsInDay} from 'date-fns/constants';

/**
 * @typedef {object} Entitlement
 * @property {boolean} premium
 * @property {string | null} expiresAt ISO time at which the trial or the paid year ends.
 * @property {boolean} inTrial
 * @property {string | null} lastCheckedAt ISO time of the store's last answer.
 * @property {boolean} isExpiryEstimated Whether `expiresAt` was derived and not reported by the store.
 * @property {boolean} isOffline Whether the last check failed, so that the other fields are cached.
 *
 * @typedef {object} StorePurchase See src/specs/NativeStoreBilling.js.
 * @property {number} purchasedAtMs
 * @property {number | null} expiresAtMs
 * @property {boolean | null} isTrial
 * @property {boolean} isRevoked
 */

const GRACE_PERIOD_MS = 7 * millisecondsInDay;

/** @type {Entitlement} */
export const FREE_ENTITLEMENT = {
  premium: false,
  expiresAt: null,
  inTrial: false,
  lastCheckedAt: null,
  isExpiryEstimated: false,
  isOffline: false,
};

/** Google Play reports no expiry, so it is the trial's end or else the next anniversary. */
function estimatePeriod({purchasedAtMs}, trialDays, nowMs) {
  const firstChargeMs = purchasedAtMs + trialDays * millisecondsInDay;
  if (trialDays > 0 && nowMs < firstChargeMs) {
    return {expiresAtMs: firstChargeMs, isTrial: true};
  }
  const yearCount = differenceInYears(nowMs, firstChargeMs) + 1;
  return {
    expiresAtMs: addYears(firstChargeMs, yearCount).getTime(),
    isTrial: false,
  };
}

/**
 * Returns whether the store's answer counts even if it came from the store's offline cache. An
 * empty answer may lack a purchase, and an expired purchase may no longer be in billing retry.
 * @param {StorePurchase | null} purchase
 */
export function isAnswerConclusive(purchase, nowMs) {
  if (!purchase) {
    return false;
  }
  const {isRevoked, expiresAtMs} = purchase;
  return isRevoked || expiresAtMs === null || expiresAtMs > nowMs;
}

/**
 * Converts the store's answer.
 * @param {StorePurchase | null} purchase
 * @param {{trialDays: number, nowMs: number}} context `trialDays` is that of the offer bought on
 *   this device, or 0.
 * @returns {Entitlement}
 */
export function createEntitlement(purchase, {trialDays, nowMs}) {
  const lastCheckedAt = new Date(nowMs).toISOString();
  if (!purchase || purchase.isRevoked) {
    return {...FREE_ENTITLEMENT, lastCheckedAt};
  }
  const hasExpiry = purchase.expiresAtMs !== null;
  const {expiresAtMs, isTrial} = hasExpiry
    ? purchase
    : estimatePeriod(purchase, trialDays, nowMs);
  // The App Store still lists an expired purchase while it retries the payment.
  const isInBillingRetry = expiresAtMs <= nowMs;
  return {
    premium: true,
    expiresAt: new Date(Math.max(expiresAtMs, nowMs)).toISOString(),
    inTrial: isTrial && !isInBillingRetry,
    lastCheckedAt,
    isExpiryEstimated: !hasExpiry || isInBillingRetry,
    isOffline: false,
  };
}

/** Returns the last time at which a premium `entitlement` is valid without the store. */
export function getGraceEndMs({expiresAt}) {
  return Date.parse(expiresAt) + GRACE_PERIOD_MS;
}

/**
 * Returns what `cached` grants at `nowMs` when the store gives no answer.
 * @param {Entitlement} cached
 * @returns {Entitlement}
 */
export function applyGracePeriod(cached, nowMs) {
  if (!cached.premium || nowMs > getGraceEndMs(cached)) {
    const {lastCheckedAt} = cached;
    return {...FREE_ENTITLEMENT, lastCheckedAt, isOffline: true};
  }
  const inTrial = cached.inTrial && nowMs < Date.parse(cached.expiresAt);
  return {...cached, inTrial, isOffline: true};
}

/** Returns the time until a premium `entitlement` next needs a check: its expiry or its grace end. */
export function getNextCheckDelayMs(entitlement, nowMs) {
  const expiresAtMs = Date.parse(entitlement.expiresAt);
  const deadlineMs =
    nowMs < expiresAtMs ? expiresAtMs : getGraceEndMs(entitlement) + 1;
  // setTimeout overflows above 24.8 days.
  return Math.min(deadlineMs - nowMs, millisecondsInDay);
}
