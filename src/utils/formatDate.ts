import dayjs from 'dayjs';

import {
  type CalendarDate,
  countDaysBetween,
  getYear,
  type IsoInstant,
} from '../domain/calendarDate';

/** `14 September 2026` */
export function formatLongDate(date: CalendarDate): string {
  return dayjs(date).format('D MMMM YYYY');
}

/** `4 Jan`, or `4 Jan 2025` in a year other than that of `today`. */
export function formatShortDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const isCurrentYear = getYear(date) === getYear(today);
  return dayjs(date).format(isCurrentYear ? 'D MMM' : 'D MMM YYYY');
}

/** `Today`, `Yesterday`, or the short date. */
export function formatRecentDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const dayCount = countDaysBetween(date, today);
  return ['Today', 'Yesterday'][dayCount] ?? formatShortDate(date, today);
}

/** `June 2044` */
export function formatMonthAndYear(date: CalendarDate): string {
  return dayjs(date).format('MMMM YYYY');
}

/** `September` */
export function formatMonth(date: CalendarDate): string {
  return dayjs(date).format('MMMM');
}

/** `Sep` */
export function formatShortMonth(date: CalendarDate): string {
  return dayjs(date).format('MMM');
}

/** `08:15`, in the device's time zone. */
export function formatTime(instant: IsoInstant): string {
  return dayjs(instant).format('HH:mm');
}

/** Follows "since": `yesterday`, a weekday in the last week, or the short date. */
export function formatPastDay(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 1) {
    return 'yesterday';
  }
  return dayCount < 7
    ? dayjs(date).format('dddd')
    : formatShortDate(date, today);
}
