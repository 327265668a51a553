import type { Page } from '@playwright/test';

import type { FakeServices } from '../../dev/fakeServices';
import { driveFakes, restartApp } from '../support/app';
import {
  downloadBackup,
  enterPassphrase,
  openSettings,
  openSettingsRow,
  PASSPHRASE,
  pickBackup,
} from '../support/privacy';
import type { ScreenState } from '../support/screenStates';
import { pressButton } from '../support/screenSteps';

const LARGE_TEXT = { width: 320, height: 568, textScale: 2 };

function createRowSteps(title: string, expectedText: string) {
  return async (page: Page) => {
    await openSettingsRow(page, title);
    await page.getByText(expectedText).last().waitFor();
  };
}

function createLockSteps(
  authentication: Partial<FakeServices['authentication']>,
  expectedText: string,
) {
  return async (page: Page) => {
    await driveFakes(
      page,
      (fakes, fields) => {
        Object.assign(fakes.authentication, fields);
        return fakes.secureStorage.setItem('lockEnabled', 'true');
      },
      authentication,
    );
    await restartApp(page);
    await page.getByText(expectedText).waitFor();
  };
}

async function openPassphraseStep(page: Page, passphrase: string) {
  await openSettingsRow(page, 'Backup and restore');
  const file = await downloadBackup(page);
  await page.getByText('Backup made.').waitFor({ state: 'hidden' });
  await pickBackup(page, file);
  await enterPassphrase(page, passphrase);
}

async function openReviewStep(page: Page) {
  await openPassphraseStep(page, PASSPHRASE);
  await page.getByText('Ready to restore').waitFor();
}

async function openRecovery(page: Page) {
  await driveFakes(page, fakes => (fakes.sqlDriver.isOpenFailing = true));
  await restartApp(page);
}

const states: ScreenState[] = [
  { name: 'free', steps: openSettings },
  {
    name: 'pro-private',
    isPro: true,
    height: 1300,
    settings: { privacyMode: true, lastBackupAt: '2026-12-28T18:05:00.000Z' },
    steps: openSettings,
  },
  { name: 'large-text', ...LARGE_TEXT, height: 1300, steps: openSettings },
  {
    name: 'no-passcode',
    width: 320,
    async steps(page) {
      await driveFakes(page, fakes => (fakes.authentication.method = 'none'));
      await openSettings(page);
      await page.getByText('This phone has no passcode').waitFor();
    },
  },
  { name: 'appearance', steps: createRowSteps('Appearance', 'Light') },
  { name: 'growth-rate', steps: createRowSteps('Growth rate', 'after fees') },
  { name: 'birth-date', steps: createRowSteps('Date of birth', 'Your age') },
  {
    name: 'pension-access-age',
    steps: createRowSteps('Pension access age', 'minimum age'),
  },
  {
    name: 'allowance-error',
    async steps(page) {
      await openSettingsRow(page, 'Pension allowance');
      await page.getByLabel('Limit each tax year').fill('ten grand');
      await pressButton(page, 'Save');
      await page.getByText('using digits').waitFor();
    },
  },
  { name: 'about', steps: createRowSteps('About Farthing', 'Version') },
  {
    name: 'licences',
    async steps(page) {
      await openSettingsRow(page, 'About Farthing');
      await pressButton(page, 'Open source licences');
      await pressButton(page, 'async-mutex');
    },
  },
  { name: 'delete', steps: createRowSteps('Delete all data', 'be undone') },
  {
    name: 'backup',
    steps: createRowSteps('Backup and restore', 'How it works'),
  },
  {
    name: 'backup-mismatch',
    async steps(page) {
      await openSettingsRow(page, 'Backup and restore');
      await pressButton(page, 'Make a backup');
      await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
      await page.getByLabel('Passphrase again').fill('correct horse');
      await pressButton(page, 'Save backup');
      await page.getByText('don’t match').waitFor();
    },
  },
  {
    name: 'restore-refused',
    scenario: 'empty',
    async steps(page) {
      await pickBackup(page, { name: 'notes.txt', content: 'Milk, eggs' });
      await page.getByText('Nothing was restored').waitFor();
    },
  },
  {
    name: 'restore-wrong-passphrase',
    async steps(page) {
      await openPassphraseStep(page, 'another passphrase');
      await page.getByText('isn’t the passphrase').waitFor();
    },
  },
  { name: 'restore-review', scenario: 'saver', steps: openReviewStep },
  {
    name: 'restore-confirmation',
    async steps(page) {
      await openReviewStep(page);
      await pressButton(page, 'Restore this backup');
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'lock',
    steps: createLockSteps({ result: 'cancelled' }, 'is locked'),
  },
  {
    name: 'lock-failed',
    steps: createLockSteps({ result: 'failed' }, 'confirm it’s you'),
  },
  {
    name: 'lock-lockout-large-text',
    ...LARGE_TEXT,
    steps: createLockSteps({ result: 'lockedOut' }, 'Too many tries'),
  },
  {
    name: 'lock-passcode-removed',
    steps: createLockSteps({ method: 'none' }, 'The lock is off'),
  },
  { name: 'recovery', steps: openRecovery },
  {
    name: 'recovery-restore',
    async steps(page) {
      await openRecovery(page);
      await pressButton(page, 'Restore a backup');
    },
  },
];

export const screenStates: ScreenState[] = states.map(state => ({
  scenario: 'firstDay',
  ...state,
}));
