import AxeBuilder from '@axe-core/playwright';

import { loadScreenStates, visitScreenState } from './support/screenStates';
import { expect, test } from './support/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Browsers need a tab stop to scroll by keyboard. Phones have no such rule. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const state of loadScreenStates()) {
  test(`${state.name} has no accessibility violation`, async ({ page }) => {
    await visitScreenState(page, state, async colorScheme => {
      const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'], preload: false })
        .withTags(WCAG_TAGS)
        .disableRules(BROWSER_ONLY_RULES)
        .exclude('.system-bars')
        // The app has no iframes, and the default mode opens a second page.
        .setLegacyMode()
        .analyze();
      const failures = violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`),
      );
      expect.soft(failures, `${colorScheme} theme`).toEqual([]);
    });
  });
}
