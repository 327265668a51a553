/** Runs random operations against the ledger and against a naive model. */
import fc from 'fast-check';

import { createLedgerFixture } from '../../../__tests__/support/ledgerFixture';
import { addDays } from '../../domain/calendarDate';
import { LedgerError } from '../../domain/ledger/ledgerError';
import { deleteEntry, recordTransfer, updateEntry } from '../entryOperations';
import { closeHolding, deleteHolding } from '../holdingOperations';

const FIRST_DATE = '2027-01-11';

/** `amount` is in pounds, or in shares for a priced holding. */
function listBalances(model, holding, date = '9999') {
  let balance = 0;
  return model.entries
    .filter(entry => entry.holdingId === holding.id && entry.date <= date)
    .sort((first, second) => first.date.localeCompare(second.date))
    .map(({ type, amount }) => {
      const sign =
        (type === 'contribution') === (holding.category === 'loan') ? -1 : 1;
      balance = type === 'valuation' ? amount : balance + sign * amount;
      return balance;
    });
}

function getSharePence(model, holding, date) {
  const price = model.prices.findLast(row => row.date <= date)?.price;
  const unitPence = { cash: 100, loan: -100, stock: price * 100 };
  const balance = listBalances(model, holding, date).at(-1) ?? 0;
  const hasEnded = date >= (holding.closedOn ?? holding.deletedOn ?? '9999');
  return hasEnded ? 0 : balance * unitPence[holding.category] + 0;
}

function isValid(model) {
  return model.holdings.every(
    holding =>
      holding.deletedOn ||
      listBalances(model, holding).every(balance => balance >= 0),
  );
}

/** Each action changes `model` and returns the matching real operation. */
const ACTIONS = {
  recordContribution: (model, ledger, { holding, amount, date, note }) => {
    model.entries.push({
      holdingId: holding.id,
      type: 'contribution',
      amount,
      date,
      note,
    });
    const quantity = String(amount);
    return ledger.recordContribution(holding.id, amount * 100, {
      date,
      note,
      quantity,
    });
  },
  recordWithdrawal: (model, ledger, { holding, amount, date, note }) => {
    model.entries.push({
      holdingId: holding.id,
      type: 'withdrawal',
      amount,
      date,
      note,
    });
    const quantity = String(amount);
    return ledger.recordWithdrawal(holding.id, amount * 100, {
      date,
      note,
      quantity,
    });
  },
  recordValuation: (model, ledger, { holding, amount, date }) => {
    if (holding.category !== 'stock') {
      model.entries.push({
        holdingId: holding.id,
        type: 'valuation',
        amount,
        date,
      });
      return ledger.recordValuation(holding.id, amount * 100, date);
    }
  },
  recordTransfer: (model, ledger, { holding, other, amount, date, note }) => {
    if (holding !== other) {
      model.entries.push(
        { holdingId: holding.id, type: 'withdrawal', amount, date, note },
        { holdingId: other.id, type: 'contribution', amount, date, note },
      );
      return recordTransfer(ledger.context, {
        fromHoldingId: holding.id,
        toHoldingId: other.id,
        amountPence: amount * 100,
        fromQuantity: String(amount),
        toQuantity: String(amount),
        date,
        note,
      });
    }
  },
  updateEntry: (model, ledger, { entry, entryRows, amount, date }) => {
    if (entry) {
      const movedRows = date === entry.date ? [] : entryRows;
      model.entries = model.entries.filter(row => !movedRows.includes(row));
      model.entries.push(...movedRows);
      entryRows.forEach(row => Object.assign(row, { amount, date }));
      const changes = { amountPence: amount * 100, date };
      return updateEntry(ledger.context, { entryId: entry.id, ...changes });
    }
  },
  deleteEntry: (model, ledger, { entry, entryRows }) => {
    model.entries = model.entries.filter(row => !entryRows.includes(row));
    return entry && deleteEntry(ledger.context, { entryId: entry.id });
  },
  closeHolding: (model, ledger, { holding }) => {
    holding.closedOn = ledger.getToday();
    return closeHolding(ledger.context, { holdingId: holding.id });
  },
  deleteHolding: (model, ledger, { holding }) => {
    holding.deletedOn = ledger.getToday();
    return deleteHolding(ledger.context, { holdingId: holding.id });
  },
  addHolding: async (model, ledger, { category, amount }) => {
    const id = await (category === 'stock'
      ? ledger.addShares(String(amount))
      : ledger.addHolding({ category, balancePence: amount * 100 }));
    const date = ledger.getToday();
    model.holdings.push({ id, category, addedOn: date });
    model.entries.push({ holdingId: id, type: 'valuation', amount, date });
  },
  advanceTwoDays: async (model, ledger, { amount }) => {
    await ledger.setToday(addDays(ledger.getToday(), 2));
    const price = (amount % 9) + 1;
    model.prices.push({ date: ledger.getToday(), price });
    await ledger.fetchPrice(String(price));
  },
};

