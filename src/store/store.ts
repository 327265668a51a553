import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import type { CalendarDate } from '../domain/calendarDate';
import { calendarSlice } from './slices/calendarSlice';
import { entitlementSlice } from './slices/entitlementSlice';
import { lockSlice } from './slices/lockSlice';
import { navigationSlice } from './slices/navigationSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { setToast, toastSlice } from './slices/toastSlice';

const rootReducer = combineSlices(
  calendarSlice,
  entitlementSlice,
  lockSlice,
  navigationSlice,
  sessionSlice,
  settingsSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

export function createStore(today: CalendarDate): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { calendar: { today } },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        // A toast holds the callback of its action.
        serializableCheck: {
          ignoredActions: [setToast.type],
          ignoredPaths: [toastSlice.name],
        },
      }),
  });
}
