import { act, screen, waitFor } from '@testing-library/react-native';

import { WIDGET_SUMMARY_KEY } from '../../src/config/sharedStorage';
import { seedGoal, seedHolding } from '../support/goalFixtures';
import { confirmDeleteAllData } from '../support/privacySteps';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenSteps';

/** £10,000 towards £100,000 in 120 months, which needs £542.30 a month. */
const seedSavings = async context =>
  seedHolding(context, await seedGoal(context));

const getSummary = app => JSON.parse(app.widgetPublisher.summaryJson);

const waitForSummary = (app, expectedFields) =>
  waitFor(() => expect(getSummary(app)).toMatchObject(expectedFields));

const hideAmounts = () => pressButton('Hide amounts');

test('the app publishes its figures at launch', async () => {
  const app = await renderApp({ seed: seedSavings });

  await waitForSummary(app, {
    goalName: 'Retirement',
    progressPct: 10,
    netWorth: { text: '£10,000' },
    monthly: { text: '£543 a month' },
    remaining: { text: '£90,000' },
  });
});

test('a price refresh publishes the new net worth', async () => {
  const app = await renderApp({
    seed: async context =>
      seedHolding(context, await seedGoal(context), {
        category: 'stock',
        balancePence: undefined,
        ticker: 'VOD',
        quantity: '1000',
      }),
  });
  await waitForSummary(app, { netWorth: { text: '£720' } });
  app.priceSource.setPrice({ ticker: 'VOD', kind: 'stock', priceGbp: '0.8' });

  await app.runInBackground(16 * 60_000);

  await waitForSummary(app, { netWorth: { text: '£800' } });
});

test('key-value storage holds the published summary', async () => {
  const app = await renderApp({ seed: seedSavings });
  await waitForSummary(app, { version: 1 });

  expect(await app.keyValueStorage.getItem(WIDGET_SUMMARY_KEY)).toBe(
    app.widgetPublisher.summaryJson,
  );
});

test('turning on privacy mode removes every amount from the summary', async () => {
  const app = await renderApp({ seed: seedSavings });

  await hideAmounts();

  await waitForSummary(app, { isPrivate: true, netWorth: { text: '••••' } });
  expect(app.widgetPublisher.summaryJson).not.toMatch(/£|10,?000|543|90,?000/);
});

test('a launch in privacy mode never publishes an amount', async () => {
  const app = await renderApp({
    seed: seedSavings,
    settings: { privacyMode: true },
  });

  await waitForSummary(app, { isPrivate: true });
  expect(app.widgetPublisher.history.join()).not.toContain('£');
});

test('a purchase unlocks the medium widget', async () => {
  const app = await renderApp({ seed: seedSavings, isPro: false });
  await waitForSummary(app, { isPro: false });

  await act(async () => app.billing.approvePurchase());

  await waitForSummary(app, { isPro: true });
});

test('a refund locks the medium widget', async () => {
  const app = await renderApp({ seed: seedSavings, isPro: true });
  await waitForSummary(app, { isPro: true });

  await act(async () => app.billing.refund());

  await waitForSummary(app, { isPro: false });
});

test('a launch with no goal clears an earlier summary', async () => {
  const app = await renderApp({
    beforeLaunch: services => services.widgetPublisher.publish('{}'),
  });

  await waitFor(() => expect(app.widgetPublisher.summaryJson).toBeNull());
});

describe('Delete all data', () => {
  async function deleteAllData(settings) {
    const app = await renderApp({ seed: seedSavings, settings });
    await waitForSummary(app, { version: 1 });
    await confirmDeleteAllData();
    await screen.findByText('House deposit');
    return app;
  }

  test('clears the widgets and the watch', async () => {
    const app = await deleteAllData();

    expect(app.widgetPublisher.summaryJson).toBeNull();
  });

  test('clears the summary in key-value storage', async () => {
    const app = await deleteAllData();

    expect(await app.keyValueStorage.getItem(WIDGET_SUMMARY_KEY)).toBeNull();
  });

  test('publishes no amount as it turns off privacy mode', async () => {
    const app = await deleteAllData({ privacyMode: true });

    expect(app.widgetPublisher.history.join()).not.toContain('£');
  });
});

describe('when publishing fails', () => {
  const ERROR_MESSAGE = 'Your widgets couldn’t be updated.';

  async function failToPublishPrivacyMode() {
    const app = await renderApp({ seed: seedSavings });
    await waitForSummary(app, { isPrivate: false });
    app.widgetPublisher.isFailing = true;
    await hideAmounts();
    return app;
  }

  test('the app shows an error', async () => {
    await failToPublishPrivacyMode();

    expect(await screen.findByText(ERROR_MESSAGE)).toBeOnTheScreen();
  });

  test('the next foreground publishes again', async () => {
    const app = await failToPublishPrivacyMode();
    await screen.findByText(ERROR_MESSAGE);
    app.widgetPublisher.isFailing = false;

    await app.runInBackground(1_000);

    await waitForSummary(app, { isPrivate: true });
  });
});