const COMMON_ACTIONS = [
  'recordContribution',
  'recordWithdrawal',
  'recordTransfer',
  'updateEntry',
  'advanceTwoDays',
];

const commandArbitrary = fc.record({
  action: fc.constantFrom(
    ...Object.keys(ACTIONS),
    ...COMMON_ACTIONS,
    'addHolding',
  ),
  category: fc.constantFrom('cash', 'loan', 'stock'),
  holdingIndex: fc.nat(9),
  otherIndex: fc.nat(9),
  amount: fc.integer({ min: 1, max: 500 }),
  daysAgo: fc.nat(8),
  shouldUndo: fc.constantFrom(false, false, false, true),
});

/** The model leaves dates before an opening and closed holdings alone. */
async function resolveCommand(model, ledger, command, note) {
  const isOpen = holding => !holding.closedOn && !holding.deletedOn;
  const holdings = model.holdings.filter(isOpen);
  const holding = holdings[command.holdingIndex % holdings.length];
  const other = holdings[command.otherIndex % holdings.length];
  const payments = (await ledger.getEntries(holding.id)).filter(
    row => row.note,
  );
  const entry = payments[command.otherIndex % payments.length];
  const entryRows = model.entries.filter(
    row => entry && row.note === entry.note && !findOwner(model, row).deletedOn,
  );
  const owners = entryRows.map(row => findOwner(model, row));
  const date = [holding, other, ...owners]
    .map(row => row.addedOn)
    .concat(addDays(ledger.getToday(), -command.daysAgo))
    .sort()
    .at(-1);
  const isEditable = owners.every(isOpen);
  const target = isEditable ? { entry, entryRows } : { entryRows: [] };
  return { ...command, ...target, holding, other, date, note };
}

function findOwner(model, entry) {
  return model.holdings.find(holding => holding.id === entry.holdingId);
}

/** Returns the model after `command`, which is unchanged if it is refused. */
async function runCommand(previousModel, ledger, command, note) {
  const model = structuredClone(previousModel);
  if (model.holdings.every(row => row.closedOn || row.deletedOn)) {
    await ACTIONS.addHolding(model, ledger, command);
    return model;
  }
  const input = await resolveCommand(model, ledger, command, note);
  const operation = ACTIONS[command.action](model, ledger, input);
  if (!isValid(model)) {
    await expect(operation).rejects.toThrow(LedgerError);
    return previousModel;
  }
  const result = await operation;
  if (command.shouldUndo && result?.undo) {
    await result.undo(ledger.context);
    return previousModel;
  }
  return model;
}

async function expectLedgerToMatch(model, ledger) {
  for (const snapshot of await ledger.getSnapshots()) {
    const shares = model.holdings
      .map(row => [row.id, getSharePence(model, row, snapshot.date)])
      .filter(([, pence]) => pence);
    expect(snapshot).toEqual({
      date: snapshot.date,
      perHolding: Object.fromEntries(shares),
      netWorthPence: shares.reduce((total, [, pence]) => total + pence, 0),
    });
  }
  const { holdings } = await ledger.getPortfolio();
  expect(holdings.map(holding => holding.valuePence)).toEqual(
    model.holdings
      .filter(holding => !holding.deletedOn)
      .map(row => Math.abs(getSharePence(model, row, ledger.getToday()))),
  );
}

test('values and snapshots match the model after every operation', async () => {
  const commands = fc.array(commandArbitrary, { minLength: 10, maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(commands, async sequence => {
      const ledger = await createLedgerFixture(FIRST_DATE);
      await ledger.fetchPrice('2');
      const prices = [{ date: FIRST_DATE, price: 2 }];
      let model = { holdings: [], entries: [], prices };
      for (const [index, command] of sequence.entries()) {
        model = await runCommand(model, ledger, command, `note ${index}`);
        await expectLedgerToMatch(model, ledger);
      }
    }),
    { seed: 1, numRuns: 25 },
  );
}, 60_000);
