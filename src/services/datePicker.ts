import type { ComponentType } from 'react';

import type { CalendarDate } from '../domain/calendarDate';

export interface DatePickerProps {
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  /** `wheel` suits a date many years away, such as a date of birth. */
  variant: 'calendar' | 'wheel';
  colorScheme: 'light' | 'dark';
  accentColor: string;
  accessibilityLabel: string;
  onChange(date: CalendarDate): void;
  /** Called when a picker that is a dialog closes, with or without a date. */
  onClose(): void;
}

/** Visible while mounted: inline on iOS and as a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
