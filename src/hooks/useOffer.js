import {useSelector} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {selectEntitlement} from '../stores/slices/entitlement';
import {useAsyncValue} from './useAsyncValue';

/** Loads the yearly offer for a free user, and again when the store's reachability changes. */
export function useOffer() {
  const {billingService} = useServices();
  const {premium, isOffline} = useSelector(selectEntitlement);
  const {value, error, reload} = useAsyncValue(
    premium ? null : `offer:${isOffline}`,
    billingService.getOffer,
  );
  return {offer: value, isUnavailable: error !== null, reload};
}
