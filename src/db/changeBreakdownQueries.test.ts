import fc from 'fast-check';

import { createLedgerFixture } from '../../__tests__/support/ledgerFixture';
import { addDays } from '../domain/calendarDate';
import { LedgerError } from '../domain/ledger/ledgerError';
import { recordTransfer } from '../operations/entryOperations';
import { closeHolding, deleteHolding } from '../operations/holdingOperations';
import { readChangeBreakdown } from './changeBreakdownQueries';

const FIRST_DATE = '2027-01-11';
const SECOND_DATE = '2027-01-12';
const NO_MOVEMENT = {
  contributionsPence: 0,
  growthPence: 0,
  addedPence: 0,
  removedPence: 0,
};

function readBreakdown(ledger, startDate, endDate = ledger.getToday()) {
  return ledger.context.database.read(executor =>
    readChangeBreakdown(executor, { startDate, endDate }),
  );
}

/** Adds a holding of £1,000 on the first date and moves to the second. */
async function createLedgerWithHolding(category = 'cash') {
  const ledger = await createLedgerFixture(FIRST_DATE);
  const holdingId = await ledger.addHolding({
    category,
    balancePence: 1_000_00,
  });
  await ledger.setToday(SECOND_DATE);
  return { ledger, holdingId };
}

test('an opening value, a payment and a valuation on one day are told apart', async () => {
  const ledger = await createLedgerFixture();
  const holdingId = await ledger.addCash(1_000_00);
  await ledger.recordContribution(holdingId, 100_00);
  await ledger.recordValuation(holdingId, 1_150_00);

  expect(await readBreakdown(ledger, null)).toMatchObject({
    addedPence: 1_000_00,
    contributionsPence: 100_00,
    growthPence: 50_00,
  });
});

test('a transfer followed by closing the empty holding moves nothing', async () => {
  const ledger = await createLedgerFixture(FIRST_DATE);
  const fromHoldingId = await ledger.addCash(10_000_00);
  const toHoldingId = await ledger.addCash(0);
  await ledger.setToday(SECOND_DATE);
  await recordTransfer(ledger.context, {
    fromHoldingId,
    toHoldingId,
    amountPence: 10_000_00,
    date: SECOND_DATE,
  });
  await closeHolding(ledger.context, { holdingId: fromHoldingId });

  expect(await readBreakdown(ledger, SECOND_DATE)).toMatchObject(NO_MOVEMENT);
});

test('a new debt is a negative addition', async () => {
  const { ledger } = await createLedgerWithHolding('loan');

  expect(await readBreakdown(ledger, null)).toMatchObject({
    ...NO_MOVEMENT,
    addedPence: -1_000_00,
  });
});

test('a repayment is a positive contribution', async () => {
  const { ledger, holdingId } = await createLedgerWithHolding('loan');
  await ledger.recordContribution(holdingId, 200_00);

  expect(await readBreakdown(ledger, SECOND_DATE)).toMatchObject({
    ...NO_MOVEMENT,
    contributionsPence: 200_00,
  });
});

test('a closed holding is removed at its last value', async () => {
  const { ledger, holdingId } = await createLedgerWithHolding();
  await ledger.recordValuation(holdingId, 1_200_00);
  await closeHolding(ledger.context, { holdingId });

  expect(await readBreakdown(ledger, SECOND_DATE)).toMatchObject({
    growthPence: 200_00,
    removedPence: 1_200_00,
  });
});

test('a deleted holding is removed at its baseline value', async () => {
  const { ledger, holdingId } = await createLedgerWithHolding();
  await ledger.recordValuation(holdingId, 1_200_00);
  await deleteHolding(ledger.context, { holdingId });

  expect(await readBreakdown(ledger, SECOND_DATE)).toMatchObject({
    ...NO_MOVEMENT,
    removedPence: 1_000_00,
  });
});

