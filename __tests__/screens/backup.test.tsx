import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakeServices';
import { openDatabase } from '../../src/db/database';
import { findSnapshotOnOrBefore } from '../../src/db/snapshotRepository';
import { MAX_BACKUP_BYTE_COUNT } from '../../src/services/backupEnvelope';
import { SETTINGS_STORAGE_KEY } from '../../src/services/settingsStorage';
import {
  createSampleBackup,
  openTestBackup,
  PASSPHRASE,
} from '../support/backupFixtures';
import { enableLock, openSettingsRow } from '../support/privacySteps';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { pressButton } from '../support/screenSteps';

const RESTORED_MESSAGE = 'Your backup is restored.';

let sampleFile: Uint8Array;

beforeAll(async () => {
  sampleFile = (await createSampleBackup({ appearance: 'dark' })).content;
});

async function renderBackupScreen(options: RenderAppOptions = {}) {
  const app = await renderApp({ scenario: 'firstDay', ...options });
  await openSettingsRow('Backup and restore');
  return app;
}

async function saveBackup(passphrase = PASSPHRASE, confirmation = passphrase) {
  await pressButton('Make a backup');
  fireEvent.changeText(await screen.findByLabelText('Passphrase'), passphrase);
  fireEvent.changeText(screen.getByLabelText('Passphrase again'), confirmation);
  await pressButton('Save backup');
}

async function pickBackup({ files }: FakeServices, content = sampleFile) {
  files.queuePickedFile({ name: 'backup.farthing', content });
  await pressButton('Restore a backup');
  await pressButton('Choose a file');
}

async function openBackup(services: FakeServices, passphrase = PASSPHRASE) {
  await pickBackup(services);
  fireEvent.changeText(await screen.findByLabelText('Passphrase'), passphrase);
  await pressButton('Open backup');
}

async function replaceWithBackup(services: FakeServices) {
  await openBackup(services);
  await pressButton('Restore this backup');
  await pressButton('Replace everything');
}

describe('making a backup', () => {
  test('the share sheet receives a file that the passphrase opens', async () => {
    const { files, crypto } = await renderBackupScreen();

    await saveBackup();

    await screen.findByText(/^Backup made/);
    const [{ name, content }] = files.sharedFiles;
    const { tables } = await openTestBackup(crypto, content as Uint8Array);
    expect(name).toBe('backup-2027-01-11.farthing');
    expect(tables.goals).toHaveLength(1);
  });

  test('the time of the last backup is shown', async () => {
    await renderBackupScreen();

    await saveBackup();

    expect(
      await screen.findByText('Last backup today at 09:41'),
    ).toBeOnTheScreen();
  });

  test('a cancelled share sheet does not count as a backup', async () => {
    const { files } = await renderBackupScreen();
    files.shareResult = 'cancelled';

    await saveBackup();

    await screen.findByRole('button', { name: 'Save backup', busy: true });
    await screen.findByRole('button', { name: 'Save backup', busy: false });
    expect(
      screen.queryByText(/^Last backup/, { includeHiddenElements: true }),
    ).toBeNull();
  });

  test.each([
    ['too short', 'too short', 'Use at least 10 characters'],
    [PASSPHRASE, 'correct horse', 'The two passphrases don’t match'],
  ])('%j and %j are refused', async (passphrase, confirmation, message) => {
    await renderBackupScreen();

    await saveBackup(passphrase, confirmation);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('a failed authentication shares nothing', async () => {
    const app = await renderBackupScreen({ beforeLaunch: enableLock });
    app.authentication.result = 'failed';

    await saveBackup();

    await screen.findByText(/couldn’t confirm it’s you/);
    expect(app.files.sharedFiles).toEqual([]);
  });
});

describe('restoring a backup', () => {
  test('the review shows what the file holds', async () => {
    await openBackup(await renderBackupScreen());

    await screen.findByText('Made on 4 January 2027 at 12:00');
    expect(screen.getByText('£7,654')).toBeOnTheScreen();
  });

  test('the review masks the net worth in privacy mode', async () => {
    const settings = { privacyMode: true };
    await openBackup(await renderBackupScreen({ settings }));

    await screen.findByText('Ready to restore');
    expect(screen.queryByText('£7,654')).toBeNull();
  });

  test('it replaces the records and settings and opens Home', async () => {
    const app = await renderBackupScreen();

    await replaceWithBackup(app);

    await screen.findByText(RESTORED_MESSAGE);
    expect(await screen.findAllByText('£7,654')).not.toHaveLength(0);
    expect(app.appWindow.colorScheme).toBe('dark');
  });

  test('it writes today’s snapshot', async () => {
    const app = await renderBackupScreen();

    await replaceWithBackup(app);

    await screen.findByText(RESTORED_MESSAGE);
    const database = await openDatabase(app.sqlDriver);
    expect(
      await database.read(executor =>
        findSnapshotOnOrBefore(executor, '2027-01-11'),
      ),
    ).toMatchObject({ date: '2027-01-11', netWorthPence: 7_654_00 });
  });

  test('it keeps Pro and the lock', async () => {
    const app = await renderBackupScreen({
      isPro: true,
      beforeLaunch: enableLock,
    });

    await replaceWithBackup(app);

    await screen.findByText(RESTORED_MESSAGE);
    expect([...app.secureStorage.items.keys()].sort()).toEqual([
      'lockEnabled',
      'proReceiptId',
    ]);
  });

  test('from onboarding it needs no confirmation', async () => {
    await openBackup(await renderApp());

    await pressButton('Restore this backup');

    expect(await screen.findAllByText('£7,654')).not.toHaveLength(0);
  });

  test('from the recovery screen it opens the app', async () => {
    const app = await renderApp({
      scenario: 'firstDay',
      beforeLaunch: ({ keyValueStorage }) =>
        keyValueStorage.setItem(SETTINGS_STORAGE_KEY, '{"birthDa'),
    });

    await replaceWithBackup(app);

    await screen.findByText(RESTORED_MESSAGE);
    expect(await screen.findAllByText('£7,654')).not.toHaveLength(0);
  });

  test('a failed authentication stays on the review', async () => {
    const app = await renderBackupScreen({ beforeLaunch: enableLock });
    app.authentication.result = 'failed';

    await replaceWithBackup(app);

    await screen.findByText(/couldn’t confirm it’s you/);
    expect(screen.getByText('Ready to restore')).toBeOnTheScreen();
  });

  test('a wrong passphrase is shown beside its field', async () => {
    await openBackup(await renderApp(), 'another passphrase');

    expect(await screen.findByText(/isn’t the passphrase/)).toBeOnTheScreen();
  });

  test('a write error is shown', async () => {
    const app = await renderBackupScreen();
    app.sqlDriver.failingSqlPattern = /INSERT INTO "entries"/;

    await replaceWithBackup(app);

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  });

  test.each<[RegExp, () => Uint8Array]>([
    [/isn’t a Farthing backup/, () => new Uint8Array(100)],
    [/is incomplete/, () => sampleFile.slice(0, -1)],
    [/damaged or changed/, () => sampleFile.slice().fill(0, 50, 90)],
    [/newer version/, () => sampleFile.with(11, 2)],
    [/over 200 MB/, () => new Uint8Array(MAX_BACKUP_BYTE_COUNT + 1)],
  ])('a refused file shows %s', async (message, createContent) => {
    await pickBackup(await renderApp(), createContent());

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
