import type { Page } from '@playwright/test';

import { DAY_MS } from '../../dev/durations';
import { runInBackground } from './app';
import { openHoldingsTab } from './holdings';
import { getButton, getTextbox } from './screenSteps';

export async function openBulkUpdate(page: Page) {
  await openHoldingsTab(page);
  await getButton(page, 'Update all').click();
  await page.getByRole('heading', { name: 'Update all' }).waitFor();
}

export function getValueField(page: Page, holdingName: string) {
  return getTextbox(page, `${holdingName}, New value`);
}

export async function advanceDays(page: Page, dayCount: number) {
  await runInBackground(page, dayCount * DAY_MS);
}
