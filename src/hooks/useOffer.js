import {useEffect, useEffectEvent} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {selectEntitlement} from '../stores/slices/entitlement';
import {useAsyncValue} from './useAsyncValue';

/** Loads the yearly offer for a free user, and retries a failure when the store becomes reachable. */
export function useOffer() {
  const {billingService} = useServices();
  const {premium, isOffline} = useSelector(selectEntitlement);
  const {value, error, reload} = useAsyncValue(
    premium ? null : 'offer',
    billingService.getOffer,
  );
  const retryIfFailed = useEffectEvent(() => error !== null && reload());

  useEffect(() => {
    if (!isOffline) {
      retryIfFailed();
    }
  }, [isOffline]);

  return {offer: value, isUnavailable: error !== null, reload};
}
