import { FAKE_PRICES_GBP } from '../fakePriceSource';
import { RETIREMENT_GOAL } from './saverScenarios';
import type { HoldingPlan, Scenario } from './scenario';
import { createRandom, type Random, TRENDS } from './trends';

/** The valuation intervals give about 600 and 20,000 entries. */
const SIZES = {
  typical: {
    yearCount: 3,
    holdingCount: 12,
    contributionGroupIntervalDayCount: 45,
    valuationGroupIntervalDayCount: 21,
  },
  large: {
    yearCount: 30,
    holdingCount: 60,
    contributionGroupIntervalDayCount: 365,
    valuationGroupIntervalDayCount: 44,
  },
};

type Size = keyof typeof SIZES;
type Template = Pick<HoldingPlan, 'name' | 'category' | 'wrapper' | 'trend'>;

const CONTRIBUTION_GROUP_TEMPLATES: Template[] = [
  { name: 'Stocks and shares ISA', category: 'isa_fund', trend: TRENDS.fund },
  { name: 'Work pension', category: 'pension', trend: TRENDS.fund },
  { name: 'Savings account', category: 'cash', trend: TRENDS.interest },
  { name: 'Loan', category: 'loan', trend: TRENDS.interest },
];

const VALUATION_GROUP_TEMPLATES: Template[] = [
  { name: 'Current account', category: 'cash', trend: TRENDS.spending },
  { name: 'Lock-up garage', category: 'property', trend: TRENDS.property },
  { name: 'Credit card', category: 'credit_card', trend: TRENDS.spending },
  { name: 'SIPP', category: 'pension', wrapper: 'sipp', trend: TRENDS.fund },
];

const TICKERS = Object.keys(FAKE_PRICES_GBP.stock);

function pickCyclically<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Cycles through three groups: priced, with contributions, valuations only. */
function createHoldingPlan(
  size: Size,
  index: number,
  random: Random,
): HoldingPlan {
  const groupIndex = Math.floor(index / 3);
  const valuePence = Math.round(5_000 + random() * 25_000) * 100;
  const monthlyPayment = {
    amountPence: Math.ceil(random() * 4) * 5_00,
    dayOfMonth: Math.ceil(random() * 28),
  };
  if (index % 3 === 0) {
    const ticker = pickCyclically(TICKERS, groupIndex);
    const name = `${ticker} shares ${groupIndex + 1}`;
    const trend = TRENDS.share;
    return {
      name,
      category: 'stock',
      ticker,
      valuePence,
      trend,
      monthlyPayment,
    };
  }
  const hasContributions = index % 3 === 1;
  const templates = hasContributions
    ? CONTRIBUTION_GROUP_TEMPLATES
    : VALUATION_GROUP_TEMPLATES;
  const template = pickCyclically(templates, groupIndex);
  return {
    ...template,
    name: `${template.name} ${Math.floor(groupIndex / templates.length) + 1}`,
    valuePence,
    monthlyPayment: hasContributions ? monthlyPayment : undefined,
    valuations: {
      intervalDayCount: hasContributions
        ? SIZES[size].contributionGroupIntervalDayCount
        : SIZES[size].valuationGroupIntervalDayCount,
      lastDaysAgo: Math.floor(random() * 20),
    },
  };
}

/** The benchmarks' data, with a snapshot for every day. */
export function generateScenario(size: Size, seed: number): Scenario {
  const random = createRandom(seed);
  return {
    goals: [{ ...RETIREMENT_GOAL, targetPence: 2_000_000_00, monthCount: 96 }],
    holdings: Array.from({ length: SIZES[size].holdingCount }, (_, index) =>
      createHoldingPlan(size, index, random),
    ),
    historyDayCount: Math.round(SIZES[size].yearCount * 365.25),
    hasWeekendSnapshots: true,
    seed,
    age: 52,
    isPro: true,
  };
}
