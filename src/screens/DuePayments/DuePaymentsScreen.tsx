import type { ReactNode } from 'react';

import { RecordSheet } from '../../components/LedgerForm/RecordSheet';
import { useDuePayments } from '../../hooks/useRecurringContributions';
import { DuePaymentsForm } from './DuePaymentsForm';

export function DuePaymentsScreen(): ReactNode {
  return (
    <RecordSheet title="Payments due" query={useDuePayments()}>
      {duePayments => <DuePaymentsForm duePayments={duePayments} />}
    </RecordSheet>
  );
}
