import { calculateGrowthPct, groupOpenHoldings } from './holdingGroups';

const HOLDINGS = [
  { id: 'current', category: 'cash', valuePence: 100, archivedAt: null },
  { id: 'home', category: 'property', valuePence: 900, archivedAt: null },
  { id: 'saver', category: 'cash', valuePence: 250, archivedAt: null },
  { id: 'car', category: 'vehicle', valuePence: 0, archivedAt: '2026-01-01' },
];

test('a group totals the holdings of its category', () => {
  const groups = groupOpenHoldings(HOLDINGS, ['cash', 'property']);

  expect(groups.map(group => group.totalPence)).toEqual([350, 900]);
});

test('a group lists its largest holding first', () => {
  const [group] = groupOpenHoldings(HOLDINGS, ['cash']);

  expect(group.holdings.map(({ id }) => id)).toEqual(['saver', 'current']);
});

test('a category with no open holding has no group', () => {
  expect(groupOpenHoldings(HOLDINGS, ['vehicle', 'crypto'])).toEqual([]);
});

test.each([
  ['stock', 1_000_00, -25_00, -2.5],
  ['stock', 1_000_00, 0, null],
  ['stock', 0, 25_00, null],
  ['stock', null, null, null],
  ['cash', 1_000_00, 25_00, null],
  ['loan', 1_000_00, 25_00, null],
])(
  'calculateGrowthPct of %s from %p pence by %p pence is %p',
  (category, previousValuePence, growthPence, expectedPct) => {
    const holding = { category, previousValuePence, growthPence };

    expect(calculateGrowthPct(holding)).toBe(expectedPct);
  },
);
