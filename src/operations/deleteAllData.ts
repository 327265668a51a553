import type { Database } from '../db/database';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { writeLockFlag } from '../services/lockFlagStorage';
import type { Services } from '../services/services';
import { replaceStoredData } from './replaceStoredData';

/**
 * Keeps the Pro receipt. The reminders and the widget summary are derived from
 * the records and settings, so their effects clear them afterwards.
 */
export async function deleteAllData(
  context: Pick<Services, 'files' | 'keyValueStorage' | 'secureStorage'> & {
    database: Database;
  },
): Promise<void> {
  await context.files.deleteSharedFiles({ minAgeMs: 0 });
  await replaceStoredData(context, DEFAULT_SETTINGS);
  // Last, so that a failure above leaves the records locked. Start-up clears a
  // flag that remains beside an empty database.
  await writeLockFlag(context.secureStorage, false).catch(() => undefined);
}
