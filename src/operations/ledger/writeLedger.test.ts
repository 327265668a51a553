import { createLedgerFixture } from '../../../__tests__/support/ledgerFixture';
import { openDatabase } from '../../db/database';
import { deleteEntry, recordTransfer, updateEntry } from '../entryOperations';
import { closeHolding, deleteHolding } from '../holdingOperations';
import { saveManualPrice } from '../priceOperations';
import { applyValuation } from './applyEntries';
import { applyNewHolding } from './applyHoldings';
import { writeLedger } from './writeLedger';

let ledger;
let cashId;
let sharesId;
let entryId;

const transferToShares = context =>
  recordTransfer(context, {
    fromHoldingId: cashId,
    toHoldingId: sharesId,
    amountPence: 100_00,
    date: '2026-12-11',
  });

const importValues = context =>
  writeLedger(context, async session => {
    const holdingId = await applyNewHolding(
      session,
      {
        name: 'Imported',
        category: 'cash',
        wrapper: 'none',
        goalId: ledger.goalId,
        countsTowardGoal: true,
        balancePence: 10_00,
      },
      '2020-01-31',
    );
    for (const date of ['2026-12-31', '2019-06-30', '2022-03-31']) {
      await applyValuation(session, { holdingId, date, valuePence: 20_00 });
      await applyValuation(session, { holdingId: cashId, date, valuePence: 5 });
    }
  });

beforeEach(async () => {
  ledger = await createLedgerFixture('2026-12-01');
  await ledger.fetchPrice('2');
  cashId = await ledger.addCash(1_000_00);
  sharesId = await ledger.addShares('100');
  await ledger.setToday('2027-01-11');
  await transferToShares(ledger.context);
  entryId = (await ledger.getEntry(cashId, 'withdrawal')).id;
});

/** Shares the fixture's in-memory database and fails one statement. */
async function createFailingContext(failingIndex) {
  const connection = await ledger.context.services.sqlDriver.open();
  let remainingCount = Infinity;
  const execute = (sql, parameters) =>
    remainingCount-- === 0
      ? Promise.reject(new Error('injected failure'))
      : connection.execute(sql, parameters);
  const database = await openDatabase({ open: async () => ({ execute }) });
  remainingCount = failingIndex;
  return { ...ledger.context, database };
}

test.each([
  ['a transfer', transferToShares],
  ['an import', importValues],
  ['an edit', context => updateEntry(context, { entryId, date: '2026-12-15' })],
  ['an entry deletion', context => deleteEntry(context, { entryId })],
  ['a closing', context => closeHolding(context, { holdingId: sharesId })],
  ['a deletion', context => deleteHolding(context, { holdingId: cashId })],
  [
    'a price',
    context =>
      saveManualPrice(context, { kind: 'stock', ticker: 'VOD', priceGbp: '3' }),
  ],
])('a failure at any statement of %s changes nothing', async (_, write) => {
  const expectedRows = await ledger.readAllRows();
  const hasFailedAt = async index =>
    write(await createFailingContext(index)).then(
      () => false,
      error => (error.cause ?? error).message === 'injected failure',
    );

  for (let index = 0; await hasFailedAt(index); index++) {
    expect(await ledger.readAllRows()).toEqual(expectedRows);
  }

  expect(await ledger.readAllRows()).not.toEqual(expectedRows);
});

test('undoing a batch erases its holdings, entries and snapshots', async () => {
  const expectedRows = await ledger.readAllRows();
  const { undo } = await importValues(ledger.context);

  await undo(ledger.context);

  expect(await ledger.readAllRows()).toEqual(expectedRows);
});

test('a failing undo step rolls the whole undo back', async () => {
  const { undo } = await writeLedger(ledger.context, async session => {
    const input = { holdingId: cashId, date: session.today, valuePence: 5_00 };
    await applyValuation(session, input);
    session.onUndo(() => Promise.reject(new Error('step failed')));
  });

  await expect(undo(ledger.context)).rejects.toThrow('step failed');

  expect(await ledger.getValuePence(cashId)).toBe(5_00);
});
