import path from 'node:path';

import { loadScreenStates, visitScreenState } from './support/screenStates';
import { test } from './support/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const state of loadScreenStates()) {
  test(state.name, async ({ page }) => {
    await visitScreenState(page, state, colorScheme =>
      page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${state.name}.${colorScheme}.png`),
      }),
    );
  });
}
