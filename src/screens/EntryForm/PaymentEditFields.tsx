import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { ContributionSourceFields } from '../../components/LedgerForm/ContributionSourceFields';
import { QuantityField } from '../../components/LedgerForm/QuantityField';
import {
  type EntryEditValues,
  hasEditableQuantity,
  previewAmounts,
} from '../../domain/entryForms';
import { scaleQuantity } from '../../domain/ledger/editEntries';
import type { EntrySide, EntrySidesProps } from './entrySide';

/** The fields that only a contribution, a withdrawal or a transfer has. */
export function PaymentEditFields({
  side,
  counterpartSide,
}: EntrySidesProps): ReactNode {
  const { control, setValue } = useFormContext<EntryEditValues>();
  const [amount, date, paymentSource] = useWatch({
    control,
    name: ['amount', 'date', 'paymentSource'],
  });
  const { entry, holding } =
    counterpartSide?.entry.type === 'contribution' ? counterpartSide : side;
  const { paidPence, grossPence } = previewAmounts(
    { amount, paymentSource },
    holding,
    entry.counterpartTaxTreatment,
  );

  function renderQuantityField(
    name: 'quantity' | 'counterpartQuantity',
    fieldSide: EntrySide | null,
  ): ReactNode {
    if (fieldSide === null || !hasEditableQuantity(fieldSide.entry)) {
      return null;
    }
    const isSale = fieldSide.entry.type === 'withdrawal';
    const amountPence = isSale ? paidPence : grossPence;
    return (
      <QuantityField
        name={name}
        label={isSale ? 'Quantity sold' : 'Quantity bought'}
        hint="Leave blank to keep it in step with the amount."
        defaultQuantity={
          amountPence ? scaleQuantity(fieldSide.entry, amountPence) : null
        }
      />
    );
  }

  return (
    <>
      {entry.type === 'contribution' && (
        <ContributionSourceFields
          holding={holding}
          values={{ amount, date, paymentSource }}
          counterpartTaxTreatment={entry.counterpartTaxTreatment}
          editedEntryId={entry.id}
          onSourceChange={value =>
            setValue('paymentSource', value, { shouldDirty: true })
          }
        />
      )}
      {renderQuantityField('quantity', side)}
      {renderQuantityField('counterpartQuantity', counterpartSide)}
    </>
  );
}
