import { isPriceStale, listPriceKeys } from './priceRefresh';

const NOW = new Date('2027-01-11T10:00:00Z');

test.each([
  ['2027-01-11T09:45:00Z', false],
  ['2027-01-11T09:44:59Z', true],
  ['2027-01-11T11:00:00Z', true],
])('isPriceStale at 10:00 with fetchedAt %s is %p', (fetchedAt, expected) => {
  const price = { fetchedAt, asOf: '2027-01-08T16:30:00Z' };

  expect(isPriceStale({ price }, NOW)).toBe(expected);
});

test('a holding that was never priced is stale', () => {
  expect(isPriceStale({ price: null }, NOW)).toBe(true);
});

test('listPriceKeys lists a ticker once per kind', () => {
  const holdings = ['stock', 'isa_fund', 'crypto'].map(category => ({
    category,
    ticker: 'BNB',
    archivedAt: null,
  }));

  expect(listPriceKeys(holdings)).toEqual([
    { kind: 'stock', ticker: 'BNB' },
    { kind: 'crypto', ticker: 'BNB' },
  ]);
});

test('listPriceKeys omits closed and manual holdings', () => {
  const holdings = [
    { category: 'stock', ticker: 'VOD', archivedAt: '2027-01-01T00:00:00Z' },
    { category: 'cash', ticker: null, archivedAt: null },
  ];

  expect(listPriceKeys(holdings)).toEqual([]);
});
