import { deleteAllRows } from '../db/allTables';
import type { Database, Executor } from '../db/database';
import type { Settings } from '../domain/settings/settings';
import type { Services } from '../services/services';
import {
  SETTINGS_STORAGE_KEY,
  writeSettings,
} from '../services/settingsStorage';

/**
 * Empties every table, runs `insertRecords` and stores `settings`, as one unit.
 * The settings are written last inside the transaction, so their failure rolls
 * back the rows. If the commit then fails, the previous settings are rewritten.
 */
export async function replaceStoredData(
  context: Pick<Services, 'keyValueStorage'> & { database: Database },
  settings: Settings,
  insertRecords?: (executor: Executor) => Promise<void>,
): Promise<void> {
  const { database, keyValueStorage } = context;
  const previousJson = await keyValueStorage.getItem(SETTINGS_STORAGE_KEY);
  try {
    await database.transaction(async executor => {
      await deleteAllRows(executor);
      await insertRecords?.(executor);
      await writeSettings(keyValueStorage, settings);
    });
  } catch (error) {
    await (previousJson === null
      ? keyValueStorage.removeItem(SETTINGS_STORAGE_KEY)
      : keyValueStorage.setItem(SETTINGS_STORAGE_KEY, previousJson));
    throw error;
  }
}
