import { useCallback } from 'react';

import type { Undoable } from '../operations/operation';
import { useHaptics } from './useHaptics';
import { useRunOperation } from './useRunOperation';
import { useToast } from './useToast';

/** Confirms a write with a success haptic and a toast that offers Undo. */
export function useUndoToast(): (message: string, result: Undoable) => void {
  const runOperation = useRunOperation();
  const triggerHaptic = useHaptics();
  const { showToast, showErrorToast } = useToast();

  return useCallback(
    (message, result) => {
      function undoOperation(): void {
        runOperation(result.undo, undefined).then(
          () => showToast('Undone'),
          () => showErrorToast('That couldn’t be undone.'),
        );
      }

      triggerHaptic('success');
      showToast(message, { label: 'Undo', onPress: undoOperation });
    },
    [runOperation, triggerHaptic, showToast, showErrorToast],
  );
}
