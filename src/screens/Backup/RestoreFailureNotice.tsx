import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice/Notice';
import type { RestoreFailure } from './useRestoreBackup';

export const FAILURE_MESSAGES: Record<RestoreFailure, string> = {
  notBackup:
    'That isn’t a Farthing backup. Look for a file whose name ends in .farthing.',
  newerVersion:
    'This backup was made by a newer version of Farthing. Update the app, then try again.',
  truncated:
    'This file is incomplete. It may not have finished downloading or copying.',
  altered:
    'This file has been damaged or changed since it was made. Try another copy.',
  tooLarge: 'This file is over 200 MB, which is too large to be a backup.',
  wrongPassphrase: 'That isn’t the passphrase for this backup',
  invalidContent:
    'This backup holds records that Farthing can’t read. Try another one.',
  readFailed: 'That file couldn’t be opened. Please try again.',
  writeFailed:
    'The backup couldn’t be saved. Check that this phone has some free storage, then try again.',
};

export function RestoreFailureNotice({
  failure,
}: {
  failure: RestoreFailure | null;
}): ReactNode {
  return (
    failure !== null && (
      <Notice
        kind="error"
        title="Nothing was restored"
        message={FAILURE_MESSAGES[failure]}
      />
    )
  );
}
