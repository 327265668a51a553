import { type CalendarDate, countCalendarMonthsBetween } from './calendarDate';
import type { Goal } from './goal';
import {
  calculateProgressPct,
  calculateRequiredMonthlyPence,
  type GoalInputs,
} from './goalProjection';
import { toNetWorthPence } from './holding';
import type { ValuedHolding } from './valuedHolding';

/** `reached` and `missed` apply from the month of the target date. */
type GoalStatus = 'saving' | 'alreadyOnTrack' | 'reached' | 'missed';

/** The one projection behind every figure that the app shows for a goal. */
export interface GoalPlan extends GoalInputs {
  goal: Goal;
  status: GoalStatus;
  /** Open holdings only, as is `uncountedHoldings`. */
  countedHoldings: ValuedHolding[];
  uncountedHoldings: ValuedHolding[];
  /** The target less the current value, or 0 once the target is met. */
  remainingPence: number;
  progressPct: number;
  /** 0 unless `status` is `saving`. */
  requiredMonthlyPence: number;
  /** The chosen monthly amount, or the required amount when none is chosen. */
  monthlyPence: number;
  isReadOnly: boolean;
}

interface GoalPlanContext {
  holdings: readonly ValuedHolding[];
  today: CalendarDate;
  defaultGrowthRatePct: number;
}

function sumNetValuePence(holdings: readonly ValuedHolding[]): number {
  return holdings.reduce(
    (sum, { category, valuePence }) =>
      sum + toNetWorthPence(category, valuePence),
    0,
  );
}

export function isGoalDue({ monthCount }: GoalInputs): boolean {
  return monthCount === 0;
}

function calculateRequirement(
  inputs: GoalInputs,
): Pick<GoalPlan, 'status' | 'requiredMonthlyPence'> {
  if (isGoalDue(inputs)) {
    const isMet = inputs.currentPence >= inputs.targetPence;
    return { status: isMet ? 'reached' : 'missed', requiredMonthlyPence: 0 };
  }
  const requiredMonthlyPence = calculateRequiredMonthlyPence(inputs);
  return {
    status: requiredMonthlyPence === 0 ? 'alreadyOnTrack' : 'saving',
    requiredMonthlyPence,
  };
}

export function buildGoalPlan(
  goal: Goal,
  context: GoalPlanContext,
): Omit<GoalPlan, 'isReadOnly'> {
  const holdings = context.holdings.filter(
    ({ goalId, archivedAt }) => goalId === goal.id && archivedAt === null,
  );
  const countedHoldings = holdings.filter(holding => holding.countsTowardGoal);
  const inputs: GoalInputs = {
    targetPence: goal.targetPence,
    currentPence: sumNetValuePence(countedHoldings),
    monthCount: Math.max(
      0,
      countCalendarMonthsBetween(context.today, goal.targetDate),
    ),
    growthRatePct: goal.growthRatePct ?? context.defaultGrowthRatePct,
  };
  const requirement = calculateRequirement(inputs);

  return {
    ...inputs,
    ...requirement,
    goal,
    countedHoldings,
    uncountedHoldings: holdings.filter(holding => !holding.countsTowardGoal),
    remainingPence: Math.max(0, inputs.targetPence - inputs.currentPence),
    progressPct: calculateProgressPct(inputs.currentPence, inputs.targetPence),
    monthlyPence: goal.chosenMonthlyPence ?? requirement.requiredMonthlyPence,
  };
}

/** `goals` must be oldest first: without Pro, only the first is editable. */
export function buildGoalPlans(
  goals: readonly Goal[],
  context: GoalPlanContext & { isPro: boolean },
): GoalPlan[] {
  return goals.map((goal, index) => ({
    ...buildGoalPlan(goal, context),
    isReadOnly: !context.isPro && index > 0,
  }));
}

/** Returns null at the required amount, so that the choice follows it. */
export function toChosenMonthlyPence(
  plan: GoalPlan,
  monthlyPence: number,
): number | null {
  return monthlyPence === plan.requiredMonthlyPence ? null : monthlyPence;
}
