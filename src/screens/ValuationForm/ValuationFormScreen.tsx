import type { ReactNode } from 'react';

import { FormTextField } from '../../components/Field/FormTextField';
import { EntryDetailFields } from '../../components/LedgerForm/EntryDetailFields';
import { HoldingSummary } from '../../components/LedgerForm/HoldingSummary';
import { LedgerFormSheet } from '../../components/LedgerForm/LedgerFormSheet';
import { RecordSheet } from '../../components/LedgerForm/RecordSheet';
import { getEntryActionLabels } from '../../config/entries';
import { createValuationFormSchema } from '../../domain/entryForms';
import { isLiability } from '../../domain/holding';
import type { ValuationInput } from '../../domain/ledger/ledgerInputs';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useHolding } from '../../hooks/useHoldings';
import { findErrorField, useLedgerForm } from '../../hooks/useLedgerForm';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useToday } from '../../hooks/useToday';
import { useUndoToast } from '../../hooks/useUndoToast';
import type { ScreenProps } from '../../navigation/types';
import { recordValuation } from '../../operations/entryOperations';

function ValuationForm({ holding }: { holding: ValuedHolding }): ReactNode {
  const runOperation = useRunOperation();
  const showUndoToast = useUndoToast();
  const isDebt = isLiability(holding.category);
  const { form, submitForm } = useLedgerForm({
    schema: createValuationFormSchema(holding.category),
    defaultValues: { amount: '', date: useToday(), note: '' },
    getErrorField: error => findErrorField(error, ['amount', 'date', 'note']),
  });

  async function saveValuation(
    fields: Omit<ValuationInput, 'holdingId'>,
  ): Promise<void> {
    const input = { ...fields, holdingId: holding.id };
    const result = await runOperation(recordValuation, input);
    showUndoToast(isDebt ? 'Balance updated' : 'Value updated', result);
  }

  return (
    <LedgerFormSheet
      title={getEntryActionLabels(holding.category).valuation}
      form={form}
      submitLabel="Save"
      onSubmit={() => submitForm(saveValuation)}>
      <HoldingSummary holding={holding} />
      <FormTextField
        control={form.control}
        name="amount"
        label={isDebt ? 'Amount owed' : 'Value'}
        hint="The whole amount, not the change."
        autoFocus
        isLarge
        isMoney
      />
      <EntryDetailFields />
    </LedgerFormSheet>
  );
}

export function ValuationFormScreen({
  route,
}: ScreenProps<'ValuationForm'>): ReactNode {
  return (
    <RecordSheet
      title="Update value"
      query={useHolding(route.params.holdingId)}>
      {holding => <ValuationForm holding={holding} />}
    </RecordSheet>
  );
}
