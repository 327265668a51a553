import type { Page } from '@playwright/test';

import { dragPointer } from '../support/dragPointer';
import {
  getBalanceChart,
  getFanChart,
  openMonteCarlo,
  openRetirement,
  PLAN_URL,
} from '../support/retirement';
import type { ScreenState } from '../support/screenStates';
import { getButton } from '../support/screenSteps';

const EVERY_SWITCH = {
  isInflationIncluded: true,
  isStatePensionIncluded: true,
  isIncomeTaxIncluded: true,
};
const SCRUB_POINTS = [
  { x: 0.2, y: 0.6 },
  { x: 0.6, y: 0.6 },
];

async function openProjection(page: Page) {
  await openRetirement(page);
  await getBalanceChart(page).waitFor();
}

async function stopEarlier(page: Page, yearCount: number) {
  await openProjection(page);
  for (let index = 0; index < yearCount; index += 1) {
    await getButton(page, 'Stop a year earlier').click();
  }
}

async function openAssumptions(page: Page) {
  await openProjection(page);
  await getButton(page, 'Assumptions').click();
  await page.getByText('Into pensions each month').waitFor();
}

async function saveSpending(page: Page, text: string) {
  await openAssumptions(page);
  await page.getByLabel('Spending a year in retirement').fill(text);
  await getButton(page, 'Save').click();
}

async function expandFirstYear(page: Page) {
  await openProjection(page);
  await getBalanceChart(page).hover();
  await page.mouse.wheel(0, 2000);
  const firstRow = page.getByRole('button', { name: /^Age 68\./ });
  await firstRow.click();
  await page.getByText('Also this year').scrollIntoViewIfNeeded();
}

async function openGoalOutcomes(page: Page) {
  await openMonteCarlo(page);
  await getFanChart(page).waitFor();
}

async function selectRetirementSubject(page: Page) {
  await openMonteCarlo(page);
  await page.getByRole('radio', { name: 'Retirement' }).click();
}

async function openRetirementOutcomes(page: Page) {
  await selectRetirementSubject(page);
  await page.getByText(/^(Stop at|No age makes|You’re at 9)/).waitFor();
}

const states: ScreenState[] = [
  { name: 'default', steps: openProjection },
  { name: 'full-height', height: 1500, steps: openProjection },
  {
    name: 'every-switch',
    height: 1500,
    settings: EVERY_SWITCH,
    steps: openProjection,
  },
  {
    name: 'scrubbing',
    async steps(page) {
      await openProjection(page);
      await dragPointer(getBalanceChart(page), SCRUB_POINTS, {
        shouldRelease: false,
      });
    },
  },
  { name: 'year-expanded', settings: EVERY_SWITCH, steps: expandFirstYear },
  { name: 'money-runs-out', height: 1200, steps: page => stopEarlier(page, 2) },
  {
    name: 'pensions-locked',
    height: 1200,
    settings: { monthlyPensionPence: 4_000_00 },
    steps: page => stopEarlier(page, 2),
  },
  { name: 'stop-now', steps: page => saveSpending(page, '3000') },
  {
    name: 'no-age-works',
    height: 1200,
    settings: { growthRatePct: -5 },
    steps: page => saveSpending(page, '2m'),
  },
  { name: 'missing-inputs', scenario: 'noHoldings', steps: openRetirement },
  { name: 'assumptions', height: 1700, steps: openAssumptions },
  { name: 'assumptions-error', steps: page => saveSpending(page, 'lots') },
  {
    name: 'privacy',
    height: 1300,
    settings: { privacyMode: true },
    steps: openProjection,
  },
  {
    name: 'extreme',
    scenario: 'extreme',
    width: 320,
    height: 1500,
    steps: openProjection,
  },
  { name: 'large-text', textScale: 2, height: 2400, steps: openProjection },
  { name: 'markets-goal', steps: openGoalOutcomes },
  { name: 'markets-retirement', steps: openRetirementOutcomes },
  {
    name: 'markets-scrubbing',
    settings: { ...EVERY_SWITCH, riskProfile: 'shares' },
    async steps(page) {
      await openRetirementOutcomes(page);
      await dragPointer(getFanChart(page), SCRUB_POINTS, {
        shouldRelease: false,
      });
    },
  },
  {
    name: 'markets-extreme',
    scenario: 'extreme',
    width: 320,
    steps: openGoalOutcomes,
  },
  {
    name: 'markets-large-text',
    textScale: 2,
    height: 1700,
    steps: openRetirementOutcomes,
  },
  { name: 'markets-negative', scenario: 'negative', steps: openGoalOutcomes },
  {
    name: 'markets-privacy',
    settings: { privacyMode: true },
    steps: openGoalOutcomes,
  },
  {
    name: 'markets-missing-inputs',
    scenario: 'noHoldings',
    steps: selectRetirementSubject,
  },
];

export const screenStates: ScreenState[] = states.map(state => ({
  scenario: 'saver',
  initialUrl: PLAN_URL,
  ...state,
}));
