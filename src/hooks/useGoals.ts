import type { UseQueryResult } from '@tanstack/react-query';

import type { QueryState } from '../components/QueryView/QueryView';
import { listGoals } from '../db/goalRepository';
import type { Goal } from '../domain/goal';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useSettings } from './useSettings';

/** Oldest first. */
export function useGoals(): UseQueryResult<Goal[]> {
  return useDatabaseQuery(['goals'], database => database.read(listGoals));
}

/** Falls back to the oldest goal when the selected one no longer exists. */
export function useSelectedGoal(): QueryState<Goal> {
  const { data: goals, isError } = useGoals();
  const { selectedGoalId } = useSettings();
  return {
    data: goals?.find(({ id }) => id === selectedGoalId) ?? goals?.[0],
    isError,
  };
}
