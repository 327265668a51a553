import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakeServices';
import { countAllRows } from '../../src/db/allTables';
import { openDatabase } from '../../src/db/database';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { readSettings } from '../../src/services/settingsStorage';
import {
  confirmDeleteAllData,
  enableLock,
  openSettingsRow,
} from '../support/privacySteps';
import { renderApp } from '../support/renderApp';

const ONBOARDING_TITLE = 'What are you saving for?';

async function deleteAllData() {
  await confirmDeleteAllData();
  await screen.findByText(ONBOARDING_TITLE);
}

async function countStoredRows({ sqlDriver }: FakeServices) {
  return (await openDatabase(sqlDriver)).read(countAllRows);
}

test('acceptance check 12: Delete all data returns to onboarding with no records', async () => {
  const app = await renderApp({ scenario: 'saver' });

  await confirmDeleteAllData();

  expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  expect(await countStoredRows(app)).toBe(0);
});

test('the button is disabled until DELETE is typed', async () => {
  await renderApp({ scenario: 'firstDay' });
  await openSettingsRow('Delete all data');

  fireEvent.changeText(await screen.findByLabelText(/^Type DELETE/), 'DELET');

  expect(
    screen.getByRole('button', { name: 'Delete everything' }),
  ).toBeDisabled();
});

test('it resets the settings', async () => {
  const settings = { growthRatePct: 9, birthDate: '1980-02-03' };
  const app = await renderApp({ scenario: 'firstDay', settings });

  await deleteAllData();

  expect(await readSettings(app.keyValueStorage)).toEqual(DEFAULT_SETTINGS);
});

test('it clears the lock and keeps Pro', async () => {
  const app = await renderApp({
    scenario: 'firstDay',
    isPro: true,
    beforeLaunch: enableLock,
  });

  await deleteAllData();

  expect([...app.secureStorage.items.keys()]).toEqual(['proReceiptId']);
});

test('it cancels the reminders', async () => {
  const { notifications } = await renderApp({
    scenario: 'firstDay',
    settings: { isMonthlyReminderEnabled: true },
    beforeLaunch: services => (services.notifications.permission = 'granted'),
  });
  await waitFor(() => expect(notifications.scheduled).not.toEqual([]));

  await deleteAllData();

  await waitFor(() => expect(notifications.scheduled).toEqual([]));
});

test('it deletes exported files', async () => {
  const { files } = await renderApp({ scenario: 'firstDay' });
  await files.shareFiles([
    { name: 'a.csv', mimeType: 'text/csv', content: '' },
  ]);

  await deleteAllData();

  expect(files.getCachedFiles()).toEqual([]);
});

test('it clears the widgets without unmasking them first', async () => {
  const { widgetPublisher } = await renderApp({
    scenario: 'firstDay',
    settings: { privacyMode: true },
  });
  await waitFor(() => expect(widgetPublisher.summaryJson).toContain('••••'));
  const publish = jest.spyOn(widgetPublisher, 'publish');

  await deleteAllData();

  await waitFor(() => expect(widgetPublisher.summaryJson).toBeNull());
  expect(publish.mock.calls.join()).not.toContain('£');
});

test('it removes the current toast', async () => {
  await renderApp({ scenario: 'firstDay' });
  await openSettingsRow('Restore purchase');
  await screen.findByText(/^No purchase was found/);

  await deleteAllData();

  expect(screen.queryByText(/^No purchase was found/)).toBeNull();
});

test('a failed authentication deletes nothing', async () => {
  const app = await renderApp({
    scenario: 'firstDay',
    beforeLaunch: enableLock,
  });
  await screen.findByText('Net worth');
  app.authentication.result = 'failed';

  await confirmDeleteAllData();

  await screen.findByText(/couldn’t confirm it’s you/);
  expect(await countStoredRows(app)).toBeGreaterThan(0);
});

test('a database error is shown and leaves the lock on', async () => {
  const app = await renderApp({
    scenario: 'firstDay',
    beforeLaunch: enableLock,
  });
  app.sqlDriver.failingSqlPattern = /delete from "goals"/i;

  await confirmDeleteAllData();

  await screen.findByText(/nothing has changed/);
  expect(app.secureStorage.items.has('lockEnabled')).toBe(true);
});
