import { fireEventAsync, screen } from '@testing-library/react-native';

import { addTestHolding } from '../support/csvFixtures';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { openTab, pressButton } from '../support/screenSteps';

const CSV =
  'Date,Saver,Car loan,Total\nOct-26,800,(500),300\nNov-26,900,(450),450';

async function openImport(options: RenderAppOptions = {}) {
  const app = await renderApp({ scenario: 'noHoldings', ...options });
  await openTab('Holdings');
  await pressButton('Import from a spreadsheet');
  return app;
}

async function pickCsv(
  content: string | Uint8Array,
  options?: RenderAppOptions,
) {
  const app = await openImport(options);
  app.files.queuePickedFile({ name: 'Balances.csv', content });
  await pressButton('Choose a CSV file');
  return app;
}

async function pickCsvFromSettings(content: string, options: RenderAppOptions) {
  const app = await renderApp({ scenario: 'noHoldings', ...options });
  app.files.queuePickedFile({ name: 'Balances.csv', content });
  await openTab('Settings');
  await pressButton(/^Import from a spreadsheet/);
  await pressButton('Choose a CSV file');
}

test('the review spells out the dates', async () => {
  await pickCsv(CSV);

  expect(
    await screen.findByText('4 balances 31 October 2026 to 30 November 2026'),
  ).toBeOnTheScreen();
});

test('the review charts the resulting net worth', async () => {
  await pickCsv(CSV);

  expect(
    await screen.findByLabelText(/£300 on 31 October 2026 to £450 on/),
  ).toBeOnTheScreen();
});

test('a total is shown as skipped', async () => {
  await pickCsv(CSV);

  expect(
    await screen.findByRole('button', {
      name: 'Total, Skipped: not a holding',
    }),
  ).toBeOnTheScreen();
});

test('importing adds the holdings and offers Undo', async () => {
  await pickCsv(CSV);

  await pressButton('Import 4 balances');

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: /^Saver.*£900/ }),
  ).toBeOnTheScreen();
});

test('a skipped name is not counted', async () => {
  await pickCsv(CSV);

  await pressButton(/^Car loan/);
  await pressButton('Skip');

  expect(await screen.findByText('Import 2 balances')).toBeOnTheScreen();
});

test('a holding changed to a debt counts against net worth', async () => {
  await pickCsv('Date,Dad\nOct-26,800');

  await pressButton(/^Dad/);
  await pressButton(/^Add as a new holding/);
  await pressButton('Loan');

  expect(await screen.findByLabelText(/chart: −£800/)).toBeOnTheScreen();
});

test('a holding whose balances stop early can be added as closed', async () => {
  await pickCsv('Date,Saver,Bond\nOct-26,800,50\nNov-26,900,');

  await pressButton(/^Bond/);
  await pressButton(/^Add as a closed holding/);

  expect(
    await screen.findByLabelText(/£850 on 31 October 2026 to £900 on/),
  ).toBeOnTheScreen();
});

test('a name can be matched to a holding with another name', async () => {
  await pickCsvFromSettings('Date,Bank\nOct-26,800', { seed: addTestHolding });

  await pressButton(/^Bank/);
  await pressButton(/^Add to a holding you have/);
  await pressButton('Saver');

  expect(await screen.findByText('Into Saver · 1 balance')).toBeOnTheScreen();
});

test('a file that the app already has offers nothing to import', async () => {
  await pickCsvFromSettings('Date,Saver\nJan-27,1000', {
    seed: addTestHolding,
  });

  expect(
    await screen.findByText('There’s nothing new to import.'),
  ).toBeOnTheScreen();
});

test('ambiguous dates can be read month first', async () => {
  await pickCsv('Date,Saver\n01/02/2026,800');

  await fireEventAsync.press(await screen.findByText('4 March'));

  expect(await screen.findByText('1 balance 2 January 2026')).toBeOnTheScreen();
});

test('a property is not imported until its goal question is answered', async () => {
  await pickCsv('Date,Flat\nOct-26,200000');

  await pressButton('Import 1 balance');

  expect(await screen.findByText(/^Choose Yes or No/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Import(ing|ed)/)).toBeNull();
});

test('a property is imported once its goal question is answered', async () => {
  await pickCsv('Date,Flat\nOct-26,200000');

  await fireEventAsync.press(await screen.findByLabelText('Don’t count Flat'));
  await pressButton('Import 1 balance');

  expect(await screen.findByText('Imported 1 balance')).toBeOnTheScreen();
});

test('an unreadable cell is listed by row and column', async () => {
  await pickCsv('Date,Saver\nOct-26,800\nNov-26,about 950');

  expect(await screen.findByText('Row 3, column B')).toBeOnTheScreen();
  expect(screen.getByText('about 950')).toBeOnTheScreen();
});

test('privacy mode masks balances and the text of unreadable cells', async () => {
  await pickCsv('Date,Saver\nOct-26,800\nNov-26,about 950', {
    settings: { privacyMode: true },
  });

  await screen.findByText('Row 3, column B');
  expect(screen.queryByText(/800|950/)).toBeNull();
  expect(screen.queryByLabelText(/800|950/)).toBeNull();
});

test.each([
  ['a workbook', 'PK\x03\x04', /Save it as CSV/],
  ['a file over 10 MB', new Uint8Array(10 * 2 ** 20 + 1), /over 10 MB/],
])('%s is refused with its cause', async (_, content, expectedMessage) => {
  await pickCsv(content);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a failed import keeps the review for another try', async () => {
  const { sqlDriver } = await pickCsv(CSV);
  sqlDriver.failingSqlPattern = /INSERT/;
  await pressButton('Import 4 balances');
  await screen.findByText(/nothing has changed/);

  sqlDriver.failingSqlPattern = null;
  await pressButton('Import 4 balances');

  expect(await screen.findByText('Imported 4 balances')).toBeOnTheScreen();
});
