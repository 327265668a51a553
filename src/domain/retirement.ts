/** Retirement at a constant growth rate. See `advanceYear` for conventions. */
import { calculatePeriodReturn, type PeriodReturn } from './marketReturns';
import {
  advanceYear,
  calculateRealGrowthRatePct,
  createPortfolio,
  createSchedule,
  END_AGE,
  type Portfolio,
  type RetirementInputs,
  type ScheduledYear,
} from './retirementYear';

/** Whole pence, with opening - withdrawal + growth = closing. */
export interface BalanceMovement {
  openingPence: number;
  /** Negative in savings when the pension repays a debt. */
  withdrawalPence: number;
  growthPence: number;
  closingPence: number;
}

export interface RetirementRow {
  age: number;
  /** Includes a Lifetime ISA, locked or not. */
  savings: BalanceMovement;
  pension: BalanceMovement;
  /** The part of the opening savings that cannot be withdrawn this year. */
  lockedSavingsPence: number;
  statePensionPence: number;
  taxPence: number;
  shortfallPence: number;
}

/** The balances at the start of `age`. */
export interface AgeBalances {
  age: number;
  savingsPence: number;
  pensionPence: number;
}

export interface RetirementProjection {
  /** From `currentAge` to `END_AGE` inclusive. */
  balances: AgeBalances[];
  /** The retired years, from `stopAge` to `END_AGE` - 1. */
  rows: RetirementRow[];
}

function calculateYearlyReturn(inputs: RetirementInputs): PeriodReturn {
  return calculatePeriodReturn(calculateRealGrowthRatePct(inputs), 12);
}

function sumSavingsPence(portfolio: Portfolio): number {
  return portfolio.savingsPence + portfolio.lockedSavingsPence;
}

function toAgeBalances(age: number, portfolio: Portfolio): AgeBalances {
  return {
    age,
    savingsPence: Math.round(sumSavingsPence(portfolio)),
    pensionPence: Math.round(portfolio.pensionPence),
  };
}

/** Growth absorbs the rounding, so that the movement reconciles exactly. */
function calculateMovement(
  unroundedOpeningPence: number,
  unroundedClosingPence: number,
  growthFactor: number,
): BalanceMovement {
  const openingPence = Math.round(unroundedOpeningPence);
  const closingPence = Math.round(unroundedClosingPence);
  const withdrawnPence =
    unroundedOpeningPence - unroundedClosingPence / growthFactor;
  // Adding 0 normalises -0.
  const withdrawalPence = Math.round(withdrawnPence) + 0;
  const growthPence = closingPence - openingPence + withdrawalPence;
  return { openingPence, withdrawalPence, growthPence, closingPence };
}

function calculateRow(
  year: ScheduledYear,
  opening: Portfolio,
  closing: Portfolio,
  growthFactor: number,
): RetirementRow {
  const shortfallPence = closing.shortfallPence - opening.shortfallPence;
  const withdrawnPence =
    sumSavingsPence(opening) +
    opening.pensionPence -
    (sumSavingsPence(closing) + closing.pensionPence) / growthFactor;
  const spentPence = year.uncoveredSpendPence - shortfallPence;
  const withdrawalTaxPence = Math.max(0, withdrawnPence - spentPence);

  return {
    age: year.age,
    savings: calculateMovement(
      sumSavingsPence(opening),
      sumSavingsPence(closing),
      growthFactor,
    ),
    pension: calculateMovement(
      opening.pensionPence,
      closing.pensionPence,
      growthFactor,
    ),
    lockedSavingsPence: year.isLifetimeIsaAccessible
      ? 0
      : Math.round(opening.lockedSavingsPence),
    statePensionPence: Math.round(year.statePensionPence),
    taxPence: Math.round(year.statePensionTaxPence + withdrawalTaxPence),
    shortfallPence: Math.round(shortfallPence),
  };
}

export function projectRetirement(
  inputs: RetirementInputs,
  stopAge: number,
): RetirementProjection {
  const yearlyReturn = calculateYearlyReturn(inputs);
  const portfolio = createPortfolio(inputs);
  const balances: AgeBalances[] = [];
  const rows: RetirementRow[] = [];

  for (const year of createSchedule(inputs)) {
    const opening = { ...portfolio };
    advanceYear([portfolio], year, stopAge, [yearlyReturn]);
    balances.push(toAgeBalances(year.age, opening));
    if (year.age >= stopAge) {
      rows.push(
        calculateRow(year, opening, portfolio, yearlyReturn.growthFactor),
      );
    }
  }
  balances.push(toAgeBalances(END_AGE, portfolio));
  return { balances, rows };
}

function isEveryYearFunded(
  portfolio: Portfolio,
  years: readonly ScheduledYear[],
  stopAge: number,
  yearlyReturn: PeriodReturn,
): boolean {
  return years.every(year => {
    advanceYear([portfolio], year, stopAge, [yearlyReturn]);
    return portfolio.shortfallPence === 0;
  });
}

export function isStopAgeFunded(
  inputs: RetirementInputs,
  stopAge: number,
): boolean {
  return isEveryYearFunded(
    createPortfolio(inputs),
    createSchedule(inputs),
    stopAge,
    calculateYearlyReturn(inputs),
  );
}

/**
 * Returns null when no age below `END_AGE` is funded. The search is linear,
 * because a compounding debt can make a later stop age fail.
 */
export function findEarliestStopAge(inputs: RetirementInputs): number | null {
  const schedule = createSchedule(inputs);
  const yearlyReturn = calculateYearlyReturn(inputs);
  const portfolio = createPortfolio(inputs);

  for (const [index, year] of schedule.entries()) {
    const retiredYears = schedule.slice(index);
    if (
      isEveryYearFunded({ ...portfolio }, retiredYears, year.age, yearlyReturn)
    ) {
      return year.age;
    }
    advanceYear([portfolio], year, END_AGE, [yearlyReturn]);
  }
  return null;
}
