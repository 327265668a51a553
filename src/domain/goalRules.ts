import { z } from 'zod';

import { type CalendarDate, countCalendarMonthsBetween } from './calendarDate';
import { GOAL_TYPES, type GoalDetails, type GoalType } from './goal';
import type { Holding } from './holding';
import { isGoalInclusionAmbiguous } from './holdingRules';
import {
  MAX_BALANCE_PENCE,
  MAX_GROWTH_RATE_PCT,
  MAX_NAME_LENGTH,
  MAX_TARGET_MONTH_COUNT,
  MAX_TARGET_PENCE,
  MIN_GROWTH_RATE_PCT,
  MIN_TARGET_PENCE,
} from './limits';

export const MIN_TARGET_MONTH_COUNT = 1;

const penceSchema = z.int().min(0).max(MAX_BALANCE_PENCE);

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
  growthRatePct: z
    .number()
    .min(MIN_GROWTH_RATE_PCT)
    .max(MAX_GROWTH_RATE_PCT)
    .nullable(),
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
 * Returns `countsTowardGoal` for a holding whose goal changes from `fromType`
 * to `toType`. Where inclusion is ambiguous the holding is not counted until
 * the user says so, because counting it would understate the required amount.
 */
export function resolveGoalInclusion(
  holding: Holding,
  fromType: GoalType,
  toType: GoalType,
): boolean {
  if (isGoalInclusionAmbiguous(holding, toType)) {
    return false;
  }
  return (
    holding.countsTowardGoal || isGoalInclusionAmbiguous(holding, fromType)
  );
}
