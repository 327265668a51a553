import { act, screen } from '@testing-library/react-native';

import { seedGoal } from '../support/goalFixtures';
import { renderApp } from '../support/renderApp';

test('a link opens its tab', async () => {
  const app = await renderApp({ seed: seedGoal });

  await act(async () => app.deepLinks.openUrl('farthing://plan'));

  expect(await screen.findByText('Edit goal')).toBeVisible();
});

test('the link that launched the app opens after start-up', async () => {
  await renderApp({
    seed: seedGoal,
    beforeLaunch: ({ deepLinks }) => {
      deepLinks.initialUrl = 'farthing://plan';
    },
  });

  expect(await screen.findByText('Edit goal')).toBeVisible();
});

test('a link does not skip onboarding', async () => {
  const app = await renderApp();

  await act(async () => app.deepLinks.openUrl('farthing://plan'));

  expect(screen.getByText('What are you saving for?')).toBeVisible();
});

test('an unknown link is ignored', async () => {
  const app = await renderApp({ seed: seedGoal });

  await act(async () => app.deepLinks.openUrl('farthing://settings/delete'));

  expect(await screen.findByTestId('net-worth')).toBeVisible();
});
