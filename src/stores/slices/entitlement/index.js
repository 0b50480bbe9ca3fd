import {createSlice} from '@reduxjs/toolkit';

// Not persisted with the other slices: its cache is in secure storage.
const slice = createSlice({
  name: 'entitlement',
  initialState: {
    premium: false,
    expiresAt: null,
    inTrial: false,
    lastCheckedAt: null,
  },
  reducers: {setEntitlement: (state, {payload}) => payload},
});

export const {setEntitlement} = slice.actions;

export const selectIsPremium = state => state.entitlement.premium;

export default slice;
