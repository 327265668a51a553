import { useEffect } from 'react';

import { writeDailySnapshot } from '../operations/writeDailySnapshot';
import { useRunOperation } from './useRunOperation';
import { useToast } from './useToast';
import { useToday } from './useToday';

/** Writes a snapshot at launch and whenever the date changes. */
export function useDailySnapshot(): void {
  const today = useToday();
  const runOperation = useRunOperation();
  const { showErrorToast } = useToast();

  useEffect(() => {
    runOperation(writeDailySnapshot, undefined).catch(() =>
      showErrorToast('Today’s net worth couldn’t be added to your history.'),
    );
  }, [today, runOperation, showErrorToast]);
}
