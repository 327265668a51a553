import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { PURCHASED_ENTITLEMENT } from '../../dev/fakeBilling';
import { seedGoal } from '../support/goalFixtures';
import { openSettings } from '../support/privacySteps';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenSteps';

async function renderSettings() {
  const app = await renderApp({ seed: seedGoal, isPro: false });
  await openSettings();
  return app;
}

test.each([
  [PURCHASED_ENTITLEMENT, 'Farthing Pro is restored.'],
  [{ status: 'notPurchased' }, /No purchase was found/],
  [{ status: 'refunded' }, /That purchase was refunded/],
  [{ status: 'unavailable' }, /We couldn’t reach the store/],
] as const)('restoring %o reports %s', async (entitlement, expectedText) => {
  const { billing } = await renderSettings();
  billing.entitlement = entitlement;

  await pressButton(/^Restore purchase/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['success', 'Active'],
  ['pending', 'Pending'],
] as const)('after %s the banner shows %s', async (mode, expectedLabel) => {
  const { billing } = await renderSettings();
  billing.mode = mode;
  await pressButton('Buy Pro');

  await pressButton('Unlock for £14.99');

  expect(
    await screen.findByText(expectedLabel, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('the allowance reminder turns on after the purchase that it asks for', async () => {
  const { notifications } = await renderSettings();
  await userEvent.press(
    await screen.findByRole('switch', { name: /^Allowance reminder/ }),
  );

  await pressButton('Unlock for £14.99');

  await waitFor(() => expect(notifications.scheduled).toHaveLength(4));
});
