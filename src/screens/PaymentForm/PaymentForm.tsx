import type { ReactNode } from 'react';

import { FormTextField } from '../../components/Field/FormTextField';
import { ContributionSourceFields } from '../../components/LedgerForm/ContributionSourceFields';
import { EntryDetailFields } from '../../components/LedgerForm/EntryDetailFields';
import { LedgerFormSheet } from '../../components/LedgerForm/LedgerFormSheet';
import { PaymentQuantityField } from '../../components/LedgerForm/PaymentQuantityField';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { getEntryActionLabels } from '../../config/entries';
import { paymentFormSchema, previewAmounts } from '../../domain/entryForms';
import { getTaxTreatment, isLiability } from '../../domain/holding';
import type { PaymentInput } from '../../domain/ledger/ledgerInputs';
import { getDefaultPaymentSource } from '../../domain/ledger/payments';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { findErrorField, useLedgerForm } from '../../hooks/useLedgerForm';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useToday } from '../../hooks/useToday';
import { useUndoToast } from '../../hooks/useUndoToast';
import { recordPayment } from '../../operations/entryOperations';
import { PaymentPreview } from './PaymentPreview';

const LIFETIME_ISA_WITHDRAWAL_HINT =
  'Include the 25% charge, unless it’s for a first home or you’re 60 or over.';

const ASSET_SEGMENTS = [
  { value: 'contribution', label: 'Pay in' },
  { value: 'withdrawal', label: 'Take out' },
] as const;
const LIABILITY_SEGMENTS = [
  { value: 'contribution', label: 'Repayment' },
  { value: 'withdrawal', label: 'Borrowed more' },
] as const;
const SET_OPTIONS = { shouldDirty: true };

export function PaymentForm({
  holding,
}: {
  holding: ValuedHolding;
}): ReactNode {
  const runOperation = useRunOperation();
  const showUndoToast = useUndoToast();
  const { form, submitForm } = useLedgerForm({
    schema: paymentFormSchema,
    defaultValues: {
      type: 'contribution',
      amount: '',
      quantity: '',
      paymentSource: getDefaultPaymentSource(holding),
      isAlreadyInBalance: false,
      date: useToday(),
      note: '',
    },
    getErrorField: error =>
      findErrorField(
        error,
        holding.ticker === null
          ? ['amount', 'date', 'note']
          : ['amount', 'quantity', 'date', 'note'],
      ),
  });
  const values = form.watch();
  const isContribution = values.type === 'contribution';
  const { paidPence, grossPence } = previewAmounts(values, holding);

  async function savePayment(
    fields: Omit<PaymentInput, 'holdingId'>,
  ): Promise<void> {
    const input = { ...fields, holdingId: holding.id };
    showUndoToast('Payment saved', await runOperation(recordPayment, input));
  }

  return (
    <LedgerFormSheet
      title={getEntryActionLabels(holding.category).payment}
      form={form}
      submitLabel="Save"
      onSubmit={() => submitForm(savePayment)}>
      <PaymentPreview holding={holding} values={values} />
      <SegmentedControl
        accessibilityLabel="Type of payment"
        segments={
          isLiability(holding.category) ? LIABILITY_SEGMENTS : ASSET_SEGMENTS
        }
        value={values.type}
        onChange={type => {
          form.setValue('type', type);
          form.clearErrors();
        }}
      />
      <FormTextField
        control={form.control}
        name="amount"
        label="Amount"
        hint={
          !isContribution && getTaxTreatment(holding) === 'lifetime_isa'
            ? LIFETIME_ISA_WITHDRAWAL_HINT
            : undefined
        }
        autoFocus
        isLarge
        isMoney
      />
      {isContribution && (
        <ContributionSourceFields
          holding={holding}
          values={values}
          onSourceChange={source =>
            form.setValue('paymentSource', source, SET_OPTIONS)
          }
        />
      )}
      <PaymentQuantityField
        name="quantity"
        holding={holding}
        isSale={!isContribution}
        amountPence={isContribution ? grossPence : paidPence}
        date={values.date}
      />
      {holding.ticker === null && (
        <SwitchRow
          isFlush
          title="Already in the balance"
          subtitle="Records it without changing the total."
          isOn={values.isAlreadyInBalance}
          onChange={isOn =>
            form.setValue('isAlreadyInBalance', isOn, SET_OPTIONS)
          }
        />
      )}
      <EntryDetailFields />
    </LedgerFormSheet>
  );
}
