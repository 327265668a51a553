import { MAX_NAME_LENGTH, MAX_TARGET_PENCE } from '../../src/domain/limits';
import { RETIREMENT_GOAL } from './saverScenarios';
import type { ScenarioGoal, Scenario } from './scenario';
import { TRENDS } from './trends';

const DEPOSIT_GOAL: ScenarioGoal = {
  name: 'House deposit',
  type: 'house',
  targetPence: 100_000_00,
  monthCount: 120,
};

function createLongestName(start: string): string {
  const filler = ' held jointly in the family trust'.repeat(3);
  return `${start}${filler}`.slice(0, MAX_NAME_LENGTH).replace(/ $/, 's');
}

export const EMPTY_SCENARIO: Scenario = {
  goals: [],
  holdings: [],
  historyDayCount: 0,
};

export const NO_HOLDINGS_SCENARIO: Scenario = {
  ...EMPTY_SCENARIO,
  goals: [DEPOSIT_GOAL],
};

export const FIRST_DAY_SCENARIO: Scenario = {
  ...NO_HOLDINGS_SCENARIO,
  age: 29,
  holdings: [
    { name: 'Easy access saver', category: 'cash', valuePence: 5_000_00 },
    { name: 'Credit card', category: 'credit_card', valuePence: 2_000_00 },
  ],
};

export const NEGATIVE_SCENARIO: Scenario = {
  goals: [{ ...DEPOSIT_GOAL, targetPence: 30_000_00, monthCount: 84 }],
  historyDayCount: 500,
  age: 24,
  holdings: [
    {
      name: 'Current account',
      category: 'cash',
      valuePence: 1_150_00,
      trend: TRENDS.spending,
      valuations: { intervalDayCount: 7, lastDaysAgo: 0 },
    },
    {
      name: 'Student loan',
      category: 'loan',
      valuePence: 41_600_00,
      trend: TRENDS.interest,
      monthlyPayment: { amountPence: 260_00, dayOfMonth: 25 },
      valuations: { intervalDayCount: 30, lastDaysAgo: 12 },
    },
    {
      name: 'Credit card',
      category: 'credit_card',
      valuePence: 2_300_00,
      trend: TRENDS.spending,
      valuations: { intervalDayCount: 30, lastDaysAgo: 4 },
    },
  ],
};

const LONGEST_MORTGAGE_NAME = createLongestName(
  'Interest-only mortgage on the estate',
);

/** The net worth and the largest holding are both £99,999,999. */
export const EXTREME_SCENARIO: Scenario = {
  isPro: true,
  historyDayCount: 400,
  age: 45,
  recurringContributions: [
    {
      holdingName: LONGEST_MORTGAGE_NAME,
      amountPence: 1_234_567_89,
      dayOfMonth: 31,
      isDue: true,
    },
  ],
  goals: [
    {
      ...RETIREMENT_GOAL,
      name: createLongestName('Retire to the Highlands with everything'),
      targetPence: MAX_TARGET_PENCE,
      annualSpendPence: 4_000_000_00,
    },
  ],
  holdings: [
    {
      name: createLongestName('Global all-cap accumulation fund'),
      category: 'isa_fund',
      countsTowardGoal: false,
      valuePence: 99_999_999_00,
      trend: TRENDS.fund,
      payments: [
        {
          daysAgo: 8,
          amountPence: 12_345_678_90,
          note: createLongestName('Proceeds from the sale of the business'),
        },
      ],
      valuations: { intervalDayCount: 7, lastDaysAgo: 0 },
    },
    {
      name: createLongestName('Vodafone ordinary shares'),
      category: 'stock',
      wrapper: 'sipp',
      ticker: 'VOD',
      valuePence: 18_000_000_00,
      trend: TRENDS.share,
    },
    {
      name: LONGEST_MORTGAGE_NAME,
      category: 'mortgage',
      countsTowardGoal: false,
      valuePence: 18_000_000_00,
    },
  ],
};
