import type { Page } from '@playwright/test';

import { driveFakes, openApp, pickFile, restartApp } from './support/app';
import { expect, test } from './support/test';

/** Returns the first value of the result of `sql`, on the app's database. */
function executeSql(page: Page, sql: string) {
  return driveFakes(
    page,
    async ({ sqlDriver }, statement) => {
      const connection = await sqlDriver.open();
      return (await connection.execute(statement))[0]?.[0];
    },
    sql,
  );
}

const COUNT_MARKER_TABLES_SQL =
  "SELECT count(*) FROM sqlite_master WHERE name = 'marker'";

test('a reload keeps a database write', async ({ page }) => {
  await openApp(page);
  await executeSql(page, 'CREATE TABLE marker (id)');

  await restartApp(page);

  expect(await executeSql(page, COUNT_MARKER_TABLES_SQL)).toBe(1);
});

test('opening a scenario discards earlier writes', async ({ page }) => {
  await openApp(page);
  await executeSql(page, 'CREATE TABLE marker (id)');

  await openApp(page);

  expect(await executeSql(page, COUNT_MARKER_TABLES_SQL)).toBe(0);
});

test('foreign keys stay on after the database is saved', async ({ page }) => {
  await openApp(page, { scenario: 'saver' });

  expect(await executeSql(page, 'PRAGMA foreign_keys')).toBe(1);
});

test('a reload keeps the store’s entitlement', async ({ page }) => {
  await openApp(page, { isPro: true });

  await restartApp(page);

  const status = driveFakes(page, fakes => fakes.billing.entitlement.status);
  expect(await status).toBe('purchased');
});

test('the file picker returns the chosen file', async ({ page }) => {
  await openApp(page);
  let result;

  await pickFile(
    page,
    async () => {
      result = driveFakes(page, ({ files }) =>
        files.pickFile({ maxByteCount: 100 }),
      );
    },
    { name: 'balances.csv', content: 'ab' },
  );

  expect(await result).toEqual({
    status: 'picked',
    name: 'balances.csv',
    bytes: new Uint8Array([97, 98]),
  });
});

test('a shared file is downloaded', async ({ page }) => {
  await openApp(page);
  const download = page.waitForEvent('download');

  await driveFakes(page, ({ files }) =>
    files.shareFiles([
      { name: 'goals.csv', mimeType: 'text/csv', content: '' },
    ]),
  );

  expect((await download).suggestedFilename()).toBe('goals.csv');
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the app measures the size of a phone', async ({ page }) => {
    await page.goto('/');

    const appRoot = page.frameLocator('iframe').locator('#root');

    expect(await appRoot.boundingBox()).toMatchObject({
      width: 390,
      height: 844,
    });
  });

  test('the panel drives the app’s fakes', async ({ page }) => {
    await page.goto('/');

    await page.getByLabel('Price source').selectOption('refusing');

    const mode = page.evaluate(() => window.frames[0].fakes.priceSource.mode);
    expect(await mode).toBe('refusing');
  });
});
