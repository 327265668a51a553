import { sql } from 'drizzle-orm';

import type { Executor } from './database';
import type { TableName } from './rowSchemas';
import { TABLES } from './schema';

/** Each table comes after the tables that it references. */
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export async function countAllRows(executor: Executor): Promise<number> {
  let rowCount = 0;
  for (const table of Object.values(TABLES)) {
    const [row] = await executor.values<[number]>(
      sql`SELECT count(*) FROM ${table}`,
    );
    rowCount += row?.[0] ?? 0;
  }
  return rowCount;
}

/** The connection's `secure_delete` pragma overwrites the rows with zeros. */
export async function deleteAllRows(executor: Executor): Promise<void> {
  for (const table of Object.values(TABLES).reverse()) {
    await executor.delete(table);
  }
}

export async function isDatabaseIntact(executor: Executor): Promise<boolean> {
  const [row] = await executor.values<[string]>(sql`PRAGMA quick_check(1)`);
  return row?.[0] === 'ok';
}
