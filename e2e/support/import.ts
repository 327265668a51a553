import type { Page } from '@playwright/test';

import { pickFile } from './app';
import { openTab, pressButton } from './screenSteps';

export async function openImport(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Import from a spreadsheet/);
  await page.getByText('Bring your history').waitFor();
}

export async function pickImportFile(
  page: Page,
  content: string | Uint8Array,
  name = 'Net worth.csv',
) {
  await openImport(page);
  await pickFile(page, () => pressButton(page, 'Choose a CSV file'), {
    name,
    content,
  });
}
