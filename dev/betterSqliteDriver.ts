import { rm } from 'node:fs/promises';

import BetterSqlite from 'better-sqlite3';

import type {
  SqlConnection,
  SqlDriver,
  SqlValue,
} from '../src/services/sqlDriver';

const DATABASE_FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

/**
 * SQLite for Node. Without `filePath` the database is in memory and, like a
 * file, keeps its committed rows between `close` and the next `open`.
 */
export function createBetterSqliteDriver(filePath?: string): SqlDriver {
  return filePath === undefined
    ? createMemoryDriver()
    : createFileDriver(filePath);
}

function createFileDriver(filePath: string): SqlDriver {
  return {
    async open() {
      const sqlite = new BetterSqlite(filePath);
      return createConnection(sqlite, () => sqlite.close());
    },
    async deleteDatabase() {
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        await rm(filePath + suffix, { force: true });
      }
    },
  };
}

function createMemoryDriver(): SqlDriver {
  let sqlite = new BetterSqlite(':memory:');
  return {
    async open() {
      const openedSqlite = sqlite;
      return createConnection(openedSqlite, () => {
        if (openedSqlite.inTransaction) {
          openedSqlite.exec('ROLLBACK');
        }
      });
    },
    async deleteDatabase() {
      sqlite.close();
      sqlite = new BetterSqlite(':memory:');
    },
  };
}

function createConnection(
  sqlite: BetterSqlite.Database,
  onClose: () => void,
): SqlConnection {
  // better-sqlite3 enables foreign keys by default, unlike the phone's SQLite.
  sqlite.pragma('foreign_keys = OFF');
  let isOpen = true;
  return {
    async execute(sql, parameters = []) {
      if (!isOpen) {
        throw new Error(`connection is closed, cannot execute "${sql}"`);
      }
      const statement = sqlite.prepare<SqlValue[], SqlValue[]>(sql);
      if (statement.reader) {
        return statement.raw().all(...parameters);
      }
      statement.run(...parameters);
      return [];
    },
    async close() {
      isOpen = false;
      onClose();
    },
  };
}
