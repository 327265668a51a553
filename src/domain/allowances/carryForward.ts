/**
 * Pension carry forward. A tax year uses its own allowance first, then what is
 * unused of the previous three, oldest first.
 */
import {
  type AllowanceSettings,
  getAllowanceLimitPence,
} from '../settings/allowanceSettings';
import { addTaxYears, type TaxYear } from '../taxYear';
import { FIRST_KNOWN_TAX_YEAR } from '../ukFigures';
import { type AllowanceFlow, calculateUsedPence } from './allowanceUsage';

const CARRY_FORWARD_YEAR_COUNT = 3;

export interface CarryForwardYear {
  taxYear: TaxYear;
  limitPence: number;
  recordedPence: number;
  /** Null until the user confirms the year. Never below `recordedPence`. */
  confirmedPence: number | null;
  /** After later years' use. 0 in an unconfirmed year. */
  unusedPence: number;
}

/** The confirmed total also covers payments that the app has no entry for. */
export function calculatePensionTotalPence(
  flows: readonly AllowanceFlow[],
  settings: AllowanceSettings,
  taxYear: TaxYear,
): number {
  return Math.max(
    calculateUsedPence(flows, 'pension', taxYear),
    settings.confirmedPensionTotals[taxYear] ?? 0,
  );
}

function deductOldestFirst(
  years: readonly CarryForwardYear[],
  excessPence: number,
): CarryForwardYear[] {
  let outstandingPence = excessPence;
  return years.map(year => {
    const deductedPence = Math.min(year.unusedPence, outstandingPence);
    outstandingPence -= deductedPence;
    return { ...year, unusedPence: year.unusedPence - deductedPence };
  });
}

/**
 * Returns the three years before `taxYear`, oldest first, as they stand at its
 * start. Every earlier year is replayed, because a year above its own limit
 * has already used some of the years before it.
 */
export function listCarryForwardYears(
  flows: readonly AllowanceFlow[],
  settings: AllowanceSettings,
  taxYear: TaxYear,
): CarryForwardYear[] {
  let years: CarryForwardYear[] = [];
  for (
    let pastTaxYear: TaxYear = FIRST_KNOWN_TAX_YEAR;
    pastTaxYear < taxYear;
    pastTaxYear = addTaxYears(pastTaxYear, 1)
  ) {
    const limitPence = getAllowanceLimitPence(settings, 'pension', pastTaxYear);
    const totalPence = calculatePensionTotalPence(flows, settings, pastTaxYear);
    const isConfirmed = pastTaxYear in settings.confirmedPensionTotals;
    years = [
      ...deductOldestFirst(years, Math.max(0, totalPence - limitPence)),
      {
        taxYear: pastTaxYear,
        limitPence,
        recordedPence: calculateUsedPence(flows, 'pension', pastTaxYear),
        confirmedPence: isConfirmed ? totalPence : null,
        unusedPence: isConfirmed ? Math.max(0, limitPence - totalPence) : 0,
      },
    ].slice(-CARRY_FORWARD_YEAR_COUNT);
  }
  return years;
}

export function sumUnusedPence(years: readonly CarryForwardYear[]): number {
  return years.reduce((totalPence, year) => totalPence + year.unusedPence, 0);
}
