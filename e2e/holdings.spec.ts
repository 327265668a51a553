import { openApp, restartApp } from './support/app';
import { dragPointer } from './support/dragPointer';
import {
  openHolding,
  openHoldingForm,
  openHoldingsTab,
} from './support/holdings';
import { chooseRadio, getButton, getTextbox } from './support/screenSteps';
import { expect, test } from './support/test';

const SWIPE_LEFT = [0.9, 0.3].map(x => ({ x, y: 0.5 }));

test('an added stock is still valued after a restart', async ({ page }) => {
  await openApp(page, { scenario: 'noHoldings' });
  await openHoldingForm(page);
  await chooseRadio(page, 'Stock');
  await getTextbox(page, 'Name').fill('Vodafone');
  await getTextbox(page, 'Ticker').fill('vod');
  await getTextbox(page, 'Quantity').fill('12,000');
  await getButton(page, 'Add holding').click();
  await getButton(page, /^Vodafone,/).waitFor();

  await restartApp(page);
  await openHoldingsTab(page);

  await expect(getButton(page, /^Vodafone, .*, £8,640$/)).toBeVisible();
});

test('an entry deleted by a swipe returns with Undo', async ({ page }) => {
  await openApp(page, { scenario: 'firstDay' });
  await openHolding(page, 'Easy access saver');
  await getButton(page, 'Pay in or out').click();
  await getTextbox(page, 'Amount').fill('100');
  await getButton(page, 'Save').click();
  const value = page.getByTestId('holding-value');
  await expect(value).toHaveText('£5,100');

  await dragPointer(getButton(page, /^Paid in,/), SWIPE_LEFT);
  await getButton(page, 'Delete').click();
  await expect(value).toHaveText('£5,000');
  await getButton(page, 'Undo').click();

  await expect(value).toHaveText('£5,100');
});

test('the second tap of a double tap on Save cannot reach Undo', async ({
  page,
}) => {
  await openApp(page, { scenario: 'firstDay' });
  await openHolding(page, 'Easy access saver');
  await getButton(page, 'Pay in or out').click();
  await getTextbox(page, 'Amount').fill('100');
  // Runs in the page, because a round trip could outlast the guard.
  const isUndoTappable = page.evaluate(
    () =>
      new Promise(resolve => {
        new MutationObserver(() => {
          const undo = document.querySelector('[aria-label="Undo"]');
          if (undo) {
            const { x, y, width, height } = undo.getBoundingClientRect();
            resolve(
              undo.contains(
                document.elementFromPoint(x + width / 2, y + height / 2),
              ),
            );
          }
        }).observe(document.body, { childList: true, subtree: true });
      }),
  );

  await getButton(page, 'Save').click();

  expect(await isUndoTappable).toBe(false);
});

test('a toast blocks neither the add button nor the tabs', async ({ page }) => {
  await openApp(page, { scenario: 'saver' });
  await openHolding(page, 'Easy access saver');
  await getButton(page, 'Pay in or out').click();
  await getTextbox(page, 'Amount').fill('100');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Add a holding').click({ trial: true });
  await page.getByRole('tab', { name: /Plan/ }).click({ trial: true });

  await expect(getButton(page, 'Undo')).toBeVisible();
});

test('scrubbing the chart replaces the headline until release', async ({
  page,
}) => {
  await openApp(page, { scenario: 'saver' });
  await openHolding(page, 'Global tracker');
  const value = page.getByTestId('holding-value');
  const chart = page.getByRole('img', { name: /^Global tracker chart/ });

  await dragPointer(chart, SWIPE_LEFT, { shouldRelease: false });
  await expect(page.getByText(/^\d+ (April|May) 2026$/)).toBeVisible();
  await expect(value).not.toHaveText('£46,180');
  await page.mouse.up();

  await expect(value).toHaveText('£46,180');
});

test('a double click on Save writes one entry', async ({ page }) => {
  await openApp(page, { scenario: 'firstDay' });
  await openHolding(page, 'Easy access saver');
  await getButton(page, 'Pay in or out').click();
  await getTextbox(page, 'Amount').fill('100');

  await getButton(page, 'Save').dblclick();

  await expect(getButton(page, /^Paid in,/)).toHaveCount(1);
  await expect(page.getByTestId('holding-value')).toHaveText('£5,100');
});
