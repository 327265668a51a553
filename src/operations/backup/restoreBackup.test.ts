import fc from 'fast-check';

import {
  createSampleBackup,
  createTestBackup,
  openTestBackup,
} from '../../../__tests__/support/backupFixtures';
import { createTestContext } from '../../../__tests__/support/createTestContext';
import { createLedgerFixture } from '../../../__tests__/support/ledgerFixture';
import { loadScenario } from '../../../dev/scenarios/loadScenario';
import { insertRows, selectRows } from '../../db/bulkRows';
import { openDatabase } from '../../db/database';
import { holdings, recurringContributions } from '../../db/schema';
import { addDays } from '../../domain/calendarDate';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { readSettings, writeSettings } from '../../services/settingsStorage';
import { deleteAllData } from '../deleteAllData';
import { recoverFromBackup, restoreBackup } from './restoreBackup';

type Ledger = Awaited<ReturnType<typeof createLedgerFixture>>;

function createText(maxLength: number) {
  // A code point takes up to 2 UTF-16 units.
  return fc
    .string({ unit: 'binary', maxLength: maxLength / 2 })
    .map(text => `"${text}\\`);
}

const holdingPlans = fc.array(
  fc.record({
    name: createText(78),
    note: fc.option(createText(498)),
    balancePence: fc.nat(10_000_000_00),
    paymentPence: fc.integer({ min: 1, max: 100_000_00 }),
    quantity: fc.constantFrom('3', '0.000000000000000001', '10000000'),
    priceGbp: fc.constantFrom('0.0000126', '0.72', '51.5'),
    dayCount: fc.nat(400),
    isPaused: fc.boolean(),
  }),
  { minLength: 1, maxLength: 4 },
);

const settingChanges = fc.record({
  privacyMode: fc.boolean(),
  growthRatePct: fc.integer({ min: -1000, max: 2000 }).map(rate => rate / 100),
  isaLimitOverrides: fc.record({ '2026/27': fc.option(fc.nat(50_000_00)) }),
});

type HoldingPlan = (typeof holdingPlans extends fc.Arbitrary<infer Plans>
  ? Plans
  : never)[number];

/** Writes at least one row to every table. */
async function writeHoldingPlan(ledger: Ledger, plan: HoldingPlan) {
  const { name, balancePence, note, paymentPence, isPaused } = plan;
  const holdingId = await ledger.addHolding({ name, balancePence });
  await ledger.addShares(plan.quantity);
  await ledger.setToday(addDays(ledger.getToday(), plan.dayCount));
  await ledger.fetchPrice(plan.priceGbp);
  await ledger.recordContribution(holdingId, paymentPence, { note });
  await ledger.context.database.transaction(executor =>
    insertRows(executor, recurringContributions, [
      {
        id: ledger.context.generateId(),
        holdingId,
        amountPence: paymentPence,
        paymentSource: null,
        dayOfMonth: 31,
        nextDueDate: ledger.getToday(),
        endDate: null,
        isPaused,
        createdAt: ledger.context.clock.now().toISOString(),
      },
    ]),
  );
}

function getRestoreContext({ context }: Ledger) {
  return { ...context.services, database: context.database };
}

test('backup, delete and restore returns identical data', async () => {
  await fc.assert(
    fc.asyncProperty(holdingPlans, settingChanges, async (plans, changes) => {
      const ledger = await createLedgerFixture();
      for (const plan of plans) {
        await writeHoldingPlan(ledger, plan);
      }
      const context = getRestoreContext(ledger);
      const expectedRows = await ledger.readAllRows();
      expect(Object.values(expectedRows)).not.toContainEqual([]);

      const file = await createTestBackup(ledger.context, changes);
      await deleteAllData(context);
      const content = await openTestBackup(context.crypto, file.content);
      await restoreBackup(context, { content });

      expect(await ledger.readAllRows()).toEqual(expectedRows);
      expect(await readSettings(context.keyValueStorage)).toEqual({
        ...DEFAULT_SETTINGS,
        ...changes,
        lastBackupAt: context.clock.now().toISOString(),
      });
    }),
    { seed: 6, numRuns: 12 },
  );
});

test.each(['pro', 'extreme', 'negative'] as const)(
  'every value of the %s scenario passes validation',
  async scenario => {
    const context = await createTestContext();
    await loadScenario(scenario, context.services);
    const file = await createTestBackup(context);

    const { tables } = await openTestBackup(
      context.services.crypto,
      file.content,
    );

    expect(tables.holdings).toHaveLength(
      (await context.database.read(executor => selectRows(executor, holdings)))
        .length,
    );
  },
);

describe('a failed restore changes neither records nor settings', () => {
  type Context = ReturnType<typeof getRestoreContext>;
  const FAULTS: Record<string, (context: Context) => unknown> = {
    'an insert': ({ sqlDriver }) =>
      (sqlDriver.failingSqlPattern = /INSERT INTO "snapshots"/),
    'the commit': ({ sqlDriver }) => (sqlDriver.failingSqlPattern = /^COMMIT/),
    'the settings write': ({ keyValueStorage }) =>
      (keyValueStorage.isWriteFailing = true),
  };

  test.each(Object.entries(FAULTS))('when %s fails', async (_, injectFault) => {
    const file = await createSampleBackup({ growthRatePct: 9 });
    const ledger = await createLedgerFixture();
    await ledger.addCash(100_00);
    const context = getRestoreContext(ledger);
    await writeSettings(context.keyValueStorage, DEFAULT_SETTINGS);
    const expectedRows = await ledger.readAllRows();
    const content = await openTestBackup(context.crypto, file.content);
    injectFault(context);

    await expect(restoreBackup(context, { content })).rejects.toThrow();

    expect(await ledger.readAllRows()).toEqual(expectedRows);
    expect(await readSettings(context.keyValueStorage)).toEqual(
      DEFAULT_SETTINGS,
    );
  });
});

test('recoverFromBackup keeps an intact database when it fails', async () => {
  const file = await createSampleBackup();
  const ledger = await createLedgerFixture();
  await ledger.addHolding({ name: 'Kept', balancePence: 1 });
  const { services, database } = ledger.context;
  await database.close();
  const content = await openTestBackup(services.crypto, file.content);
  services.keyValueStorage.isWriteFailing = true;

  await expect(recoverFromBackup(services, { content })).rejects.toThrow();

  const reopenedDatabase = await openDatabase(services.sqlDriver);
  expect(
    await reopenedDatabase.read(executor => selectRows(executor, holdings)),
  ).toMatchObject([{ name: 'Kept' }]);
});
