import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Operation } from '../operations/operation';
import { useDatabase } from './useDatabase';
import { refreshDatabaseQueries } from './useDatabaseQuery';
import { useServices } from './useServices';

export type RunOperation = <Input, Result>(
  operation: Operation<Input, Result>,
  input: Input,
) => Promise<Result>;

/**
 * The one write path. The promise resolves after the mounted queries have
 * refetched, so the next render shows the change.
 */
export function useRunOperation(): RunOperation {
  const database = useDatabase();
  const { clock, generateId } = useServices();
  const queryClient = useQueryClient();

  return useCallback(
    async (operation, input) => {
      const result = await operation({ database, clock, generateId }, input);
      await refreshDatabaseQueries(queryClient);
      return result;
    },
    [database, clock, generateId, queryClient],
  );
}
