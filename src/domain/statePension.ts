import {
  addDays,
  addMonths,
  calculateAge,
  type CalendarDate,
  countCalendarMonthsBetween,
  countDaysBetween,
} from './calendarDate';
import type { UkFigures } from './ukFigures';

const PAYMENTS_PER_YEAR = 52;

/** The first birth date of each phased rise in State Pension age. */
const RISE_TO_67_BIRTH_DATE = '1960-04-06';
const RISE_TO_68_BIRTH_DATE = '1977-04-06';
const RISE_TO_67_BAND_COUNT = 11;
const RISE_TO_68_BAND_COUNT = 12;
const RISE_TO_68_FIRST_PENSION_DATE = '2044-05-06';

/** Bands run from the 6th of a month to the 5th. Negative before the first. */
function getBandIndex(
  firstBirthDate: CalendarDate,
  birthDate: CalendarDate,
): number {
  return countCalendarMonthsBetween(firstBirthDate, addDays(birthDate, -5));
}

/** A 29 February birthday falls on 1 March in other years. */
function getBirthday(birthDate: CalendarDate, age: number): CalendarDate {
  const date = addMonths(birthDate, age * 12);
  return calculateAge(birthDate, date) < age ? addDays(date, 1) : date;
}

/**
 * For a `birthDate` before 6 October 1954 the statutory date was earlier than
 * the one returned. Both are in the past, so no projection depends on it.
 */
export function getStatePensionDate(birthDate: CalendarDate): CalendarDate {
  const riseTo67Index = getBandIndex(RISE_TO_67_BIRTH_DATE, birthDate);
  const riseTo68Index = getBandIndex(RISE_TO_68_BIRTH_DATE, birthDate);

  if (riseTo67Index < 0) {
    return getBirthday(birthDate, 66);
  }
  if (riseTo67Index < RISE_TO_67_BAND_COUNT) {
    return addMonths(birthDate, 66 * 12 + riseTo67Index + 1);
  }
  if (riseTo68Index < 0) {
    return getBirthday(birthDate, 67);
  }
  if (riseTo68Index < RISE_TO_68_BAND_COUNT) {
    return addMonths(RISE_TO_68_FIRST_PENSION_DATE, riseTo68Index * 2);
  }
  return getBirthday(birthDate, 68);
}

/** Fractional when the State Pension starts between two birthdays. */
export function calculateStatePensionAge(birthDate: CalendarDate): number {
  const pensionDate = getStatePensionDate(birthDate);
  const age = calculateAge(birthDate, pensionDate);
  const birthday = getBirthday(birthDate, age);
  const nextBirthday = getBirthday(birthDate, age + 1);
  return (
    age +
    countDaysBetween(birthday, pensionDate) /
      countDaysBetween(birthday, nextBirthday)
  );
}

export function calculateFullStatePensionPence(figures: UkFigures): number {
  return figures.statePensionWeeklyPence * PAYMENTS_PER_YEAR;
}
