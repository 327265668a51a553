import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { sleep } from '../../dev/sleep';
import { selectRows } from '../../src/db/bulkRows';
import { entries, goals, holdings } from '../../src/db/schema';
import type { DuePayment } from '../../src/domain/duePayments';
import { stackRoutes } from '../../src/navigation/routes/stackRoutes';
import { TabNavigator } from '../../src/navigation/TabNavigator';
import type { OperationContext } from '../../src/operations/operation';
import {
  emitLayoutEvents,
  listVisibleAmounts,
} from '../support/listVisibleAmounts';
import { openSettings } from '../support/privacySteps';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { pressButton } from '../support/screenSteps';

const ALL_ROUTES_TIMEOUT_MS = 240_000;

type ParamsByRoute = Record<string, Array<object | undefined>>;

/**
 * A route that is not listed here opens once, without params. If it needs any,
 * it throws and fails the test until it is listed.
 */
function readParamsByRoute({
  database,
}: OperationContext): Promise<ParamsByRoute> {
  return database.read(async executor => {
    const [goal] = await selectRows(executor, goals);
    const holdingRows = await selectRows(executor, holdings);
    const entryRows = await selectRows(executor, entries);
    const getParams = (name: string) => ({
      holdingId: holdingRows.find(holding => holding.name === name)!.id,
    });
    const isa = getParams('Global tracker');
    const shares = getParams('Vodafone');
    const crypto = getParams('Bitcoin');
    const pension = getParams('Old pots');
    const debt = getParams('Mortgage');
    const duePayment: DuePayment = {
      recurringContributionId: 'standing-order',
      dueDate: '2027-01-04',
      holding: holdingRows.find(({ id }) => id === isa.holdingId)!,
      amountPence: 250_00,
      paymentSource: null,
      isCapped: false,
      isInBalance: false,
      isPossibleDuplicate: false,
    };

    return {
      AllowanceLimitForm: [{ kind: 'isa' }, { kind: 'pension' }],
      DuePaymentForm: [{ duePayment }],
      EntryForm: [isa, shares].map(({ holdingId }) => ({
        entryId: entryRows.findLast(entry => entry.holdingId === holdingId)!.id,
      })),
      GoalForm: [undefined, { goalId: goal.id }],
      HoldingDetail: [isa, shares, crypto, debt],
      HoldingForm: [undefined, isa, crypto],
      MonteCarlo: [{ subject: 'goal' }, { subject: 'retirement' }],
      PaymentForm: [isa, shares, pension],
      PriceForm: [shares],
      RecurringContributionForm: [isa, pension],
      TransferForm: [isa],
      ValuationForm: [isa],
    };
  });
}

/** Waits for the queries, including those that a first result starts. */
async function waitForScreen() {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  await act(async () => {});
  await waitFor(() => expect(client.isFetching()).toBe(0), {
    timeout: 60_000,
  });
  await emitLayoutEvents();
}

/** Returns each amount under the name of the first route that showed it. */
async function listAmountsOnEveryRoute(options: RenderAppOptions) {
  let paramsByRoute: ParamsByRoute = {};
  await renderApp({
    ...options,
    seed: async context => (paramsByRoute = await readParamsByRoute(context)),
  });
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  const routeNameByAmount = new Map<string, string>();

  async function visitRoute(name: string, params?: object, label = name) {
    await act(async () => navigation.navigate(name, params));
    await waitForScreen();
    expect(navigation.getState().routes.at(-1).name).toBe(name);
    for (const amount of listVisibleAmounts()) {
      routeNameByAmount.set(amount, routeNameByAmount.get(amount) ?? label);
    }
  }

  // The tab navigator reports its state after its first navigation.
  await visitRoute('Tabs', { screen: 'Settings' }, 'Settings');
  for (const tabName of navigation.getState().routes[0].state.routeNames) {
    await visitRoute('Tabs', { screen: tabName }, tabName);
  }
  for (const name of Object.keys(stackRoutes)) {
    for (const params of paramsByRoute[name] ?? [undefined]) {
      await visitRoute(name, params);
      await act(async () => navigation.popTo('Tabs'));
    }
  }
  return [...routeNameByAmount].map(([amount, name]) => `${name}: ${amount}`);
}

test('acceptance check 9: privacy mode masks the app and the widgets', async () => {
  const { widgetPublisher } = await renderApp({ scenario: 'saver' });
  await openSettings();
  await waitFor(() => expect(widgetPublisher.summaryJson).toContain('£'));
  expect(listVisibleAmounts()).toContain('£20,000');

  fireEvent.press(screen.getByRole('switch', { name: 'Privacy mode' }));

  await waitFor(() => expect(widgetPublisher.summaryJson).not.toContain('£'));
  expect(JSON.parse(widgetPublisher.summaryJson!).netWorth.text).toBe('••••');
  expect(screen.getAllByText('••••')).not.toHaveLength(0);
  expect(listVisibleAmounts()).toEqual([]);
});

test.each(['pro', 'saver'])(
  'no route shows an amount in privacy mode in the %s scenario',
  async scenario => {
    const settings = { privacyMode: true };

    expect(await listAmountsOnEveryRoute({ scenario, settings })).toEqual([]);
  },
  ALL_ROUTES_TIMEOUT_MS,
);

test(
  'without privacy mode, the same search finds the amounts',
  async () => {
    const amounts = await listAmountsOnEveryRoute({ scenario: 'pro' });

    expect(amounts.map(amount => amount.split(':')[0])).toEqual(
      expect.arrayContaining(['Holdings', 'Plan', 'EntryForm', 'MonteCarlo']),
    );
  },
  ALL_ROUTES_TIMEOUT_MS,
);

test('no amount is shown while a stored privacy mode loads slowly', async () => {
  const app = await renderApp({ scenario: 'firstDay' });
  await pressButton('Hide amounts');
  await screen.findByRole('button', { name: 'Show amounts' });
  const amounts: string[] = [];
  const { getItem } = app.keyValueStorage;
  app.keyValueStorage.getItem = async key => {
    await sleep(300);
    amounts.push(...listVisibleAmounts());
    return getItem(key);
  };

  await app.restartApp();
  await screen.findByText('Net worth');

  expect([...amounts, ...listVisibleAmounts()]).toEqual([]);
});
