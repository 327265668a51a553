import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EntitlementStatus } from '../../domain/entitlement';

const initialState: { status: EntitlementStatus } = { status: 'free' };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    /** At launch, from the keychain, so that Pro works without the store. */
    setIsPro: (state, action: PayloadAction<boolean>) => {
      state.status = action.payload ? 'pro' : 'free';
    },
    setEntitlementStatus: (state, action: PayloadAction<EntitlementStatus>) => {
      state.status = action.payload;
    },
  },
});

export const { setIsPro, setEntitlementStatus } = entitlementSlice.actions;
