import { buildGoalPlans } from './goalPlan';

const GOAL = {
  id: 'goal',
  targetPence: 10_000_000,
  targetDate: '2037-01-01',
  chosenMonthlyPence: null,
  growthRatePct: null,
};
const CONTEXT = {
  holdings: [],
  today: '2027-01-31',
  defaultGrowthRatePct: 5,
  isPro: false,
};

function createHolding(valuePence, overrides = {}) {
  return {
    category: 'cash',
    goalId: GOAL.id,
    countsTowardGoal: true,
    archivedAt: null,
    valuePence,
    ...overrides,
  };
}

function buildPlan(goalOverrides = {}, holdings = []) {
  return buildGoalPlans([{ ...GOAL, ...goalOverrides }], {
    ...CONTEXT,
    holdings,
  })[0];
}

test('monthCount ignores the day of the month', () => {
  expect(buildPlan().monthCount).toBe(120);
});

test('currentPence subtracts counted debts', () => {
  const holdings = [
    createHolding(500_000),
    createHolding(200_000, { category: 'credit_card' }),
  ];
  expect(buildPlan({}, holdings).currentPence).toBe(300_000);
});

test.each([
  ['an uncounted holding', { countsTowardGoal: false }],
  ['a closed holding', { archivedAt: '2027-01-01T00:00:00.000Z' }],
  ['a holding of another goal', { goalId: 'other' }],
])('currentPence excludes %s', (_name, overrides) => {
  const holdings = [createHolding(500_000, overrides)];
  expect(buildPlan({}, holdings).currentPence).toBe(0);
});

test('monthlyPence is the required amount until one is chosen', () => {
  expect(buildPlan().monthlyPence).toBe(64_783);
});

test('monthlyPence keeps a chosen amount of 0', () => {
  expect(buildPlan({ chosenMonthlyPence: 0 }).monthlyPence).toBe(0);
});

test('a goal’s growth rate of 0 overrides the default', () => {
  expect(buildPlan({ growthRatePct: 0 }).requiredMonthlyPence).toBe(83_334);
});

test.each([
  ['saving', '2037-01-01', 0],
  ['alreadyOnTrack', '2037-01-01', 6_139_200],
  ['reached', '2027-01-31', 10_000_000],
  ['missed', '2027-01-31', 9_999_999],
  ['missed', '2020-06-01', 0],
])('status is %s for %s with %i pence', (expected, targetDate, valuePence) => {
  const plan = buildPlan({ targetDate }, [createHolding(valuePence)]);
  expect(plan.status).toBe(expected);
});

test.each([
  [false, [false, true]],
  [true, [false, false]],
])('with isPro %s, isReadOnly is %j', (isPro, expected) => {
  const goals = [GOAL, { ...GOAL, id: 'newer' }];
  const plans = buildGoalPlans(goals, { ...CONTEXT, isPro });
  expect(plans.map(plan => plan.isReadOnly)).toEqual(expected);
});
