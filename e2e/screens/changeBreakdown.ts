import type { Page } from '@playwright/test';

import { driveFakes } from '../support/app';
import type { ScreenState } from '../support/screenStates';
import { pressButton } from '../support/screenSteps';

async function openBreakdown(page: Page) {
  await page.getByRole('button', { name: 'Past month', exact: true }).click();
  await page.getByRole('radio', { name: 'Tax year' }).waitFor();
}

async function openYear(page: Page) {
  await openBreakdown(page);
  await page.getByRole('radio', { name: '1 year' }).click();
}

async function chooseDates(page: Page) {
  await openBreakdown(page);
  await pressButton(page, 'Choose dates');
}

async function refundPro(page: Page) {
  await openBreakdown(page);
  await driveFakes(page, fakes => fakes.billing.refund());
  await page.getByText('What moved is part of Pro').waitFor();
}

export const screenStates: ScreenState[] = [
  { name: 'year', scenario: 'pro', height: 1200 },
  { name: 'dates', scenario: 'pro', steps: chooseDates },
  { name: 'privacy', scenario: 'pro', settings: { privacyMode: true } },
  { name: 'negative', scenario: 'negative', isPro: true },
  { name: 'first-day', scenario: 'firstDay', isPro: true },
  { name: 'extreme-narrow', scenario: 'extreme', width: 320, height: 1200 },
  { name: 'large-text', scenario: 'pro', textScale: 2, height: 1700 },
  { name: 'refunded', scenario: 'pro', steps: refundPro },
].map(state => ({ steps: openYear, ...state }));
