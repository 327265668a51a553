import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakeServices';
import { writeLockFlag } from '../../src/services/lockFlagStorage';
import { renderApp } from './renderApp';
import { openTab, pressButton } from './screenSteps';

export const LOCK_TITLE = 'Farthing is locked';

export function enableLock(services: FakeServices) {
  return writeLockFlag(services.secureStorage, true);
}

export async function openSettings() {
  await openTab('Settings');
  await screen.findByText('Privacy mode');
}

export async function openSettingsRow(title: string) {
  await openSettings();
  fireEvent.press(screen.getByText(title));
}

export async function confirmDeleteAllData() {
  await openSettingsRow('Delete all data');
  fireEvent.changeText(
    await screen.findByLabelText('Type DELETE to confirm'),
    'DELETE',
  );
  await pressButton('Delete everything');
}

/** Launches with the lock on and unlocks. Later prompts are cancelled. */
export async function renderUnlockedApp() {
  const app = await renderApp({
    scenario: 'firstDay',
    beforeLaunch: enableLock,
  });
  await screen.findByText('Net worth');
  app.authentication.result = 'cancelled';
  return app;
}
