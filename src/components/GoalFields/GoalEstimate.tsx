import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { goalFormSchema } from '../../domain/goalFormSchema';
import { buildGoalPlan, isGoalDue } from '../../domain/goalPlan';
import { reassignHoldings } from '../../domain/goalRules';
import { useFormatter } from '../../hooks/useFormatter';
import { useGoals } from '../../hooks/useGoals';
import { useHoldings } from '../../hooks/useHoldings';
import { useToday } from '../../hooks/useToday';
import { formatNeededPounds } from '../../utils/formatGoal';
import { Text } from '../Text/Text';
import type { GoalFormHandle } from './useGoalForm';

const UNSAVED_GOAL_ID = 'unsaved';

export interface GoalEstimateProps {
  form: GoalFormHandle;
  /** Omitted for a new goal. */
  goalId?: string;
  defaultGrowthRatePct: number;
}

/** The required monthly amount that Plan will show once the form is saved. */
export function GoalEstimate({
  form,
  goalId = UNSAVED_GOAL_ID,
  defaultGrowthRatePct,
}: GoalEstimateProps): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const { data: goals = [] } = useGoals();
  const { data: holdings = [] } = useHoldings();
  const { data } = goalFormSchema.safeParse(
    useWatch({ control: form.control }),
  );

  function describePlan(): ReactNode {
    if (data === undefined) {
      return 'Add a target to see what it takes';
    }
    const goal = {
      ...data.details,
      id: goalId,
      chosenMonthlyPence: null,
      createdAt: today,
    };
    const plan = buildGoalPlan(goal, {
      holdings: reassignHoldings(holdings, goals, goal, data.holdingIds),
      today,
      defaultGrowthRatePct,
    });
    if (isGoalDue(plan)) {
      return 'Turn the dial to choose a new date';
    }
    if (plan.status === 'alreadyOnTrack') {
      return 'You’re already on track for that';
    }
    return (
      <>
        That’s about{' '}
        <Text weight="bold">
          {formatNeededPounds(plan.requiredMonthlyPence, formatter)} a month
        </Text>
      </>
    );
  }

  return (
    <Text color="textSecondary" align="center">
      {describePlan()}
    </Text>
  );
}
