import type { Page } from '@playwright/test';

import { DEEP_LINK_URLS } from '../../src/config/deepLinkUrls';
import { getButton } from './screenSteps';

export const PLAN_URL = DEEP_LINK_URLS.plan;

/** Starts from Plan, as does `openMonteCarlo`. */
export function openRetirement(page: Page) {
  return getButton(page, /^When could I retire/).click();
}

export function openMonteCarlo(page: Page) {
  return getButton(page, /^If markets disappoint/).click();
}

export function getBalanceChart(page: Page) {
  return page.getByRole('img', { name: /^Savings and pensions by age/ });
}

export function getFanChart(page: Page) {
  return page.getByRole('img', { name: /^Range of outcomes/ });
}
