import { useCallback } from 'react';

import type { Entry } from '../domain/entry';
import { deleteEntry } from '../operations/entryOperations';
import { useLedgerAction } from './useLedgerAction';
import { useUndoToast } from './useUndoToast';

/** Deletes without a confirmation, because its toast offers Undo. */
export function useDeleteEntry(): (
  entry: Entry,
  onDeleted?: () => void,
) => Promise<void> {
  const runLedgerAction = useLedgerAction();
  const showUndoToast = useUndoToast();

  return useCallback(
    (entry, onDeleted) =>
      runLedgerAction(deleteEntry, { entryId: entry.id }, result => {
        const subject = entry.transferId === null ? 'Entry' : 'Transfer';
        showUndoToast(`${subject} deleted`, result);
        onDeleted?.();
      }),
    [runLedgerAction, showUndoToast],
  );
}
