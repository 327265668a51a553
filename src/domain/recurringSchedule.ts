/**
 * A schedule has one occurrence in each calendar month. `nextDueDate` is its
 * cursor: every earlier occurrence has been confirmed or skipped.
 */
import { addMonths, type CalendarDate, getMonthEnd } from './calendarDate';
import type { RecurringContribution } from './recurringContribution';

export type Schedule = Pick<
  RecurringContribution,
  'dayOfMonth' | 'nextDueDate' | 'endDate' | 'isPaused'
>;

/** Returns the occurrence in the month of `date`. */
function getOccurrence(date: CalendarDate, dayOfMonth: number): CalendarDate {
  const occurrence = date.slice(0, 8) + String(dayOfMonth).padStart(2, '0');
  const monthEnd = getMonthEnd(date);
  return occurrence > monthEnd ? monthEnd : occurrence;
}

/** Returns the occurrence in the month after that of `date`. */
export function getFollowingOccurrence(
  date: CalendarDate,
  dayOfMonth: number,
): CalendarDate {
  return getOccurrence(addMonths(date, 1), dayOfMonth);
}

function getOccurrenceOnOrAfter(
  date: CalendarDate,
  dayOfMonth: number,
): CalendarDate {
  const occurrence = getOccurrence(date, dayOfMonth);
  return occurrence >= date
    ? occurrence
    : getFollowingOccurrence(date, dayOfMonth);
}

function isAfterEnd(
  { endDate }: Pick<Schedule, 'endDate'>,
  date: CalendarDate,
): boolean {
  return endDate !== null && date > endDate;
}

/** Returns the unresolved occurrences up to `today`, oldest first. */
export function listDueDates(
  schedule: Schedule,
  today: CalendarDate,
): CalendarDate[] {
  const dueDates: CalendarDate[] = [];
  let date = schedule.nextDueDate;
  while (!schedule.isPaused && date <= today && !isAfterEnd(schedule, date)) {
    dueDates.push(date);
    date = getFollowingOccurrence(date, schedule.dayOfMonth);
  }
  return dueDates;
}

/** Returns the first occurrence after `today`, or null if there is none. */
export function findUpcomingDate(
  schedule: Schedule,
  today: CalendarDate,
): CalendarDate | null {
  const lastDueDate = listDueDates(schedule, today).pop();
  const date = lastDueDate
    ? getFollowingOccurrence(lastDueDate, schedule.dayOfMonth)
    : schedule.nextDueDate;
  return schedule.isPaused || isAfterEnd(schedule, date) ? null : date;
}

/**
 * Returns the cursor of a new schedule, or of `previous` after an edit. An edit
 * never repeats a resolved month, and adds a past date only to a schedule that
 * already has payments due, so a paused or ended interval is not back-filled.
 */
export function calculateNextDueDate(
  dayOfMonth: number,
  previous: Schedule | null,
  today: CalendarDate,
): CalendarDate {
  const firstDate = getOccurrenceOnOrAfter(today, dayOfMonth);
  if (previous === null) {
    return firstDate;
  }
  const movedDate = getOccurrence(previous.nextDueDate, dayOfMonth);
  const hasDueDates = listDueDates(previous, today).length > 0;
  return hasDueDates || movedDate > firstDate ? movedDate : firstDate;
}
