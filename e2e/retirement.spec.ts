import { openApp } from './support/app';
import { dragPointer } from './support/dragPointer';
import {
  getBalanceChart,
  getFanChart,
  openMonteCarlo,
  openRetirement,
  PLAN_URL,
} from './support/retirement';
import { getButton } from './support/screenSteps';
import { expect, test } from './support/test';

const DRAG_TO_LEFT_EDGE = [
  { x: 0.5, y: 0.7 },
  { x: 0, y: 0.7 },
];

test.beforeEach(({ page }) =>
  openApp(page, { scenario: 'saver', initialUrl: PLAN_URL }),
);

test('scrubbing the retirement chart shows an age until the finger lifts', async ({
  page,
}) => {
  await openRetirement(page);

  await dragPointer(getBalanceChart(page), DRAG_TO_LEFT_EDGE, {
    shouldRelease: false,
  });
  await expect(page.getByText('At 38 you’d have')).toBeVisible();

  await page.mouse.up();
  await expect(page.getByText('At 38 you’d have')).toBeHidden();
});

test('the table scrolls to age 99', async ({ page }) => {
  await openRetirement(page);
  await getBalanceChart(page).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Age 99', { exact: true })).toBeInViewport({
      timeout: 300,
    });
  }).toPass();
});

test('scrubbing the fan chart shows the range in that month', async ({
  page,
}) => {
  await openMonteCarlo(page);

  await dragPointer(getFanChart(page), DRAG_TO_LEFT_EDGE, {
    shouldRelease: false,
  });

  await expect(page.getByText('In January 2027 you’d have')).toBeVisible();
});

test('trying the suggested age raises the chance to 9 in 10', async ({
  page,
}) => {
  await openRetirement(page);
  await openMonteCarlo(page);

  await getButton(page, /^Try stopping at/).click();

  await expect(page.getByTestId('success-chance')).toHaveText(/^9\d%$/);
});
