import { useMemo } from 'react';

import type { GoalPlan } from '../domain/goalPlan';
import {
  resolveRetirementMonthlyAmounts,
  type RetirementMonthlyAmounts,
} from '../domain/monthlyAmounts';
import { findEarliestStopAge } from '../domain/retirement';
import {
  createRetirementInputs,
  getFallbackStopAge,
  listRetirementHoldings,
  type RetirementHolding,
  type RetirementSources,
} from '../domain/retirementInputs';
import type { RetirementInputs } from '../domain/retirementYear';
import type { Settings } from '../domain/settings/settings';
import type { QueryState } from '../types/queryState';
import { useSelectedGoalPlan } from './useGoalPlans';
import { useHoldings } from './useHoldings';
import { useAllRecurringContributions } from './useRecurringContributions';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

export interface RetirementOutlook {
  sources: RetirementSources;
  inputs: RetirementInputs;
  earliestStopAge: number | null;
  /** `earliestStopAge`, or a conventional age when none is funded. */
  defaultStopAge: number;
}

export interface RetirementPlan {
  goalPlan: GoalPlan;
  holdings: RetirementHolding[];
  monthlyAmounts: RetirementMonthlyAmounts;
  /** Null while the birth date or the annual spending is missing. */
  outlook: RetirementOutlook | null;
}

function calculateOutlook(
  sources: RetirementSources,
  settings: Settings,
): RetirementOutlook {
  const inputs = createRetirementInputs(sources, settings);
  const earliestStopAge = findEarliestStopAge(inputs);
  const defaultStopAge = earliestStopAge ?? getFallbackStopAge(sources);
  return { sources, inputs, earliestStopAge, defaultStopAge };
}

/** The retirement plan of the selected goal. */
export function useRetirementPlan(): QueryState<RetirementPlan> {
  const goalPlanQuery = useSelectedGoalPlan();
  const holdingsQuery = useHoldings();
  const recurringQuery = useAllRecurringContributions();
  const settings = useSettings();
  const today = useToday();
  const goalPlan = goalPlanQuery.data;
  const allHoldings = holdingsQuery.data;
  const recurringContributions = recurringQuery.data;

  const data = useMemo(() => {
    if (!goalPlan || !allHoldings || !recurringContributions) {
      return undefined;
    }
    const { id, annualSpendPence } = goalPlan.goal;
    const { birthDate, retirementHoldingOverrides: overrides } = settings;
    const holdings = listRetirementHoldings(allHoldings, id, overrides);
    const monthlyAmounts = resolveRetirementMonthlyAmounts({
      goalPlan,
      holdings,
      recurringContributions,
      monthlyPensionPence: settings.monthlyPensionPence,
    });
    if (birthDate === null || !annualSpendPence) {
      return { goalPlan, holdings, monthlyAmounts, outlook: null };
    }
    const sources = {
      holdings,
      birthDate,
      today,
      annualSpendPence,
      monthlySavingsPence: monthlyAmounts.savingsPence,
      monthlyPensionPence: monthlyAmounts.pensionPence,
      growthRatePct: goalPlan.growthRatePct,
    };
    const outlook = calculateOutlook(sources, settings);
    return { goalPlan, holdings, monthlyAmounts, outlook };
  }, [goalPlan, allHoldings, recurringContributions, settings, today]);

  return {
    data,
    isError:
      goalPlanQuery.isError || holdingsQuery.isError || recurringQuery.isError,
  };
}
