import type { ReactNode } from 'react';

import { QueryView } from '../../components/QueryView/QueryView';
import { Sheet } from '../../components/Sheet/Sheet';
import { useAllowanceFlows } from '../../hooks/useAllowances';
import { CarryForwardForm } from './CarryForwardForm';

export function CarryForwardScreen(): ReactNode {
  const query = useAllowanceFlows();
  return (
    <Sheet title="Carry forward">
      <QueryView query={query}>
        {flows => <CarryForwardForm flows={flows} />}
      </QueryView>
    </Sheet>
  );
}
