import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { pickFile } from './app';
import { openTab, pressButton } from './screenSteps';

export const PASSPHRASE = 'correct horse battery staple';

export async function openSettings(page: Page) {
  await openTab(page, 'Settings');
  await page.getByText('Privacy mode').waitFor();
}

export async function openSettingsRow(page: Page, title: string) {
  await openSettings(page);
  await pressButton(page, title);
}

/** Makes a backup from the Backup screen and returns the downloaded file. */
export async function downloadBackup(page: Page) {
  await pressButton(page, 'Make a backup');
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await page.getByLabel('Passphrase again').fill(PASSPHRASE);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save backup'),
  ]);
  await page.getByText('Backup made.').waitFor();
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}

export async function pickBackup(
  page: Page,
  file: { name: string; content: string | Uint8Array },
) {
  await pressButton(page, 'Restore a backup');
  await pickFile(page, () => pressButton(page, 'Choose a file'), file);
}

export async function enterPassphrase(page: Page, passphrase: string) {
  await page.getByLabel('Passphrase', { exact: true }).fill(passphrase);
  await pressButton(page, 'Open backup');
}
