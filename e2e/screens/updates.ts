import type { Page } from '@playwright/test';

import { openHolding } from '../support/holdings';
import type { ScreenState } from '../support/screenStates';
import {
  chooseRadio,
  getButton,
  getTextbox,
  openTab,
} from '../support/screenSteps';
import { advanceDays, getValueField, openBulkUpdate } from '../support/updates';

const BULK_UPDATE_URL = 'farthing://bulk-update';

async function fillValues(page: Page) {
  await openBulkUpdate(page);
  await getValueField(page, 'Easy access saver').fill('15412.60');
  await getValueField(page, 'Current account').fill('2980');
  await getButton(page, 'Global tracker, Same as before').click();
}

async function fillPensionContribution(page: Page) {
  await openBulkUpdate(page);
  await getValueField(page, 'Work pension').fill('65900');
  await getButton(page, 'Work pension, Add amount paid in').click();
  await getTextbox(page, 'Work pension, Paid in').fill('400');
  await chooseRadio(page, 'Bank');
  await getValueField(page, 'Home').scrollIntoViewIfNeeded();
}

async function submitInvalidValue(page: Page) {
  await openBulkUpdate(page);
  await getValueField(page, 'Current account').fill('12.345');
  await getButton(page, 'Save').click();
  await page.getByText('Use no more than 2 decimal places').waitFor();
}

async function fillExtremeValue(page: Page) {
  await page.getByRole('textbox').first().fill('1234567.89');
}

async function waitForDuePayments(page: Page) {
  await page.getByRole('heading', { name: /^Payments? due/ }).waitFor();
}

async function missFourMonths(page: Page) {
  await advanceDays(page, 120);
  await getButton(page, /^Review all/).waitFor();
}

async function openReview(page: Page) {
  await missFourMonths(page);
  await getButton(page, /^Review all/).click();
  await page.getByRole('switch').nth(1).click();
}

async function enterDuePaymentByHand(page: Page) {
  await openBulkUpdate(page);
  await getButton(page, 'Work pension, Add amount paid in').click();
  await getTextbox(page, 'Work pension, Paid in').fill('310');
  await chooseRadio(page, 'Employer');
  await getButton(page, 'Save').click();
  await openTab(page, 'Home');
  await page.getByText('Already recorded?').waitFor();
}

async function openChangeForm(page: Page) {
  await getButton(page, /^Change Work pension/).click();
  await getButton(page, 'Confirm payment').waitFor();
}

async function openPensionDetail(page: Page) {
  await openHolding(page, 'Work pension');
}

async function fillNewForm(page: Page) {
  await openHolding(page, 'Easy access saver');
  await getButton(page, 'Add a monthly payment').click();
  await getTextbox(page, 'Amount each month').fill('150');
  await getTextbox(page, 'Day of the month').fill('31');
  await page.getByRole('switch', { name: 'Ends on a date' }).click();
}

async function submitEmptyForm(page: Page) {
  await openHolding(page, 'Easy access saver');
  await getButton(page, 'Add a monthly payment').click();
  await getButton(page, 'Save').click();
  await page.getByText('Enter a day from 1 to 31').waitFor();
}

async function openEditForm(page: Page) {
  await openPensionDetail(page);
  await getButton(page, /^Monthly on the 26th.*Employer/).click();
  await page.getByRole('switch', { name: /^Pause/ }).waitFor();
}

async function pauseEmployerPayment(page: Page) {
  await openEditForm(page);
  await page.getByRole('switch', { name: /^Pause/ }).click();
  await getButton(page, 'Save').click();
  await page.getByText('Paused · Employer').waitFor();
}

const PRIVACY = { privacyMode: true };

export const screenStates: ScreenState[] = [
  {
    name: 'bulk-blank',
    scenario: 'saver',
    height: 1500,
    steps: openBulkUpdate,
  },
  { name: 'bulk-filled', scenario: 'saver', steps: fillValues },
  { name: 'bulk-pension', scenario: 'saver', steps: fillPensionContribution },
  { name: 'bulk-error', scenario: 'saver', steps: submitInvalidValue },
  {
    name: 'bulk-privacy',
    scenario: 'saver',
    settings: PRIVACY,
    steps: fillValues,
  },
  { name: 'bulk-empty', scenario: 'noHoldings', initialUrl: BULK_UPDATE_URL },
  {
    name: 'bulk-extreme-narrow',
    scenario: 'extreme',
    width: 320,
    initialUrl: BULK_UPDATE_URL,
    steps: fillExtremeValue,
  },
  {
    name: 'bulk-large-text',
    scenario: 'saver',
    textScale: 2,
    steps: fillValues,
  },
  { name: 'due', scenario: 'pro', height: 1300, steps: waitForDuePayments },
  { name: 'due-missed', scenario: 'pro', height: 1300, steps: missFourMonths },
  {
    name: 'due-duplicate',
    scenario: 'pro',
    height: 1300,
    steps: enterDuePaymentByHand,
  },
  {
    name: 'due-extreme-narrow',
    scenario: 'extreme',
    width: 320,
    height: 1300,
    steps: waitForDuePayments,
  },
  {
    name: 'due-large-text',
    scenario: 'pro',
    settings: PRIVACY,
    textScale: 2,
    height: 2400,
    steps: waitForDuePayments,
  },
  { name: 'due-review', scenario: 'pro', steps: openReview },
  { name: 'due-review-narrow', scenario: 'pro', width: 320, steps: openReview },
  { name: 'due-change', scenario: 'pro', steps: openChangeForm },
  { name: 'recurring-paused', scenario: 'pro', steps: pauseEmployerPayment },
  { name: 'recurring-new', scenario: 'saver', steps: fillNewForm },
  { name: 'recurring-errors', scenario: 'saver', steps: submitEmptyForm },
  { name: 'recurring-edit', scenario: 'pro', steps: openEditForm },
];
