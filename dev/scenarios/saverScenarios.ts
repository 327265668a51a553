import type { ScenarioGoal, HoldingPlan, Scenario } from './scenario';
import { TRENDS } from './trends';

export const RETIREMENT_GOAL: ScenarioGoal = {
  name: 'Retire early',
  type: 'retirement',
  targetPence: 750_000_00,
  monthCount: 209,
  annualSpendPence: 30_000_00,
};

const SAVER_HOLDINGS: HoldingPlan[] = [
  {
    name: 'Easy access saver',
    category: 'cash',
    valuePence: 15_200_00,
    trend: TRENDS.interest,
    monthlyPayment: { amountPence: 150_00, dayOfMonth: 1 },
    payments: [
      { daysAgo: 410, amountPence: -2_400_00, note: 'Summer holiday' },
      { daysAgo: 24, amountPence: -1_800_00, note: 'New boiler' },
    ],
    valuations: { intervalDayCount: 30, lastDaysAgo: 0 },
  },
  {
    name: 'Current account',
    category: 'cash',
    valuePence: 3_220_00,
    trend: TRENDS.spending,
    valuations: { intervalDayCount: 14, lastDaysAgo: 3 },
  },
  {
    name: 'Fixed-rate bond',
    category: 'cash',
    valuePence: 0,
    closedDaysAgo: 220,
  },
  {
    name: 'Global tracker',
    category: 'isa_fund',
    valuePence: 46_180_00,
    trend: TRENDS.fund,
    monthlyPayment: { amountPence: 500_00, dayOfMonth: 4, note: 'Monthly' },
    valuations: { intervalDayCount: 7, lastDaysAgo: 0 },
  },
  {
    name: 'Lifetime ISA',
    category: 'isa_fund',
    isaType: 'lifetime',
    ticker: 'VWRP',
    valuePence: 12_450_00,
    trend: TRENDS.fund,
    monthlyPayment: { amountPence: 100_00, dayOfMonth: 2 },
    payments: [990, 625, 260].map(daysAgo => ({
      daysAgo,
      amountPence: 300_00,
      paymentSource: 'lifetime_isa_bonus',
    })),
  },
  {
    name: 'Vodafone',
    category: 'stock',
    ticker: 'VOD',
    valuePence: 8_640_00,
    trend: TRENDS.share,
  },
  {
    name: 'Bitcoin',
    category: 'crypto',
    ticker: 'BTC',
    valuePence: 2_730_00,
    trend: TRENDS.crypto,
    openedDaysAgo: 600,
  },
  {
    name: 'Work pension',
    category: 'pension',
    valuePence: 64_310_00,
    trend: TRENDS.fund,
    monthlyPayment: {
      amountPence: 620_00,
      dayOfMonth: 26,
      paymentSource: 'salary',
    },
    valuations: { intervalDayCount: 21, lastDaysAgo: 14 },
  },
  {
    name: 'Old pots',
    category: 'pension',
    wrapper: 'sipp',
    ticker: 'VWRL',
    valuePence: 24_300_00,
    trend: TRENDS.fund,
    monthlyPayment: {
      amountPence: 80_00,
      dayOfMonth: 6,
      paymentSource: 'bank',
    },
  },
  {
    name: 'Home',
    category: 'property',
    countsTowardGoal: false,
    valuePence: 275_000_00,
    trend: TRENDS.property,
    valuations: { intervalDayCount: 91, lastDaysAgo: 52 },
  },
  {
    name: 'Mortgage',
    category: 'mortgage',
    countsTowardGoal: false,
    valuePence: 187_300_00,
    trend: TRENDS.interest,
    monthlyPayment: { amountPence: 1_050_00, dayOfMonth: 1 },
    valuations: { intervalDayCount: 30, lastDaysAgo: 9 },
  },
  {
    name: 'Credit card',
    category: 'credit_card',
    valuePence: 1_240_00,
    trend: TRENDS.spending,
    valuations: { intervalDayCount: 30, lastDaysAgo: 5 },
  },
];

export const SAVER_SCENARIO: Scenario = {
  goals: [RETIREMENT_GOAL],
  holdings: SAVER_HOLDINGS,
  transfers: [
    {
      fromName: 'Fixed-rate bond',
      toName: 'Easy access saver',
      daysAgo: 220,
      amountPence: 5_000_00,
      note: 'Bond matured',
    },
    {
      fromName: 'Easy access saver',
      toName: 'Global tracker',
      daysAgo: 100,
      amountPence: 2_000_00,
    },
  ],
  historyDayCount: 4 * 365,
  seed: 3,
  age: 38,
};

export const PRO_SCENARIO: Scenario = {
  ...SAVER_SCENARIO,
  isPro: true,
  recurringContributions: [
    { holdingName: 'Global tracker', amountPence: 500_00, dayOfMonth: 4 },
    { holdingName: 'Mortgage', amountPence: 1_050_00, dayOfMonth: 1 },
    {
      holdingName: 'Work pension',
      amountPence: 620_00,
      dayOfMonth: 26,
      paymentSource: 'salary',
    },
    {
      holdingName: 'Work pension',
      amountPence: 310_00,
      dayOfMonth: 26,
      paymentSource: 'employer',
      isDue: true,
    },
    { holdingName: 'Bitcoin', amountPence: 25_00, dayOfMonth: 8, isDue: true },
  ],
  goals: [
    RETIREMENT_GOAL,
    {
      name: 'Next house',
      type: 'house',
      targetPence: 40_000_00,
      monthCount: 48,
      growthRatePct: 3.5,
    },
    {
      name: 'Year off',
      type: 'custom',
      targetPence: 18_000_00,
      monthCount: 30,
    },
  ],
  holdings: [
    ...SAVER_HOLDINGS,
    {
      name: 'Cash ISA',
      category: 'cash',
      wrapper: 'isa',
      isaType: 'flexible',
      goalIndex: 1,
      valuePence: 16_800_00,
      trend: TRENDS.interest,
      monthlyPayment: { amountPence: 250_00, dayOfMonth: 3 },
      valuations: { intervalDayCount: 30, lastDaysAgo: 6 },
    },
    {
      name: 'Premium Bonds',
      category: 'cash',
      goalIndex: 2,
      valuePence: 7_500_00,
      monthlyPayment: { amountPence: 100_00, dayOfMonth: 5 },
      valuations: { intervalDayCount: 365, lastDaysAgo: 20 },
    },
    {
      name: 'Car',
      category: 'vehicle',
      countsTowardGoal: false,
      valuePence: 8_900_00,
      trend: TRENDS.vehicle,
      valuations: { intervalDayCount: 182, lastDaysAgo: 75 },
    },
  ],
};
