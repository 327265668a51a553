import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { createBetterSqliteDriver } from '../../dev/betterSqliteDriver';
import { createFakeClock } from '../../dev/fakeClock';
import { createFakeServices, type FakeServices } from '../../dev/fakeServices';
import { type SeedOptions, seedServices } from '../../dev/seedServices';
import type { Services } from '../../src/services/services';
import { FakeDatePicker } from './FakeDatePicker';

export interface RenderAppOptions extends SeedOptions {
  /** The frozen clock's ISO instant. Defaults to `DEFAULT_NOW`. */
  now?: string;
  /** Sets up the fakes after seeding and before the app starts. */
  beforeLaunch?(services: FakeServices): unknown;
  /** Replaces services, as in `{ priceSource: null }`. */
  overrides?: Partial<Services>;
}

/**
 * Renders the whole app on real SQLite and resolves when it has hidden the
 * splash screen. Returns the fakes and functions that act on the app's process.
 */
export async function renderApp(options: RenderAppOptions = {}) {
  const services = createFakeServices(
    createBetterSqliteDriver(),
    createFakeClock(options.now),
  );
  services.DatePicker = FakeDatePicker;
  await seedServices(services, options);
  await options.beforeLaunch?.(services);

  async function launchApp() {
    services.appWindow.isSplashScreenVisible = true;
    render(<App services={{ ...services, ...options.overrides }} />);
    await waitFor(() =>
      expect(services.appWindow.isSplashScreenVisible).toBe(false),
    );
  }

  /** Cold-starts the app again on the same database, storage and fakes. */
  async function restartApp() {
    await screen.unmountAsync();
    await launchApp();
  }

  /** Sends the app to the background for `durationMs`, then resumes it. */
  async function runInBackground(durationMs: number) {
    await act(async () => services.appLifecycle.setState('inactive'));
    await act(async () => services.appLifecycle.setState('background'));
    services.clock.advance(durationMs);
    await act(async () => services.appLifecycle.setState('active'));
  }

  await launchApp();
  return { ...services, services, restartApp, runInBackground };
}
