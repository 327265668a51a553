import type { ReactNode } from 'react';

import type { CalendarDate } from '../../domain/calendarDate';
import type { PaymentSource } from '../../domain/entry';
import { previewAmounts } from '../../domain/entryForms';
import {
  getTaxTreatment,
  type Holding,
  type TaxTreatment,
} from '../../domain/holding';
import { AllowanceWarning } from '../AllowanceWarning/AllowanceWarning';
import { PaymentSourceField } from './PaymentSourceField';

interface ContributionSourceFieldsProps {
  /** The holding that receives the contribution. */
  holding: Holding;
  /** `amount` is the field's text, before tax relief. */
  values: {
    amount: string;
    date: CalendarDate;
    paymentSource: PaymentSource | null;
  };
  /** That of the source holding, in a transfer. */
  counterpartTaxTreatment?: TaxTreatment | null;
  /** The saved contribution that this one replaces. */
  editedEntryId?: string;
  onSourceChange(paymentSource: PaymentSource | null): void;
}

/** The allowance warning and the payment source field of a contribution. */
export function ContributionSourceFields({
  holding,
  values,
  counterpartTaxTreatment,
  editedEntryId,
  onSourceChange,
}: ContributionSourceFieldsProps): ReactNode {
  const { paidPence, grossPence, paymentSource } = previewAmounts(
    values,
    holding,
    counterpartTaxTreatment,
  );

  return (
    <>
      <AllowanceWarning
        holding={holding}
        amountPence={grossPence}
        date={values.date}
        paymentSource={paymentSource}
        counterpartTaxTreatment={counterpartTaxTreatment}
        editedEntryId={editedEntryId}
      />
      <PaymentSourceField
        taxTreatment={getTaxTreatment(holding)}
        counterpartTaxTreatment={counterpartTaxTreatment}
        paidPence={paidPence}
        value={values.paymentSource}
        onChange={onSourceChange}
      />
    </>
  );
}
