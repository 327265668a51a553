import type { Page } from '@playwright/test';

import { DEFAULT_NOW } from '../../dev/fakeClock';
import type { FakeServices } from '../../dev/fakeServices';
import type { Settings } from '../../src/domain/settings/settings';

export interface OpenAppOptions {
  /** Defaults to `empty`. */
  scenario?: string;
  /** The ISO instant at which the clock starts. Defaults to `DEFAULT_NOW`. */
  now?: string;
  isPro?: boolean;
  settings?: Partial<Settings>;
  /** 2 emulates the system's 200% text size. */
  textScale?: number;
  /** The deep link that launches the app, such as `farthing://plan`. */
  initialUrl?: string;
}

/** Loads a scenario and resolves when the app has hidden its splash screen. */
export async function openApp(page: Page, options: OpenAppOptions = {}) {
  const { scenario = 'empty', now = DEFAULT_NOW, settings } = options;
  const { isPro, textScale, initialUrl } = options;
  const parameters = Object.entries({
    scenario,
    now,
    isPro,
    textScale,
    initialUrl,
    settings: settings && JSON.stringify(settings),
  }).flatMap(([key, value]) =>
    value === undefined ? [] : [[key, `${value}`]],
  );
  await page.goto(`/?${new URLSearchParams(parameters)}`);
  await waitForLaunch(page);
}

/** Cold-starts the app on the same data. The fakes keep their modes. */
export async function restartApp(page: Page) {
  await page.reload();
  await waitForLaunch(page);
}

async function waitForLaunch(page: Page) {
  const launch = page.waitForFunction(
    () => window.fakes?.appWindow.isSplashScreenVisible === false,
    undefined,
    { timeout: 0 },
  );
  const crash = page
    .waitForEvent('pageerror', { timeout: 0 })
    .then(error => Promise.reject(error));
  await Promise.race([launch, crash]);
}

/**
 * Runs `callback` in the page, where it cannot see the test's variables. Pass
 * what it needs as `argument`.
 */
export async function driveFakes<Result, Argument = undefined>(
  page: Page,
  callback: (fakes: FakeServices, argument: Argument) => Result,
  argument?: Argument,
): Promise<Awaited<Result>> {
  const fakes = await page.evaluateHandle(() => window.fakes);
  return fakes.evaluate(callback, argument);
}

/** Sends the app to the background for `durationMs`, then resumes it. */
export async function runInBackground(page: Page, durationMs: number) {
  await driveFakes(page, fakes => fakes.appLifecycle.setState('background'));
  await driveFakes(page, (fakes, ms) => fakes.clock.advance(ms), durationMs);
  await driveFakes(page, fakes => fakes.appLifecycle.setState('active'));
}

/** Runs `openPicker`, then chooses a file in the picker that it opens. */
export async function pickFile(
  page: Page,
  openPicker: () => Promise<void>,
  file: { name: string; content: string | Uint8Array },
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openPicker(),
  ]);
  await chooser.setFiles({
    name: file.name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(file.content),
  });
}
