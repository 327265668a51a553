import {
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '../db/database';
import { useDatabase } from './useDatabase';

/** The prefix of every database query's key. Each write invalidates it. */
const DATABASE_QUERY_KEY = ['database'] as const;

/**
 * Refetches the mounted queries and discards the others, so that no screen
 * opens, and no form starts, with data from before a write.
 */
export function refreshDatabaseQueries(
  queryClient: QueryClient,
): Promise<void> {
  queryClient.removeQueries({ queryKey: DATABASE_QUERY_KEY, type: 'inactive' });
  return queryClient.invalidateQueries({ queryKey: DATABASE_QUERY_KEY });
}

/**
 * `key` must include every value that `read` depends on. While a new `key`
 * loads, the result keeps the previous data and sets `isPlaceholderData`.
 */
export function useDatabaseQuery<Data, Selected = Data>(
  key: QueryKey,
  read: (database: Database) => Promise<Data>,
  options: { isEnabled?: boolean; select?: (data: Data) => Selected } = {},
): UseQueryResult<Selected> {
  const database = useDatabase();
  return useQuery({
    queryKey: [...DATABASE_QUERY_KEY, ...key],
    queryFn: () => read(database),
    enabled: options.isEnabled,
    select: options.select,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
