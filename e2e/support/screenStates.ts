import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { openApp, type OpenAppOptions } from './app';

const SCREENS_DIRECTORY = path.join(__dirname, '../screens');
const QUIET_PERIOD_MS = 200;
const MAX_SETTLE_MS = 4000;

const COLOR_SCHEMES = ['light', 'dark'] as const;

export interface ScreenState extends OpenAppOptions {
  /** Unique within its file, in kebab case. */
  name: string;
  /** Defaults to 390. */
  width?: number;
  /** Defaults to 844. A greater height shows a whole scrolling screen. */
  height?: number;
  /** Navigates to the state and waits for something that only it shows. */
  steps?(page: Page): Promise<unknown>;
}

/** Returns the `screenStates` of each file in e2e/screens, as `file/name`. */
export function loadScreenStates(): ScreenState[] {
  return readdirSync(SCREENS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ts'))
    .flatMap(fileName => {
      const { screenStates } = require(path.join(SCREENS_DIRECTORY, fileName));
      return screenStates.map((state: ScreenState) => ({
        ...state,
        name: `${path.basename(fileName, '.ts')}/${state.name}`,
      }));
    });
}

/** Opens `state` once, then calls `callback` in each colour scheme. */
export async function visitScreenState(
  page: Page,
  state: ScreenState,
  callback: (colorScheme: string) => Promise<unknown>,
) {
  const { width = 390, height = 844 } = state;
  await page.setViewportSize({ width, height });
  await openApp(page, state);
  await state.steps?.(page);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitUntilSettled(page);
    await callback(colorScheme);
  }
}

/** Resolves when the DOM stops changing, or at a timeout for a spinner. */
function waitUntilSettled(page: Page) {
  return page.evaluate(
    async ([quietPeriodMs, maxSettleMs]) => {
      const startMs = performance.now();
      let changedAtMs = startMs;
      const observer = new MutationObserver(() => {
        changedAtMs = performance.now();
      });
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      do {
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      } while (
        performance.now() - changedAtMs < quietPeriodMs &&
        performance.now() - startMs < maxSettleMs
      );
      observer.disconnect();
    },
    [QUIET_PERIOD_MS, MAX_SETTLE_MS],
  );
}
