import { fireEvent, screen } from '@testing-library/react-native';

import {
  LOCK_TITLE,
  openSettings,
  renderUnlockedApp,
} from '../support/privacySteps';
import { renderApp } from '../support/renderApp';

describe('the lock switch', () => {
  const findLockSwitch = () => screen.findByRole('switch', { name: /^Lock/ });

  test('turning it on locks the next launch', async () => {
    const app = await renderApp({ scenario: 'firstDay' });
    await openSettings();

    fireEvent.press(await findLockSwitch());
    await screen.findByRole('switch', { name: /^Lock/, checked: true });
    app.authentication.result = 'cancelled';
    await app.restartApp();

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('it stays on when authentication fails', async () => {
    const app = await renderUnlockedApp();
    app.authentication.result = 'failed';
    await openSettings();

    fireEvent.press(await findLockSwitch());

    await screen.findByText(/couldn’t confirm it’s you/);
    expect(await findLockSwitch()).toBeChecked();
  });

  test('turning it off clears the flag', async () => {
    const app = await renderUnlockedApp();
    app.authentication.result = 'success';
    await openSettings();

    fireEvent.press(await findLockSwitch());

    await screen.findByRole('switch', { name: /^Lock/, checked: false });
    expect(app.secureStorage.items.has('lockEnabled')).toBe(false);
  });

  test('it stays off when the keychain write fails', async () => {
    const app = await renderApp({ scenario: 'firstDay' });
    app.secureStorage.isWriteFailing = true;
    await openSettings();

    fireEvent.press(await findLockSwitch());

    await screen.findByText(/didn’t save/);
    expect(await findLockSwitch()).not.toBeChecked();
  });

  test('it is disabled with an explanation without a passcode', async () => {
    await renderApp({
      scenario: 'firstDay',
      beforeLaunch: ({ authentication }) => (authentication.method = 'none'),
    });
    await openSettings();

    await screen.findByText('This phone has no passcode');
    expect(await findLockSwitch()).toBeDisabled();
  });
});
