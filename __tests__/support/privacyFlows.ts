import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakeServices';
import { writeLockFlag } from '../../src/services/lockFlagStorage';

export function enableLock(services: FakeServices) {
  return writeLockFlag(services.secureStorage, true);
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function openSettings() {
  fireEvent.press(await screen.findByLabelText('Settings'));
  await screen.findByText('Privacy mode');
}

export async function openSettingsRow(title: string) {
  await openSettings();
  fireEvent.press(screen.getByText(title));
}
