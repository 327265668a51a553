import type { UseQueryResult } from '@tanstack/react-query';

import { listGoals } from '../db/goalRepository';
import type { Goal } from '../domain/goal';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useSettings } from './useSettings';

export type DerivedQuery<Data> = Pick<UseQueryResult<Data>, 'data' | 'isError'>;

/** Oldest first. */
export function useGoals(): UseQueryResult<Goal[]> {
  return useDatabaseQuery(['goals'], database => database.read(listGoals));
}

/** Falls back to the oldest goal when the selected one no longer exists. */
export function useSelectedGoal(): DerivedQuery<Goal> {
  const { data: goals, isError } = useGoals();
  const { selectedGoalId } = useSettings();
  return {
    data: goals?.find(({ id }) => id === selectedGoalId) ?? goals?.[0],
    isError,
  };
}
