import type { ReactNode } from 'react';

import { RecordSheet } from '../../components/LedgerForm/RecordSheet';
import { useHolding } from '../../hooks/useHoldings';
import { useRecurringContributions } from '../../hooks/useRecurringContributions';
import type { ScreenProps } from '../../navigation/types';
import { RecurringContributionForm } from './RecurringContributionForm';

export function RecurringContributionFormScreen({
  route,
}: ScreenProps<'RecurringContributionForm'>): ReactNode {
  const { holdingId, recurringContributionId } = route.params;
  const holdingQuery = useHolding(holdingId);
  const { data: records, isError } = useRecurringContributions(holdingId);
  const recurring =
    records?.find(({ id }) => id === recurringContributionId) ?? null;

  return (
    <RecordSheet
      title="Monthly payment"
      query={{
        data: records && holdingQuery.data,
        isError: isError || holdingQuery.isError,
      }}>
      {holding => (
        <RecurringContributionForm holding={holding} recurring={recurring} />
      )}
    </RecordSheet>
  );
}
