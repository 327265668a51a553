import type { ReactNode } from 'react';

import { QueryView } from '../../components/QueryView/QueryView';
import { Sheet } from '../../components/Sheet/Sheet';
import { useRetirementPlan } from '../../hooks/useRetirementPlan';
import { AssumptionsForm } from './AssumptionsForm';

export function RetirementAssumptionsScreen(): ReactNode {
  const query = useRetirementPlan();
  return (
    <Sheet title="Assumptions">
      <QueryView query={query}>
        {plan => <AssumptionsForm {...plan} />}
      </QueryView>
    </Sheet>
  );
}
