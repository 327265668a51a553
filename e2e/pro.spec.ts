import { driveFakes, openApp, restartApp } from './support/app';
import { openTab, pressButton } from './support/screenSteps';
import { expect, test } from './support/test';

test('a purchase unlocks Allowances, also after a restart without the store', async ({
  page,
}) => {
  await openApp(page, { scenario: 'saver' });
  await openTab(page, 'Allowances');

  await pressButton(page, 'Unlock with Pro');
  await pressButton(page, 'Unlock for £14.99');
  await expect(page.getByText('Paid in this tax year')).toBeVisible();

  await driveFakes(page, fakes => (fakes.billing.mode = 'unavailable'));
  await restartApp(page);
  await openTab(page, 'Allowances');
  await expect(page.getByText('Paid in this tax year')).toBeVisible();
});

test('a purchase continues to the feature that opened the paywall', async ({
  page,
}) => {
  await openApp(page, { scenario: 'saver' });

  await pressButton(page, /What moved/);
  await pressButton(page, 'Unlock for £14.99');

  await expect(page.getByText('Market growth')).toBeVisible();
});
