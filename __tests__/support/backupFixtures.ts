import type { Database } from '../../src/db/database';
import {
  DEFAULT_SETTINGS,
  type Settings,
} from '../../src/domain/settings/settings';
import { createBackup } from '../../src/operations/backup/createBackup';
import { openBackup } from '../../src/operations/backup/restoreBackup';
import { parseBackupEnvelope } from '../../src/services/backupEnvelope';
import type { Services } from '../../src/services/services';
import type { WebCrypto } from '../../src/services/webCrypto';
import { createLedgerFixture } from './ledgerFixture';

export const PASSPHRASE = 'correct horse battery staple';

export function createTestBackup(
  { services, database }: { services: Services; database: Database },
  settings: Partial<Settings> = {},
) {
  return createBackup(
    { ...services, database },
    { settings: { ...DEFAULT_SETTINGS, ...settings }, passphrase: PASSPHRASE },
  );
}

export async function openTestBackup(
  webCrypto: WebCrypto,
  file: Uint8Array,
  passphrase = PASSPHRASE,
) {
  const envelope = await parseBackupEnvelope(webCrypto, file);
  return openBackup(webCrypto, { envelope, passphrase });
}

/** A backup from 4 January 2027 with one holding, "Old savings", of £7,654. */
export async function createSampleBackup(settings?: Partial<Settings>) {
  const ledger = await createLedgerFixture('2027-01-04');
  await ledger.addHolding({ name: 'Old savings', balancePence: 7_654_00 });
  return createTestBackup(ledger.context, settings);
}
