import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createSampleBackup,
  openTestBackup,
} from '../../__tests__/support/backupFixtures';
import { createBetterSqliteDriver } from '../../dev/betterSqliteDriver';
import { createFakeServices } from '../../dev/fakeServices';
import { loadScenario } from '../../dev/scenarios/loadScenario';
import { openDatabase } from '../db/database';
import { listHoldings } from '../db/holdingRepository';
import { recoverFromBackup } from './backup/restoreBackup';
import { deleteAllData } from './deleteAllData';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'farthing-test-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function getDatabasePath() {
  return path.join(directory, 'farthing.sqlite');
}

/** Searches the database file and any journal beside it. */
function isTextOnDisk(text: string) {
  return readdirSync(directory).some(fileName =>
    readFileSync(path.join(directory, fileName)).includes(text),
  );
}

test('deleteAllData leaves no name, ticker or date in the file’s bytes', async () => {
  const services = createFakeServices(
    createBetterSqliteDriver(getDatabasePath()),
  );
  await loadScenario('saver', services);
  const database = await openDatabase(services.sqlDriver);
  const storedTexts = ['Easy access saver', 'Vodafone', 'BTC', '2026-06-0'];
  expect(storedTexts.filter(isTextOnDisk)).toEqual(storedTexts);

  await deleteAllData({ ...services, database });

  expect(storedTexts.filter(isTextOnDisk)).toEqual([]);
  await database.close();
});

test('recoverFromBackup replaces a file that is not a database', async () => {
  writeFileSync(getDatabasePath(), 'corrupt '.repeat(1000));
  const services = createFakeServices(
    createBetterSqliteDriver(getDatabasePath()),
  );
  const file = await createSampleBackup();
  const content = await openTestBackup(services.crypto, file.content);

  await recoverFromBackup(services, { content });

  const database = await openDatabase(services.sqlDriver);
  expect(await database.read(listHoldings)).toMatchObject([
    { name: 'Old savings' },
  ]);
  await database.close();
});
