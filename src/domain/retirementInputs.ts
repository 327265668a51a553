/** Derives the inputs of a retirement projection from the user's records. */
import { calculateAge, type CalendarDate } from './calendarDate';
import { getTaxTreatment, type Holding, toNetWorthPence } from './holding';
import { ILLIQUID_CATEGORIES } from './holdingRules';
import { MAX_AGE } from './limits';
import type { RetirementInputs } from './retirementYear';
import type { Settings } from './settings/settings';
import {
  calculateFullStatePensionPence,
  calculateStatePensionAge,
} from './statePension';
import { getTaxYear } from './taxYear';
import { getUkFigures } from './ukFigures';
import type { ValuedHolding } from './valuedHolding';

const MIN_FALLBACK_YEAR_COUNT = 5;

export interface RetirementHolding {
  holding: ValuedHolding;
  balance: 'savings' | 'lifetimeIsa' | 'pension';
  isIncluded: boolean;
}

export interface RetirementSources {
  holdings: readonly RetirementHolding[];
  birthDate: CalendarDate;
  today: CalendarDate;
  annualSpendPence: number;
  monthlySavingsPence: number;
  monthlyPensionPence: number;
  growthRatePct: number;
}

function getBalanceKind(holding: Holding): RetirementHolding['balance'] {
  switch (getTaxTreatment(holding)) {
    case 'pension':
      return 'pension';
    case 'lifetime_isa':
      return 'lifetimeIsa';
    default:
      return 'savings';
  }
}

/**
 * Lists the open holdings that can be spent or must be repaid. Unless
 * `overrides` says otherwise, every pension is included, and any other holding
 * is included when it counts toward the goal.
 */
export function listRetirementHoldings(
  holdings: readonly ValuedHolding[],
  goalId: string,
  overrides: Readonly<Record<string, boolean>>,
): RetirementHolding[] {
  return holdings
    .filter(
      ({ archivedAt, category }) =>
        archivedAt === null && !ILLIQUID_CATEGORIES.includes(category),
    )
    .map(holding => {
      const balance = getBalanceKind(holding);
      const isIncludedByDefault =
        balance === 'pension' ||
        (holding.goalId === goalId && holding.countsTowardGoal);
      const isIncluded = overrides[holding.id] ?? isIncludedByDefault;
      return { holding, balance, isIncluded };
    });
}

function sumIncludedPence(
  holdings: readonly RetirementHolding[],
  balance: RetirementHolding['balance'],
): number {
  return holdings
    .filter(item => item.isIncluded && item.balance === balance)
    .reduce(
      (totalPence, { holding }) =>
        totalPence + toNetWorthPence(holding.category, holding.valuePence),
      0,
    );
}

export function getAnnualStatePensionPence(
  settings: Settings,
  today: CalendarDate,
): number {
  return (
    settings.annualStatePensionPence ??
    calculateFullStatePensionPence(getUkFigures(getTaxYear(today)))
  );
}

/**
 * The stop age to show when none is funded: State Pension age, or a few years
 * from now for a user who is close to it or past it.
 */
export function getFallbackStopAge({
  birthDate,
  today,
}: RetirementSources): number {
  const statePensionAge = Math.ceil(calculateStatePensionAge(birthDate));
  const nearestAge = calculateAge(birthDate, today) + MIN_FALLBACK_YEAR_COUNT;
  return Math.min(MAX_AGE, Math.max(statePensionAge, nearestAge));
}

export function createRetirementInputs(
  { holdings, birthDate, today, ...amounts }: RetirementSources,
  settings: Settings,
): RetirementInputs {
  const figures = getUkFigures(getTaxYear(today));
  const statePension = {
    annualPence: getAnnualStatePensionPence(settings, today),
    startAge: calculateStatePensionAge(birthDate),
  };
  return {
    ...amounts,
    currentAge: Math.min(MAX_AGE, calculateAge(birthDate, today)),
    savingsPence: sumIncludedPence(holdings, 'savings'),
    pensionPence: sumIncludedPence(holdings, 'pension'),
    lifetimeIsa: {
      balancePence: sumIncludedPence(holdings, 'lifetimeIsa'),
      accessAge: figures.lifetimeIsaAccessAge,
    },
    pensionAccessAge: settings.pensionAccessAge,
    inflationRatePct: settings.isInflationIncluded
      ? settings.inflationRatePct
      : undefined,
    statePension: settings.isStatePensionIncluded ? statePension : undefined,
    taxRules: settings.isIncomeTaxIncluded
      ? { figures, region: settings.taxRegion }
      : undefined,
  };
}
