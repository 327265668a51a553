import { useContext, useRef, useState } from 'react';

import {
  BackupError,
  type BackupErrorCode,
} from '../../domain/backup/backupError';
import { useConfirmIdentity } from '../../hooks/useAuthentication';
import { DatabaseContext } from '../../hooks/useDatabase';
import { useHaptics } from '../../hooks/useHaptics';
import { useRestartSession } from '../../hooks/useRestartSession';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { BackupContent } from '../../operations/backup/backupContent';
import {
  openBackup,
  recoverFromBackup,
  restoreBackup,
} from '../../operations/backup/restoreBackup';
import {
  type BackupEnvelope,
  MAX_BACKUP_BYTE_COUNT,
  parseBackupEnvelope,
} from '../../services/backupEnvelope';

export type RestoreFailure = BackupErrorCode | 'readFailed' | 'writeFailed';

type RestoreStep =
  | { name: 'file' }
  | { name: 'passphrase'; fileName: string; envelope: BackupEnvelope }
  | { name: 'review'; content: BackupContent };

/** No method rejects. Each reports its error in `failure`. */
export interface BackupRestore {
  step: RestoreStep;
  failure: RestoreFailure | null;
  /** From 0 to 1 while records are validated or written, otherwise null. */
  progress: number | null;
  pickFile(): Promise<void>;
  submitPassphrase(envelope: BackupEnvelope, passphrase: string): Promise<void>;
  replaceData(content: BackupContent): Promise<void>;
}

/** `onRestored` runs after the commit and before the session restarts. */
export function useRestoreBackup(
  onRestored?: () => Promise<unknown>,
): BackupRestore {
  const services = useServices();
  // Null on the recovery screen.
  const database = useContext(DatabaseContext);
  const confirmIdentity = useConfirmIdentity();
  const restartSession = useRestartSession();
  const triggerHaptic = useHaptics();
  const { showToast } = useToast();
  const [step, setStep] = useState<RestoreStep>({ name: 'file' });
  const [failure, setFailure] = useState<RestoreFailure | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const isRunningRef = useRef(false);

  async function runTask(
    task: () => Promise<void>,
    defaultFailure: RestoreFailure = 'readFailed',
  ): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setFailure(null);
    try {
      await task();
    } catch (error) {
      triggerHaptic('error');
      setFailure(error instanceof BackupError ? error.code : defaultFailure);
    }
    setProgress(null);
    isRunningRef.current = false;
  }

  async function pickFile(): Promise<void> {
    const file = await services.files.pickFile({
      maxByteCount: MAX_BACKUP_BYTE_COUNT,
    });
    if (file.status === 'cancelled') {
      return;
    }
    setStep({ name: 'file' });
    if (file.status !== 'picked') {
      throw new BackupError('tooLarge');
    }
    const envelope = await parseBackupEnvelope(services.crypto, file.bytes);
    setStep({ name: 'passphrase', fileName: file.name, envelope });
  }

  async function submitPassphrase(
    envelope: BackupEnvelope,
    passphrase: string,
  ): Promise<void> {
    setProgress(0);
    const input = { envelope, passphrase, onProgress: setProgress };
    const content = await openBackup(services.crypto, input);
    setStep({ name: 'review', content });
  }

  async function replaceData(content: BackupContent): Promise<void> {
    if (!(await confirmIdentity('Restore a backup'))) {
      return;
    }
    setProgress(0);
    const input = { content, onProgress: setProgress };
    await (database === null
      ? recoverFromBackup(services, input)
      : restoreBackup({ ...services, database }, input));
    await onRestored?.();
    restartSession(content.settings);
    triggerHaptic('success');
    showToast('Your backup is restored.');
  }

  return {
    step,
    failure,
    progress,
    pickFile: () => runTask(pickFile),
    submitPassphrase: (envelope, passphrase) =>
      runTask(() => submitPassphrase(envelope, passphrase)),
    replaceData: content => runTask(() => replaceData(content), 'writeFailed'),
  };
}
