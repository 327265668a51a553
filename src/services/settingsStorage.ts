import { type Settings, settingsSchema } from '../domain/settings/settings';
import type { KeyValueStorage } from './storage';

export const SETTINGS_STORAGE_KEY = 'settings';

/** Returns null before the first write. Rejects for a malformed record. */
export async function readSettings(
  storage: KeyValueStorage,
): Promise<Settings | null> {
  const json = await storage.getItem(SETTINGS_STORAGE_KEY);
  return json === null ? null : settingsSchema.parse(JSON.parse(json));
}

export async function writeSettings(
  storage: KeyValueStorage,
  settings: Settings,
): Promise<void> {
  const json = JSON.stringify(settingsSchema.parse(settings));
  await storage.setItem(SETTINGS_STORAGE_KEY, json);
}
