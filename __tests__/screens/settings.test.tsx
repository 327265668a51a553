import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { version } from '../../package.json';
import { readSettings } from '../../src/services/settingsStorage';
import { enableLock, openSettingsRow } from '../support/privacySteps';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { pickDate, pressButton } from '../support/screenSteps';

async function renderSetting(title: string, options: RenderAppOptions = {}) {
  const app = await renderApp({ scenario: 'firstDay', ...options });
  await openSettingsRow(title);
  return app;
}

async function saveText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressButton('Save');
}

test.each([
  ['Growth rate', 'Growth a year', '4,5%', '4.5% a year'],
  ['ISA allowance', 'Limit each tax year', '12k', '£12,000'],
  ['Pension allowance', 'Limit each tax year', '10000', '£10,000'],
  ['Pension access age', 'Age', '60', '60'],
])('%s shows its new value', async (title, label, text, expectedDetail) => {
  await renderSetting(title);

  await saveText(label, text);

  expect(
    await screen.findByRole('button', { name: `${title}, ${expectedDetail}` }),
  ).toBeOnTheScreen();
});

test.each([
  ['Growth rate', 'Growth a year', '21', 'Enter between −10% and 20%'],
  ['Pension access age', 'Age', '100', 'Enter an age from 16 to 99'],
])('%s refuses a value out of range', async (title, label, text, message) => {
  await renderSetting(title);

  await saveText(label, text);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a preset fills the field', async () => {
  await renderSetting('Growth rate');

  fireEvent.press(await screen.findByRole('radio', { name: '3%' }));

  await waitFor(() =>
    expect(screen.getByLabelText('Growth a year')).toHaveDisplayValue('3'),
  );
});

test('a failed save keeps the typed value', async () => {
  const app = await renderSetting('Growth rate');
  app.keyValueStorage.isWriteFailing = true;

  await saveText('Growth a year', '6');

  await screen.findByText(/didn’t save/);
  expect(screen.getByLabelText('Growth a year')).toHaveDisplayValue('6');
});

test('the standard allowance removes the override from this year on', async () => {
  const app = await renderSetting('ISA allowance', {
    settings: { isaLimitOverrides: { '2025/26': 5_000_00 } },
  });

  await pressButton('Use the standard allowance');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'ISA allowance, £20,000' });
  expect((await readSettings(app.keyValueStorage))?.isaLimitOverrides).toEqual({
    '2025/26': 5_000_00,
    '2026/27': null,
  });
});

test('a date of birth can be added', async () => {
  await renderSetting('Date of birth', { settings: { birthDate: null } });

  fireEvent.press(await screen.findByText('Choose a date'));
  await pickDate('1980-02-03');
  await pressButton('Save');

  expect(await screen.findByText('3 Feb 1980')).toBeOnTheScreen();
});

test('the chosen appearance reaches the system UI', async () => {
  const { appWindow } = await renderSetting('Appearance');

  await pressButton('Dark');

  await waitFor(() => expect(appWindow.colorScheme).toBe('dark'));
});

test('Export CSV shares nothing after a failed authentication', async () => {
  const app = await renderApp({
    scenario: 'firstDay',
    isPro: true,
    beforeLaunch: enableLock,
  });
  await screen.findByText('Net worth');
  app.authentication.result = 'failed';

  await openSettingsRow('Export CSV');

  await screen.findByText(/couldn’t confirm it’s you/);
  expect(app.files.sharedFiles).toEqual([]);
});

test('About shows the version', async () => {
  await renderSetting('About Farthing');

  expect(await screen.findByText(`Version ${version}`)).toBeOnTheScreen();
});

test('About mentions no price service in a build without one', async () => {
  await renderSetting('About Farthing', { overrides: { priceSource: null } });

  await screen.findByText('What leaves this phone');
  expect(screen.queryByText(/^Tickers/)).toBeNull();
});

test('a licence opens to its text', async () => {
  await renderSetting('About Farthing');
  await pressButton('Open source licences');

  await pressButton(/^async-mutex/);

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
