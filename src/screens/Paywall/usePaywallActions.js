import {useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';

/** Runs one store request at a time, and keeps the outcome of the last. */
export function usePaywallActions() {
  const {billingService} = useServices();
  const [runningMethod, setRunningMethod] = useState(null);
  const [outcome, setOutcome] = useState(null);

  const [runRequest] = useExclusiveAction(async methodName => {
    setOutcome(null);
    setRunningMethod(methodName);
    setOutcome(await billingService[methodName]());
    setRunningMethod(null);
  });

  return {
    outcome,
    isPurchasing: runningMethod === 'purchaseYearly',
    isRestoring: runningMethod === 'restore',
    purchaseYearly: () => runRequest('purchaseYearly'),
    restorePurchases: () => runRequest('restore'),
  };
}
