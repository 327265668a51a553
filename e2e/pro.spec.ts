import { driveFakes, openApp, restartApp } from './support/app';
import { expect, test } from './support/test';

test('a purchase unlocks Allowances, also after a restart without the store', async ({
  page,
}) => {
  await openApp(page, { scenario: 'saver' });
  await page.getByRole('tab', { name: 'Allowances' }).click();

  await page.getByRole('button', { name: 'Unlock with Pro' }).click();
  await page.getByRole('button', { name: 'Unlock for £14.99' }).click();
  await expect(page.getByText('Paid in this tax year')).toBeVisible();

  await driveFakes(page, fakes => (fakes.billing.mode = 'unavailable'));
  await restartApp(page);
  await page.getByRole('tab', { name: 'Allowances' }).click();
  await expect(page.getByText('Paid in this tax year')).toBeVisible();
});

test('a purchase continues to the feature that opened the paywall', async ({
  page,
}) => {
  await openApp(page, { scenario: 'saver' });

  await page.getByRole('button', { name: /What moved/ }).click();
  await page.getByRole('button', { name: 'Unlock for £14.99' }).click();

  await expect(page.getByText('Market growth')).toBeVisible();
});
