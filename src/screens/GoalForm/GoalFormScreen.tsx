import type { ReactNode } from 'react';

import { QueryView } from '../../components/QueryView/QueryView';
import { useGoals } from '../../hooks/useGoals';
import type { ScreenProps } from '../../navigation/types';
import { GoalForm } from './GoalForm';

export function GoalFormScreen({ route }: ScreenProps<'GoalForm'>): ReactNode {
  const { goalId, shouldExtendDate = false } = route.params ?? {};
  return (
    <QueryView query={useGoals()}>
      {goals => (
        <GoalForm
          initialGoal={goals.find(({ id }) => id === goalId)}
          goals={goals}
          shouldExtendDate={shouldExtendDate}
        />
      )}
    </QueryView>
  );
}
