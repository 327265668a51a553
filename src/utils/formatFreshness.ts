import {
  type CalendarDate,
  countDaysBetween,
  type IsoInstant,
  toCalendarDate,
} from '../domain/calendarDate';
import type { ValuedHolding } from '../domain/valuedHolding';
import { formatCount } from './formatCount';
import { formatShortDate, formatTime } from './formatDate';

const AGE_UNITS = [
  { name: 'year', dayCount: 365 },
  { name: 'month', dayCount: 31 },
  { name: 'week', dayCount: 7 },
];

/** `today`, `yesterday`, `3 days ago`, `2 weeks ago`. Rounds down. */
export function formatAge(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount < 2) {
    return dayCount === 1 ? 'yesterday' : 'today';
  }
  const unit = AGE_UNITS.find(candidate => dayCount >= candidate.dayCount);
  const unitCount = Math.floor(dayCount / (unit?.dayCount ?? 1));
  return `${formatCount(unitCount, unit?.name ?? 'day')} ago`;
}

function formatPriceTime(asOf: IsoInstant, today: CalendarDate): string {
  const date = toCalendarDate(asOf);
  return date === today
    ? formatTime(asOf)
    : `${formatShortDate(date, today)}, ${formatTime(asOf)}`;
}

/** Says how current the value of `holding` is. */
export function formatFreshness(
  holding: ValuedHolding,
  today: CalendarDate,
): string {
  if (holding.archivedAt !== null) {
    const closingDate = toCalendarDate(holding.archivedAt);
    return `Closed ${formatShortDate(closingDate, today)}`;
  }
  if (holding.ticker === null) {
    return `Updated ${formatAge(holding.lastValuedOn, today)}`;
  }
  return holding.price === null
    ? 'No price yet'
    : `Price as of ${formatPriceTime(holding.price.asOf, today)}`;
}
