import { createLedgerFixture } from '../../__tests__/support/ledgerFixture';
import { deleteEntry, updateEntry } from './entryOperations';
import {
  closeHolding,
  deleteHolding,
  reopenHolding,
} from './holdingOperations';

let ledger;
let holdingId;
beforeEach(async () => {
  ledger = await createLedgerFixture('2026-12-01');
  await ledger.fetchPrice('2');
  holdingId = await ledger.addHolding({
    category: 'isa_fund',
    balancePence: 1_000_00,
  });
  await ledger.setToday('2027-01-11');
});

const closeTestHolding = () => closeHolding(ledger.context, { holdingId });
const reopenTestHolding = () => reopenHolding(ledger.context, { holdingId });

describe('addHolding', () => {
  test('"Paid in since 6 April" does not change the value', async () => {
    const isaId = await ledger.addHolding({
      wrapper: 'isa',
      balancePence: 9_000_00,
      taxYearContributionPence: 4_000_00,
    });

    expect(await ledger.getEntries(isaId)).toMatchObject([
      { type: 'added', changePence: 9_000_00 },
      { amountPence: 4_000_00, changePence: 0, isAllowanceOnly: true },
    ]);
  });

  test('a ticker is trimmed and put in upper case', async () => {
    const sharesId = await ledger.addShares('10', ' vod ');

    expect((await ledger.getHolding(sharesId)).ticker).toBe('VOD');
  });

  test.each([
    ['invalidName', { name: ' ', balancePence: 0 }],
    ['invalidName', { name: 'x'.repeat(81), balancePence: 0 }],
    ['invalidAmount', { balancePence: -1 }],
    ['invalidAmount', { balancePence: 1_000_000_000_01 }],
    ['invalidWrapper', { category: 'loan', wrapper: 'isa', balancePence: 0 }],
    ['tickerRequired', { category: 'stock', balancePence: 0 }],
    ['tickerNotAllowed', { ticker: 'VOD', quantity: '1' }],
    ['invalidQuantity', { category: 'stock', ticker: 'VOD', quantity: '0.0' }],
    ['invalidQuantity', { category: 'stock', ticker: 'VOD', quantity: '1e3' }],
  ])('is refused with %s', async (code, fields) => {
    await expect(ledger.addHolding(fields)).rejects.toMatchObject({ code });
  });
});

describe('updateHolding', () => {
  test('a new name writes no entry', async () => {
    await ledger.updateHolding(holdingId, { name: 'Renamed' });

    expect(await ledger.getEntries(holdingId)).toHaveLength(1);
  });

  test('a new balance is a valuation', async () => {
    await ledger.updateHolding(holdingId, { balancePence: 1_200_00 });

    expect(await ledger.getChanges(holdingId)).toEqual([
      ['added', 1_000_00],
      ['valuation', 200_00],
    ]);
  });

  test('a balance corrected on the first day is not growth', async () => {
    const cashId = await ledger.addCash(62_500_00);

    await ledger.updateHolding(cashId, { balancePence: 6_250_00 });

    expect(await ledger.getChanges(cashId)).toEqual([['added', 6_250_00]]);
  });

  test('"Paid in since 6 April" is recorded for the allowance only', async () => {
    await ledger.updateHolding(holdingId, {
      wrapper: 'isa',
      taxYearContributionPence: 4_000_00,
    });

    expect(await ledger.getEntry(holdingId, 'contribution')).toMatchObject({
      amountPence: 4_000_00,
      changePence: 0,
      isAllowanceOnly: true,
    });
  });

  test('a new quantity is added or removed, never growth', async () => {
    const sharesId = await ledger.addShares('100');

    await ledger.updateHolding(sharesId, { quantity: '150' });
    await ledger.updateHolding(sharesId, { quantity: '120' });

    expect(await ledger.getChanges(sharesId)).toEqual([
      ['added', 200_00],
      ['added', 100_00],
      ['removed', -60_00],
    ]);
  });

  test('an asset cannot become a debt', async () => {
    await expect(
      ledger.updateHolding(holdingId, { category: 'loan' }),
    ).rejects.toMatchObject({ code: 'changedSide' });
  });

  test('gaining a ticker keeps the earlier history', async () => {
    await ledger.updateHolding(holdingId, { ticker: 'VOD', quantity: '600' });

    expect(await ledger.getNetWorthByDate()).toEqual({
      '2026-12-01': 1_000_00,
      '2027-01-11': 1_200_00,
    });
  });

  test('a payment from before the ticker does not change the units', async () => {
    await ledger.updateHolding(holdingId, { ticker: 'VOD', quantity: '600' });

    await ledger.recordContribution(holdingId, 100_00, { date: '2026-12-11' });

    expect(await ledger.getNetWorthByDate()).toEqual({
      '2026-12-01': 1_000_00,
      '2026-12-11': 1_100_00,
      '2027-01-11': 1_200_00,
    });
  });

  test('the entry that starts a new ticker cannot be moved', async () => {
    await ledger.updateHolding(holdingId, { ticker: 'VOD', quantity: '600' });
    await ledger.setToday('2027-01-12');
    const { id } = (await ledger.getEntries(holdingId)).at(-1);

    await expect(
      updateEntry(ledger.context, { entryId: id, date: '2027-01-12' }),
    ).rejects.toMatchObject({ code: 'periodBoundary' });
  });

  test('a ticker corrected on the first day leaves one entry', async () => {
    const sharesId = await ledger.addShares('100', 'VDO');

    await ledger.updateHolding(sharesId, { ticker: 'VOD' });

    expect(await ledger.getChanges(sharesId)).toEqual([['added', 200_00]]);
  });

  test('a share that becomes a coin takes the coin’s price', async () => {
    await ledger.fetchPrice('7', 'VOD', 'crypto');
    const sharesId = await ledger.addShares('100');

    await ledger.updateHolding(sharesId, { category: 'crypto' });

    expect(await ledger.getValuePence(sharesId)).toBe(700_00);
  });
});

