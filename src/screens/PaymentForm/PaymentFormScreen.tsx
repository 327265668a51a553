import type { ReactNode } from 'react';

import { RecordSheet } from '../../components/LedgerForm/RecordSheet';
import { useHolding } from '../../hooks/useHoldings';
import type { ScreenProps } from '../../navigation/types';
import { PaymentForm } from './PaymentForm';

export function PaymentFormScreen({
  route,
}: ScreenProps<'PaymentForm'>): ReactNode {
  return (
    <RecordSheet
      title="Pay in or out"
      query={useHolding(route.params.holdingId)}>
      {holding => <PaymentForm holding={holding} />}
    </RecordSheet>
  );
}
