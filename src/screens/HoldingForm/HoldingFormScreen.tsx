import type { ReactNode } from 'react';

import { RecordSheet } from '../../components/LedgerForm/RecordSheet';
import {
  createNewHoldingValues,
  toHoldingFormValues,
} from '../../domain/holdingForm';
import { useGoals, useSelectedGoal } from '../../hooks/useGoals';
import { useHoldings } from '../../hooks/useHoldings';
import type { ScreenProps } from '../../navigation/types';
import { HoldingForm } from './HoldingForm';

export function HoldingFormScreen({
  route,
}: ScreenProps<'HoldingForm'>): ReactNode {
  const {
    holdingId,
    category = 'cash',
    shouldFocusAllowance = false,
  } = route.params ?? {};
  const { data: goals } = useGoals();
  const { data: selectedGoal, isError } = useSelectedGoal();
  const holdingsQuery = useHoldings();
  const title = holdingId === undefined ? 'Add a holding' : 'Edit holding';

  const { data: holdings } = holdingsQuery;
  const holding = holdings?.find(({ id }) => id === holdingId) ?? null;
  const isDeleted = holdingId !== undefined && holding === null;
  const data =
    holdings &&
    goals &&
    selectedGoal &&
    (isDeleted ? null : { goals, selectedGoal });

  return (
    <RecordSheet
      title={title}
      query={{ data, isError: isError || holdingsQuery.isError }}>
      {loaded => (
        <HoldingForm
          title={title}
          holding={holding}
          goals={loaded.goals}
          shouldFocusAllowance={shouldFocusAllowance}
          defaultValues={
            holding
              ? toHoldingFormValues(holding, loaded.goals)
              : createNewHoldingValues(category, loaded.selectedGoal.id)
          }
        />
      )}
    </RecordSheet>
  );
}
