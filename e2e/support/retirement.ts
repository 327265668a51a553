import type { Page } from '@playwright/test';

import { DEEP_LINK_URLS } from '../../src/config/deepLinkUrls';

export const PLAN_URL = DEEP_LINK_URLS.plan;

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Starts from Plan, as does `openMonteCarlo`. */
export function openRetirement(page: Page) {
  return pressButton(page, /^When could I retire/);
}

export function openMonteCarlo(page: Page) {
  return pressButton(page, /^If markets disappoint/);
}

export function getBalanceChart(page: Page) {
  return page.getByRole('img', { name: /^Savings and pensions by age/ });
}

export function getFanChart(page: Page) {
  return page.getByRole('img', { name: /^Range of outcomes/ });
}
