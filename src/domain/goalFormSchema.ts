import { z } from 'zod';

import { addMonths, type CalendarDate } from './calendarDate';
import { formatMoneyInput } from './formatter';
import {
  ANNUAL_SPEND_MULTIPLE,
  type Goal,
  GOAL_TYPE_LABELS,
  GOAL_TYPES,
} from './goal';
import {
  createMoneySchema,
  createOptionalSchema,
  growthRateSchema,
  nameSchema,
} from './inputSchemas';
import { MAX_TARGET_PENCE, MIN_TARGET_PENCE } from './limits';
import { parseMoneyInput } from './money';

const DEFAULT_MONTH_COUNT = 120;
const TARGET_RANGE_MESSAGE = 'Enter a target between £1 and £100 million';

/** Outputs `GoalDetails` and the ids of the holdings to move to the goal. */
export const goalFormSchema = z
  .object({
    type: z.enum(GOAL_TYPES),
    /** The target, or annual spending when `isAnnualSpend` is true. */
    amount: createMoneySchema({ tooLarge: TARGET_RANGE_MESSAGE }),
    isAnnualSpend: z.boolean(),
    /** Set on the Retirement screen, and kept while `isAnnualSpend` is false. */
    annualSpendPence: z.number().nullable(),
    targetDate: z.string(),
    name: createOptionalSchema(nameSchema),
    growthRate: createOptionalSchema(growthRateSchema),
    holdingIds: z.array(z.string()),
  })
  .transform(({ type, amount, isAnnualSpend, ...values }) => ({
    details: {
      type,
      name: values.name ?? GOAL_TYPE_LABELS[type].defaultName,
      targetPence: isAnnualSpend ? amount * ANNUAL_SPEND_MULTIPLE : amount,
      targetDate: values.targetDate,
      annualSpendPence: isAnnualSpend ? amount : values.annualSpendPence,
      growthRatePct: values.growthRate,
    },
    holdingIds: values.holdingIds,
  }))
  .refine(
    ({ details: { targetPence } }) =>
      targetPence >= MIN_TARGET_PENCE && targetPence <= MAX_TARGET_PENCE,
    { path: ['amount'], message: TARGET_RANGE_MESSAGE },
  );

export type GoalFormValues = z.input<typeof goalFormSchema>;
export type GoalFormOutput = z.output<typeof goalFormSchema>;

export function createGoalFormValues(today: CalendarDate): GoalFormValues {
  return {
    type: 'retirement',
    amount: '',
    isAnnualSpend: false,
    annualSpendPence: null,
    targetDate: addMonths(today, DEFAULT_MONTH_COUNT),
    name: '',
    growthRate: '',
    holdingIds: [],
  };
}

export function toGoalFormValues(goal: Goal): GoalFormValues {
  const { type, name, targetPence, annualSpendPence } = goal;
  const isAnnualSpend =
    type === 'fire' && annualSpendPence === targetPence / ANNUAL_SPEND_MULTIPLE;
  return {
    type,
    amount: formatMoneyInput(isAnnualSpend ? annualSpendPence : targetPence),
    isAnnualSpend,
    annualSpendPence: isAnnualSpend ? null : annualSpendPence,
    targetDate: goal.targetDate,
    // A blank name follows the type, so a default name is shown as blank.
    name: name === GOAL_TYPE_LABELS[type].defaultName ? '' : name,
    growthRate: goal.growthRatePct?.toString() ?? '',
    holdingIds: [],
  };
}

/** Converts between target and annual spending. Invalid text is unchanged. */
export function convertAmountText(
  text: string,
  toAnnualSpend: boolean,
): string {
  const result = parseMoneyInput(text);
  if (!result.ok) {
    return text;
  }
  return formatMoneyInput(
    toAnnualSpend
      ? result.pence / ANNUAL_SPEND_MULTIPLE
      : result.pence * ANNUAL_SPEND_MULTIPLE,
  );
}
