import { useEffect } from 'react';

import { subscribeToForeground } from '../services/appLifecycle';
import { useServices } from './useServices';

/** A mail draft or an upload can read a file long after the sheet has closed. */
const SHARED_FILE_LIFETIME_MS = 60 * 60 * 1000;

/** Deletes expired exports and backups at launch and on foreground. */
export function useSharedFileCleanup(): void {
  const { appLifecycle, files } = useServices();

  useEffect(() => {
    function deleteExpiredFiles(): void {
      files
        .deleteSharedFiles({ minAgeMs: SHARED_FILE_LIFETIME_MS })
        // The next foreground retries, and the user has nothing to act on.
        .catch(() => undefined);
    }

    deleteExpiredFiles();
    return subscribeToForeground(appLifecycle, deleteExpiredFiles);
  }, [appLifecycle, files]);
}
