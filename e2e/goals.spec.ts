import { DEEP_LINK_URLS } from '../src/config/deepLinkUrls';
import { openApp, restartApp } from './support/app';
import { dragPointer } from './support/dragPointer';
import { completeGoalStep, dragSlider, turnDial } from './support/goals';
import { pressButton } from './support/screenSteps';
import { expect, test } from './support/test';

const PLAN = { scenario: 'noHoldings', initialUrl: DEEP_LINK_URLS.plan };

test('two turns of the dial add 30 years', async ({ page }) => {
  await openApp(page);
  await turnDial(page, 2);
  await expect(page.getByText('in 40 years', { exact: true })).toBeVisible();
});

test('a drag from the centre of the dial does not turn it', async ({
  page,
}) => {
  await openApp(page);
  await dragPointer(page.getByRole('slider', { name: 'Target date' }), [
    { x: 0.6, y: 0.4 },
    { x: 0.6, y: 0.9 },
  ]);
  await expect(page.getByText('in 10 years', { exact: true })).toBeVisible();
});

test('a goal from onboarding survives a reload', async ({ page }) => {
  await openApp(page);
  await turnDial(page, -1 / 3);
  await completeGoalStep(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Skip for now');
  await page.getByText('gets you there on time').waitFor();
  await restartApp(page);
  await expect(page.getByText('£1,475 a month')).toBeVisible();
});

test('the gap closes at the slider’s required stop', async ({ page }) => {
  await openApp(page, PLAN);
  await dragSlider(page, 0);
  await expect(page.getByText('£100,000 short')).toBeVisible();
  await dragSlider(page, 0.354);
  await expect(page.getByText('That gets you there on time.')).toBeVisible();
});

test('a tap on the slider’s track moves the thumb', async ({ page }) => {
  await openApp(page, PLAN);
  const slider = page.getByRole('slider', { name: 'Monthly amount' });
  await slider.click({ position: { x: 4, y: 20 } });
  await expect(page.getByText('£100,000 short')).toBeVisible();
});
