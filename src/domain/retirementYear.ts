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
function withdrawTaxedPension(
  portfolio: Portfolio,
  netPence: number,
  tax: WithdrawalTax,
): number {
  const { pensionPence, taxFreeCapLeftPence: capPence } = portfolio;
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

/**
 * Advances `portfolio` through `year` and returns its closing total. The common
 * cases call no function, because calls dominate a simulation's run time.
 */
export function advanceYear(
  portfolio: Portfolio,
  year: ScheduledYear,
  stopAge: number,
  yearlyReturn: PeriodReturn,
): number {
  const { growthFactor } = yearlyReturn;
  let { savingsPence, lockedSavingsPence, pensionPence } = portfolio;

  if (lockedSavingsPence > 0) {
    if (year.isLifetimeIsaAccessible) {
      savingsPence += lockedSavingsPence;
      lockedSavingsPence = 0;
    }
    lockedSavingsPence *= growthFactor;
    portfolio.lockedSavingsPence = lockedSavingsPence;
  }

  if (year.age < stopAge) {
    const { annuityFactor } = yearlyReturn;
    savingsPence =
      savingsPence * growthFactor + year.monthlySavingsPence * annuityFactor;
    pensionPence =
      pensionPence * growthFactor + year.monthlyPensionPence * annuityFactor;
  } else if (savingsPence >= year.uncoveredSpendPence) {
    savingsPence = (savingsPence - year.uncoveredSpendPence) * growthFactor;
    pensionPence *= growthFactor;
  } else {
    const netPence = year.uncoveredSpendPence - savingsPence;
    savingsPence = 0;
    if (!year.isPensionAccessible || pensionPence === 0) {
      addShortfall(portfolio, netPence);
    } else if (year.withdrawalTax !== null) {
      pensionPence = withdrawTaxedPension(
        portfolio,
        netPence,
        year.withdrawalTax,
      );
    } else if (pensionPence >= netPence) {
      pensionPence -= netPence;
    } else {
      addShortfall(portfolio, netPence - pensionPence);
      pensionPence = 0;
    }
    pensionPence *= growthFactor;
  }

  portfolio.savingsPence = savingsPence;
  portfolio.pensionPence = pensionPence;
  return savingsPence + lockedSavingsPence + pensionPence;
}
