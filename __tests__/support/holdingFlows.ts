import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seedGoal, seedHolding } from './goalFixtures';
import { pressButton } from './pressButton';
import { renderApp, type RenderAppOptions } from './renderApp';

/** 12,000 shares at 72p, which is £8,640, priced at the time of seeding. */
export const VODAFONE = {
  name: 'Vodafone',
  category: 'stock',
  ticker: 'VOD',
  quantity: '12000',
  quote: {
    kind: 'stock',
    ticker: 'VOD',
    priceGbp: '0.72',
    asOf: '2027-01-11T08:15:00.000Z',
  },
};

export async function openTab(name: string) {
  fireEvent.press(await screen.findByLabelText(name));
}

/** Seeds one goal and `holdings`, each as overrides of `seedHolding`. */
export async function renderHoldingsTab(
  holdings: object[] = [],
  options: RenderAppOptions = {},
) {
  const app = await renderApp({
    ...options,
    async seed(context) {
      const goal = await seedGoal(context);
      for (const holding of holdings) {
        await seedHolding(context, goal, holding);
      }
      await options.seed?.(context);
    },
  });
  await openTab('Holdings');
  return app;
}

/** Opens the first of `holdings`. */
export async function renderHoldingDetail(
  holdings: Array<{ name?: string }>,
  options?: RenderAppOptions,
) {
  const app = await renderHoldingsTab(holdings, options);
  await pressButton(new RegExp(`^${holdings[0].name ?? 'Savings'},`));
  await screen.findByText('Activity');
  return app;
}

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

export async function chooseRadio(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Presses the submit button and waits until the form has closed. */
export async function submitForm(name = 'Save') {
  await pressButton(name);
  await waitFor(() => expect(screen.queryByText(name)).toBeNull());
}

export async function chooseMenuAction(label: string) {
  await pressButton('More actions');
  await pressButton(new RegExp(`^${label}`));
}

export async function expectRow(label: string | RegExp) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export function expectHoldingValue(text: string) {
  return waitFor(() =>
    expect(screen.getByTestId('holding-value')).toHaveTextContent(text),
  );
}
