import { screen, waitFor } from '@testing-library/react-native';

import { seedGoalWithHoldings } from './goalFixtures';
import { renderApp, type RenderAppOptions } from './renderApp';
import { openTab, pressButton } from './screenSteps';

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

/** Seeds one goal and `holdings`, each as overrides of `seedHolding`. */
export async function renderHoldingsTab(
  holdings: object[] = [],
  options: RenderAppOptions = {},
) {
  const app = await renderApp({
    ...options,
    async seed(context) {
      await seedGoalWithHoldings(context, holdings);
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

export async function chooseMenuAction(label: string) {
  await pressButton('More actions');
  await pressButton(new RegExp(`^${label}`));
}

export function expectHoldingValue(text: string) {
  return waitFor(() =>
    expect(screen.getByTestId('holding-value')).toHaveTextContent(text),
  );
}
