import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '../../dev/durations';
import { recordValuation } from '../../src/operations/entryOperations';
import {
  closeHolding,
  deleteHolding,
} from '../../src/operations/holdingOperations';
import { seedGoal, seedHolding } from '../support/goalFixtures';
import { renderApp } from '../support/renderApp';

/** Seeds a holding worth `previousPence` on Friday and `valuePence` today, a Monday. */
function seedChange(category, previousPence, valuePence) {
  return async context => {
    const goal = await seedGoal(context);
    const { holdingId } = await seedHolding(context, goal, {
      category,
      balancePence: valuePence,
    });
    await recordValuation(context, {
      holdingId,
      valuePence: previousPence,
      date: '2027-01-08',
    });
    return { goal, holdingId };
  };
}

test('the change names the day of the previous snapshot', async () => {
  await renderApp({ seed: seedChange('cash', 1_000_00, 1_250_00) });

  expect(await screen.findByText('+£250 (+25.0%) since Friday')).toBeVisible();
});

test('a smaller debt is a positive change', async () => {
  await renderApp({ seed: seedChange('loan', 1_000_00, 500_00) });

  expect(await screen.findByText('+£500 (+50.0%) since Friday')).toBeVisible();
});

test('a change from £0 has no percentage', async () => {
  await renderApp({ seed: seedChange('cash', 0, 500_00) });

  expect(await screen.findByText('+£500 since Friday')).toBeVisible();
});

test('a newly added holding is not presented as a gain', async () => {
  await renderApp({
    async seed(context) {
      const { goal } = await seedChange('cash', 1_000_00, 1_000_00)(context);
      await seedHolding(context, goal, { balancePence: 5_000_00 });
    },
  });

  expect(
    await screen.findByText('+£5,000 since Friday, with holdings added'),
  ).toBeVisible();
});

test.each([
  ['closed', closeHolding],
  ['deleted', deleteHolding],
])('a %s holding is not presented as a loss', async (_state, removeHolding) => {
  await renderApp({
    async seed(context) {
      const { holdingId } = await seedChange(
        'cash',
        1_000_00,
        1_000_00,
      )(context);
      await removeHolding(context, { holdingId });
    },
  });

  expect(
    await screen.findByText('−£1,000 since Friday, with holdings removed'),
  ).toBeVisible();
});

test('the chart has a spoken summary', async () => {
  await renderApp({ seed: seedChange('cash', 1_000_00, 1_250_00) });

  expect(
    await screen.findByLabelText(
      'Net worth chart: £1,000 on 8 January 2027 to £1,250 on 11 January 2027',
    ),
  ).toBeVisible();
});

test('the eye hides the net worth', async () => {
  await renderApp({ seed: seedChange('cash', 1_000_00, 1_250_00) });

  fireEvent.press(await screen.findByRole('button', { name: 'Hide amounts' }));

  await screen.findByRole('button', { name: 'Show amounts' });
  expect(screen.getByTestId('net-worth')).toHaveTextContent('••••');
});

test('returning on a later day writes that day’s snapshot', async () => {
  const app = await renderApp({ seed: seedChange('cash', 1_000_00, 1_250_00) });
  await screen.findByTestId('net-worth');

  await app.runInBackground(2 * DAY_MS);

  expect(
    await screen.findByLabelText(/^Net worth chart: .* on 13 January 2027$/),
  ).toBeVisible();
});

test('a failed read offers a retry that recovers', async () => {
  const app = await renderApp({
    seed: seedChange('cash', 1_000_00, 1_250_00),
    beforeLaunch: ({ sqlDriver }) => {
      sqlDriver.failingSqlPattern = /prices/;
    },
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  app.sqlDriver.failingSqlPattern = null;

  fireEvent.press(retryButton);

  expect(await screen.findByTestId('net-worth')).toHaveTextContent('£1,250');
});
