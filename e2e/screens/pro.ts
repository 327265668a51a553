import type { Page } from '@playwright/test';

import type { BillingMode } from '../../dev/fakeBilling';
import { DEEP_LINK_URLS } from '../../src/config/deepLinkUrls';
import { driveFakes } from '../support/app';
import type { ScreenState } from '../support/screenStates';
import { openTab, pressButton } from '../support/screenSteps';

const ALLOWANCES = { scenario: 'pro', initialUrl: DEEP_LINK_URLS.allowances };
const FREE_ALLOWANCES = { ...ALLOWANCES, scenario: 'saver' };
const PAYWALL = { scenario: 'saver', initialUrl: DEEP_LINK_URLS.paywall };

function waitForText(text: string | RegExp) {
  return (page: Page) => page.getByText(text).first().waitFor();
}

const waitForAllowances = waitForText('Paid in this tax year');

async function openPaywall(page: Page, mode: BillingMode) {
  await driveFakes(page, (fakes, value) => (fakes.billing.mode = value), mode);
  await pressButton(page, 'Unlock with Pro');
}

function createPurchaseState(mode: BillingMode, text: string): ScreenState {
  return {
    name: `purchase-${mode}`,
    ...FREE_ALLOWANCES,
    async steps(page) {
      await openPaywall(page, mode);
      await pressButton(page, 'Unlock for £14.99');
      await waitForText(text)(page);
    },
  };
}

function openSettings(page: Page) {
  return openTab(page, 'Settings');
}

async function openCarryForward(page: Page) {
  await pressButton(page, /^Carry forward/);
  await page.getByLabel('Paid in during 2023/24').waitFor();
}

export const screenStates: ScreenState[] = [
  { name: 'allowances', ...ALLOWANCES, steps: waitForAllowances },
  {
    name: 'allowances-whole',
    ...ALLOWANCES,
    height: 1200,
    settings: { confirmedPensionTotals: { '2025/26': 20_000_00 } },
    steps: waitForAllowances,
  },
  {
    name: 'allowances-empty',
    ...ALLOWANCES,
    scenario: 'noHoldings',
    isPro: true,
    height: 1000,
    steps: waitForText('Nothing paid in yet'),
  },
  {
    name: 'allowances-last-day',
    ...ALLOWANCES,
    now: '2027-04-05T09:41:00Z',
    steps: waitForText('Last day'),
  },
  {
    name: 'allowances-over-limit',
    ...ALLOWANCES,
    settings: { isaLimitOverrides: { '2026/27': 5_000_00 } },
    steps: waitForText(/over your ISA allowance/),
  },
  {
    name: 'allowances-year-picker',
    ...ALLOWANCES,
    steps: page => pressButton(page, 'Tax year 2026/27'),
  },
  {
    name: 'allowances-past-year',
    ...ALLOWANCES,
    async steps(page) {
      await pressButton(page, 'Tax year 2026/27');
      await page.getByText('2025/26').click();
      await waitForText('Paid in 2025/26')(page);
    },
  },
  {
    name: 'allowances-privacy',
    ...ALLOWANCES,
    settings: { privacyMode: true },
    steps: waitForAllowances,
  },
  {
    name: 'allowances-extreme',
    ...ALLOWANCES,
    scenario: 'extreme',
    width: 320,
    height: 1200,
    steps: waitForAllowances,
  },
  {
    name: 'allowances-large-text',
    ...ALLOWANCES,
    textScale: 2,
    height: 1500,
    steps: waitForAllowances,
  },
  {
    name: 'reminder-on',
    ...ALLOWANCES,
    async steps(page) {
      await page.getByRole('switch').click();
      await waitForText('Reminder on')(page);
    },
  },
  {
    name: 'reminder-refused',
    ...ALLOWANCES,
    async steps(page) {
      await driveFakes(page, ({ notifications }) => {
        notifications.promptResult = 'denied';
      });
      await page.getByRole('switch').click();
      await waitForText('Notifications are off')(page);
    },
  },
  { name: 'carry-forward', ...ALLOWANCES, steps: openCarryForward },
  {
    name: 'carry-forward-error',
    ...ALLOWANCES,
    async steps(page) {
      await openCarryForward(page);
      await page.getByLabel('Paid in during 2023/24').fill('20k');
      await page.getByLabel('Paid in during 2024/25').fill('1');
      await pressButton(page, 'Save');
      await waitForText(/less than you’ve recorded/)(page);
    },
  },
  {
    name: 'allowances-free',
    ...FREE_ALLOWANCES,
    steps: waitForText('Unlock with Pro'),
  },
  { name: 'paywall', ...PAYWALL, steps: waitForText('Unlock for £14.99') },
  {
    name: 'paywall-small',
    ...PAYWALL,
    width: 320,
    height: 568,
    steps: waitForText('Unlock for £14.99'),
  },
  {
    name: 'paywall-large-text',
    ...PAYWALL,
    textScale: 2,
    height: 1200,
    steps: waitForText('Unlock for £14.99'),
  },
  {
    name: 'paywall-loading',
    ...FREE_ALLOWANCES,
    steps: page => openPaywall(page, 'slow'),
  },
  {
    name: 'paywall-unavailable',
    ...FREE_ALLOWANCES,
    async steps(page) {
      await openPaywall(page, 'unavailable');
      await waitForText('Try again')(page);
    },
  },
  {
    name: 'paywall-nothing-to-restore',
    ...PAYWALL,
    async steps(page) {
      await pressButton(page, 'Restore purchase');
      await waitForText('No purchase to restore')(page);
    },
  },
  {
    name: 'paywall-refunded',
    ...ALLOWANCES,
    async steps(page) {
      await driveFakes(page, fakes => fakes.billing.refund());
      await pressButton(page, 'Unlock with Pro');
      await waitForText('Your purchase was refunded')(page);
    },
  },
  {
    name: 'paywall-owned',
    ...PAYWALL,
    isPro: true,
    steps: waitForText('Done'),
  },
  { name: 'banner-pro', scenario: 'pro', width: 360, steps: openSettings },
  {
    name: 'banner-pending',
    ...PAYWALL,
    width: 320,
    async steps(page) {
      await driveFakes(page, fakes => (fakes.billing.mode = 'pending'));
      await pressButton(page, 'Unlock for £14.99');
      await pressButton(page, 'Close');
      await openSettings(page);
    },
  },
  {
    name: 'settings-reminder-refused',
    scenario: 'saver',
    height: 1400,
    settings: { isMonthlyReminderEnabled: true },
    async steps(page) {
      await driveFakes(page, ({ notifications }) => {
        notifications.permission = 'denied';
      });
      await openSettings(page);
      await waitForText('Notifications are off')(page);
    },
  },
  createPurchaseState('success', 'Farthing Pro is unlocked'),
  createPurchaseState('cancel', 'You haven’t been charged'),
  createPurchaseState('pending', 'Pro unlocks by itself'),
];
