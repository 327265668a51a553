import type { Page } from '@playwright/test';

import { driveFakes, runInBackground } from '../support/app';
import { dragPointer } from '../support/dragPointer';
import {
  chooseMenuAction,
  openHolding,
  openHoldingForm,
  openHoldingsTab,
} from '../support/holdings';
import type { ScreenState } from '../support/screenStates';
import { chooseRadio, getButton, getTextbox } from '../support/screenSteps';

const LONG_FUND_NAME = 'Global all-cap';
const STALE_DURATION_MS = 20 * 60_000;
const PRIVACY_MODE = { privacyMode: true };

function goOffline(page: Page) {
  return driveFakes(page, fakes => fakes.connectivity.setConnected(false));
}

async function fillStockForm(page: Page, ticker: string, quantity: string) {
  await openHoldingForm(page);
  await chooseRadio(page, 'Stock');
  await getTextbox(page, 'Name').fill('Vodafone');
  await getTextbox(page, 'Ticker').fill(ticker);
  await getTextbox(page, 'Quantity').fill(quantity);
}

async function fillPaymentForm(
  page: Page,
  holdingName: string,
  amount: string,
) {
  await openHolding(page, holdingName);
  await getButton(page, /Pay in or out|Repay or borrow/).click();
  await getTextbox(page, 'Amount').fill(amount);
}

function createDetailState(
  name: string,
  holdingName: string,
  options: Partial<ScreenState> = {},
): ScreenState {
  const steps = (page: Page) => openHolding(page, holdingName);
  return { name, scenario: 'saver', steps, ...options };
}

const listStates: ScreenState[] = [
  { name: 'list', scenario: 'saver' },
  { name: 'list-full', scenario: 'pro', height: 1900 },
  { name: 'list-empty', scenario: 'noHoldings' },
  { name: 'list-privacy', scenario: 'saver', settings: PRIVACY_MODE },
  { name: 'list-extreme', scenario: 'extreme', width: 320 },
  { name: 'list-large-text', scenario: 'saver', textScale: 2 },
  { name: 'list-60-holdings', scenario: 'large' },
].map(state => ({ ...state, steps: openHoldingsTab }));

const priceStates: ScreenState[] = [
  {
    name: 'price-offline',
    scenario: 'saver',
    steps: async page => {
      await goOffline(page);
      await openHoldingsTab(page);
    },
  },
  {
    name: 'price-missing',
    scenario: 'firstDay',
    steps: async page => {
      await goOffline(page);
      await fillStockForm(page, 'VOD', '12000');
      await getButton(page, 'Add holding').click();
      await page
        .getByText(/No price yet/)
        .last()
        .waitFor();
    },
  },
  {
    name: 'price-suspect',
    scenario: 'saver',
    steps: async page => {
      await openHoldingsTab(page);
      await driveFakes(page, fakes =>
        fakes.priceSource.setPrice({
          kind: 'stock',
          ticker: 'VOD',
          priceGbp: '72',
        }),
      );
      await runInBackground(page, STALE_DURATION_MS);
      await getButton(page, 'Keep old price').waitFor();
    },
  },
  {
    name: 'price-form',
    scenario: 'saver',
    steps: async page => {
      await openHolding(page, 'Vodafone');
      await getButton(page, 'Update price').click();
      await getTextbox(page, 'Price').fill('74.2');
      await chooseRadio(page, 'Pence');
    },
  },
];

const holdingFormStates: ScreenState[] = [
  { name: 'add', scenario: 'noHoldings', steps: openHoldingForm },
  {
    name: 'add-stock-error',
    scenario: 'firstDay',
    steps: async page => {
      await fillStockForm(page, 'VOD', '0');
      await page.getByText('72p a share').waitFor();
      await getButton(page, 'Add holding').click();
    },
  },
  {
    name: 'add-stock-offline-narrow',
    scenario: 'firstDay',
    width: 320,
    steps: async page => {
      await goOffline(page);
      await fillStockForm(page, 'VOD', '1000');
      await getTextbox(page, 'Price').fill('243.08p');
    },
  },
  {
    name: 'add-isa',
    scenario: 'pro',
    height: 1250,
    steps: async page => {
      await openHoldingForm(page);
      await chooseRadio(page, 'ISA or fund');
      await getTextbox(page, 'Paid in since 6 April').fill('18000');
    },
  },
  {
    name: 'add-mortgage-unanswered',
    scenario: 'firstDay',
    steps: async page => {
      await openHoldingForm(page);
      await chooseRadio(page, 'I owe');
      await chooseRadio(page, 'Mortgage');
      await getButton(page, 'Add holding').click();
    },
  },
  {
    name: 'add-large-text',
    scenario: 'firstDay',
    textScale: 2,
    steps: openHoldingForm,
  },
  {
    name: 'edit-privacy',
    scenario: 'saver',
    settings: PRIVACY_MODE,
    steps: async page => {
      await openHolding(page, 'Vodafone');
      await chooseMenuAction(page, 'Edit holding');
      await getTextbox(page, 'Ticker').waitFor();
    },
  },
];

