import { createLedgerFixture } from '../../__tests__/support/ledgerFixture';

let ledger;
beforeEach(async () => {
  ledger = await createLedgerFixture('2027-01-08');
});

test('net worth is assets less liabilities', async () => {
  await ledger.addCash(5_000_00);
  await ledger.addHolding({ category: 'credit_card', balancePence: 2_000_00 });

  expect((await ledger.getPortfolio()).summary).toEqual({
    assetsPence: 5_000_00,
    liabilitiesPence: 2_000_00,
    netWorthPence: 3_000_00,
    previousSnapshot: null,
    holdingEventTypes: [],
  });
});

test('the previous snapshot is the latest one before today', async () => {
  const holdingId = await ledger.addCash(5_000_00);
  await ledger.setToday('2027-01-11');
  await ledger.recordValuation(holdingId, 6_000_00);

  expect((await ledger.getPortfolio()).summary.previousSnapshot).toEqual({
    date: '2027-01-08',
    netWorthPence: 5_000_00,
  });
});

test('growth since the previous snapshot excludes money paid in', async () => {
  const holdingId = await ledger.addCash(1_000_00);
  await ledger.setToday('2027-01-11');
  await ledger.recordContribution(holdingId, 100_00);
  await ledger.recordValuation(holdingId, 1_150_00);

  expect((await ledger.getHolding(holdingId)).growthPence).toBe(50_00);
});

test('a payment updates a holding without revaluing it', async () => {
  const holdingId = await ledger.addCash(1_000_00);
  await ledger.setToday('2027-01-11');
  await ledger.recordContribution(holdingId, 100_00);

  expect(await ledger.getHolding(holdingId)).toMatchObject({
    lastUpdatedOn: '2027-01-11',
    lastValuedOn: '2027-01-08',
  });
});