describe('closeHolding', () => {
  test('keeps the history and removes the value from today', async () => {
    await closeTestHolding();

    expect(await ledger.getNetWorthByDate()).toEqual({
      '2026-12-01': 1_000_00,
      '2027-01-11': 0,
    });
  });

  test('sets archivedAt', async () => {
    await closeTestHolding();

    const { archivedAt } = await ledger.getHolding(holdingId);
    expect(archivedAt).toBe('2027-01-11T12:00:00.000Z');
  });

  test('a payment from before the closing changes what was removed', async () => {
    await closeTestHolding();

    await ledger.recordContribution(holdingId, 100_00, { date: '2026-12-11' });

    expect(await ledger.getChanges(holdingId)).toContainEqual([
      'removed',
      -1_100_00,
    ]);
  });

  test('a payment after the closing is refused', async () => {
    await closeTestHolding();
    await ledger.setToday('2027-01-12');

    await expect(
      ledger.recordContribution(holdingId, 1_00),
    ).rejects.toMatchObject({
      code: 'holdingClosed',
    });
  });

  test('deleting the closing entry reopens the holding', async () => {
    await closeTestHolding();
    const { id } = await ledger.getEntry(holdingId, 'removed');

    await deleteEntry(ledger.context, { entryId: id });

    expect((await ledger.getHolding(holdingId)).archivedAt).toBeNull();
  });
});

describe('reopenHolding', () => {
  test('on the same day leaves no trace of the closing', async () => {
    const expectedRows = await ledger.readAllRows();
    await closeTestHolding();

    await reopenTestHolding();

    expect(await ledger.readAllRows()).toEqual(expectedRows);
  });

  test('leaves no trace of a new price when it is undone', async () => {
    holdingId = await ledger.addShares('100');
    await closeTestHolding();
    await ledger.fetchPrice('3');
    const expectedRows = await ledger.readAllRows();

    await (await reopenTestHolding()).undo(ledger.context);

    expect(await ledger.readAllRows()).toEqual(expectedRows);
  });

  test('on a later day keeps the closed interval at £0', async () => {
    await closeTestHolding();
    await ledger.setToday('2027-02-01');

    await reopenTestHolding();

    expect(await ledger.getNetWorthByDate()).toEqual({
      '2026-12-01': 1_000_00,
      '2027-01-11': 0,
      '2027-02-01': 1_000_00,
    });
  });
});

describe('deleteHolding', () => {
  test('deletes the entries', async () => {
    await deleteHolding(ledger.context, { holdingId });

    expect(await ledger.getEntries(holdingId)).toEqual([]);
  });

  test('keeps the totals of past snapshots', async () => {
    await deleteHolding(ledger.context, { holdingId });

    expect(await ledger.getNetWorthByDate()).toEqual({
      '2026-12-01': 1_000_00,
      '2027-01-11': 0,
    });
  });
});
