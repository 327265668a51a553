import type { ReactNode } from 'react';

import { DateField } from '../../components/Field/DateField';
import { FormTextField } from '../../components/Field/FormTextField';
import { ContributionSourceFields } from '../../components/LedgerForm/ContributionSourceFields';
import { HoldingSummary } from '../../components/LedgerForm/HoldingSummary';
import { LedgerFormSheet } from '../../components/LedgerForm/LedgerFormSheet';
import { PaymentQuantityField } from '../../components/LedgerForm/PaymentQuantityField';
import { RecordSheet } from '../../components/LedgerForm/RecordSheet';
import type { ConfirmedPayment, DuePayment } from '../../domain/duePayments';
import { previewAmounts } from '../../domain/entryForms';
import { formatMoneyInput } from '../../domain/formatter';
import { duePaymentFormSchema } from '../../domain/recurringForms';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useHolding } from '../../hooks/useHoldings';
import { findErrorField, useLedgerForm } from '../../hooks/useLedgerForm';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useToday } from '../../hooks/useToday';
import { useUndoToast } from '../../hooks/useUndoToast';
import type { ScreenProps } from '../../navigation/types';
import { resolveDuePayments } from '../../operations/recurringContributionOperations';

const TITLE = 'Change payment';

interface DuePaymentFormProps {
  holding: ValuedHolding;
  duePayment: DuePayment;
}

function DuePaymentForm({
  holding,
  duePayment,
}: DuePaymentFormProps): ReactNode {
  const { recurringContributionId, dueDate } = duePayment;
  const today = useToday();
  const runOperation = useRunOperation();
  const showUndoToast = useUndoToast();
  const { form, submitForm } = useLedgerForm({
    schema: duePaymentFormSchema,
    defaultValues: {
      amount: formatMoneyInput(duePayment.amountPence),
      paymentSource: duePayment.paymentSource,
      quantity: '',
      date: dueDate,
    },
    getErrorField: error =>
      findErrorField(error, ['amount', 'quantity', 'date']),
  });
  const values = form.watch();
  const { grossPence } = previewAmounts(values, holding);
  const isInBalance =
    holding.ticker === null && values.date <= holding.lastValuedOn;
  const setOptions = { shouldDirty: true, shouldValidate: true };

  async function confirmPayment(payment: ConfirmedPayment): Promise<void> {
    const result = await runOperation(resolveDuePayments, [
      { recurringContributionId, dueDate, payment },
    ]);
    showUndoToast('Payment confirmed', result);
  }

  return (
    <LedgerFormSheet
      title={TITLE}
      form={form}
      submitLabel="Confirm payment"
      onSubmit={() => submitForm(confirmPayment)}>
      <HoldingSummary holding={holding} />
      <FormTextField
        control={form.control}
        name="amount"
        label="Amount"
        hint="For this month only."
        autoFocus
        isLarge
        isMoney
      />
      <ContributionSourceFields
        holding={holding}
        values={values}
        onSourceChange={source =>
          form.setValue('paymentSource', source, setOptions)
        }
      />
      <PaymentQuantityField
        name="quantity"
        holding={holding}
        isSale={false}
        amountPence={grossPence}
        date={values.date}
      />
      <DateField
        label="Date"
        hint={
          isInBalance
            ? 'Your latest value already includes this, so it stays the same.'
            : undefined
        }
        value={values.date}
        maximumDate={today}
        error={form.formState.errors.date?.message}
        onChange={date => form.setValue('date', date, setOptions)}
      />
    </LedgerFormSheet>
  );
}

export function DuePaymentFormScreen({
  route,
}: ScreenProps<'DuePaymentForm'>): ReactNode {
  const { duePayment } = route.params;
  return (
    <RecordSheet title={TITLE} query={useHolding(duePayment.holding.id)}>
      {holding => <DuePaymentForm holding={holding} duePayment={duePayment} />}
    </RecordSheet>
  );
}
