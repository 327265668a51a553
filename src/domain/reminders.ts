import type { AllowanceSummary } from './allowances/allowanceSummary';
import {
  addDays,
  addMonths,
  type CalendarDate,
  getMonthStart,
} from './calendarDate';
import { getTaxYearEnd, type TaxYear } from './taxYear';

const ALLOWANCE_REMINDER_DAY_COUNTS = [30, 7];
const MONTHLY_REMINDER_COUNT = 12;

export interface Reminder {
  id: string;
  date: CalendarDate;
  title: string;
  body: string;
  target: 'allowances' | 'bulkUpdate';
}

function describeRemainingAllowances(summary: AllowanceSummary): string {
  return [
    summary.isa.remainingPence > 0 && 'ISA',
    summary.pension.remainingPence > 0 && 'pension',
  ]
    .filter(Boolean)
    .join(' and ');
}

/** 30 and 7 days before the end of `taxYear`, while allowance is left. */
export function listAllowanceReminders(
  taxYear: TaxYear,
  summary: AllowanceSummary,
): Reminder[] {
  const allowanceNames = describeRemainingAllowances(summary);
  if (allowanceNames === '') {
    return [];
  }
  return ALLOWANCE_REMINDER_DAY_COUNTS.map(dayCount => {
    const date = addDays(getTaxYearEnd(taxYear), -dayCount);
    return {
      id: `allowance-${date}`,
      date,
      title: `${dayCount} days until 5 April`,
      body: `You still have ${allowanceNames} allowance to use this tax year.`,
      target: 'allowances',
    };
  });
}

/** The first of the month of `today` and of each of the next 12 months. */
export function listMonthlyReminders(today: CalendarDate): Reminder[] {
  return Array.from({ length: MONTHLY_REMINDER_COUNT + 1 }, (_, monthIndex) => {
    const date = addMonths(getMonthStart(today), monthIndex);
    return {
      id: `monthly-${date}`,
      date,
      title: 'Time to update your balances',
      body: 'It takes a minute and keeps your net worth up to date.',
      target: 'bulkUpdate',
    };
  });
}
