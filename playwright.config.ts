import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/findChromiumPath';

const PORT = process.env.PORT ?? '5174';
const VITE_CONFIG_OPTION = '--config dev/preview/vite.config.mts';
const SCREENSHOT_TEST_FILE = 'screenshots.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),

  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'browser', testIgnore: SCREENSHOT_TEST_FILE },
    { name: 'screenshots', testMatch: SCREENSHOT_TEST_FILE },
  ],
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: {
    // A bundle loads much faster than the dev server's separate modules. It is
    // a development build, so that React still reports its errors.
    command: `vite build ${VITE_CONFIG_OPTION} --logLevel error && vite preview ${VITE_CONFIG_OPTION}`,
    env: { NODE_ENV: 'development', PORT },
    url: `http://localhost:${PORT}`,
    reuseExistingServer: process.env.PORT !== undefined,
    timeout: 300_000,
  },
});
