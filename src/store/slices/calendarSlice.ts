import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CalendarDate } from '../../domain/calendarDate';

export const calendarSlice = createSlice({
  name: 'calendar',
  // createStore replaces this with the clock's date.
  initialState: { today: '1970-01-01' },
  reducers: {
    setToday: (state, action: PayloadAction<CalendarDate>) => {
      state.today = action.payload;
    },
  },
});

export const { setToday } = calendarSlice.actions;
