import type { ReactNode } from 'react';

import { FileStep } from './FileStep';
import { PassphraseStep } from './PassphraseStep';
import { ReviewStep } from './ReviewStep';
import { useRestoreBackup } from './useRestoreBackup';

interface RestoreFlowProps {
  /** Whether the restore replaces anything, which needs a confirmation. */
  hasRecords: boolean;
  onRestored?(): Promise<unknown>;
}

/** Needs neither a navigator nor an open database. */
export function RestoreFlow({
  hasRecords,
  onRestored,
}: RestoreFlowProps): ReactNode {
  const restore = useRestoreBackup(onRestored);
  const { step } = restore;

  switch (step.name) {
    case 'file':
      return <FileStep restore={restore} />;
    case 'passphrase':
      return (
        <PassphraseStep
          restore={restore}
          fileName={step.fileName}
          envelope={step.envelope}
        />
      );
    case 'review':
      return (
        <ReviewStep
          restore={restore}
          content={step.content}
          hasRecords={hasRecords}
        />
      );
  }
}
