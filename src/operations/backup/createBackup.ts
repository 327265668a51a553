import type { Database } from '../../db/database';
import { type IsoInstant, toCalendarDate } from '../../domain/calendarDate';
import type { Settings } from '../../domain/settings/settings';
import { encryptBackup } from '../../services/backupEnvelope';
import type { OutgoingFile } from '../../services/files';
import type { Services } from '../../services/services';
import {
  createProgressReporter,
  type ProgressListener,
} from '../../utils/progress';
import { encodeBackupContent } from './backupContent';

interface CreateBackupInput {
  settings: Settings;
  passphrase: string;
  onProgress?: ProgressListener;
}

export interface BackupFile extends OutgoingFile {
  content: Uint8Array;
  createdAt: IsoInstant;
}

/** Reads every table under one lock, so that they agree, and encrypts them. */
export async function createBackup(
  context: Pick<Services, 'clock' | 'crypto'> & { database: Database },
  { settings, passphrase, onProgress }: CreateBackupInput,
): Promise<BackupFile> {
  const createdAt = context.clock.now().toISOString();
  const plaintext = await context.database.read(executor =>
    encodeBackupContent(
      executor,
      { createdAt, settings: { ...settings, lastBackupAt: createdAt } },
      createProgressReporter(onProgress),
    ),
  );
  return {
    name: `backup-${toCalendarDate(createdAt)}.farthing`,
    mimeType: 'application/octet-stream',
    content: await encryptBackup(context.crypto, plaintext, passphrase),
    createdAt,
  };
}
