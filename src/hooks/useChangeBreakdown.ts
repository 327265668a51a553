import type { UseQueryResult } from '@tanstack/react-query';

import { readChangeBreakdown } from '../db/changeBreakdownQueries';
import type { ChangeBreakdown, Period } from '../domain/changeBreakdown';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useChangeBreakdown(
  period: Period,
): UseQueryResult<ChangeBreakdown> {
  return useDatabaseQuery(['changeBreakdown', period], database =>
    database.read(executor => readChangeBreakdown(executor, period)),
  );
}
