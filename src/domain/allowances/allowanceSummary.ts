import { type CalendarDate, countCalendarMonthsBetween } from '../calendarDate';
import { roundDownToPound } from '../money';
import {
  type AllowanceSettings,
  getAllowanceLimitPence,
} from '../settings/allowanceSettings';
import {
  addTaxYears,
  getTaxYear,
  getTaxYearEnd,
  type TaxYear,
} from '../taxYear';
import { FIRST_KNOWN_TAX_YEAR, getUkFigures } from '../ukFigures';
import {
  type AllowanceFlow,
  type AllowanceKind,
  calculateUsedPence,
  listAffectedAllowances,
} from './allowanceUsage';
import {
  calculatePensionTotalPence,
  listCarryForwardYears,
  sumUnusedPence,
} from './carryForward';

export interface Allowance {
  /** Includes `carriedForwardPence`. */
  limitPence: number;
  carriedForwardPence: number;
  usedPence: number;
  remainingPence: number;
  excessPence: number;
}

export type AllowanceSummary = Record<AllowanceKind, Allowance>;

export interface AllowanceExcess {
  kind: AllowanceKind;
  excessPence: number;
}

function createAllowance(
  usedPence: number,
  annualLimitPence: number,
  carriedForwardPence = 0,
): Allowance {
  const limitPence = annualLimitPence + carriedForwardPence;
  return {
    limitPence,
    carriedForwardPence,
    usedPence,
    remainingPence: Math.max(0, limitPence - usedPence),
    excessPence: Math.max(0, usedPence - limitPence),
  };
}

/** `flows` covers every tax year, because carry forward reads earlier ones. */
export function summariseAllowances(
  flows: readonly AllowanceFlow[],
  settings: AllowanceSettings,
  taxYear: TaxYear,
): AllowanceSummary {
  const isa = createAllowance(
    calculateUsedPence(flows, 'isa', taxYear),
    getAllowanceLimitPence(settings, 'isa', taxYear),
  );
  const lifetimeIsa = createAllowance(
    calculateUsedPence(flows, 'lifetimeIsa', taxYear),
    getUkFigures(taxYear).lifetimeIsaLimitPence,
  );
  const pension = createAllowance(
    calculatePensionTotalPence(flows, settings, taxYear),
    getAllowanceLimitPence(settings, 'pension', taxYear),
    settings.isCarryForwardEnabled
      ? sumUnusedPence(listCarryForwardYears(flows, settings, taxYear))
      : 0,
  );
  return {
    isa,
    // New money in a Lifetime ISA has to fit the ISA limit too.
    lifetimeIsa: {
      ...lifetimeIsa,
      remainingPence: Math.min(lifetimeIsa.remainingPence, isa.remainingPence),
    },
    pension,
  };
}

/** Returns the allowances that `contribution` uses and leaves exceeded. */
export function listExcessesAfterContribution(
  flows: readonly AllowanceFlow[],
  settings: AllowanceSettings,
  contribution: AllowanceFlow,
): AllowanceExcess[] {
  if (contribution.taxYear < FIRST_KNOWN_TAX_YEAR) {
    return [];
  }
  const summary = summariseAllowances(
    [...flows, contribution],
    settings,
    contribution.taxYear,
  );
  return listAffectedAllowances(contribution)
    .map(kind => ({ kind, excessPence: summary[kind].excessPence }))
    .filter(excess => excess.excessPence > 0);
}

/**
 * Payments fall at month end. Rounds down to the pound, so that they never pass
 * the limit. Returns null when fewer than two payments of £1 or more remain.
 */
export function calculateMonthlyFillPence(
  remainingPence: number,
  today: CalendarDate,
): number | null {
  const monthCount = countCalendarMonthsBetween(
    today,
    getTaxYearEnd(getTaxYear(today)),
  );
  if (monthCount < 2 || remainingPence < monthCount * 100) {
    return null;
  }
  return roundDownToPound(remainingPence / monthCount);
}

/** From `currentTaxYear` back to the earliest of `flows` with known limits. */
export function listSelectableTaxYears(
  flows: readonly AllowanceFlow[],
  currentTaxYear: TaxYear,
): TaxYear[] {
  const taxYears = [currentTaxYear];
  let taxYear = addTaxYears(currentTaxYear, -1);
  const [earliestTaxYear = currentTaxYear] = flows
    .map(flow => flow.taxYear)
    .sort();
  while (taxYear >= earliestTaxYear && taxYear >= FIRST_KNOWN_TAX_YEAR) {
    taxYears.push(taxYear);
    taxYear = addTaxYears(taxYear, -1);
  }
  return taxYears;
}
