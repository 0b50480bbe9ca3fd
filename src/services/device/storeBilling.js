import {Platform} from 'react-native';
import NativeStoreBilling from '../../specs/NativeStoreBilling';

// A native null can arrive as undefined, or as a missing key.
function normalizePurchase(purchase) {
  return purchase
    ? {
        ...purchase,
        expiresAtMs: purchase.expiresAtMs ?? null,
        isTrial: purchase.isTrial ?? null,
      }
    : null;
}

/** @type {import('../serviceTypes').StoreBilling} */
export const storeBilling = {
  storeId: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
  getOffer: productId => NativeStoreBilling.getOffer(productId),
  getPurchase: async productId =>
    normalizePurchase(await NativeStoreBilling.getPurchase(productId)),
  async purchase(productId) {
    const {outcome, purchase} = await NativeStoreBilling.purchase(productId);
    return {outcome, purchase: normalizePurchase(purchase)};
  },
  syncPurchases: () => NativeStoreBilling.syncPurchases(),
  subscribe(listener) {
    const subscription = NativeStoreBilling.onPurchasesChanged(listener);
    return () => subscription.remove();
  },
};
