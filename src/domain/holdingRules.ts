import type { GoalType } from './goal';
import {
  getTaxTreatment,
  WRAPPERS,
  type Category,
  type TaxedHolding,
  type Wrapper,
} from './holding';

export type TickerPolicy = 'required' | 'optional' | 'none';

interface CategoryRules {
  defaultWrapper: Wrapper;
  wrappers: readonly Wrapper[];
  tickerPolicy: TickerPolicy;
}

const UNWRAPPED_RULES: CategoryRules = {
  defaultWrapper: 'none',
  wrappers: ['none'],
  tickerPolicy: 'none',
};

export const CATEGORY_RULES: Record<Category, CategoryRules> = {
  cash: { defaultWrapper: 'none', wrappers: WRAPPERS, tickerPolicy: 'none' },
  isa_fund: {
    defaultWrapper: 'isa',
    wrappers: WRAPPERS,
    tickerPolicy: 'optional',
  },
  pension: {
    defaultWrapper: 'workplace',
    wrappers: ['workplace', 'sipp'],
    tickerPolicy: 'optional',
  },
  stock: {
    defaultWrapper: 'none',
    wrappers: WRAPPERS,
    tickerPolicy: 'required',
  },
  crypto: {
    defaultWrapper: 'none',
    wrappers: WRAPPERS,
    tickerPolicy: 'required',
  },
  property: UNWRAPPED_RULES,
  vehicle: UNWRAPPED_RULES,
  mortgage: UNWRAPPED_RULES,
  loan: UNWRAPPED_RULES,
  credit_card: UNWRAPPED_RULES,
};

export const ILLIQUID_CATEGORIES: readonly Category[] = [
  'property',
  'vehicle',
  'mortgage',
];

/**
 * True when `countsTowardGoal` has no safe default, because the holding cannot
 * be spent on the goal: a home would put a retirement goal "on track".
 */
export function isGoalInclusionAmbiguous(
  holding: TaxedHolding,
  goalType: GoalType,
): boolean {
  return (
    ILLIQUID_CATEGORIES.includes(holding.category) ||
    (goalType === 'house' && getTaxTreatment(holding) === 'pension')
  );
}
