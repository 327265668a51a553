/**
 * Runs random operations that the model leaves out, such as ticker changes and
 * dates before an opening, and checks what must hold after any of them.
 */
import fc from 'fast-check';

import { createLedgerFixture } from '../../../__tests__/support/ledgerFixture';
import { addDays } from '../../domain/calendarDate';
import { toNetWorthPence } from '../../domain/holding';
import { LedgerError } from '../../domain/ledger/ledgerError';
import { deleteEntry, recordTransfer, updateEntry } from '../entryOperations';
import { closeHolding, reopenHolding } from '../holdingOperations';

const ACTIONS = {
  recordContribution: (ledger, { holdingId, amountPence, ...fields }) =>
    ledger.recordContribution(holdingId, amountPence, fields),
  recordWithdrawal: (ledger, { holdingId, amountPence, ...fields }) =>
    ledger.recordWithdrawal(holdingId, amountPence, fields),
  recordValuation: (ledger, { holdingId, amountPence, date }) =>
    ledger.recordValuation(holdingId, amountPence, date),
  recordTransfer: (ledger, input) =>
    recordTransfer(ledger.context, {
      ...input,
      fromHoldingId: input.holdingId,
    }),
  updateEntry: (ledger, input) => updateEntry(ledger.context, input),
  updateEntryDate: (ledger, { entryId, date }) =>
    updateEntry(ledger.context, { entryId, date }),
  deleteEntry: (ledger, input) => deleteEntry(ledger.context, input),
  closeHolding: (ledger, input) => closeHolding(ledger.context, input),
  reopenHolding: (ledger, input) => reopenHolding(ledger.context, input),
  updateHolding: (ledger, { holdingId, ticker, quantity, amountPence }) =>
    ledger.updateHolding(holdingId, {
      ticker,
      quantity: quantity ?? '7',
      balancePence: amountPence,
    }),
  fetchPrice: (ledger, { ticker, amountPence }) =>
    ledger.fetchPrice(`1.${amountPence}`, ticker ?? 'VOD'),
  advanceTwoDays: ledger => ledger.setToday(addDays(ledger.getToday(), 2)),
  advanceOneDay: ledger => ledger.setToday(addDays(ledger.getToday(), 1)),
};

const commandArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  holdingIndex: fc.nat(2),
  otherIndex: fc.nat(11),
  amountPence: fc.integer({ min: 1, max: 500_00 }),
  daysAgo: fc.nat(6),
  quantity: fc.constantFrom(undefined, null, '3', '40.5'),
  ticker: fc.constantFrom(null, 'VOD', 'AZN'),
  isAlreadyInBalance: fc.boolean(),
  shouldUndo: fc.constantFrom(false, false, true),
});

async function runCommand(ledger, holdingIds, command) {
  const holdingId = holdingIds[command.holdingIndex];
  const entries = await ledger.getEntries(holdingId);
  const expectedRows = await ledger.readAllRows();
  let result;
  try {
    result = await ACTIONS[command.action](ledger, {
      ...command,
      holdingId,
      toHoldingId: holdingIds[command.otherIndex % holdingIds.length],
      entryId: entries[command.otherIndex % entries.length]?.id ?? '',
      date: addDays(ledger.getToday(), -command.daysAgo),
    });
  } catch (error) {
    expect(error).toBeInstanceOf(LedgerError);
    expect(await ledger.readAllRows()).toEqual(expectedRows);
  }
  if (command.shouldUndo && result?.undo) {
    await result.undo(ledger.context);
    expect(await ledger.readAllRows()).toEqual(expectedRows);
  }
}

async function expectInvariants(ledger) {
  const snapshots = await ledger.getSnapshots();
  for (const { netWorthPence, perHolding } of snapshots) {
    const shares = Object.values(perHolding);
    expect(shares.reduce((total, pence) => total + pence, 0)).toBe(
      netWorthPence,
    );
  }
  for (const holding of (await ledger.getPortfolio()).holdings) {
    const entries = await ledger.getEntries(holding.id);
    expect(snapshots.map(snapshot => snapshot.date)).toEqual(
      expect.arrayContaining(entries.map(entry => entry.date)),
    );
    expect(snapshots.at(-1).perHolding[holding.id] ?? 0).toBe(
      toNetWorthPence(holding.category, holding.valuePence),
    );
    expect(holding.valuePence).toBeGreaterThanOrEqual(0);
  }
}

test('snapshots add up, and a refusal or an undo restores every row', async () => {
  const commands = fc.array(commandArbitrary, { minLength: 15, maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(commands, async sequence => {
      const ledger = await createLedgerFixture();
      await ledger.fetchPrice('1.5');
      const fund = { category: 'isa_fund', wrapper: 'isa' };
      const holdingIds = [
        await ledger.addHolding({
          ...fund,
          balancePence: 900_00,
          taxYearContributionPence: 1_00,
        }),
        await ledger.addHolding({ ...fund, ticker: 'VOD', quantity: '500' }),
        await ledger.addHolding({ category: 'loan', balancePence: 900_00 }),
      ];
      for (const command of sequence) {
        await runCommand(ledger, holdingIds, command);
        await expectInvariants(ledger);
      }
    }),
    { seed: 1, numRuns: 25 },
  );
}, 60_000);
