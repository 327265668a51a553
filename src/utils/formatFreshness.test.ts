import { formatAge, formatFreshness } from './formatFreshness';

const TODAY = '2027-01-11';

test.each([
  ['2027-01-12', 'today'],
  ['2027-01-11', 'today'],
  ['2027-01-10', 'yesterday'],
  ['2027-01-05', '6 days ago'],
  ['2026-12-28', '2 weeks ago'],
  ['2026-12-11', '1 month ago'],
  ['2025-01-11', '2 years ago'],
])('formatAge of %s on 11 January 2027 is %p', (date, expectedText) => {
  expect(formatAge(date, TODAY)).toBe(expectedText);
});

test.each([
  [{ asOf: '2027-01-11T08:15:00Z' }, 'Price as of 08:15'],
  [{ asOf: '2027-01-08T16:30:00Z' }, 'Price as of 8 Jan, 16:30'],
  [{ asOf: '2026-06-30T23:30:00Z' }, 'Price as of 1 Jul 2026, 00:30'],
  [null, 'No price yet'],
])('formatFreshness of price %j is %p', (price, expectedText) => {
  const holding = { archivedAt: null, ticker: 'VOD', price };

  expect(formatFreshness(holding, TODAY)).toBe(expectedText);
});
