import {STORE_LISTINGS} from '../constants/storeListing';
import {useServices} from '../context/ServicesContext';

/** @returns {{name: string, pageUrl: string, subscriptionsUrl: string}} Of this phone's store. */
export function useStoreListing() {
  return STORE_LISTINGS[useServices().billing.storeId];
}
