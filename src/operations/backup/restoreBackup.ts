import { isDatabaseIntact, TABLE_NAMES } from '../../db/allTables';
import { insertRows, PAGE_ROW_COUNT } from '../../db/bulkRows';
import { type Database, type Executor, openDatabase } from '../../db/database';
import { TABLES } from '../../db/schema';
import {
  type BackupEnvelope,
  decryptBackup,
} from '../../services/backupEnvelope';
import type { Services } from '../../services/services';
import type { SqlDriver } from '../../services/sqlDriver';
import type { WebCrypto } from '../../services/webCrypto';
import {
  createProgressReporter,
  type ProgressListener,
} from '../../utils/progress';
import { replaceStoredData } from '../replaceStoredData';
import { type BackupContent, parseBackupContent } from './backupContent';

interface OpenBackupInput {
  envelope: BackupEnvelope;
  passphrase: string;
  onProgress?: ProgressListener;
}

interface RestoreBackupInput {
  content: BackupContent;
  onProgress?: ProgressListener;
}

/** Decrypts and validates without writing. Rejects with `BackupError`. */
export async function openBackup(
  webCrypto: WebCrypto,
  { envelope, passphrase, onProgress }: OpenBackupInput,
): Promise<BackupContent> {
  const plaintext = await decryptBackup(webCrypto, envelope, passphrase);
  return parseBackupContent(plaintext, createProgressReporter(onProgress));
}

async function insertTables(
  executor: Executor,
  { content: { tables }, onProgress }: RestoreBackupInput,
): Promise<void> {
  const reportProgress = createProgressReporter(onProgress);
  const totalRowCount = TABLE_NAMES.reduce(
    (rowCount, name) => rowCount + tables[name].length,
    0,
  );
  let insertedRowCount = 0;
  for (const name of TABLE_NAMES) {
    const rows = tables[name];
    for (let offset = 0; offset < rows.length; offset += PAGE_ROW_COUNT) {
      const page = rows.slice(offset, offset + PAGE_ROW_COUNT);
      await insertRows(executor, TABLES[name], page);
      insertedRowCount += page.length;
      await reportProgress(insertedRowCount / totalRowCount);
    }
  }
}

/** Replaces all records and settings, or rejects and changes neither. */
export function restoreBackup(
  context: Pick<Services, 'keyValueStorage'> & { database: Database },
  input: RestoreBackupInput,
): Promise<void> {
  return replaceStoredData(context, input.content.settings, executor =>
    insertTables(executor, input),
  );
}

/** Keeps an intact file, so that a failed restore can roll back to it. */
async function openOrRecreateDatabase(sqlDriver: SqlDriver): Promise<Database> {
  const database = await openDatabase(sqlDriver).catch(() => null);
  if (database && (await database.read(isDatabaseIntact).catch(() => false))) {
    return database;
  }
  await database?.close();
  await sqlDriver.deleteDatabase();
  return openDatabase(sqlDriver);
}

/** For a failed start-up. No connection may be open, and none is left open. */
export async function recoverFromBackup(
  { keyValueStorage, sqlDriver }: Services,
  input: RestoreBackupInput,
): Promise<void> {
  const database = await openOrRecreateDatabase(sqlDriver);
  try {
    await restoreBackup({ database, keyValueStorage }, input);
  } finally {
    await database.close();
  }
}
