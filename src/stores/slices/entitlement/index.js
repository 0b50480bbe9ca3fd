import {createSlice} from '@reduxjs/toolkit';
import {FREE_ENTITLEMENT} from '../../../domain/entitlement/entitlementRules';
import {watchEntitlement} from '../../../services/billing/watchEntitlement';

// A copy of BillingService's state. It is not persisted here: its cache is in secure storage.
const slice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {setEntitlement: (state, {payload}) => payload},
});

export const {setEntitlement} = slice.actions;

export const selectEntitlement = state => state.entitlement;

export const selectIsPremium = state => state.entitlement.premium;

export const loadCachedEntitlement =
  () =>
  async (dispatch, getState, {services}) => {
    dispatch(setEntitlement(await services.billingService.loadCache()));
  };

/** Keeps the slice in step with the store. Returns the unsubscribe function. */
export const observeEntitlement =
  () =>
  (dispatch, getState, {services}) => {
    const unsubscribe = services.billingService.onChange(entitlement =>
      dispatch(setEntitlement(entitlement)),
    );
    const stopWatching = watchEntitlement(services);
    return () => {
      stopWatching();
      unsubscribe();
    };
  };

export default slice;
