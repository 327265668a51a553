/**
 * The yearly step behind the retirement table, the earliest stop age and the
 * simulation.
 *
 * Conventions: a working year grows the balances and adds month-end payments. A
 * retired year withdraws at its start and then grows. Savings are spent before
 * pensions. Negative savings are debts: they compound like savings and fall due
 * in the first retired year. Balances are unrounded pence.
 */
import {
  calculateGrossWithdrawalPence,
  calculateIncomeTaxPence,
  calculateNetWithdrawalPence,
  createWithdrawalTax,
  type TaxRules,
  type WithdrawalTax,
} from './incomeTax';
import type { PeriodReturn } from './marketReturns';

/** Every age below this one must be funded. */
export const END_AGE = 100;

/** A smaller shortfall rounds to 0 and is floating-point error. */
const SHORTFALL_TOLERANCE_PENCE = 0.5;

export interface RetirementInputs {
  currentAge: number;
  /** Net of debts, so it may be negative. Excludes `lifetimeIsa`. */
  savingsPence: number;
  pensionPence: number;
  monthlySavingsPence: number;
  monthlyPensionPence: number;
  annualSpendPence: number;
  growthRatePct: number;
  pensionAccessAge: number;
  lifetimeIsa?: { balancePence: number; accessAge: number };
  /** When set, every amount is in today's money. */
  inflationRatePct?: number;
  /** A fractional `startAge` pays that year in proportion. */
  statePension?: { annualPence: number; startAge: number };
  taxRules?: TaxRules;
}

/** The terms of one age that depend on neither balances nor returns. */
export interface ScheduledYear {
  age: number;
  monthlySavingsPence: number;
  monthlyPensionPence: number;
  statePensionPence: number;
  statePensionTaxPence: number;
  /** Spending that the State Pension does not cover after tax. At least 0. */
  uncoveredSpendPence: number;
  isPensionAccessible: boolean;
  isLifetimeIsaAccessible: boolean;
  /** Null when income tax is left out. */
  withdrawalTax: WithdrawalTax | null;
}

/** Mutable, because a simulation advances it hundreds of thousands of times. */
export interface Portfolio {
  savingsPence: number;
  /** Moves into `savingsPence` once it is accessible. */
  lockedSavingsPence: number;
  pensionPence: number;
  taxFreeCapLeftPence: number;
  /** All spending so far that could not be funded. It is never repaid. */
  shortfallPence: number;
}

export function calculateRealGrowthRatePct({
  growthRatePct,
  inflationRatePct = 0,
}: RetirementInputs): number {
  return (growthRatePct - inflationRatePct) / (1 + inflationRatePct / 100);
}

export function createPortfolio(inputs: RetirementInputs): Portfolio {
  return {
    savingsPence: inputs.savingsPence,
    lockedSavingsPence: inputs.lifetimeIsa?.balancePence ?? 0,
    pensionPence: inputs.pensionPence,
    taxFreeCapLeftPence: inputs.taxRules?.figures.pensionTaxFreeCapPence ?? 0,
    shortfallPence: 0,
  };
}

function calculateStatePensionPence(
  { statePension }: RetirementInputs,
  age: number,
): number {
  if (statePension === undefined) {
    return 0;
  }
  const paidShare = Math.min(1, Math.max(0, age + 1 - statePension.startAge));
  return statePension.annualPence * paidShare;
}

type IncomeTerms = Pick<
  ScheduledYear,
  'statePensionTaxPence' | 'withdrawalTax'
>;

function calculateIncomeTerms(
  statePensionPence: number,
  taxRules: TaxRules | undefined,
): IncomeTerms {
  if (taxRules === undefined) {
    return { statePensionTaxPence: 0, withdrawalTax: null };
  }
  return {
    statePensionTaxPence: calculateIncomeTaxPence(statePensionPence, taxRules),
    withdrawalTax: createWithdrawalTax(statePensionPence, taxRules),
  };
}

/** Returns one element for each age from `currentAge` up to `END_AGE` - 1. */
export function createSchedule(inputs: RetirementInputs): ScheduledYear[] {
  const schedule: ScheduledYear[] = [];
  for (let age = inputs.currentAge; age < END_AGE; age++) {
    const statePensionPence = calculateStatePensionPence(inputs, age);
    const previousYear = schedule.at(-1);
    const { statePensionTaxPence, withdrawalTax } =
      previousYear?.statePensionPence === statePensionPence
        ? previousYear
        : calculateIncomeTerms(statePensionPence, inputs.taxRules);

    schedule.push({
      age,
      monthlySavingsPence: inputs.monthlySavingsPence,
      monthlyPensionPence: inputs.monthlyPensionPence,
      statePensionPence,
      statePensionTaxPence,
      uncoveredSpendPence: Math.max(
        0,
        inputs.annualSpendPence - statePensionPence + statePensionTaxPence,
      ),
      isPensionAccessible: age >= inputs.pensionAccessAge,
      isLifetimeIsaAccessible: age >= (inputs.lifetimeIsa?.accessAge ?? 0),
      withdrawalTax,
    });
  }
  return schedule;
}

