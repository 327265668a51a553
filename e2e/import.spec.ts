import type { Page } from '@playwright/test';

import { openApp, restartApp } from './support/app';
import { pickImportFile } from './support/import';
import { openTab, pressButton } from './support/screenSteps';
import { expect, test } from './support/test';

// As Excel saves it on Windows, where £ and é are one byte each.
const EXCEL_FILE = Buffer.from(
  [
    'Our money,,,',
    'Month,Café savings,Car loan,Total',
    '31/10/2026,"£5,000.00","-£2,500.00","£2,500.00"',
    '30/11/2026,"£5,400.00","-£2,300.00","£3,100.00"',
  ].join('\r\n'),
  'latin1',
);

async function importExcelFile(page: Page) {
  await openApp(page, { scenario: 'noHoldings' });
  await pickImportFile(page, EXCEL_FILE);
  await pressButton(page, 'Import 4 balances');
  await page.getByText('Imported 4 balances').waitFor();
}

test('an imported file’s holdings are there after a restart', async ({
  page,
}) => {
  await importExcelFile(page);

  await restartApp(page);
  await openTab(page, 'Holdings');

  await expect(
    page.getByRole('button', { name: /Café savings.*£5,400/ }),
  ).toBeVisible();
});

test('Undo removes an import', async ({ page }) => {
  await importExcelFile(page);

  await pressButton(page, 'Undo');
  await openTab(page, 'Holdings');

  await expect(
    page.getByText('Add what you own to see your net worth'),
  ).toBeVisible();
});

test('only the visible part of 5,000 unreadable cells is rendered', async ({
  page,
}) => {
  const rows = Array(5_000).fill('2026-11-30,n/a');
  await openApp(page, { scenario: 'noHoldings' });
  await pickImportFile(
    page,
    ['Date,Saver', '2026-10-31,5', ...rows].join('\n'),
  );

  await pressButton(page, /^5,000 cells left out/);

  await expect(page.getByText('Row 3, column B')).toBeInViewport();
  expect(await page.getByText('Not an amount').count()).toBeLessThan(50);
});
