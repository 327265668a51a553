import { selectRows } from '../../src/db/bulkRows';
import type { Database } from '../../src/db/database';
import { listEntries } from '../../src/db/entryRepository';
import { listNetWorthHistory } from '../../src/db/historyQueries';
import { readPortfolio } from '../../src/db/portfolioQueries';
import { TABLES } from '../../src/db/schema';
import { forEachSnapshotPage } from '../../src/db/snapshotRepository';
import { toCalendarDate, toLocalDate } from '../../src/domain/calendarDate';
import type { Entry } from '../../src/domain/entry';
import type {
  AddHoldingInput,
  PaymentInput,
} from '../../src/domain/ledger/ledgerInputs';
import type { PriceKind } from '../../src/domain/price';
import type { Snapshot } from '../../src/domain/snapshot';
import {
  recordPayment,
  recordValuation,
} from '../../src/operations/entryOperations';
import { updateHolding } from '../../src/operations/holdingOperations';
import { saveFetchedPrices } from '../../src/operations/priceOperations';
import { writeDailySnapshot } from '../../src/operations/writeDailySnapshot';
import { createTestContext } from './createTestContext';
import { seedGoal, seedHolding } from './goalFixtures';

/** Returns every row of every table, in an order independent of insertion. */
function readAllRows(database: Database) {
  return database.read(async executor => {
    const rowsByTable: Record<string, string[]> = {};
    for (const [name, table] of Object.entries(TABLES)) {
      const rows = await selectRows(executor, table);
      rowsByTable[name] = rows.map(row => JSON.stringify(row)).sort();
    }
    return rowsByTable;
  });
}

/** A database with one goal, and shorthands for the ledger's operations. */
export async function createLedgerFixture(firstDate = '2027-01-11') {
  const context = await createTestContext({
    now: toLocalDate(firstDate).toISOString(),
  });
  const { clock, database } = context;
  const goal = await seedGoal(context, { targetDate: '2047-01-31' });
  const getToday = () => toCalendarDate(clock.now());
  const getPortfolio = () =>
    database.read(executor => readPortfolio(executor, getToday()));
  const getHolding = async (holdingId: string) =>
    (await getPortfolio()).holdings.find(({ id }) => id === holdingId)!;
  const getEntries = (holdingId: string) =>
    database.read(executor => listEntries(executor, holdingId));

  const addHolding = async (fields: Partial<AddHoldingInput>) => {
    const input = { name: 'Holding', balancePence: undefined, ...fields };
    return (await seedHolding(context, goal, input)).holdingId;
  };
  const createPaymentRecorder =
    (type: PaymentInput['type']) =>
    (holdingId: string, amountPence: number, fields?: Partial<PaymentInput>) =>
      recordPayment(context, {
        holdingId,
        type,
        amountPence,
        date: getToday(),
        ...fields,
      });

  return {
    context,
    goalId: goal.id,
    getToday,
    getPortfolio,
    getHolding,
    getEntries,
    addHolding,
    addCash: (balancePence: number) => addHolding({ balancePence }),
    addShares: (quantity: string, ticker = 'VOD') =>
      addHolding({ category: 'stock', ticker, quantity }),
    recordContribution: createPaymentRecorder('contribution'),
    recordWithdrawal: createPaymentRecorder('withdrawal'),
    recordValuation: (
      holdingId: string,
      valuePence: number,
      date = getToday(),
    ) => recordValuation(context, { holdingId, valuePence, date }),
    fetchPrice: (priceGbp: string, ticker = 'VOD', kind: PriceKind = 'stock') =>
      saveFetchedPrices(context, [
        { ticker, kind, priceGbp, asOf: clock.now().toISOString() },
      ]),
    async updateHolding(holdingId: string, changes: Partial<AddHoldingInput>) {
      const holding = await getHolding(holdingId);
      const balancePence = holding.valuePence;
      const input = { ...holding, balancePence, ...changes } as AddHoldingInput;
      await updateHolding(context, { ...input, holdingId });
    },
    /** Moves the clock and writes that day's snapshot, as a launch does. */
    async setToday(date: string) {
      clock.setNow(toLocalDate(date).toISOString());
      await writeDailySnapshot(context);
    },
    getValuePence: async (holdingId: string) =>
      (await getHolding(holdingId)).valuePence,
    getEntry: async (holdingId: string, type: Entry['type']) =>
      (await getEntries(holdingId)).find(entry => entry.type === type)!,
    /** Returns each entry's type and effect on the value, oldest first. */
    getChanges: async (holdingId: string) =>
      (await getEntries(holdingId)).map(row => [row.type, row.changePence]),
    /** Returns the net worth chart as pence by date. */
    async getNetWorthByDate() {
      const points = await database.read(executor =>
        listNetWorthHistory(executor, 'All', getToday()),
      );
      return Object.fromEntries(points.map(row => [row.date, row.valuePence]));
    },
    async getSnapshots() {
      const snapshots: Snapshot[] = [];
      await database.read(executor =>
        forEachSnapshotPage(executor, page => {
          snapshots.push(...page);
        }),
      );
      return snapshots;
    },
    readAllRows: () => readAllRows(database),
  };
}
