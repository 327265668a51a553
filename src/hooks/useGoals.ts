import type { UseQueryResult } from '@tanstack/react-query';

import { listGoals } from '../db/goalRepository';
import type { Goal } from '../domain/goal';
import type { QueryState } from '../types/queryState';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useSettings } from './useSettings';

function useGoalsQuery<Data>(
  select: (goals: Goal[]) => Data,
): UseQueryResult<Data> {
  return useDatabaseQuery(['goals'], database => database.read(listGoals), {
    select,
  });
}

/** Oldest first. */
export function useGoals(): UseQueryResult<Goal[]> {
  return useGoalsQuery(goals => goals);
}

/** Onboarding is complete when a goal exists. */
export function useHasGoal(): UseQueryResult<boolean> {
  return useGoalsQuery(goals => goals.length > 0);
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
