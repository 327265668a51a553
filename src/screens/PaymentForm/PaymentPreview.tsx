import type { ReactNode } from 'react';

import { HoldingSummary } from '../../components/LedgerForm/HoldingSummary';
import { paymentFormSchema, type PaymentValues } from '../../domain/entryForms';
import { previewPaymentValuePence } from '../../domain/ledger/previewPayment';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useEntries } from '../../hooks/useEntries';

interface PaymentPreviewProps {
  holding: ValuedHolding;
  values: PaymentValues;
}

export function PaymentPreview({
  holding,
  values,
}: PaymentPreviewProps): ReactNode {
  const { data: entries } = useEntries(holding.id);
  const { data: payment } = paymentFormSchema.safeParse(values);

  return (
    <HoldingSummary
      holding={holding}
      previewPence={
        entries &&
        payment &&
        previewPaymentValuePence(holding, entries, payment)
      }
    />
  );
}
