import { z } from 'zod';

import { type CalendarDate, countCalendarMonthsBetween } from './calendarDate';
import { GOAL_TYPES, type GoalDetails, type GoalReference } from './goal';
import type { Holding } from './holding';
import { isGoalInclusionAmbiguous } from './holdingRules';
import {
  MAX_NAME_LENGTH,
  MAX_TARGET_MONTH_COUNT,
  MAX_TARGET_PENCE,
  MIN_TARGET_PENCE,
} from './limits';
import { growthRatePctSchema, penceSchema } from './valueSchemas';

export const MIN_TARGET_MONTH_COUNT = 1;

export const goalAmountsSchema = z.object({
  annualSpendPence: penceSchema.nullable().optional(),
  chosenMonthlyPence: penceSchema.nullable().optional(),
});

export const goalDetailsSchema = z.object({
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  type: z.enum(GOAL_TYPES),
  targetPence: z.int().min(MIN_TARGET_PENCE).max(MAX_TARGET_PENCE),
  targetDate: z.iso.date(),
  annualSpendPence: penceSchema.nullable(),
  growthRatePct: growthRatePctSchema.nullable(),
}) satisfies z.ZodType<GoalDetails>;

export function assertTargetDateInRange(
  targetDate: CalendarDate,
  today: CalendarDate,
): void {
  const monthCount = countCalendarMonthsBetween(today, targetDate);
  if (
    monthCount < MIN_TARGET_MONTH_COUNT ||
    monthCount > MAX_TARGET_MONTH_COUNT
  ) {
    throw new RangeError(
      `targetDate must be ${MIN_TARGET_MONTH_COUNT} to ${MAX_TARGET_MONTH_COUNT} months after ${today}, received ${targetDate}`,
    );
  }
}

/**
 * Returns `holdings` as they are once `goal` is saved and has received
 * `movedHoldingIds`. An unaffected holding is returned as the same object.
 * Where inclusion becomes ambiguous, the holding is not counted until the user
 * says so, because counting it would understate the required amount.
 */
export function reassignHoldings<Item extends Holding>(
  holdings: readonly Item[],
  storedGoals: readonly GoalReference[],
  goal: GoalReference,
  movedHoldingIds: readonly string[],
): Item[] {
  return holdings.map(holding => {
    const wasAmbiguous = storedGoals.some(
      ({ id, type }) =>
        id === holding.goalId && isGoalInclusionAmbiguous(holding, type),
    );
    const isAmbiguous = isGoalInclusionAmbiguous(holding, goal.type);
    const isAffected =
      holding.goalId === goal.id
        ? wasAmbiguous !== isAmbiguous
        : movedHoldingIds.includes(holding.id);
    if (!isAffected) {
      return holding;
    }
    const countsTowardGoal =
      !isAmbiguous && (holding.countsTowardGoal || wasAmbiguous);
    return { ...holding, goalId: goal.id, countsTowardGoal };
  });
}
