import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlDriver } from '../services/sqlDriver';
import { type Migration, MIGRATIONS } from './migrations';

/** Omits drizzle's own transactions, which would bypass the mutex. */
export type Executor = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

type DatabaseCallback<Result> = (executor: Executor) => Promise<Result>;

/**
 * One mutex guards the connection, so no statement can join another caller's
 * transaction. A callback must use its `executor`: calling `read` or
 * `transaction` from inside a callback deadlocks.
 */
export interface Database {
  read<Result>(callback: DatabaseCallback<Result>): Promise<Result>;
  /** Commits when `callback` resolves and rolls back when it rejects. */
  transaction<Result>(callback: DatabaseCallback<Result>): Promise<Result>;
  close(): Promise<void>;
}

export class DatabaseVersionError extends Error {
  override name = 'DatabaseVersionError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database schema version ${storedVersion} is newer than the supported version ${supportedVersion}`,
    );
  }
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on some errors, such as a full disk. ROLLBACK
    // then fails, and its error must not replace the original one.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly Migration[],
): Promise<void> {
  const [versionRow] = await connection.execute('PRAGMA user_version');
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new DatabaseVersionError(storedVersion, migrations.length);
  }
  if (storedVersion === migrations.length) {
    return;
  }
  await runInTransaction(connection, async () => {
    for (const statement of migrations.slice(storedVersion).flat()) {
      await connection.execute(statement);
    }
    await connection.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}

function createExecutor(connection: SqlConnection): Executor {
  return drizzle(async (statement, parameters, method) => {
    const rows = await connection.execute(statement, parameters);
    // For `get`, drizzle expects the first row, or undefined, in `rows`.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

/** Rejects with `DatabaseVersionError` if a newer app wrote the database. */
export async function openDatabase(
  sqlDriver: SqlDriver,
  migrations = MIGRATIONS,
): Promise<Database> {
  const connection = await sqlDriver.open();
  try {
    await connection.execute('PRAGMA foreign_keys = ON');
    await connection.execute('PRAGMA secure_delete = ON');
    // Before Android 13, SQLite finds no writable temporary directory, so a
    // large sort or statement journal would fail with SQLITE_IOERR_GETTEMPPATH.
    await connection.execute('PRAGMA temp_store = MEMORY');
    await applyMigrations(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const mutex = new Mutex();
  const executor = createExecutor(connection);
  return {
    read: callback => mutex.runExclusive(() => callback(executor)),
    transaction: callback =>
      mutex.runExclusive(() =>
        runInTransaction(connection, () => callback(executor)),
      ),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
