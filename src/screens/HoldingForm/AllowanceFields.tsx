import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { AllowanceWarning } from '../../components/AllowanceWarning/AllowanceWarning';
import { FormTextField } from '../../components/Field/FormTextField';
import { PaymentSourceField } from '../../components/LedgerForm/PaymentSourceField';
import { previewAmounts } from '../../domain/entryForms';
import { getTaxTreatment } from '../../domain/holding';
import type { HoldingFormValues } from '../../domain/holdingForm';
import { getDefaultPaymentSource } from '../../domain/ledger/payments';
import { getTaxYear } from '../../domain/taxYear';
import { useEntries } from '../../hooks/useEntries';
import { useToday } from '../../hooks/useToday';
import { useSetHoldingField } from './useSetHoldingField';

interface AllowanceFieldsProps {
  values: HoldingFormValues;
  autoFocus?: boolean;
}

/** "Paid in since 6 April", for an ISA or pension. */
export function AllowanceFields({
  values,
  autoFocus,
}: AllowanceFieldsProps): ReactNode {
  const { control } = useFormContext<HoldingFormValues>();
  const setField = useSetHoldingField();
  const today = useToday();
  const taxTreatment = getTaxTreatment(values);
  if (taxTreatment === 'taxable') {
    return null;
  }
  const { paidPence, grossPence, paymentSource } = previewAmounts(
    {
      amount: values.taxYearContribution,
      paymentSource: values.paymentSource ?? getDefaultPaymentSource(values),
    },
    values,
  );

  return (
    <>
      <FormTextField
        control={control}
        name="taxYearContribution"
        label="Paid in since 6 April"
        placeholder="Optional"
        hint="Uses your allowance. It isn’t added to the value."
        autoFocus={autoFocus}
        isMoney
      />
      {taxTreatment === 'pension' && Boolean(paidPence) && (
        <PaymentSourceField
          taxTreatment={taxTreatment}
          paidPence={paidPence}
          value={paymentSource}
          onChange={source => setField('paymentSource', source)}
        />
      )}
      <AllowanceWarning
        holding={{ ...values, id: 'new-holding' }}
        amountPence={grossPence}
        date={today}
        paymentSource={paymentSource}
      />
    </>
  );
}

/** Renders nothing once the holding has a contribution in this tax year. */
export function EditAllowanceFields({
  holdingId,
  ...fieldProps
}: AllowanceFieldsProps & { holdingId: string }): ReactNode {
  const { data: entries } = useEntries(holdingId);
  const taxYear = getTaxYear(useToday());
  const hasNoContribution = entries?.every(
    entry => entry.type !== 'contribution' || entry.taxYear !== taxYear,
  );
  return hasNoContribution && <AllowanceFields {...fieldProps} />;
}
