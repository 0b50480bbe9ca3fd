import {getNextCheckDelayMs} from '../../domain/entitlement/entitlementRules';

/**
 * Checks the store now, on returning to the foreground, when the store reports a change, and when
 * the Entitlement or its grace period expires. Results arrive through `billingService.onChange`.
 * @returns {() => void} Stops watching.
 */
export function watchEntitlement({appLifecycle, billing, billingService}) {
  let timeoutId;

  function scheduleCheck(entitlement) {
    clearTimeout(timeoutId);
    if (entitlement.premium) {
      timeoutId = setTimeout(
        billingService.getStatus,
        getNextCheckDelayMs(entitlement, Date.now()),
      );
    }
  }

  const unsubscribers = [
    billingService.onChange(scheduleCheck),
    billing.subscribe(billingService.getStatus),
    appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        billingService.getStatus();
      }
    }),
  ];
  billingService.getStatus();

  return () => {
    clearTimeout(timeoutId);
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
