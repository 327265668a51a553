import { sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';

import { createBetterSqliteDriver } from '../../dev/betterSqliteDriver';
import { DatabaseVersionError, openDatabase } from './database';
import { TABLES } from './schema';

const CREATE_NOTES = ['CREATE TABLE notes (body TEXT)'];
const INSERT_NOTE = sql`INSERT INTO notes VALUES ('kept')`;

const queryRows = (database, statement) =>
  database.read(executor => executor.values(statement));

describe.each(Object.values(TABLES).map(getTableConfig))(
  'the migrated table $name',
  config => {
    let database;
    beforeAll(async () => {
      database = await openDatabase(createBetterSqliteDriver());
    });

    test('has the columns of the drizzle schema', async () => {
      const keyColumns = config.primaryKeys[0]?.columns ?? [];
      expect(
        await queryRows(
          database,
          sql`SELECT name, lower(type), "notnull", pk > 0
            FROM pragma_table_info(${config.name})`,
        ),
      ).toEqual(
        config.columns.map(column => [
          column.name,
          column.getSQLType(),
          Number(column.notNull),
          Number(
            column.primary || keyColumns.some(key => key.name === column.name),
          ),
        ]),
      );
    });

    test('has the indexes of the drizzle schema', async () => {
      const rows = await queryRows(
        database,
        sql`SELECT list.name, group_concat(info.name)
          FROM pragma_index_list(${config.name}) AS list,
            pragma_index_info(list.name) AS info
          WHERE origin = 'c' GROUP BY list.name`,
      );
      const expectedRows = config.indexes.map(({ config: index }) => [
        index.name,
        index.columns.map(column => column.name).join(),
      ]);
      expect(rows).toEqual(expectedRows.sort());
    });

    test('has the foreign keys of the drizzle schema', async () => {
      expect(
        await queryRows(
          database,
          sql`SELECT "from", "table", lower(on_delete)
            FROM pragma_foreign_key_list(${config.name})`,
        ),
      ).toEqual(
        config.foreignKeys.map(key => [
          key.reference().columns[0].name,
          getTableConfig(key.reference().foreignTable).name,
          key.onDelete ?? 'no action',
        ]),
      );
    });
  },
);

test.each(['foreign_keys', 'secure_delete'])('%s is on', async pragma => {
  const database = await openDatabase(createBetterSqliteDriver());

  expect(await queryRows(database, sql.raw(`PRAGMA ${pragma}`))).toEqual([[1]]);
});

test('temporary storage is in memory', async () => {
  const TEMP_STORE_MEMORY = 2;
  const database = await openDatabase(createBetterSqliteDriver());

  expect(await queryRows(database, sql`PRAGMA temp_store`)).toEqual([
    [TEMP_STORE_MEMORY],
  ]);
});

test('an upgrade runs only the new migrations and keeps the rows', async () => {
  const driver = createBetterSqliteDriver();
  await queryRows(await openDatabase(driver, [CREATE_NOTES]), INSERT_NOTE);

  const database = await openDatabase(driver, [
    CREATE_NOTES,
    ['ALTER TABLE notes ADD COLUMN title TEXT'],
  ]);

  expect(await queryRows(database, sql`SELECT * FROM notes`)).toEqual([
    ['kept', null],
  ]);
});

test('a failed migration leaves the earlier version intact', async () => {
  const driver = createBetterSqliteDriver();
  await queryRows(await openDatabase(driver, [CREATE_NOTES]), INSERT_NOTE);

  await expect(
    openDatabase(driver, [CREATE_NOTES, ['DELETE FROM notes', 'INVALID']]),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });

  const database = await openDatabase(driver, [CREATE_NOTES]);
  expect(await queryRows(database, sql`SELECT * FROM notes`)).toEqual([
    ['kept'],
  ]);
});

test('a database from a newer version is refused', async () => {
  const driver = createBetterSqliteDriver();
  await openDatabase(driver, [CREATE_NOTES, []]);

  await expect(openDatabase(driver, [CREATE_NOTES])).rejects.toThrow(
    DatabaseVersionError,
  );
});

test('a rollback does not take a concurrent write with it', async () => {
  const driver = createBetterSqliteDriver();
  const database = await openDatabase(driver, [CREATE_NOTES]);

  await Promise.allSettled([
    database.transaction(async executor => {
      await executor.run(sql`INSERT INTO notes VALUES ('lost')`);
      throw new Error('callback failed');
    }),
    database.transaction(executor => executor.run(INSERT_NOTE)),
  ]);

  expect(await queryRows(database, sql`SELECT * FROM notes`)).toEqual([
    ['kept'],
  ]);
});
