import {z} from 'zod';
import {FREE_ENTITLEMENT} from '../../domain/entitlement/entitlementRules';

/**
 * @typedef {object} EntitlementCache
 * @property {import('../../domain/entitlement/entitlementRules').Entitlement} entitlement
 * @property {number} trialDays Of the offer bought on this device, which Google Play does not report.
 */

const CACHE_KEY = 'entitlement';

const schema = z.object({
  entitlement: z
    .object({
      premium: z.boolean(),
      expiresAt: z.iso.datetime().nullable(),
      inTrial: z.boolean(),
      lastCheckedAt: z.iso.datetime().nullable(),
      isExpiryEstimated: z.boolean(),
      isOffline: z.boolean(),
    })
    .refine(({premium, expiresAt}) => !premium || expiresAt !== null),
  trialDays: z.number(),
});

/** @returns {Promise<EntitlementCache>} A missing, unreadable or invalid cache reads as free. */
export async function readEntitlementCache(secureStorage) {
  try {
    return schema.parse(JSON.parse(await secureStorage.getItem(CACHE_KEY)));
  } catch {
    return {entitlement: FREE_ENTITLEMENT, trialDays: 0};
  }
}

/** @param {EntitlementCache} cache */
export async function writeEntitlementCache(secureStorage, cache) {
  try {
    await secureStorage.setItem(CACHE_KEY, JSON.stringify(cache));
  } catch {
    // The store remains the source of truth, and its next answer is written again.
  }
}
