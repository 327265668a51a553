import { type CalendarDate, countDaysBetween, getYear } from './calendarDate';

/** A UK tax year, 6 April to 5 April, as `2026/27`. Sorts chronologically. */
export type TaxYear = string;

function formatTaxYear(startYear: number): TaxYear {
  return `${startYear}/${String(startYear + 1).slice(2)}`;
}

export function getTaxYear(date: CalendarDate): TaxYear {
  const year = getYear(date);
  return formatTaxYear(date.slice(5) >= '04-06' ? year : year - 1);
}

export function addTaxYears(taxYear: TaxYear, yearCount: number): TaxYear {
  return formatTaxYear(getYear(taxYear) + yearCount);
}

export function getTaxYearStart(taxYear: TaxYear): CalendarDate {
  return `${getYear(taxYear)}-04-06`;
}

export function getTaxYearEnd(taxYear: TaxYear): CalendarDate {
  return `${getYear(taxYear) + 1}-04-05`;
}

/** Returns 0 on 5 April. */
export function countDaysToTaxYearEnd(date: CalendarDate): number {
  return countDaysBetween(date, getTaxYearEnd(getTaxYear(date)));
}

/** The share of its tax year that has passed: 0 on 6 April and 1 on 5 April. */
export function calculateElapsedFraction(date: CalendarDate): number {
  const start = getTaxYearStart(getTaxYear(date));
  return countDaysBetween(start, date) / countDaysToTaxYearEnd(start);
}
