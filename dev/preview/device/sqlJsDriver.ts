import { get, set } from 'idb-keyval';
import initializeSqlJs, { type Database } from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type {
  SqlConnection,
  SqlDriver,
  SqlValue,
} from '../../../src/services/sqlDriver';

const DATABASE_KEY = 'database';
const TRANSACTION_START_PATTERN = /^\s*begin\b/i;
const TRANSACTION_END_PATTERN = /^\s*(commit|rollback(?! to))\b/i;
const PRAGMA_ASSIGNMENT_PATTERN = /^\s*pragma\s+\w+\s*=/i;
// The app runs a `WITH` statement that writes only inside a transaction.
const SELECT_PATTERN = /^\s*(select|with)\b/i;

export interface SqlJsDriver extends SqlDriver {
  /** Runs `callback` in memory, then saves the database once. */
  batchWrites(callback: () => Promise<void>): Promise<void>;
}

/** SQLite in WebAssembly. Each commit is saved to IndexedDB. */
export async function createSqlJsDriver(): Promise<SqlJsDriver> {
  const [sqlJs, savedBytes] = await Promise.all([
    initializeSqlJs({ locateFile: () => sqlWasmUrl }),
    get<Uint8Array>(DATABASE_KEY),
  ]);
  let sqlite = new sqlJs.Database(savedBytes);
  let isBatching = false;
  const pragmas = new Set<string>();

  const saveDatabase = async (): Promise<void> => {
    if (!isBatching) {
      // `export` reopens the connection, which resets its pragmas.
      const bytes = sqlite.export();
      pragmas.forEach(pragma => sqlite.run(pragma));
      await set(DATABASE_KEY, bytes);
    }
  };

  return {
    open: async () => createConnection(sqlite, pragmas, saveDatabase),
    async deleteDatabase() {
      sqlite.close();
      sqlite = new sqlJs.Database();
      pragmas.clear();
      await saveDatabase();
    },
    async batchWrites(callback) {
      isBatching = true;
      await callback();
      isBatching = false;
      await saveDatabase();
    },
  };
}

function createConnection(
  sqlite: Database,
  pragmas: Set<string>,
  saveDatabase: () => Promise<void>,
): SqlConnection {
  let isInTransaction = false;
  return {
    async execute(sql, parameters = []) {
      if (TRANSACTION_END_PATTERN.test(sql)) {
        isInTransaction = false;
      }
      const rows = sqlite.exec(sql, parameters)[0]?.values ?? [];
      isInTransaction ||= TRANSACTION_START_PATTERN.test(sql);
      if (!isInTransaction && !SELECT_PATTERN.test(sql)) {
        if (PRAGMA_ASSIGNMENT_PATTERN.test(sql)) {
          pragmas.add(sql);
        }
        await saveDatabase();
      }
      return rows as SqlValue[][];
    },
    async close() {
      if (isInTransaction) {
        sqlite.run('ROLLBACK');
      }
    },
  };
}
