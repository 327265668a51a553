import dayjs from 'dayjs';
import { useEffect } from 'react';

import { type CalendarDate, toCalendarDate } from '../domain/calendarDate';
import { subscribeToForeground } from '../services/appLifecycle';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { setToday } from '../store/slices/calendarSlice';
import { useServices } from './useServices';

export function useToday(): CalendarDate {
  return useAppSelector(state => state.calendar.today);
}

/** Re-reads the device's date on foreground and at midnight. */
export function useTodaySync(): void {
  const { appLifecycle, clock } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function refreshToday(): void {
      const now = clock.now();
      dispatch(setToday(toCalendarDate(now)));
      const nextMidnight = dayjs(now).add(1, 'day').startOf('day');
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(refreshToday, nextMidnight.diff(now));
    }

    refreshToday();
    const unsubscribe = subscribeToForeground(appLifecycle, refreshToday);
    return () => {
      unsubscribe();
      clearTimeout(midnightTimer);
    };
  }, [appLifecycle, clock, dispatch]);
}
