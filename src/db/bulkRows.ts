/**
 * Reads and writes many rows with one statement each. On the phone every
 * statement is an asynchronous native call, and drizzle's query builder spends
 * several microseconds on each value, which is too slow for years of history.
 * Rows travel as JSON, which SQLite and the JavaScript engine convert natively.
 */
import { getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { ProgressReporter } from '../utils/progress';
import type { Executor } from './database';

type Row<Table extends SQLiteTable> = Table['$inferSelect'];

export const PAGE_ROW_COUNT = 5_000;

function listColumnNames(table: SQLiteTable): string[] {
  return Object.values(getTableColumns(table)).map(column => column.name);
}

function listPrimaryKeyNames(table: SQLiteTable): string[] {
  const { columns, primaryKeys } = getTableConfig(table);
  const keyColumns =
    primaryKeys[0]?.columns ?? columns.filter(column => column.primary);
  return keyColumns.map(column => column.name);
}

/** A subquery for `IN` that binds all of `values` as one parameter. */
export function toSqlList(values: readonly string[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** `clauses` follows `FROM table`: a `WHERE`, an `ORDER BY` or a `LIMIT`. */
export async function selectRows<Table extends SQLiteTable>(
  executor: Executor,
  table: Table,
  clauses: SQLWrapper = sql.empty(),
): Promise<Row<Table>[]> {
  const fields = Object.entries(getTableColumns(table)).map(
    ([key, { name, dataType }]) =>
      dataType === 'boolean'
        ? `'${key}', json(iif(${name}, 'true', 'false'))`
        : `'${key}', ${name}`,
  );
  const rows = await executor.values<[string]>(
    sql`SELECT json_object(${sql.raw(fields.join())}) FROM ${table} ${clauses}`,
  );
  return JSON.parse(`[${rows.join()}]`);
}

/** Passes every row of `table` to `onPage`, in primary key order. */
export async function forEachPage<Table extends SQLiteTable>(
  executor: Executor,
  table: Table,
  onPage: (rows: Row<Table>[]) => Promise<void> | void,
): Promise<void> {
  const primaryKey = sql.raw(listPrimaryKeyNames(table).join());
  for (let offset = 0; ; offset += PAGE_ROW_COUNT) {
    const rows = await selectRows(
      executor,
      table,
      sql`ORDER BY ${primaryKey} LIMIT ${PAGE_ROW_COUNT} OFFSET ${offset}`,
    );
    if (rows.length === 0) {
      return;
    }
    await onPage(rows);
  }
}

async function writeRows<Table extends SQLiteTable>(
  executor: Executor,
  table: Table,
  rows: readonly Row<Table>[],
  conflictClause: string,
  reportProgress?: ProgressReporter,
): Promise<void> {
  const keys = Object.keys(getTableColumns(table));
  const columnNames = sql.raw(listColumnNames(table).join());
  const values = sql.raw(keys.map((_, index) => `value ->> ${index}`).join());
  for (let offset = 0; offset < rows.length; offset += PAGE_ROW_COUNT) {
    const page = rows
      .slice(offset, offset + PAGE_ROW_COUNT)
      .map(row => keys.map(key => row[key]));
    // Without `WHERE`, SQLite parses the `ON` of `ON CONFLICT` as a join.
    await executor.run(sql`
      INSERT INTO ${table} (${columnNames})
      SELECT ${values} FROM jsonb_each(${JSON.stringify(page)})
      WHERE true ${sql.raw(conflictClause)}`);
    await reportProgress?.((offset + page.length) / rows.length);
  }
}

/** Rejects if a row's primary key is already in `table`. */
export function insertRows<Table extends SQLiteTable>(
  executor: Executor,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<void> {
  return writeRows(executor, table, rows, '');
}

/** Updates in place, because `REPLACE` would cascade to referencing rows. */
export function upsertRows<Table extends SQLiteTable>(
  executor: Executor,
  table: Table,
  rows: readonly Row<Table>[],
  reportProgress?: ProgressReporter,
): Promise<void> {
  const assignments = listColumnNames(table).map(
    name => `${name} = excluded.${name}`,
  );
  return writeRows(
    executor,
    table,
    rows,
    `ON CONFLICT DO UPDATE SET ${assignments.join()}`,
    reportProgress,
  );
}
