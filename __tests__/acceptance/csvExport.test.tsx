import { screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '../../dev/durations';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { openTab, pressButton } from '../support/screenSteps';

async function pressExport(options: RenderAppOptions = {}) {
  const app = await renderApp({
    scenario: 'firstDay',
    isPro: true,
    ...options,
  });
  await openTab('Settings');
  await pressButton(/^Export CSV/);
  return app;
}

async function exportFiles(options?: RenderAppOptions) {
  const app = await pressExport(options);
  await waitFor(() => expect(app.files.sharedFiles).not.toEqual([]));
  return app;
}

test('acceptance check 11: the share sheet receives four CSV files with a header row each', async () => {
  const { files } = await exportFiles();

  expect(files.sharedFiles.map(({ name, content }) => [name, content])).toEqual(
    [
      [
        'farthing-holdings.csv',
        expect.stringMatching(/^\ufeffHolding ID,Name,/),
      ],
      ['farthing-entries.csv', expect.stringMatching(/^\ufeffEntry ID,Date,/)],
      [
        'farthing-snapshots.csv',
        expect.stringMatching(/^\ufeffDate,Net worth,/),
      ],
      ['farthing-goals.csv', expect.stringMatching(/^\ufeffGoal ID,Name,/)],
    ],
  );
});

test('export opens the paywall without Pro', async () => {
  const { files } = await pressExport({ isPro: false });

  expect(
    await screen.findByRole('button', { name: /^Unlock/ }),
  ).toBeOnTheScreen();
  expect(files.sharedFiles).toEqual([]);
});

test('cancelling the share sheet is not an error', async () => {
  await exportFiles({
    beforeLaunch: ({ files }) => (files.shareResult = 'cancelled'),
  });

  expect(screen.queryByText(/export didn’t work/)).toBeNull();
});

test('a failed export says so', async () => {
  await pressExport({
    beforeLaunch: ({ files }) => (files.shareResult = 'error'),
  });

  expect(await screen.findByText(/export didn’t work/)).toBeOnTheScreen();
});

test('shared files stay while the receiving app may need them', async () => {
  const { files, runInBackground } = await exportFiles();

  await runInBackground(59 * MINUTE_MS);

  expect(files.getCachedFiles()).toHaveLength(4);
});

test('shared files are deleted after an hour', async () => {
  const { files, runInBackground } = await exportFiles();

  await runInBackground(60 * MINUTE_MS);

  expect(files.getCachedFiles()).toEqual([]);
});
