import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  /** Contains no amount, because privacy mode can change while it is shown. */
  message: string;
  action?: { label: string; onPress(): void };
}

const initialState: { current: Toast | null } = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    setToast: (_state, action: PayloadAction<Toast | null>) => ({
      current: action.payload,
    }),
  },
});

export const { setToast } = toastSlice.actions;
