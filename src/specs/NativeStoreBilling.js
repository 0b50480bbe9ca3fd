// @flow
import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

// The native side reports what the store says and decides nothing. Timeouts, caching and the
// grace period are in src/services/billing. Rejection codes and messages are for logs only.

export type StoreOffer = {
  // The localized yearly price. iOS: `displayPrice`. Android: `formattedPrice` of the last phase.
  displayPrice: string,
  // The length of the free trial that this account can take, or 0 if it is not eligible.
  // iOS: a free-trial `introductoryOffer`, if `isEligibleForIntroOffer`. Android: a zero-price phase.
  trialDays: number,
};

export type StorePurchase = {
  // Unix time. iOS: `originalPurchaseDate`. Android: `purchaseTime`.
  purchasedAtMs: number,
  // Unix time. iOS: `expirationDate`, which is in the past during billing grace. Android: null.
  expiresAtMs: ?number,
  // iOS: whether the transaction's offer type is introductory. Android: null.
  isTrial: ?boolean,
  // iOS: whether `revocationDate` is set. Android: false.
  isRevoked: boolean,
};

export type PurchaseResult = {
  // 'purchased', 'pending', 'cancelled', or 'alreadyOwned' (Android's ITEM_ALREADY_OWNED).
  outcome: string,
  // Set if `outcome` is 'purchased', otherwise null.
  purchase: ?StorePurchase,
};

export interface Spec extends TurboModule {
  // Queries the product. Rejects if the store is unreachable or does not list `productId`:
  // the caller takes success as proof that the store is reachable.
  getOffer(productId: string): Promise<StoreOffer>;

  // Resolves with the account's purchase of `productId`, or null. Never shows a prompt.
  // iOS: the verified entry of `Transaction.currentEntitlements`; without one,
  // `Transaction.latest(for:)` if it is verified and revoked.
  // Android: the PURCHASED, not suspended item of `queryPurchasesAsync`, acknowledged if necessary.
  getPurchase(productId: string): Promise<?StorePurchase>;

  // Shows the purchase sheet, with the trial if the account is eligible, and finishes or
  // acknowledges the purchase. Rejects on every failure, including an unverified transaction.
  purchase(productId: string): Promise<PurchaseResult>;

  // Called only by Restore. iOS: `AppStore.sync()`, which can prompt for sign-in. Android: resolves.
  syncPurchases(): Promise<void>;

  // Emitted when a purchase changes outside `purchase()`: a renewal, a refund, or the approval of a
  // pending purchase. iOS: `Transaction.updates`. Android: `PurchasesUpdatedListener`.
  +onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('StoreBilling'): Spec);
