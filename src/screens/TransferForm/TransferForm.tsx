import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '../../components/Field/FormTextField';
import { ContributionSourceFields } from '../../components/LedgerForm/ContributionSourceFields';
import { EntryDetailFields } from '../../components/LedgerForm/EntryDetailFields';
import { LedgerFormSheet } from '../../components/LedgerForm/LedgerFormSheet';
import { PaymentQuantityField } from '../../components/LedgerForm/PaymentQuantityField';
import {
  previewAmounts,
  transferFormSchema,
  type TransferValues,
} from '../../domain/entryForms';
import { getTaxTreatment, isLiability } from '../../domain/holding';
import type { TransferInput } from '../../domain/ledger/ledgerInputs';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { findErrorField, useLedgerForm } from '../../hooks/useLedgerForm';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useToday } from '../../hooks/useToday';
import { useUndoToast } from '../../hooks/useUndoToast';
import { recordTransfer } from '../../operations/entryOperations';
import { HoldingSelectField } from './HoldingSelectField';

interface TransferFormProps {
  /** Starts as the source, or as the target if it is a liability. */
  initialHolding: ValuedHolding;
  holdings: readonly ValuedHolding[];
}

interface TransferSideFieldsProps {
  source: ValuedHolding;
  target: ValuedHolding;
  values: TransferValues;
}

/** The fields that depend on which two holdings are chosen. */
function TransferSideFields({
  source,
  target,
  values,
}: TransferSideFieldsProps): ReactNode {
  const { setValue } = useFormContext<TransferValues>();
  const sourceTreatment = getTaxTreatment(source);
  const { paidPence, grossPence } = previewAmounts(
    values,
    target,
    sourceTreatment,
  );

  return (
    <>
      <ContributionSourceFields
        holding={target}
        values={values}
        counterpartTaxTreatment={sourceTreatment}
        onSourceChange={value => setValue('paymentSource', value)}
      />
      <PaymentQuantityField
        name="quantity"
        holding={source}
        isSale
        amountPence={paidPence}
        date={values.date}
      />
      <PaymentQuantityField
        name="toQuantity"
        holding={target}
        isSale={false}
        amountPence={grossPence}
        date={values.date}
      />
    </>
  );
}

export function TransferForm({
  initialHolding,
  holdings,
}: TransferFormProps): ReactNode {
  const runOperation = useRunOperation();
  const showUndoToast = useUndoToast();
  const isRepayment = isLiability(initialHolding.category);
  const { form, submitForm } = useLedgerForm({
    schema: transferFormSchema,
    defaultValues: {
      fromHoldingId: isRepayment ? '' : initialHolding.id,
      toHoldingId: isRepayment ? initialHolding.id : '',
      amount: '',
      quantity: '',
      toQuantity: '',
      paymentSource: 'bank',
      date: useToday(),
      note: '',
    },
    getErrorField: (error, { toHoldingId }) =>
      error.field === 'quantity' && error.holdingId === toHoldingId
        ? 'toQuantity'
        : findErrorField(error, [
            'amount',
            'quantity',
            'date',
            'note',
            'toHoldingId',
          ]),
  });
  const values = form.watch();
  const source = holdings.find(({ id }) => id === values.fromHoldingId);
  const target = holdings.find(({ id }) => id === values.toHoldingId);

  async function saveTransfer(input: TransferInput): Promise<void> {
    showUndoToast('Transfer saved', await runOperation(recordTransfer, input));
  }

  return (
    <LedgerFormSheet
      title="Transfer"
      form={form}
      submitLabel="Save"
      onSubmit={() => submitForm(saveTransfer)}>
      <HoldingSelectField name="fromHoldingId" holdings={holdings} />
      <HoldingSelectField name="toHoldingId" holdings={holdings} />
      <FormTextField
        control={form.control}
        name="amount"
        label="Amount"
        isLarge
        isMoney
      />
      {source && target && (
        <TransferSideFields source={source} target={target} values={values} />
      )}
      <EntryDetailFields />
    </LedgerFormSheet>
  );
}
