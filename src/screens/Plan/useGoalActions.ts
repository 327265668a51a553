import { useNavigation } from '@react-navigation/native';

import { GOAL_TYPE_BADGES } from '../../config/goalTypes';
import type { Goal } from '../../domain/goal';
import type { GoalPlan } from '../../domain/goalPlan';
import { type DialogOption, useDialogs } from '../../hooks/useDialogs';
import { useGoalPlans } from '../../hooks/useGoalPlans';
import { useIsPro } from '../../hooks/useIsPro';
import { useProGate } from '../../hooks/useProGate';
import { useApplySettings } from '../../hooks/useSettings';
import { formatMonthAndYear } from '../../utils/formatDate';

interface GoalActions {
  openNewGoalForm(): void;
  openGoalSwitcher(): Promise<void>;
}

export function useGoalActions(selectedGoal: Goal): GoalActions {
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const { data: plans = [] } = useGoalPlans();
  const applySettings = useApplySettings();
  const isPro = useIsPro();
  const runWithPro = useProGate();

  function openNewGoalForm(): void {
    runWithPro(() => navigation.navigate('GoalForm'));
  }

  function toOption({
    goal,
    progressPct,
    isReadOnly,
  }: GoalPlan): DialogOption<Goal> {
    return {
      value: goal,
      label: goal.name,
      description: `${progressPct}% there · ${formatMonthAndYear(goal.targetDate)}`,
      icon: GOAL_TYPE_BADGES[goal.type].icon,
      tag: isReadOnly ? 'Read-only' : undefined,
      isSelected: goal.id === selectedGoal.id,
    };
  }

  async function openGoalSwitcher(): Promise<void> {
    const choice = await chooseOption<Goal | 'add'>({
      title: 'Your goals',
      options: [
        ...plans.map(toOption),
        {
          value: 'add',
          label: 'Add goal',
          icon: 'plus',
          tag: isPro ? undefined : 'PRO',
        },
      ],
    });
    if (choice === 'add') {
      openNewGoalForm();
    } else if (choice !== null) {
      applySettings({ selectedGoalId: choice.id });
    }
  }

  return { openNewGoalForm, openGoalSwitcher };
}
