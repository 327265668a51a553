import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Destination } from '../../navigation/types';

interface NavigationState {
  /** Opened as soon as the app is unlocked and onboarding is complete. */
  deferredDestination: Destination | null;
}

const initialState: NavigationState = { deferredDestination: null };

export const navigationSlice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    setDeferredDestination: (
      _state,
      action: PayloadAction<Destination | null>,
    ): NavigationState => ({ deferredDestination: action.payload }),
  },
});

export const { setDeferredDestination } = navigationSlice.actions;
