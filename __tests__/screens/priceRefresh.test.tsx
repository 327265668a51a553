import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  expectHoldingValue,
  renderHoldingDetail,
  renderHoldingsTab,
  VODAFONE,
} from '../support/holdingSteps';
import {
  expectLabel,
  expectText,
  fillFields,
  pressButton,
  submitForm,
} from '../support/screenSteps';

const STALE_DURATION_MS = 16 * 60_000;
const DELISTED_STOCK = {
  ...VODAFONE,
  name: 'Delisted',
  ticker: 'GONE',
  quote: { ...VODAFONE.quote, ticker: 'GONE' },
};

/** The source quotes VOD at `priceGbp`, while the cache still holds 72p. */
async function renderWithNewPrice(priceGbp, holdings = [VODAFONE]) {
  const app = await renderHoldingsTab(holdings);
  await expectLabel(/^Vodafone, .*, £8,640$/);
  app.priceSource.setPrice({ kind: 'stock', ticker: 'VOD', priceGbp });
  return app;
}

async function pullToRefresh() {
  const list = screen.getByTestId('holding-list');
  await act(async () => list.findByType(RefreshControl).props.onRefresh());
}

test('a price older than 15 minutes is refreshed on foreground', async () => {
  const { runInBackground } = await renderWithNewPrice('0.8');

  await runInBackground(STALE_DURATION_MS);

  await expectLabel(/^Vodafone, .*Price as of 09:57, £9,600$/);
});

test('a foreground refresh requests only stale prices', async () => {
  const unpricedStock = {
    ...VODAFONE,
    name: 'Tesco',
    ticker: 'TSCO',
    quote: null,
  };

  const { priceSource } = await renderHoldingsTab([VODAFONE, unpricedStock]);
  await expectLabel(/^Tesco, .*Price as of/);

  expect(priceSource.requests).toEqual([{ kind: 'stock', ticker: 'TSCO' }]);
});

test('a pull refreshes a price that is not stale', async () => {
  await renderWithNewPrice('0.8');

  await pullToRefresh();

  await expectLabel(/^Vodafone, .*, £9,600$/);
});

test('a failing ticker does not hold up the others', async () => {
  await renderWithNewPrice('0.8', [DELISTED_STOCK, VODAFONE]);

  await pullToRefresh();

  await expectLabel(/^Vodafone, .*, £9,600$/);
  await expectText('Couldn’t refresh 1 price.');
});

test('a refused request is retried at the next foreground', async () => {
  const { priceSource, runInBackground } = await renderWithNewPrice('0.8');
  priceSource.mode = 'refusing';
  await runInBackground(STALE_DURATION_MS);
  await expectLabel(/^Vodafone, .*Price as of 08:15, £8,640$/);

  priceSource.mode = 'normal';
  await runInBackground(1_000);

  await expectLabel(/^Vodafone, .*, £9,600$/);
});

test('a stale price is refreshed when the connection returns', async () => {
  const { connectivity, runInBackground } = await renderWithNewPrice('0.8');
  await act(async () => connectivity.setConnected(false));
  await runInBackground(STALE_DURATION_MS);

  await act(async () => connectivity.setConnected(true));

  await expectLabel(/^Vodafone, .*, £9,600$/);
});

test('a price 100 times the cached one is not applied', async () => {
  await renderWithNewPrice('72');

  await pullToRefresh();

  await expectText('Check the price of VOD');
  await expectLabel(/^Vodafone, .*, £8,640$/);
});

test('a price 100 times the cached one applies once accepted', async () => {
  await renderWithNewPrice('72');
  await pullToRefresh();

  await pressButton('Use new price');

  await expectLabel(/^Vodafone, .*, £864,000$/);
});

test('"Keep old price" dismisses the notice and keeps the value', async () => {
  await renderWithNewPrice('72');
  await pullToRefresh();

  await pressButton('Keep old price');

  await waitFor(() =>
    expect(screen.queryByText('Check the price of VOD')).toBeNull(),
  );
  await expectLabel(/^Vodafone, .*, £8,640$/);
});

test('a typed price revalues the holding', async () => {
  await renderHoldingDetail([VODAFONE]);

  await pressButton('Update price');
  await fillFields({ Price: '75p' });
  await submitForm();

  await expectHoldingValue('£9,000');
});
