import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '../../dev/durations';
import { seedGoal, seedHolding } from '../support/goalFixtures';
import { seedRecurring } from '../support/recurringFixture';
import { renderApp } from '../support/renderApp';
import { openTab, pressButton } from '../support/screenSteps';

/** Opens the app `dayCount` days after 11 January, with £100 due each 20th. */
async function renderAfterDays(dayCount, holding = {}) {
  const app = await renderApp({
    seed: async context => {
      const { holdingId } = await seedHolding(
        context,
        await seedGoal(context),
        holding,
      );
      await seedRecurring(context, holdingId);
    },
  });
  await app.runInBackground(dayCount * DAY_MS);
  return app;
}

async function expectNetWorth(text) {
  await waitFor(() =>
    expect(screen.getByTestId('net-worth')).toHaveTextContent(text),
  );
}

test('confirming a due payment adds it and clears the card', async () => {
  await renderAfterDays(14);

  await pressButton('Confirm Savings, 20 Jan');

  await expectNetWorth('£10,100');
  expect(screen.queryByText('Payment due')).toBeNull();
});

test('Undo makes a confirmed payment due again', async () => {
  await renderAfterDays(14);
  await pressButton('Confirm Savings, 20 Jan');

  await pressButton('Undo');

  expect(await screen.findByText('Payment due')).toBeVisible();
  await expectNetWorth('£10,000');
});

test('a payment that the latest value includes leaves the net worth alone', async () => {
  await renderAfterDays(14);
  await openTab('Holdings');
  await pressButton('Update all');
  await pressButton('Savings, Same as before');
  await pressButton('Save');
  await screen.findByText('1 holding updated');
  await openTab('Home');

  await pressButton('Confirm Savings, 20 Jan');

  await screen.findByText(/Already part of your latest value/);
  await expectNetWorth('£10,000');
});

test('a double tap confirms one of two missed months', async () => {
  await renderAfterDays(45);
  const button = await screen.findByLabelText('Confirm Savings, 20 Jan');

  fireEvent.press(button);
  fireEvent.press(button);

  expect(await screen.findByLabelText('Confirm Savings, 20 Feb')).toBeVisible();
  expect(await screen.findByText('Payment confirmed')).toBeOnTheScreen();
  await expectNetWorth('£10,100');
});

test('a changed amount applies to that month only', async () => {
  await renderAfterDays(45);
  await pressButton('Change Savings, 20 Jan');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '75');

  await pressButton('Confirm payment');

  await expectNetWorth('£10,075');
  expect(screen.getByText('£100')).toBeVisible();
});

test('the review lists missed months under their tax years', async () => {
  await renderAfterDays(105);

  await pressButton('Review all 4');

  expect(await screen.findByText('2026/27 tax year')).toBeVisible();
  expect(screen.getByText('2027/28 tax year')).toBeVisible();
});

test('the review skips the months that are switched off', async () => {
  await renderAfterDays(105);
  await pressButton('Review all 4');
  fireEvent.press(await screen.findByRole('switch', { name: /20 Feb/ }));

  await pressButton('Confirm 3, skip 1');

  await expectNetWorth('£10,300');
  expect(screen.queryByText(/^Payments? due/)).toBeNull();
});

test('confirming asks for the quantity when there is no price', async () => {
  await renderAfterDays(14, {
    category: 'stock',
    ticker: 'ZZZZ',
    quantity: '5',
  });

  await pressButton('Confirm Savings, 20 Jan');

  expect(await screen.findByLabelText('ZZZZ bought')).toBeVisible();
});
