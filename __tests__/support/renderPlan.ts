import { screen } from '@testing-library/react-native';

import { DEEP_LINK_URLS } from '../../src/config/deepLinkUrls';
import { seedGoal } from './goalFixtures';
import { renderApp, type RenderAppOptions } from './renderApp';

/** Launches the app on the Plan tab, by default with the goal of `seedGoal`. */
export async function renderPlan(options: RenderAppOptions = {}) {
  const app = await renderApp({
    seed: seedGoal,
    ...options,
    beforeLaunch: services => {
      services.deepLinks.initialUrl = DEEP_LINK_URLS.plan;
      return options.beforeLaunch?.(services);
    },
  });
  await screen.findByText('When could I retire?');
  return app;
}
