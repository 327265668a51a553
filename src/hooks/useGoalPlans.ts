import { useMemo } from 'react';

import { buildGoalPlans, type GoalPlan } from '../domain/goalPlan';
import type { QueryState } from '../types/queryState';
import { useGoals, useSelectedGoal } from './useGoals';
import { useHoldings } from './useHoldings';
import { useIsPro } from './useIsPro';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

/** One plan for each goal, oldest first. */
export function useGoalPlans(): QueryState<GoalPlan[]> {
  const { data: goals, isError: hasGoalsError } = useGoals();
  const { data: holdings, isError: hasHoldingsError } = useHoldings();
  const { growthRatePct: defaultGrowthRatePct } = useSettings();
  const today = useToday();
  const isPro = useIsPro();

  const data = useMemo(
    () =>
      goals &&
      holdings &&
      buildGoalPlans(goals, { holdings, today, defaultGrowthRatePct, isPro }),
    [goals, holdings, today, defaultGrowthRatePct, isPro],
  );
  return { data, isError: hasGoalsError || hasHoldingsError };
}

export function useSelectedGoalPlan(): QueryState<GoalPlan> {
  const { data: plans, isError } = useGoalPlans();
  const { data: selectedGoal } = useSelectedGoal();
  return {
    data: plans?.find(({ goal }) => goal.id === selectedGoal?.id),
    isError,
  };
}
