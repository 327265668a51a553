import { screen } from '@testing-library/react-native';

import { enableLock } from '../support/privacySteps';
import { renderApp } from '../support/renderApp';

test('acceptance check 10: after 2 minutes a failed check keeps the data hidden', async () => {
  const app = await renderApp({ scenario: 'saver', beforeLaunch: enableLock });
  await screen.findAllByText(/£\d/);
  app.authentication.result = 'failed';

  await app.runInBackground(120_000);

  expect(await screen.findByText(/couldn’t confirm/)).toBeOnTheScreen();
  expect(screen.getByText('Farthing is locked')).toBeOnTheScreen();
  expect(screen.queryAllByText(/£\d/)).toEqual([]);
});
