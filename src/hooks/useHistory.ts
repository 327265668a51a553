import type { UseQueryResult } from '@tanstack/react-query';

import { listHoldingHistory, listNetWorthHistory } from '../db/historyQueries';
import type { HistoryPoint, HistoryRange } from '../domain/history';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

/** Oldest first. The first point can be dated before the start of `range`. */
export function useNetWorthHistory(
  range: HistoryRange,
): UseQueryResult<HistoryPoint[]> {
  const today = useToday();
  return useDatabaseQuery(['netWorthHistory', range, today], database =>
    database.read(executor => listNetWorthHistory(executor, range, today)),
  );
}

/** As `useNetWorthHistory`, for one holding. A debt's values are positive. */
export function useHoldingHistory(
  holdingId: string,
  range: HistoryRange,
): UseQueryResult<HistoryPoint[]> {
  const today = useToday();
  return useDatabaseQuery(
    ['holdingHistory', holdingId, range, today],
    database =>
      database.read(executor =>
        listHoldingHistory(executor, holdingId, range, today),
      ),
  );
}
