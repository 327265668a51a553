import { createLedgerFixture } from '../../__tests__/support/ledgerFixture';
import { addDays } from '../domain/calendarDate';
import { forEachPage, insertRows, selectRows, upsertRows } from './bulkRows';
import { holdings, snapshots } from './schema';

test('forEachPage returns every inserted row once, across pages', async () => {
  const { context } = await createLedgerFixture();
  const rows = Array.from({ length: 10_001 }, (_, index) => ({
    date: addDays('1990-01-01', index),
    netWorthPence: index * 10_000_000 - 5,
    isBackfilled: index % 2 === 0,
  }));
  const pages = [];

  await context.database.transaction(async executor => {
    await insertRows(executor, snapshots, rows);
    await forEachPage(executor, snapshots, page => {
      pages.push(page);
    });
  });

  expect(pages.flat()).toEqual(rows);
});

test.each(["'); DROP TABLE holdings; --", '{"a": "\\n"}', '007', 'Café 🏠'])(
  'the name %s is stored as text',
  async name => {
    const ledger = await createLedgerFixture();

    const holdingId = await ledger.addHolding({ name, balancePence: 0 });

    expect((await ledger.getHolding(holdingId)).name).toBe(name);
  },
);

test('upsertRows keeps the rows that reference an updated row', async () => {
  const ledger = await createLedgerFixture();
  const holdingId = await ledger.addCash(100_00);

  await ledger.context.database.transaction(async executor =>
    upsertRows(executor, holdings, await selectRows(executor, holdings)),
  );

  expect(await ledger.getEntries(holdingId)).toHaveLength(1);
});
