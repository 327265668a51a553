import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

import type { FakeServices } from '../../dev/fakeServices';
import {
  enableLock,
  LOCK_TITLE,
  openSettingsRow,
  renderUnlockedApp,
} from '../support/privacySteps';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { pressButton } from '../support/screenSteps';

const TWO_MINUTES_MS = 120_000;
const INCLUDE_HIDDEN = { includeHiddenElements: true };

function renderLockedApp(
  configure: (services: FakeServices) => void = () => undefined,
  options: RenderAppOptions = {},
) {
  return renderApp({
    scenario: 'firstDay',
    ...options,
    async beforeLaunch(services) {
      await enableLock(services);
      services.authentication.result = 'cancelled';
      configure(services);
    },
  });
}

async function unlockApp({ authentication }: FakeServices) {
  authentication.result = 'success';
  await pressButton('Unlock');
  await waitFor(() => expect(screen.queryByText(LOCK_TITLE)).toBeNull());
}

afterEach(() => jest.restoreAllMocks());

describe('cold start', () => {
  test('no screen is mounted before the first unlock', async () => {
    await renderLockedApp();

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(
      screen.queryByLabelText(/^Holdings, tab/, INCLUDE_HIDDEN),
    ).toBeNull();
  });

  test('Unlock prompts again after a cancelled prompt', async () => {
    const app = await renderLockedApp();

    await unlockApp(app);

    expect(await screen.findByText('Net worth')).toBeOnTheScreen();
  });

  test('a lockout says how to recover', async () => {
    await renderLockedApp(({ authentication }) => {
      authentication.result = 'lockedOut';
    });

    expect(await screen.findByText(/^Too many tries/)).toBeOnTheScreen();
  });

  test('a keychain read error keeps the app locked', async () => {
    await renderLockedApp(({ secureStorage }) => {
      secureStorage.isReadFailing = true;
    });

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('an error from getMethod keeps the lock on', async () => {
    const app = await renderLockedApp(({ authentication }) => {
      authentication.method = 'error';
      authentication.result = 'failed';
    });

    await screen.findByText(/couldn’t confirm it’s you/);
    expect(app.secureStorage.items.has('lockEnabled')).toBe(true);
  });

  test('a fresh install clears the flag of an earlier install', async () => {
    const app = await renderLockedApp(undefined, { scenario: 'empty' });

    await screen.findByText('What are you saving for?');
    expect(app.secureStorage.items.has('lockEnabled')).toBe(false);
  });

  test('a removed passcode turns the lock off with an explanation', async () => {
    const app = await renderLockedApp(({ authentication }) => {
      authentication.method = 'none';
    });

    await screen.findByText(/no longer has a passcode/);
    await pressButton('Continue');

    expect(await screen.findByText('Net worth')).toBeOnTheScreen();
    expect(app.secureStorage.items.has('lockEnabled')).toBe(false);
  });

  test('the recovery screen is behind the lock', async () => {
    const app = await renderLockedApp(({ sqlDriver }) => {
      sqlDriver.isOpenFailing = true;
    });
    expect(screen.queryByText('Try again', INCLUDE_HIDDEN)).toBeNull();

    await unlockApp(app);

    expect(screen.getByText('Try again')).toBeOnTheScreen();
  });
});

describe('background timeout', () => {
  test.each([
    [59, false],
    [60, false],
    [61, true],
  ])('after %i seconds, locked is %s', async (secondCount, isLocked) => {
    const app = await renderUnlockedApp();

    await app.runInBackground(secondCount * 1000);

    expect(screen.queryByText(LOCK_TITLE) !== null).toBe(isLocked);
    expect(screen.queryByText('Net worth') === null).toBe(isLocked);
  });

  test('setting the wall clock back does not bypass the lock', async () => {
    const { appLifecycle, clock } = await renderUnlockedApp();
    const departedAt = clock.now().toISOString();

    await act(async () => appLifecycle.setState('background'));
    clock.advance(TWO_MINUTES_MS);
    clock.setNow(departedAt);
    await act(async () => appLifecycle.setState('active'));

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('a Face ID prompt, which reports inactive, does not lock', async () => {
    const { appLifecycle, clock } = await renderUnlockedApp();

    await act(async () => appLifecycle.setState('inactive'));
    clock.advance(TWO_MINUTES_MS);
    await act(async () => appLifecycle.setState('active'));

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  test('a slow passcode prompt, which reports background, does not lock again', async () => {
    const { appLifecycle, authentication, clock } = await renderLockedApp();
    authentication.authenticate = async () => {
      appLifecycle.setState('background');
      clock.advance(TWO_MINUTES_MS);
      return 'success';
    };

    await pressButton('Unlock');
    await screen.findByText('Net worth', INCLUDE_HIDDEN);
    authentication.authenticate = async () => 'cancelled';
    await act(async () => appLifecycle.setState('active'));

    expect(screen.getByText('Net worth')).toBeOnTheScreen();
  });

  test('the data is covered before the app returns to the foreground', async () => {
    const { appLifecycle } = await renderUnlockedApp();

    await act(async () => appLifecycle.setState('background'));

    expect(screen.getByLabelText('Lock screen')).toBeOnTheScreen();
    expect(screen.queryByText('Net worth')).toBeNull();
  });

  test('the app does not lock while the lock is off', async () => {
    const app = await renderApp({ scenario: 'firstDay' });

    await app.runInBackground(TWO_MINUTES_MS);

    expect(await screen.findByText('Net worth')).toBeOnTheScreen();
    expect(app.authentication.promptMessages).toEqual([]);
  });
});

describe('while locked', () => {
  test('a half-filled sheet is hidden, then returns intact', async () => {
    const app = await renderUnlockedApp();
    await openSettingsRow('Growth rate');
    fireEvent.changeText(await screen.findByLabelText('Growth a year'), '4.2');

    await app.runInBackground(TWO_MINUTES_MS);
    expect(screen.queryByLabelText('Growth a year')).toBeNull();
    await unlockApp(app);

    expect(screen.getByLabelText('Growth a year')).toHaveDisplayValue('4.2');
  });

  test('a dialog is removed, then returns', async () => {
    const app = await renderUnlockedApp();
    await openSettingsRow('Appearance');
    await screen.findByText('Dark');

    await app.runInBackground(TWO_MINUTES_MS);
    expect(screen.queryByText('Dark', INCLUDE_HIDDEN)).toBeNull();
    await unlockApp(app);

    expect(screen.getByText('Dark')).toBeOnTheScreen();
  });

  test('the keyboard is dismissed', async () => {
    const app = await renderUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await app.runInBackground(TWO_MINUTES_MS);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('Android’s back button leaves the app instead of navigating', async () => {
    const app = await renderUnlockedApp();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await app.runInBackground(TWO_MINUTES_MS);

    // Android calls the newest listener first, and stops when it returns true.
    const isHandled = addListener.mock.lastCall?.[1]();

    expect(isHandled).toBe(true);
    expect(exitApp).toHaveBeenCalled();
  });

  test('a deep link waits for the unlock', async () => {
    const app = await renderUnlockedApp();
    await app.runInBackground(TWO_MINUTES_MS);

    await act(async () => app.deepLinks.openUrl('farthing://paywall'));
    expect(screen.queryByText(/^Unlock for/, INCLUDE_HIDDEN)).toBeNull();
    await unlockApp(app);

    expect(await screen.findByText(/^Unlock for/)).toBeOnTheScreen();
  });
});
