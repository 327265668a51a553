import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { AllowanceWarning } from '../../components/AllowanceWarning/AllowanceWarning';
import { PaymentSourceField } from '../../components/LedgerForm/PaymentSourceField';
import { QuantityField } from '../../components/LedgerForm/QuantityField';
import {
  type EntryEditValues,
  hasEditableQuantity,
  previewAmounts,
} from '../../domain/entryForms';
import { getTaxTreatment } from '../../domain/holding';
import { scaleQuantity } from '../../domain/ledger/editEntries';
import type { EntrySide, EntrySidesProps } from './entrySide';

/** The fields that only a contribution, a withdrawal or a transfer has. */
export function PaymentEditFields({
  side,
  counterpartSide,
}: EntrySidesProps): ReactNode {
  const { control, setValue } = useFormContext<EntryEditValues>();
  const [amount, date, source] = useWatch({
    control,
    name: ['amount', 'date', 'paymentSource'],
  });
  const { entry, holding } =
    counterpartSide?.entry.type === 'contribution' ? counterpartSide : side;
  const { paidPence, grossPence, paymentSource } = previewAmounts(
    { amount, paymentSource: source },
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
        <>
          <AllowanceWarning
            holding={holding}
            amountPence={grossPence}
            date={date}
            paymentSource={paymentSource}
            counterpartTaxTreatment={entry.counterpartTaxTreatment}
            editedEntryId={entry.id}
          />
          <PaymentSourceField
            taxTreatment={getTaxTreatment(holding)}
            counterpartTaxTreatment={entry.counterpartTaxTreatment}
            paidPence={paidPence}
            value={source}
            onChange={value =>
              setValue('paymentSource', value, { shouldDirty: true })
            }
          />
        </>
      )}
      {renderQuantityField('quantity', side)}
      {renderQuantityField('counterpartQuantity', counterpartSide)}
    </>
  );
}
