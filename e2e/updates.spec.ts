import type { Page } from '@playwright/test';

import { openApp, restartApp } from './support/app';
import { openHolding } from './support/holdings';
import { getButton, getTextbox, openTab } from './support/screenSteps';
import { expect, test } from './support/test';
import { advanceDays, getValueField, openBulkUpdate } from './support/updates';

async function addMonthlyPayment(page: Page) {
  await openApp(page, { scenario: 'firstDay' });
  await openHolding(page, 'Easy access saver');
  await getButton(page, 'Add a monthly payment').click();
  await getTextbox(page, 'Amount each month').fill('200');
  await getTextbox(page, 'Day of the month').fill('31');
  await getButton(page, 'Save').click();
  await getButton(page, /^Monthly on the 31st/).waitFor();
}

async function goBackToHome(page: Page) {
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
}

test('typing down the list with Next updates every holding', async ({
  page,
}) => {
  await openApp(page, { scenario: 'firstDay' });
  await openBulkUpdate(page);

  await page.keyboard.type('5,250.50\n1500');
  await expect(page.getByTestId('new-net-worth')).toHaveText('£3,751');
  await getButton(page, 'Save').click();
  await page.getByText('2 holdings updated').waitFor();
  await restartApp(page);

  await expect(page.getByTestId('net-worth')).toHaveText('£3,751');
});

test('Next scrolls the following field into view', async ({ page }) => {
  await openApp(page, { scenario: 'saver' });
  await openBulkUpdate(page);

  await page.keyboard.type('\n'.repeat(6));

  const lastField = getTextbox(page, 'Credit card, Owed now');
  await expect(lastField).toBeFocused();
  await expect(lastField).toBeInViewport();
});

test('saving moves the focus to an invalid value', async ({ page }) => {
  await openApp(page, { scenario: 'saver' });
  await openBulkUpdate(page);
  await getValueField(page, 'Current account').fill('abc');
  await getValueField(page, 'Home').fill('280k');

  await getButton(page, 'Save').click();

  await expect(getValueField(page, 'Current account')).toBeFocused();
});

test('months missed while the app was closed are confirmed together', async ({
  page,
}) => {
  await addMonthlyPayment(page);
  await goBackToHome(page);
  await advanceDays(page, 60);

  await getButton(page, 'Review all 2').click();
  await expect(page.getByRole('switch', { name: /28 Feb/ })).toBeChecked();
  await getButton(page, 'Confirm 2 payments').click();

  await expect(page.getByTestId('net-worth')).toHaveText('£3,400');
});

test('a double click confirms only the oldest month', async ({ page }) => {
  await addMonthlyPayment(page);
  await goBackToHome(page);
  await advanceDays(page, 90);

  await getButton(page, /^Confirm Easy access saver/).dblclick({ delay: 60 });

  await expect(
    getButton(page, 'Confirm Easy access saver, 28 Feb'),
  ).toBeEnabled();
  await expect(page.getByTestId('net-worth')).toHaveText('£3,200');
});

test('a month entered in Update all is switched off in the review', async ({
  page,
}) => {
  await addMonthlyPayment(page);
  await goBackToHome(page);
  await advanceDays(page, 60);
  await openBulkUpdate(page);
  await getButton(page, 'Easy access saver, Add amount paid in').click();
  await page.keyboard.type('200');
  await getButton(page, 'Save').click();

  await openTab(page, 'Home');
  await getButton(page, 'Review all 2').click();

  await expect(getButton(page, 'Confirm 1, skip 1')).toBeVisible();
});

test('a monthly payment can be paused', async ({ page }) => {
  await addMonthlyPayment(page);

  await getButton(page, /^Monthly on the 31st/).click();
  await page.getByRole('switch', { name: /^Pause/ }).click();
  await getButton(page, 'Save').click();

  await expect(
    getButton(page, 'Monthly on the 31st, Paused, £200'),
  ).toBeVisible();
});

test('a deleted monthly payment comes back with Undo', async ({ page }) => {
  await addMonthlyPayment(page);
  await getButton(page, /^Monthly on the 31st/).click();
  await getButton(page, 'Delete monthly payment').click();
  await expect(getButton(page, /^Monthly on the 31st/)).toBeHidden();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, /^Monthly on the 31st/)).toBeVisible();
});
