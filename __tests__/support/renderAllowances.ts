import { act, screen, userEvent } from '@testing-library/react-native';

import { DEEP_LINK_URLS } from '../../src/config/deepLinkUrls';
import { renderApp, type RenderAppOptions } from './renderApp';
import { pressButton } from './screenSteps';
import { createAllowanceSeed } from './seedAllowanceHoldings';

/** Renders the app on the Allowances tab, by default for a Pro user. */
export async function renderAllowances(options: RenderAppOptions = {}) {
  const app = await renderApp({
    isPro: true,
    seed: createAllowanceSeed(),
    ...options,
  });
  await act(async () => app.deepLinks.openUrl(DEEP_LINK_URLS.allowances));
  await screen.findByRole('heading', { name: 'Allowances' });
  return app;
}

/** Opens the contribution form from the empty state and types `amount`. */
export async function typeContribution(holdingName: string, amount: string) {
  await pressButton('Add a contribution');
  await pressButton(holdingName);
  await userEvent.paste(await screen.findByLabelText('Amount'), amount);
}
