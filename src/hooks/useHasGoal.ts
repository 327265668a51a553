import type { UseQueryResult } from '@tanstack/react-query';

import { listGoals } from '../db/goalRepository';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Onboarding is complete when a goal exists. */
export function useHasGoal(): UseQueryResult<boolean> {
  return useDatabaseQuery(
    ['hasGoal'],
    async database => (await database.read(listGoals)).length > 0,
  );
}
