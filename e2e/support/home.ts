import type { Page } from '@playwright/test';

export function getNetWorthChart(page: Page) {
  return page.getByRole('img', { name: /^Net worth chart/ });
}