const detailStates: ScreenState[] = [
  createDetailState('detail', 'Global tracker'),
  createDetailState('detail-priced', 'Old pots'),
  createDetailState('detail-debt', 'Mortgage'),
  createDetailState('detail-closed', 'Fixed-rate bond'),
  createDetailState('detail-first-day', 'Easy access', {
    scenario: 'firstDay',
  }),
  createDetailState('detail-privacy', 'Vodafone', { settings: PRIVACY_MODE }),
  createDetailState('detail-large-text', 'Global tracker', { textScale: 2 }),
  createDetailState('detail-extreme', LONG_FUND_NAME, {
    scenario: 'extreme',
    width: 320,
  }),
  {
    name: 'detail-scrubbing',
    scenario: 'saver',
    steps: async page => {
      await openHolding(page, 'Global tracker');
      const chart = page.getByRole('img', { name: /^Global tracker chart/ });
      const points = [0.4, 0.65].map(x => ({ x, y: 0.5 }));
      await dragPointer(chart, points, { shouldRelease: false });
    },
  },
  {
    name: 'detail-swipe',
    scenario: 'firstDay',
    steps: async page => {
      await openHolding(page, 'Easy access');
      const points = [0.9, 0.3].map(x => ({ x, y: 0.5 }));
      await dragPointer(getButton(page, /^Starting value/), points);
    },
  },
  {
    name: 'detail-menu',
    scenario: 'saver',
    steps: async page => {
      await openHolding(page, 'Global tracker');
      await getButton(page, 'More actions').click();
    },
  },
  {
    name: 'detail-delete',
    scenario: 'saver',
    steps: async page => {
      await openHolding(page, 'Global tracker');
      await chooseMenuAction(page, 'Delete holding');
    },
  },
];

const entryFormStates: ScreenState[] = [
  {
    name: 'entry-valuation',
    scenario: 'saver',
    steps: async page => {
      await openHolding(page, 'Global tracker');
      await getButton(page, 'Update value').click();
      await getTextbox(page, 'Value').fill('46,900');
    },
  },
  {
    name: 'entry-saved',
    scenario: 'saver',
    steps: async page => {
      await fillPaymentForm(page, 'Global tracker', '250');
      await getButton(page, 'Save').click();
      await getButton(page, 'Undo').waitFor();
    },
  },
  {
    name: 'entry-payment',
    scenario: 'saver',
    steps: page => fillPaymentForm(page, 'Global tracker', '500'),
  },
  {
    name: 'entry-payment-pension',
    scenario: 'saver',
    steps: page => fillPaymentForm(page, 'Old pots', '800'),
  },
  {
    name: 'entry-payment-extreme',
    scenario: 'extreme',
    width: 320,
    steps: page => fillPaymentForm(page, LONG_FUND_NAME, '25,000.50'),
  },
  {
    name: 'entry-repayment-refused',
    scenario: 'firstDay',
    steps: async page => {
      await fillPaymentForm(page, 'Credit card', '2500');
      await getButton(page, 'Save').click();
      await page.getByText(/more than the balance/).waitFor();
    },
  },
  {
    name: 'entry-transfer',
    scenario: 'saver',
    steps: async page => {
      await openHolding(page, 'Easy access');
      await chooseMenuAction(page, 'Transfer');
      await getButton(page, /^To,/).click();
      await page.getByText('Old pots').last().click();
      await getTextbox(page, 'Amount').fill('2000');
    },
  },
  {
    name: 'entry-edit',
    scenario: 'saver',
    steps: async page => {
      await openHolding(page, 'Old pots');
      await getButton(page, /^Paid in/)
        .first()
        .click();
      await getTextbox(page, 'Amount').waitFor();
    },
  },
];

export const screenStates = [
  ...listStates,
  ...priceStates,
  ...holdingFormStates,
  ...detailStates,
  ...entryFormStates,
];
