import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  DEFAULT_SETTINGS,
  type Settings,
} from '../../domain/settings/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    setSettings: (_state, action: PayloadAction<Settings>) => action.payload,
  },
});

export const { setSettings } = settingsSlice.actions;
