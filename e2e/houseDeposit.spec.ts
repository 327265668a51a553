import { openApp } from './support/app';
import { turnDial } from './support/goals';
import { openHolding } from './support/holdings';
import {
  chooseRadio,
  getTextbox,
  openTab,
  pressButton,
} from './support/screenSteps';
import { expect, test } from './support/test';
import { advanceDays } from './support/updates';

const DAYS_UNTIL_5_APRIL = 84;

test('a new Lifetime ISA saver’s payments count until 5 April', async ({
  page,
}) => {
  await openApp(page, { isPro: true });

  await test.step('onboard with £6,250 toward £30,000 in 4 years', async () => {
    await chooseRadio(page, 'House deposit');
    await getTextbox(page, 'Target').fill('30k');
    await turnDial(page, -0.4);
    await pressButton(page, 'Continue');
    await page.getByText('A little about you').waitFor();
    await pressButton(page, 'Continue');
    await pressButton(page, 'Cash');
    await getTextbox(page, 'Name').fill('Cash LISA');
    await getTextbox(page, 'Balance').fill('6,250');
    await getTextbox(page, 'Paid in since 6 April').fill('2000');
    await pressButton(page, 'Add holding');
    await expect(page.getByText('£424 a month')).toBeVisible();
  });

  await test.step('schedule £300 a month', async () => {
    await openHolding(page, 'Cash LISA');
    await pressButton(page, 'Add a monthly payment');
    await getTextbox(page, 'Amount each month').fill('300');
    await getTextbox(page, 'Day of the month').fill('28');
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');
    await openTab(page, 'Plan');
    await expect(page.getByText('A bonus can cover £83 a month')).toBeVisible();
  });

  await test.step('confirm three payments on 5 April', async () => {
    await advanceDays(page, DAYS_UNTIL_5_APRIL);
    await openTab(page, 'Home');
    await pressButton(page, 'Review all 3');
    await pressButton(page, 'Confirm 3 payments');
    await openTab(page, 'Allowances');
    await expect(page.getByText('£2,900 of £4,000')).toBeVisible();
  });

  await advanceDays(page, 1);

  await expect(page.getByText('£0 of £4,000')).toBeVisible();
});
