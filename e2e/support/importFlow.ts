import type { Page } from '@playwright/test';

import { pickFile } from './app';

export async function openImport(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page
    .getByRole('button', { name: /^Import from a spreadsheet/ })
    .click();
  await page.getByText('Bring your history').waitFor();
}

export async function pickImportFile(
  page: Page,
  content: string | Uint8Array,
  name = 'Net worth.csv',
) {
  await openImport(page);
  await pickFile(
    page,
    () => page.getByRole('button', { name: 'Choose a CSV file' }).click(),
    { name, content },
  );
}
