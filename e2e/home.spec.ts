import type { Page } from '@playwright/test';

import { openApp } from './support/app';
import { dragPointer } from './support/dragPointer';
import { getNetWorthChart } from './support/home';
import { expect, test } from './support/test';

const FIRST_POINT_DATE = /^\d+ January 2026$/;

async function scrubToFirstPoint(page: Page) {
  await dragPointer(
    getNetWorthChart(page),
    [
      { x: 0.5, y: 0.5 },
      { x: 0, y: 0.5 },
    ],
    { shouldRelease: false },
  );
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: 'saver' });
});

test('scrubbing replaces the headline with that day’s value', async ({
  page,
}) => {
  const summary = await getNetWorthChart(page).getAttribute('aria-label');
  const [firstValue] = summary.match(/£[\d,]+/);

  await scrubToFirstPoint(page);

  await expect(page.getByTestId('net-worth')).toHaveText(firstValue);
});

test('releasing the chart restores the change since the last snapshot', async ({
  page,
}) => {
  await scrubToFirstPoint(page);
  await expect(page.getByText(FIRST_POINT_DATE)).toBeVisible();

  await page.mouse.up();

  await expect(page.getByText(/since Friday$/)).toBeVisible();
});

test('a tap on the chart shows that day', async ({ page }) => {
  await getNetWorthChart(page).click({ position: { x: 0, y: 40 } });

  await expect(page.getByText(FIRST_POINT_DATE)).toBeVisible();
});

test('a range changes the start of the chart', async ({ page }) => {
  await page.getByRole('radio', { name: '1 month' }).click();

  await expect(getNetWorthChart(page)).toHaveAccessibleName(/December 2026 to/);
});
