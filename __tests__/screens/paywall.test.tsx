import { act, screen, waitFor } from '@testing-library/react-native';

import { type BillingMode, PURCHASED_ENTITLEMENT } from '../../dev/fakeBilling';
import { DEEP_LINK_URLS } from '../../src/config/deepLinkUrls';
import { renderAllowances } from '../support/renderAllowances';
import { renderApp } from '../support/renderApp';
import { expectText, pressButton } from '../support/screenSteps';

const UNLOCK_LABEL = 'Unlock for £14.99';

async function renderPaywall(mode: BillingMode = 'success') {
  const app = await renderAllowances({ isPro: false });
  app.billing.mode = mode;
  await pressButton('Unlock with Pro');
  return app;
}

const expectPro = () => expectText('Paid in this tax year');

/** React and Testing Library flush their work through the excluded functions. */
function enableFakeTimers() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

afterEach(() => {
  jest.useRealTimers();
});

describe('a purchase', () => {
  test('closes the paywall and unlocks the feature', async () => {
    await renderPaywall();

    await pressButton(UNLOCK_LABEL);

    await expectPro();
    expect(screen.queryByText('Restore purchase')).toBeNull();
  });

  test('stores the receipt id in the keychain', async () => {
    const { secureStorage } = await renderPaywall();

    await pressButton(UNLOCK_LABEL);

    await expectPro();
    expect(secureStorage.items.get('proReceiptId')).toBe(
      PURCHASED_ENTITLEMENT.receiptId,
    );
  });

  test('unlocks Pro although the keychain cannot be written', async () => {
    const { secureStorage } = await renderPaywall();
    secureStorage.isWriteFailing = true;

    await pressButton(UNLOCK_LABEL);

    await expectPro();
  });

  test('continues to what the user tapped', async () => {
    await renderApp({ scenario: 'firstDay', isPro: false });
    await pressButton(/What moved/);

    await pressButton(UNLOCK_LABEL);

    await expectText('Market growth');
  });

  test('approved after the paywall closed opens nothing', async () => {
    const { billing } = await renderApp({ scenario: 'firstDay', isPro: false });
    await pressButton(/What moved/);
    await pressButton('Close');
    enableFakeTimers();

    await act(async () => billing.approvePurchase());
    await act(() => jest.advanceTimersByTimeAsync(1_000));

    expect(screen.queryByText('Market growth')).toBeNull();
  });

  test('that is cancelled says so and can be tried again', async () => {
    await renderPaywall('cancel');

    await pressButton(UNLOCK_LABEL);

    await expectText('Cancelled. You haven’t been charged.');
    expect(screen.getByRole('button', { name: UNLOCK_LABEL })).toBeEnabled();
  });

  test('that is pending cannot be made twice', async () => {
    await renderPaywall('pending');

    await pressButton(UNLOCK_LABEL);

    await expectText(/Pro unlocks by itself/);
    expect(screen.getByRole('button', { name: UNLOCK_LABEL })).toBeDisabled();
  });

  test('that is approved later unlocks Pro', async () => {
    const { billing } = await renderPaywall('pending');
    await pressButton(UNLOCK_LABEL);
    await pressButton('Close');

    await act(async () => billing.approvePurchase());

    await expectPro();
  });

  test('that is declined later can be tried again', async () => {
    const { billing } = await renderPaywall('pending');
    await pressButton(UNLOCK_LABEL);

    await act(async () => billing.declinePurchase());

    expect(screen.getByRole('button', { name: UNLOCK_LABEL })).toBeEnabled();
  });

  test('is not revoked by a store answer from before it', async () => {
    const { billing, runInBackground } = await renderPaywall();
    let resolveAnswer;
    billing.getEntitlement = () =>
      new Promise(resolve => (resolveAnswer = resolve));
    await runInBackground(1000);
    await pressButton(UNLOCK_LABEL);

    await act(async () => resolveAnswer({ status: 'notPurchased' }));

    await expectPro();
  });
});

describe('a store that is', () => {
  test('unavailable offers a retry that loads the price', async () => {
    const { billing } = await renderPaywall('unavailable');
    await expectText('We couldn’t reach the store');
    billing.mode = 'success';

    await pressButton('Try again');

    await expectText(UNLOCK_LABEL);
  });

  test('slow to give the price times out to a retry', async () => {
    const { billing } = await renderAllowances({ isPro: false });
    billing.mode = 'slow';
    enableFakeTimers();
    await pressButton('Unlock with Pro');

    await act(() => jest.advanceTimersByTimeAsync(8_000));

    await expectText('Try again');
  });

  describe('slow to complete a purchase', () => {
    async function startSlowPurchase() {
      const { billing } = await renderPaywall();
      await screen.findByText(UNLOCK_LABEL);
      billing.mode = 'slow';
      enableFakeTimers();
      await pressButton(UNLOCK_LABEL);
    }

    test('times out to a retry', async () => {
      await startSlowPurchase();

      await act(() => jest.advanceTimersByTimeAsync(15_000));

      await expectText('The store is taking a while');
    });

    test('still unlocks Pro when it answers', async () => {
      await startSlowPurchase();

      await act(() => jest.advanceTimersByTimeAsync(60_000));

      await expectPro();
    });
  });
});

describe('a restore', () => {
  test('with a purchase unlocks Pro', async () => {
    const { billing } = await renderPaywall();
    billing.entitlement = PURCHASED_ENTITLEMENT;

    await pressButton('Restore purchase');

    await expectPro();
  });

  test('without a purchase says so', async () => {
    await renderPaywall();

    await pressButton('Restore purchase');

    await expectText('No purchase to restore');
  });
});

describe('a Pro user', () => {
  test('keeps Pro while the store is unavailable', async () => {
    await renderAllowances({
      beforeLaunch: ({ billing }) => (billing.mode = 'unavailable'),
    });

    await expectPro();
  });

  test('loses Pro and the receipt id on a refund', async () => {
    const { billing, secureStorage } = await renderAllowances();

    await act(async () => billing.refund());

    await expectText('Unlock with Pro');
    expect(secureStorage.items.has('proReceiptId')).toBe(false);
  });

  test('loses Pro on foreground once the store omits the purchase', async () => {
    const { billing, runInBackground } = await renderAllowances();
    billing.entitlement = { status: 'notPurchased' };

    await runInBackground(1000);

    await expectText('Farthing Pro has ended. Nothing has been deleted.');
  });

  test('on a new phone gets Pro at launch', async () => {
    const { secureStorage } = await renderApp({
      beforeLaunch: ({ billing }) =>
        (billing.entitlement = PURCHASED_ENTITLEMENT),
    });

    await waitFor(() =>
      expect(secureStorage.items.get('proReceiptId')).toBe(
        PURCHASED_ENTITLEMENT.receiptId,
      ),
    );
  });

  test('is not offered the purchase by a link to the paywall', async () => {
    const { deepLinks } = await renderAllowances();

    await act(async () => deepLinks.openUrl(DEEP_LINK_URLS.paywall));

    await expectText('It’s yours for good. Thank you.');
    expect(screen.queryByText(UNLOCK_LABEL)).toBeNull();
  });
});
