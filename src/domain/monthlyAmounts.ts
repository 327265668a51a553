/** Relates recurring contributions to the monthly amounts of a projection. */
import type { CalendarDate } from './calendarDate';
import type { GoalPlan } from './goalPlan';
import { getTaxTreatment, type Holding, isLiability } from './holding';
import {
  calculateGrossPence,
  getApplicablePaymentSource,
} from './ledger/payments';
import type { RecurringContribution } from './recurringContribution';
import type { RetirementHolding } from './retirementInputs';
import { getTaxYear } from './taxYear';
import { getUkFigures } from './ukFigures';

export interface RetirementMonthlyAmounts {
  savingsPence: number;
  savingsSource: 'chosen' | 'recurring' | 'required';
  pensionPence: number;
  /** The default of `pensionPence`. */
  recurringPensionPence: number;
}

interface RetirementMonthlySources {
  goalPlan: GoalPlan;
  holdings: readonly RetirementHolding[];
  recurringContributions: readonly RecurringContribution[];
  /** The amount that the user typed, or null. */
  monthlyPensionPence: number | null;
}

/**
 * Sums the monthly contributions to the assets among `holdings`, gross of tax
 * relief. A projection cannot rely on one that is paused or has an end date.
 */
export function sumRecurringPence(
  recurringContributions: readonly RecurringContribution[],
  holdings: readonly Holding[],
): number {
  let totalPence = 0;
  for (const recurring of recurringContributions) {
    const holding = holdings.find(({ id }) => id === recurring.holdingId);
    const isOngoing = !recurring.isPaused && recurring.endDate === null;
    if (isOngoing && holding && !isLiability(holding.category)) {
      totalPence += calculateGrossPence(
        recurring.amountPence,
        getApplicablePaymentSource(holding, recurring.paymentSource),
      );
    }
  }
  return totalPence;
}

/**
 * Savings take the goal's chosen amount, else the recurring contributions, else
 * the required amount. The required amount already includes payments into
 * pensions, so it is never combined with a recurring one.
 */
export function resolveRetirementMonthlyAmounts({
  goalPlan,
  holdings,
  recurringContributions,
  monthlyPensionPence,
}: RetirementMonthlySources): RetirementMonthlyAmounts {
  const includedItems = holdings.filter(item => item.isIncluded);
  const sumItems = (items: RetirementHolding[]): number =>
    sumRecurringPence(
      recurringContributions,
      items.map(item => item.holding),
    );
  const recurringTotalPence = sumItems(includedItems);
  const recurringPensionPence = sumItems(
    includedItems.filter(item => item.balance === 'pension'),
  );
  const pensionAmounts = {
    pensionPence: monthlyPensionPence ?? recurringPensionPence,
    recurringPensionPence,
  };

  const isChosen = goalPlan.goal.chosenMonthlyPence !== null;
  if (!isChosen && recurringTotalPence > 0) {
    return {
      ...pensionAmounts,
      savingsPence: recurringTotalPence - recurringPensionPence,
      savingsSource: 'recurring',
    };
  }
  return {
    ...pensionAmounts,
    savingsPence: goalPlan.monthlyPence,
    savingsSource: isChosen ? 'chosen' : 'required',
  };
}

/**
 * Returns the part of a house deposit's required monthly amount that the
 * Lifetime ISA bonus can pay, or 0 if the goal counts no Lifetime ISA.
 */
export function calculateMonthlyBonusPence(
  { goal, countedHoldings, requiredMonthlyPence }: GoalPlan,
  today: CalendarDate,
): number {
  const hasLifetimeIsa = countedHoldings.some(
    holding => getTaxTreatment(holding) === 'lifetime_isa',
  );
  if (goal.type !== 'house' || !hasLifetimeIsa) {
    return 0;
  }
  const { lifetimeIsaBonusPct, lifetimeIsaLimitPence } = getUkFigures(
    getTaxYear(today),
  );
  const paidPence = Math.min(
    (requiredMonthlyPence * 100) / (100 + lifetimeIsaBonusPct),
    lifetimeIsaLimitPence / 12,
  );
  return Math.floor((paidPence * lifetimeIsaBonusPct) / 100);
}