function addShortfall(portfolio: Portfolio, shortfallPence: number): void {
  if (shortfallPence >= SHORTFALL_TOLERANCE_PENCE) {
    portfolio.shortfallPence += shortfallPence;
  }
}

/** Withdraws enough to leave `netPence` after tax. Returns the balance left. */
function withdrawPension(
  portfolio: Portfolio,
  netPence: number,
  { isPensionAccessible, withdrawalTax: tax }: ScheduledYear,
): number {
  const { pensionPence, taxFreeCapLeftPence: capPence } = portfolio;
  if (!isPensionAccessible || pensionPence === 0) {
    addShortfall(portfolio, netPence);
    return pensionPence;
  }
  if (tax === null) {
    addShortfall(portfolio, netPence - pensionPence);
    return Math.max(0, pensionPence - netPence);
  }
  const grossPence = calculateGrossWithdrawalPence(netPence, capPence, tax);
  if (grossPence > pensionPence) {
    const paidPence = calculateNetWithdrawalPence(pensionPence, capPence, tax);
    addShortfall(portfolio, netPence - paidPence);
    return 0;
  }
  const capLeftPence = capPence - grossPence * tax.taxFreeShare;
  portfolio.taxFreeCapLeftPence = capLeftPence > 0 ? capLeftPence : 0;
  return pensionPence - grossPence;
}

function advanceWorkingYear(
  portfolios: readonly Portfolio[],
  { monthlySavingsPence, monthlyPensionPence }: ScheduledYear,
  returns: readonly PeriodReturn[],
): number[] {
  return portfolios.map((portfolio, index) => {
    const { growthFactor, annuityFactor } = returns[index] as PeriodReturn;
    const savingsPence =
      portfolio.savingsPence * growthFactor +
      monthlySavingsPence * annuityFactor;
    const pensionPence =
      portfolio.pensionPence * growthFactor +
      monthlyPensionPence * annuityFactor;
    portfolio.savingsPence = savingsPence;
    portfolio.pensionPence = pensionPence;
    return savingsPence + pensionPence;
  });
}

/** The common cases call no function, as calls dominate a simulation's time. */
function advanceRetiredYear(
  portfolios: readonly Portfolio[],
  year: ScheduledYear,
  returns: readonly PeriodReturn[],
): number[] {
  const { uncoveredSpendPence: spendPence } = year;
  const isPensionUntaxed =
    year.isPensionAccessible && year.withdrawalTax === null;
  const pathCount = portfolios.length;
  const totalsPence = new Array<number>(pathCount);

  for (let index = 0; index < pathCount; index++) {
    const portfolio = portfolios[index] as Portfolio;
    const { growthFactor } = returns[index] as PeriodReturn;
    let { savingsPence, pensionPence } = portfolio;
    if (savingsPence >= spendPence) {
      savingsPence = (savingsPence - spendPence) * growthFactor;
      pensionPence *= growthFactor;
      portfolio.savingsPence = savingsPence;
      totalsPence[index] = savingsPence + pensionPence;
    } else {
      const netPence = spendPence - savingsPence;
      pensionPence =
        isPensionUntaxed && pensionPence >= netPence
          ? pensionPence - netPence
          : withdrawPension(portfolio, netPence, year);
      pensionPence *= growthFactor;
      portfolio.savingsPence = 0;
      totalsPence[index] = pensionPence;
    }
    portfolio.pensionPence = pensionPence;
  }
  return totalsPence;
}

function unlockSavings(portfolio: Portfolio): void {
  portfolio.savingsPence += portfolio.lockedSavingsPence;
  portfolio.lockedSavingsPence = 0;
}

/**
 * Advances each of `portfolios` through `year` at the return with the same
 * index, and returns their closing totals. They must share their inputs.
 */
export function advanceYear(
  portfolios: readonly Portfolio[],
  year: ScheduledYear,
  stopAge: number,
  returns: readonly PeriodReturn[],
): number[] {
  const hasLockedSavings = Boolean(portfolios[0]?.lockedSavingsPence);
  if (hasLockedSavings && year.isLifetimeIsaAccessible) {
    portfolios.forEach(unlockSavings);
  }
  const totalsPence =
    year.age < stopAge
      ? advanceWorkingYear(portfolios, year, returns)
      : advanceRetiredYear(portfolios, year, returns);
  if (!hasLockedSavings || year.isLifetimeIsaAccessible) {
    return totalsPence;
  }
  return totalsPence.map((totalPence, index) => {
    const portfolio = portfolios[index] as Portfolio;
    const { growthFactor } = returns[index] as PeriodReturn;
    portfolio.lockedSavingsPence *= growthFactor;
    return totalPence + portfolio.lockedSavingsPence;
  });
}
