import type { ReactNode } from 'react';

import { QueryView } from '../../components/QueryView/QueryView';
import { useSelectedGoalPlan } from '../../hooks/useGoalPlans';
import { MonthlyAmountForm } from './MonthlyAmountForm';

export function MonthlyAmountFormScreen(): ReactNode {
  return (
    <QueryView query={useSelectedGoalPlan()}>
      {plan => <MonthlyAmountForm plan={plan} />}
    </QueryView>
  );
}
