import fc from 'fast-check';

import {
  addTestHolding,
  createContextWithGoal,
  readNetWorthByDate,
} from '../../__tests__/support/csvFixtures';
import { importCsv, planCsv } from '../../dev/importCsv';
import { listAllEntries } from '../db/csvQueries';
import { listHoldings } from '../db/holdingRepository';
import { projectNetWorthHistory } from '../domain/import/importPlan';
import { recordPayment, recordValuation } from './entryOperations';
import { closeHolding } from './holdingOperations';
import { importBalances } from './importBalances';

const TODAY = '2027-01-11';
const CSV = 'Date,Saver,Car loan\nOct-26,800,(500)\nNov-26,900,(450)';

let context;

const readHoldings = () => context.database.read(listHoldings);
const readEntries = () => context.database.read(listAllEntries);

async function readState() {
  return {
    holdings: await readHoldings(),
    entries: await readEntries(),
    netWorthByDate: await readNetWorthByDate(context),
  };
}

async function listLeftOutErrors(csv) {
  const { plans } = await planCsv(context, csv);
  return plans.flatMap(plan => plan.leftOutCells).map(cell => cell.error);
}

beforeEach(async () => {
  context = await createContextWithGoal();
});

test('an import creates holdings with their latest balances', async () => {
  await importCsv(context, CSV);

  expect(await readHoldings()).toMatchObject([
    { name: 'Saver', category: 'cash', manualValuePence: 90_000 },
    { name: 'Car loan', category: 'loan', manualValuePence: 45_000 },
  ]);
});

test('an import writes a snapshot for each date', async () => {
  await importCsv(context, CSV);

  expect(await readNetWorthByDate(context)).toEqual({
    '2026-10-31': 30_000,
    '2026-11-30': 45_000,
    [TODAY]: 45_000,
  });
});

test('older rows move the opening back and keep the newer value', async () => {
  await addTestHolding(context, { name: 'SAVER' });

  await importCsv(context, 'Date,Saver\nOct-26,800');

  expect(await readEntries()).toMatchObject([
    { date: '2026-10-31', type: 'added', amountPence: 80_000 },
    { date: TODAY, type: 'valuation', amountPence: 100_000 },
  ]);
});

test('a value recorded on the same day is kept and the cell listed', async () => {
  await addTestHolding(context);

  expect(await listLeftOutErrors('Date,Saver\nJan-27,5')).toEqual([
    'alreadyValued',
  ]);
});

test('an unchanged balance still guards against older rows', async () => {
  await importCsv(context, 'Date,Saver\nJan-26,100\nDec-26,100');

  await importCsv(context, 'Date,Saver\nJun-26,999');

  expect(await readHoldings()).toMatchObject([{ manualValuePence: 10_000 }]);
});

test('a balance that a later withdrawal would overdraw is listed', async () => {
  await importCsv(context, 'Date,Saver\nJan-26,1000');
  const [{ id: holdingId }] = await readHoldings();
  await recordPayment(context, {
    holdingId,
    type: 'withdrawal',
    amountPence: 60_000,
    date: '2026-08-01',
  });

  expect(await listLeftOutErrors('Date,Saver\nJun-26,500')).toEqual([
    'belowLaterPayment',
  ]);
});

test('a closed holding takes earlier balances and stays closed', async () => {
  await closeHolding(context, { holdingId: await addTestHolding(context) });

  await importCsv(context, 'Date,Saver\nOct-26,800\nJan-27,700');

  expect(await readNetWorthByDate(context)).toEqual({
    '2026-10-31': 80_000,
    [TODAY]: 0,
  });
});

test('a priced holding is left as it is', async () => {
  await addTestHolding(context, {
    name: 'Vodafone',
    category: 'stock',
    ticker: 'VOD',
    quantity: '100',
    manualPriceGbp: '0.72',
  });
  const stateBefore = await readState();

  await importCsv(context, 'Date,Vodafone\nOct-26,800');

  expect(await readState()).toEqual(stateBefore);
});

test('"closed" in place of an amount closes a new holding', async () => {
  await importCsv(
    context,
    'Date,Bond\nSep-26,800\nOct-26,Closed\nNov-26,closed',
  );

  expect(await readEntries()).toMatchObject([
    { date: '2026-09-30', type: 'added' },
    { date: '2026-10-31', type: 'removed', amountPence: 80_000 },
  ]);
});

test('a failed write changes nothing', async () => {
  const stateBefore = await readState();
  context.services.sqlDriver.failingSqlPattern = /INSERT INTO snapshots/;

  await expect(importCsv(context, CSV)).rejects.toThrow();

  expect(await readState()).toEqual(stateBefore);
});

test('an import reports its progress', async () => {
  const { plans } = await planCsv(context, CSV);
  const onProgress = jest.fn();

  await importBalances(context, {
    assignments: plans.map(plan => ({ ...plan, target: { type: 'skip' } })),
    goalId: '',
    onProgress,
  });

  expect(onProgress).toHaveBeenCalledWith(0.15);
});

describe('for any file and any stored entries', () => {
  const dateArbitrary = fc
    .tuple(fc.integer({ min: 1, max: 3 }), fc.constantFrom('05', '15', '25'))
    .map(([month, day]) => `2026-0${month}-${day}`);
  const rowArbitrary = fc.tuple(dateArbitrary, fc.constantFrom(0, 100, 200));
  const historyArbitrary = fc.record({
    valuations: fc.array(rowArbitrary, { maxLength: 3 }),
    paymentDates: fc.array(dateArbitrary, { maxLength: 3 }),
    rows: fc.uniqueArray(rowArbitrary, {
      minLength: 1,
      selector: row => row[0],
    }),
  });

  function checkProperty(check: (csv: string) => Promise<void>) {
    const property = fc.asyncProperty(historyArbitrary, async history => {
      context = await createContextWithGoal();
      await importCsv(context, 'Date,Saver\n2026-02-01,100');
      const [{ id: holdingId }] = await readHoldings();
      for (const [date, pounds] of history.valuations) {
        await recordValuation(context, {
          holdingId,
          date,
          valuePence: pounds * 100,
        });
      }
      for (const date of history.paymentDates.filter(day => day > '2026-02')) {
        const payment = { holdingId, date, amountPence: 10_000 };
        await recordPayment(context, { ...payment, type: 'contribution' });
      }
      const lines = history.rows.map(
        ([date, pounds]) => `${date},${pounds},${pounds}`,
      );
      await check(['Date,Saver,Visa', ...lines].join('\n'));
    });
    return fc.assert(property, { seed: 8, numRuns: 60 });
  }

  test('importing twice changes nothing', () =>
    checkProperty(async csv => {
      await importCsv(context, csv);
      const stateBefore = await readState();

      await importCsv(context, csv);

      expect(await readState()).toEqual(stateBefore);
    }));

  test('undo restores every record', () =>
    checkProperty(async csv => {
      const stateBefore = await readState();
      const { undo } = await importCsv(context, csv);

      await undo(context);

      expect(await readState()).toEqual(stateBefore);
    }));

  test('the review’s chart equals the imported history', () =>
    checkProperty(async csv => {
      const { plans, records } = await planCsv(context, csv);
      const points = projectNetWorthHistory(plans, records);

      await importCsv(context, csv);

      expect(await readNetWorthByDate(context)).toMatchObject(
        Object.fromEntries(points.map(point => [point.date, point.valuePence])),
      );
    }));
});
