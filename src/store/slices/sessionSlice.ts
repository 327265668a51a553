import { createSlice } from '@reduxjs/toolkit';

/** `id` is the React key of the navigator and of the app-wide effects. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { id: 0 },
  reducers: {
    startNewSession: state => {
      state.id += 1;
    },
  },
});

export const { startNewSession } = sessionSlice.actions;
