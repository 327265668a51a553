import { addGoal } from '../../src/operations/goalOperations';
import { addHolding } from '../../src/operations/holdingOperations';

/** £100,000 in 120 months, which needs £647.83 a month at 5%. */
export const GOAL_DETAILS = {
  name: 'Retirement',
  type: 'retirement',
  targetPence: 100_000_00,
  targetDate: '2037-01-11',
  annualSpendPence: null,
  growthRatePct: null,
};

export function seedGoal(context, overrides = {}) {
  return addGoal(context, { details: { ...GOAL_DETAILS, ...overrides } });
}

export function seedHolding(context, goal, overrides = {}) {
  return addHolding(context, {
    name: 'Savings',
    category: 'cash',
    wrapper: 'none',
    isaType: null,
    goalId: goal.id,
    countsTowardGoal: true,
    balancePence: 10_000_00,
    ...overrides,
  });
}

/** Adds the default goal with `holdings`, each as overrides of `seedHolding`. */
export async function seedGoalWithHoldings(context, holdings) {
  const goal = await seedGoal(context);
  for (const holding of holdings) {
    await seedHolding(context, goal, holding);
  }
}

/** Adds the default goal with £10,000 of savings, then a house deposit goal. */
export async function seedTwoGoals(context) {
  await seedHolding(context, await seedGoal(context));
  await seedGoal(context, {
    name: 'Flat',
    type: 'house',
    targetPence: 24_000_00,
    targetDate: '2031-01-11',
    growthRatePct: 0,
  });
}
