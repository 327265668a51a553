import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/**
 * A date without a time or a time zone, as `YYYY-MM-DD`. Such strings sort
 * chronologically, so `<` and `>` compare them. Arithmetic runs in UTC, where
 * no day is shortened by daylight saving.
 */
export type CalendarDate = string;

/** A point in time as an ISO 8601 string in UTC. */
export type IsoInstant = string;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const CALENDAR_DATE_PATTERN =
  /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | IsoInstant): CalendarDate {
  return dayjs(instant).format(CALENDAR_DATE_FORMAT);
}

/** Returns `date` at `hour` o'clock in the device's time zone. */
export function toLocalDate(date: CalendarDate, hour = 12): Date {
  return dayjs(date).hour(hour).toDate();
}

/** Every month has 28 days, so most dates skip the slow check by dayjs. */
export function isCalendarDate(text: string): boolean {
  const day = Number(text.slice(8));
  return (
    CALENDAR_DATE_PATTERN.test(text) &&
    (day <= 28 || dayjs.utc(text).date() === day)
  );
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Clamps to the month's last day: 31 January plus 1 is 28 February. */
export function addMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  return dayjs.utc(date).add(monthCount, 'month').format(CALENDAR_DATE_FORMAT);
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 8)}01`;
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return dayjs.utc(date).endOf('month').format(CALENDAR_DATE_FORMAT);
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Ignores the day of the month: 31 January to 1 February is 1. */
export function countCalendarMonthsBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  const getMonthIndex = (date: CalendarDate): number =>
    getYear(date) * 12 + Number(date.slice(5, 7));
  return getMonthIndex(endDate) - getMonthIndex(startDate);
}

/** Whole years. A 29 February birthday falls on 1 March in other years. */
export function calculateAge(
  birthDate: CalendarDate,
  date: CalendarDate,
): number {
  const isBeforeBirthday = date.slice(5) < birthDate.slice(5);
  return getYear(date) - getYear(birthDate) - (isBeforeBirthday ? 1 : 0);
}
