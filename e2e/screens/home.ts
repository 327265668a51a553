import type { Page } from '@playwright/test';

import { driveFakes, runInBackground } from '../support/app';
import { dragPointer } from '../support/dragPointer';
import { getNetWorthChart } from '../support/home';
import type { ScreenState } from '../support/screenStates';

async function waitForChart(page: Page) {
  await getNetWorthChart(page).waitFor();
}

async function scrubChart(page: Page) {
  await dragPointer(
    getNetWorthChart(page),
    [
      { x: 0.8, y: 0.5 },
      { x: 0.55, y: 0.5 },
    ],
    { shouldRelease: false },
  );
}

async function failHoldingsQuery(page: Page) {
  await waitForChart(page);
  await driveFakes(page, fakes => {
    fakes.sqlDriver.failingSqlPattern = /holdings/;
  });
  // A new day refetches every query.
  await runInBackground(page, 24 * 60 * 60 * 1000);
  await page.getByRole('button', { name: 'Try again' }).waitFor();
}

export const screenStates: ScreenState[] = [
  { name: 'free', scenario: 'saver' },
  { name: 'pro', scenario: 'pro', height: 1100 },
  { name: 'scrubbing', scenario: 'saver', steps: scrubChart },
  { name: 'privacy', scenario: 'pro', settings: { privacyMode: true } },
  { name: 'no-holdings', scenario: 'noHoldings' },
  { name: 'first-day', scenario: 'firstDay' },
  { name: 'negative', scenario: 'negative' },
  { name: 'extreme-narrow', scenario: 'extreme', width: 320 },
  { name: 'large-text', scenario: 'pro', textScale: 2, height: 1500 },
  { name: 'large', scenario: 'large' },
  { name: 'error', scenario: 'firstDay', steps: failHoldingsQuery },
].map(state => ({ steps: waitForChart, ...state }));
