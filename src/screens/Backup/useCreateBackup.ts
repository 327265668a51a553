import { useState } from 'react';

import { useConfirmIdentity } from '../../hooks/useAuthentication';
import { useDatabase } from '../../hooks/useDatabase';
import { useServices } from '../../hooks/useServices';
import { useApplySettings, useSettings } from '../../hooks/useSettings';
import { createBackup } from '../../operations/backup/createBackup';

interface BackupCreation {
  /** Resolves to false if authentication or the share sheet is cancelled. */
  shareBackup(passphrase: string): Promise<boolean>;
  /** From 0 to 1 while the file is being built, otherwise null. */
  progress: number | null;
}

export function useCreateBackup(): BackupCreation {
  const services = useServices();
  const database = useDatabase();
  const settings = useSettings();
  const applySettings = useApplySettings();
  const confirmIdentity = useConfirmIdentity();
  const [progress, setProgress] = useState<number | null>(null);

  async function shareBackup(passphrase: string): Promise<boolean> {
    if (!(await confirmIdentity('Back up your data'))) {
      return false;
    }
    setProgress(0);
    const { createdAt, ...file } = await createBackup(
      { ...services, database },
      { settings, passphrase, onProgress: setProgress },
    ).finally(() => setProgress(null));

    const isShared = (await services.files.shareFiles([file])) === 'shared';
    if (isShared) {
      applySettings({ lastBackupAt: createdAt });
    }
    return isShared;
  }

  return { shareBackup, progress };
}
