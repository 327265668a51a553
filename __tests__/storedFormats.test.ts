/**
 * The files in fixtures/formats were written by the version in their names and
 * must open in every later one. Add a file for a new version; never regenerate.
 */
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createBetterSqliteDriver } from '../dev/betterSqliteDriver';
import { selectRows } from '../src/db/bulkRows';
import { openDatabase } from '../src/db/database';
import { readPortfolio } from '../src/db/portfolioQueries';
import { TABLES } from '../src/db/schema';
import { settingsSchema } from '../src/domain/settings/settings';
import { restoreBackup } from '../src/operations/backup/restoreBackup';
import { openTestBackup } from './support/backupFixtures';
import { createTestContext } from './support/createTestContext';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/formats');

/** £1,000 cash plus £100 a day later, 100 shares at 72p and a £250 card. */
const EXPECTED_CONTENTS = {
  valuePenceByName: { 'Café savings': 1_100_00, Vodafone: 72_00, Card: 250_00 },
  previousSnapshot: { date: '2027-01-11', netWorthPence: 822_00 },
  emptyTableNames: [],
};

function readFixture(fileName) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName));
}

function readContents(database) {
  return database.read(async executor => {
    const { holdings, summary } = await readPortfolio(executor, '2027-01-12');
    const emptyTableNames = [];
    for (const [name, table] of Object.entries(TABLES)) {
      if ((await selectRows(executor, table)).length === 0) {
        emptyTableNames.push(name);
      }
    }
    return {
      valuePenceByName: Object.fromEntries(
        holdings.map(({ name, valuePence }) => [name, valuePence]),
      ),
      previousSnapshot: summary.previousSnapshot,
      emptyTableNames,
    };
  });
}

let temporaryDirectory;
beforeEach(() => {
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'farthing-'));
});
afterEach(() => rmSync(temporaryDirectory, { recursive: true }));

test('a version 1 database opens with its records', async () => {
  const filePath = path.join(temporaryDirectory, 'database.sqlite');
  copyFileSync(path.join(FIXTURE_DIRECTORY, 'database-v1.sqlite'), filePath);

  const database = await openDatabase(createBetterSqliteDriver(filePath));

  expect(await readContents(database)).toEqual(EXPECTED_CONTENTS);
  await database.close();
});

test('a version 1 backup restores its records', async () => {
  const { database, services } = await createTestContext();
  const content = await openTestBackup(
    services.crypto,
    readFixture('backup-v1.bin'),
  );

  await restoreBackup({ ...services, database }, { content });

  expect(await readContents(database)).toEqual(EXPECTED_CONTENTS);
});

test('a version 1 settings record keeps every value', () => {
  const record = JSON.parse(readFixture('settings-v1.json').toString());

  expect(settingsSchema.parse(record)).toMatchObject(record);
});
