import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { isPro: false },
  reducers: {
    setIsPro: (state, action: PayloadAction<boolean>) => {
      state.isPro = action.payload;
    },
  },
});

export const { setIsPro } = entitlementSlice.actions;
