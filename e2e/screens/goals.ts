import type { Page } from '@playwright/test';

import { DEEP_LINK_URLS } from '../../src/config/deepLinkUrls';
import { driveFakes, runInBackground } from '../support/app';
import { completeGoalStep, dragSlider, turnDial } from '../support/goals';
import type { ScreenState } from '../support/screenStates';
import { pressButton } from '../support/screenSteps';

const YEAR_MS = 365.25 * 24 * 60 * 60 * 1000;
const PLAN = { scenario: 'saver', initialUrl: DEEP_LINK_URLS.plan };
const PRO_PLAN = { ...PLAN, scenario: 'pro' };

async function openGoalForm(page: Page, buttonName: string | RegExp) {
  await pressButton(page, buttonName);
  await page.getByRole('button', { name: 'Save goal' }).waitFor();
}

async function lowerTarget(page: Page) {
  await openGoalForm(page, 'Edit goal');
  await page.getByLabel('Target', { exact: true }).fill('100k');
  await pressButton(page, 'Save goal');
  await page.getByRole('heading', { name: 'Nothing more to save' }).waitFor();
}

async function passTargetDate(page: Page) {
  await runInBackground(page, 18 * YEAR_MS);
  await page
    .getByRole('button', { name: 'Choose a new date', exact: true })
    .waitFor();
}

export const screenStates: ScreenState[] = [
  {
    name: 'onboarding-goal',
    steps: async page => {
      await page.getByRole('radio', { name: 'House deposit' }).click();
      await page.getByLabel('Target', { exact: true }).fill('100000');
      await page.getByLabel('Target', { exact: true }).blur();
    },
  },
  {
    name: 'onboarding-fire',
    steps: async page => {
      await page.getByRole('radio', { name: 'FIRE' }).click();
      await pressButton(page, 'Use my spending');
      await page.getByLabel('Yearly spending').fill('30000');
      await turnDial(page, 0.7);
    },
  },
  {
    name: 'onboarding-error-narrow',
    width: 320,
    steps: page => pressButton(page, 'Continue'),
  },
  { name: 'onboarding-profile', steps: completeGoalStep },
  {
    name: 'onboarding-holding',
    steps: async page => {
      await completeGoalStep(page);
      await pressButton(page, 'Continue');
    },
  },
  { name: 'plan-gap', ...PLAN, steps: page => dragSlider(page, 0.2) },
  { name: 'plan-ahead', ...PLAN, steps: page => dragSlider(page, 0.7) },
  { name: 'plan-full', ...PLAN, height: 2000 },
  { name: 'plan-no-holdings', ...PLAN, scenario: 'noHoldings', height: 1200 },
  { name: 'plan-negative', ...PLAN, scenario: 'negative' },
  { name: 'plan-already-on-track', ...PLAN, steps: lowerTarget },
  { name: 'plan-missed', ...PLAN, steps: passTargetDate },
  {
    name: 'plan-reached',
    ...PLAN,
    steps: async page => {
      await lowerTarget(page);
      await passTargetDate(page);
    },
  },
  { name: 'plan-privacy', ...PLAN, settings: { privacyMode: true } },
  { name: 'plan-extreme', ...PLAN, scenario: 'extreme', width: 320 },
  {
    name: 'plan-switcher',
    ...PRO_PLAN,
    steps: page => pressButton(page, /^Switch goal/),
  },
  {
    name: 'plan-read-only',
    ...PRO_PLAN,
    steps: async page => {
      await pressButton(page, /^Switch goal/);
      await pressButton(page, /^Next house/);
      await driveFakes(page, fakes => fakes.billing.refund());
      await page.getByText('This goal is read-only').waitFor();
    },
  },
  {
    name: 'plan-typed-amount',
    ...PLAN,
    steps: page => pressButton(page, /^Type a monthly amount/),
  },
  { name: 'plan-large-text', ...PLAN, textScale: 2, height: 1600 },
  { name: 'onboarding-large-text', textScale: 2, height: 1600 },
  {
    name: 'form-add',
    ...PRO_PLAN,
    height: 2000,
    steps: page => openGoalForm(page, /^Add goal/),
  },
  {
    name: 'form-edit',
    ...PLAN,
    steps: page => openGoalForm(page, 'Edit goal'),
  },
  {
    name: 'form-delete',
    ...PRO_PLAN,
    steps: async page => {
      await openGoalForm(page, 'Edit goal');
      await pressButton(page, 'Delete goal');
    },
  },
  { name: 'home-cards', scenario: 'pro', height: 1200 },
];