test('a first price is an addition and a later price is growth', async () => {
  const ledger = await createLedgerFixture(FIRST_DATE);
  await ledger.addShares('100');
  await ledger.fetchPrice('2');
  await ledger.setToday(SECOND_DATE);
  await ledger.fetchPrice('1.5');

  expect(await readBreakdown(ledger, null)).toMatchObject({
    addedPence: 200_00,
    growthPence: -50_00,
  });
});

test('a higher cash balance is not investment growth', async () => {
  const { ledger, holdingId } = await createLedgerWithHolding();
  await ledger.recordValuation(holdingId, 3_000_00);

  const { growthPenceBySource } = await readBreakdown(ledger, SECOND_DATE);
  expect(growthPenceBySource).toMatchObject({ cash: 2_000_00, investments: 0 });
});

test('entries after the period are left out', async () => {
  const { ledger, holdingId } = await createLedgerWithHolding();
  await ledger.recordContribution(holdingId, 200_00);

  expect(await readBreakdown(ledger, null, FIRST_DATE)).toMatchObject({
    contributionsPence: 0,
    endPence: 1_000_00,
  });
});

const ACTIONS = {
  recordContribution: (ledger, { holdingId, pence, date }) =>
    ledger.recordContribution(holdingId, pence, { date }),
  recordWithdrawal: (ledger, { holdingId, pence, date }) =>
    ledger.recordWithdrawal(holdingId, pence, { date }),
  recordValuation: (ledger, { holdingId, pence, date }) =>
    ledger.recordValuation(holdingId, pence, date),
  fetchPrice: (ledger, { pence }) => ledger.fetchPrice(`1.${pence}`),
  closeHolding: (ledger, input) => closeHolding(ledger.context, input),
  deleteHolding: (ledger, input) => deleteHolding(ledger.context, input),
};

const commandArbitrary = fc.record({
  action: fc.constantFrom(
    ...Object.keys(ACTIONS),
    'recordContribution',
    'recordValuation',
    'fetchPrice',
  ),
  holdingIndex: fc.nat(3),
  pence: fc.integer({ min: 1, max: 900_00 }),
  elapsedDayCount: fc.nat(3),
  backdatedDayCount: fc.nat(4),
});

async function createRandomLedger(commands) {
  const ledger = await createLedgerFixture(FIRST_DATE);
  const holdingIds = [
    await ledger.addCash(1_000_00),
    await ledger.addShares('300'),
    await ledger.addHolding({ category: 'loan', balancePence: 5_000_00 }),
    await ledger.addHolding({ category: 'property', balancePence: 2_000_00 }),
  ];
  for (const command of commands) {
    await ledger.setToday(addDays(ledger.getToday(), command.elapsedDayCount));
    const holdingId = holdingIds[command.holdingIndex];
    const date = addDays(ledger.getToday(), -command.backdatedDayCount);
    await ACTIONS[command.action](ledger, {
      holdingId,
      pence: command.pence,
      date,
    }).catch(error => expect(error).toBeInstanceOf(LedgerError));
  }
  return ledger;
}

test('the four lines add up to the change between the stored totals', async () => {
  const commands = fc.array(commandArbitrary, { minLength: 5, maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(
      commands,
      fc.nat(20),
      fc.nat(20),
      async (sequence, startOffset, dayCount) => {
        const ledger = await createRandomLedger(sequence);
        const startDate = addDays(FIRST_DATE, startOffset);
        const endDate = addDays(startDate, dayCount);
        const snapshots = await ledger.getSnapshots();
        const getTotalBefore = date =>
          snapshots.filter(row => row.date < date).at(-1)?.netWorthPence ?? 0;

        const lines = await readBreakdown(ledger, startDate, endDate);

        expect(
          lines.contributionsPence +
            lines.growthPence +
            lines.addedPence -
            lines.removedPence,
        ).toBe(getTotalBefore(addDays(endDate, 1)) - getTotalBefore(startDate));
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});
