export type BackupErrorCode =
  | 'notBackup'
  | 'newerVersion'
  | 'truncated'
  | 'altered'
  | 'tooLarge'
  | 'wrongPassphrase'
  | 'invalidContent';

/** A refusal of a backup file. It is thrown before any stored data changes. */
export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly code: BackupErrorCode,
    readonly cause?: unknown,
  ) {
    super(`Backup file refused with code "${code}"`);
  }
}
