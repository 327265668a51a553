import { createLedgerFixture } from '../../__tests__/support/ledgerFixture';
import { addDays } from '../domain/calendarDate';
import { insertRows } from './bulkRows';
import { listHoldingHistory, listNetWorthHistory } from './historyQueries';
import { snapshots } from './schema';

const TODAY = '2027-01-11';

async function listHistoryOf(penceByDaysAgo, range) {
  const { context } = await createLedgerFixture();
  const rows = Object.entries(penceByDaysAgo).map(([daysAgo, pence]) => ({
    date: addDays(TODAY, -Number(daysAgo)),
    netWorthPence: pence,
    isBackfilled: false,
  }));
  return context.database.transaction(async executor => {
    await insertRows(executor, snapshots, rows);
    return listNetWorthHistory(executor, range, TODAY);
  });
}

const createTenYears = () =>
  Array.from({ length: 3_650 }, (_, daysAgo) => 1_000 + (daysAgo % 7));

test('ten years are reduced to about 200 points', async () => {
  const points = await listHistoryOf(createTenYears(), 'All');

  expect(points.length).toBeGreaterThan(180);
  expect(points.length).toBeLessThanOrEqual(204);
});

test('downsampling keeps a one-day peak and trough', async () => {
  const values = { ...createTenYears(), 1_234: 9_000, 1_235: -9_000 };

  const points = await listHistoryOf(values, 'All');

  expect(points.map(point => point.valuePence)).toEqual(
    expect.arrayContaining([9_000, -9_000]),
  );
});

test('downsampling keeps the first and last dates', async () => {
  const points = await listHistoryOf(createTenYears(), 'All');

  expect([points[0].date, points.at(-1).date]).toEqual(['2017-01-14', TODAY]);
});

test('a range starts with the last snapshot before it', async () => {
  const points = await listHistoryOf({ 90: 1, 45: 2, 10: 3, 0: 4 }, '1M');

  expect(points.map(point => point.valuePence)).toEqual([2, 3, 4]);
});

test('a snapshot dated after today is left out', async () => {
  expect(await listHistoryOf({ 0: 1, '-1': 2 }, 'All')).toEqual([
    { date: TODAY, valuePence: 1 },
  ]);
});

test('the history is empty without snapshots', async () => {
  expect(await listHistoryOf({}, '1Y')).toEqual([]);
});

test("a debt's history is positive and starts at its first entry", async () => {
  const ledger = await createLedgerFixture('2027-01-01');
  await ledger.addCash(100_00);
  await ledger.setToday('2027-01-05');
  const loanId = await ledger.addHolding({
    category: 'loan',
    balancePence: 900_00,
  });
  await ledger.setToday(TODAY);

  const points = await ledger.context.database.read(executor =>
    listHoldingHistory(executor, loanId, 'All', TODAY),
  );

  expect(points).toEqual([
    { date: '2027-01-05', valuePence: 900_00 },
    { date: TODAY, valuePence: 900_00 },
  ]);
});
