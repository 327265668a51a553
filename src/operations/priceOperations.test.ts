import { createLedgerFixture } from '../../__tests__/support/ledgerFixture';
import { deleteAllData } from './deleteAllData';
import { deleteEntry, updateEntry } from './entryOperations';
import {
  acceptPendingPrice,
  rejectPendingPrice,
  saveFetchedPrices,
  saveManualPrice,
} from './priceOperations';

const VOD = { kind: 'stock', ticker: 'VOD' };

let ledger;
beforeEach(async () => {
  ledger = await createLedgerFixture('2026-12-01');
});

test.each([
  ['1000', '2.4308', 2_430_80],
  ['10000000', '0.0000126', 126_00],
])('%s units at £%s are %i pence', async (quantity, priceGbp, expected) => {
  const holdingId = await ledger.addShares(quantity);

  await ledger.fetchPrice(priceGbp);

  expect(await ledger.getValuePence(holdingId)).toBe(expected);
});

test('crypto BNB and the share BNB have different prices', async () => {
  await ledger.addShares('1', 'BNB');
  await ledger.addHolding({ category: 'crypto', ticker: 'BNB', quantity: '1' });

  await ledger.fetchPrice('12.4', 'BNB', 'stock');
  await ledger.fetchPrice('512.3', 'BNB', 'crypto');

  const { holdings } = await ledger.getPortfolio();
  expect(holdings.map(holding => holding.valuePence)).toEqual([12_40, 512_30]);
});

test('a price that passes the balance limit does not block others', async () => {
  await ledger.addShares('100000000000', 'AZN');
  await ledger.addShares('100', 'VOD');
  const quote = { kind: 'stock', priceGbp: '2', asOf: '2026-12-01T09:00:00Z' };

  await saveFetchedPrices(ledger.context, [
    { ...quote, ticker: 'AZN' },
    { ...quote, ticker: 'VOD' },
  ]);

  expect(await ledger.getNetWorthByDate()).toEqual({ '2026-12-01': 200_00 });
});

describe('a holding that has never been priced', () => {
  let holdingId;
  beforeEach(async () => {
    holdingId = await ledger.addShares('100');
  });

  test('counts as £0', async () => {
    expect(await ledger.getNetWorthByDate()).toEqual({ '2026-12-01': 0 });
  });

  test('needs the quantity of a payment', async () => {
    await expect(
      ledger.recordContribution(holdingId, 50_00),
    ).rejects.toMatchObject({
      code: 'quantityRequired',
    });
  });

  test('records its first price as added, less what was paid in', async () => {
    await ledger.recordContribution(holdingId, 50_00, { quantity: '25' });
    await ledger.setToday('2026-12-02');

    await ledger.fetchPrice('2');

    expect(await ledger.getChanges(holdingId)).toEqual([
      ['added', 0],
      ['contribution', 50_00],
      ['added', 200_00],
    ]);
  });

  test('takes a price corrected on the first day as added', async () => {
    await saveManualPrice(ledger.context, { ...VOD, priceGbp: '72' });
    await saveManualPrice(ledger.context, { ...VOD, priceGbp: '0.72' });

    expect(await ledger.getChanges(holdingId)).toEqual([['added', 72_00]]);
  });
});

describe('100 shares priced at £2, £3 and now £4', () => {
  let holdingId;
  beforeEach(async () => {
    await ledger.fetchPrice('2');
    holdingId = await ledger.addShares('100');
    await ledger.setToday('2026-12-20');
    await ledger.fetchPrice('3');
    await ledger.setToday('2027-01-11');
    await ledger.fetchPrice('4');
  });

  const getQuantity = async () => (await ledger.getHolding(holdingId)).quantity;

  test('a payment buys amount ÷ price units', async () => {
    await ledger.recordContribution(holdingId, 50_00);

    expect(await getQuantity()).toBe('112.5');
  });

  test('a backdated payment scales the later snapshots', async () => {
    await ledger.recordContribution(holdingId, 100_00, { date: '2026-12-11' });

    expect(await ledger.getNetWorthByDate()).toEqual({
      '2026-12-01': 200_00,
      '2026-12-11': 300_00,
      '2026-12-20': 450_00,
      '2027-01-11': 600_00,
    });
  });

  test('a payment before the opening is worth its amount that day', async () => {
    const fields = { date: '2026-06-01', quantity: '40' };

    await ledger.recordContribution(holdingId, 60_00, fields);

    expect((await ledger.getNetWorthByDate())['2026-06-01']).toBe(60_00);
  });

  test('history is restored after the quantity has been 0', async () => {
    await ledger.recordWithdrawal(holdingId, 200_00, { date: '2026-12-01' });
    const { id } = await ledger.getEntry(holdingId, 'withdrawal');

    await deleteEntry(ledger.context, { entryId: id });

    expect((await ledger.getNetWorthByDate())['2026-12-20']).toBe(300_00);
  });

  test('withdrawing the whole value sells every unit', async () => {
    await ledger.fetchPrice('3.33337');

    await ledger.recordWithdrawal(holdingId, 333_34);

    expect(await getQuantity()).toBe('0');
  });

  test('selling more than is held is refused', async () => {
    await expect(
      ledger.recordWithdrawal(holdingId, 400_04),
    ).rejects.toMatchObject({
      code: 'insufficientQuantity',
    });
  });

  test('correcting an amount scales its units', async () => {
    await ledger.recordContribution(holdingId, 400_00);
    const { id } = await ledger.getEntry(holdingId, 'contribution');

    await updateEntry(ledger.context, { entryId: id, amountPence: 40_00 });

    expect(await getQuantity()).toBe('110');
  });

  test.each([
    ['200', 400_00],
    ['0.08', 400_00],
    ['199', 19_900_00],
  ])('a fetched price of £%s gives %i pence', async (priceGbp, expected) => {
    await ledger.fetchPrice(priceGbp);

    expect(await ledger.getValuePence(holdingId)).toBe(expected);
  });

  test('an accepted pending price is applied', async () => {
    await ledger.fetchPrice('400');

    await acceptPendingPrice(ledger.context, VOD);

    expect((await ledger.getNetWorthByDate())['2027-01-11']).toBe(40_000_00);
  });

  test('a rejected pending price is dropped', async () => {
    await ledger.fetchPrice('400');

    await rejectPendingPrice(ledger.context, VOD);

    expect((await ledger.getHolding(holdingId)).price).toMatchObject({
      priceGbp: '4',
      pendingPriceGbp: null,
    });
  });

  test('a quote older than the cached price is not applied', async () => {
    const quote = { ...VOD, priceGbp: '5', asOf: '2027-01-08T16:30:00Z' };

    await saveFetchedPrices(ledger.context, [quote]);

    expect(await ledger.getValuePence(holdingId)).toBe(400_00);
  });

  test('a clock moved back does not put today’s price in the past', async () => {
    await ledger.setToday('2026-12-25');

    await ledger.recordContribution(holdingId, 30_00, { quantity: '10' });

    expect((await ledger.getNetWorthByDate())['2026-12-25']).toBe(330_00);
  });
});

test('a quote that arrives after Delete all data stores nothing', async () => {
  await deleteAllData({ ...ledger.context.services, ...ledger.context });

  await ledger.fetchPrice('0.72');

  expect(Object.values(await ledger.readAllRows()).flat()).toEqual([]);
});
