/** What the user reads for each outcome of BillingService's `purchaseYearly` and `restore`. */
export const BILLING_MESSAGES = {
  pending:
    'Your purchase is waiting for approval or payment. Premium unlocks after that.',
  cancelled: 'Purchase cancelled. You were not charged.',
  failed:
    'The purchase did not go through. Check your connection and payment method, then try again.',
  restored: 'Your Premium subscription is restored.',
  nothingToRestore:
    'Nothing to restore. This store account has no active Pitchline subscription.',
  unavailable:
    'The store could not be reached. Check your connection and try again.',
};
