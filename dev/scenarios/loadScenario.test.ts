import { createTestContext } from '../../__tests__/support/createTestContext';
import { readPortfolio } from '../../src/db/portfolioQueries';
import { FAKE_PRICES_GBP } from '../fakePriceSource';
import { loadScenario } from './loadScenario';

async function loadPortfolio(name, now = '2027-01-11T09:41:00Z') {
  const { database, services } = await createTestContext({ now });
  await loadScenario(name, services);
  return database.read(executor => readPortfolio(executor, now.slice(0, 10)));
}

test.each([
  ['empty', 0],
  ['noHoldings', 0],
  ['firstDay', 3_000_00],
  ['extreme', 99_999_999_00],
])('%s has a net worth of %i pence', async (name, expectedPence) => {
  const { summary } = await loadPortfolio(name);

  expect(summary.netWorthPence).toBe(expectedPence);
});

test('negative owes more than it owns', async () => {
  const { summary } = await loadPortfolio('negative');

  expect(summary.netWorthPence).toBeLessThan(0);
});

test.each(['2027-04-05T22:30:00Z', '2028-02-29T12:00:00Z'])(
  'pro loads at %s with the prices of the fake price source',
  async now => {
    const { holdings } = await loadPortfolio('pro', now);

    const prices = holdings.flatMap(holding => holding.price ?? []);
    expect(prices).toHaveLength(4);
    expect(prices.map(price => price.priceGbp)).toEqual(
      prices.map(price => FAKE_PRICES_GBP[price.kind][price.ticker]),
    );
  },
);
