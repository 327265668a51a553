import { useCallback } from 'react';

import { LedgerError } from '../domain/ledger/ledgerError';
import type { Operation } from '../operations/operation';
import { useRunOperation } from './useRunOperation';
import { useToast } from './useToast';

type RunLedgerAction = <Input, Result>(
  operation: Operation<Input, Result>,
  input: Input,
  onSuccess: (result: Result) => void,
) => Promise<void>;

/** Runs an operation that has no form, and reports a failure in a toast. */
export function useLedgerAction(): RunLedgerAction {
  const runOperation = useRunOperation();
  const { showErrorToast, showSaveErrorToast } = useToast();

  return useCallback(
    (operation, input, onSuccess) =>
      runOperation(operation, input).then(onSuccess, (error: unknown) =>
        error instanceof LedgerError
          ? showErrorToast(`${error.message}.`)
          : showSaveErrorToast(),
      ),
    [runOperation, showErrorToast, showSaveErrorToast],
  );
}
