import type { ReactNode } from 'react';

import { Button } from '../../components/Button/Button';
import { FormTextField } from '../../components/Field/FormTextField';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { EntryDetailFields } from '../../components/LedgerForm/EntryDetailFields';
import { LedgerFormSheet } from '../../components/LedgerForm/LedgerFormSheet';
import { QuantityField } from '../../components/LedgerForm/QuantityField';
import { SummaryRow } from '../../components/LedgerForm/SummaryRow';
import { getEntryAppearance } from '../../config/entries';
import {
  createEntryEditSchema,
  type EntryEditValues,
  hasEditableAmount,
  hasEditableQuantity,
  toEntryEditValues,
} from '../../domain/entryForms';
import { isPayment } from '../../domain/ledger/ledger';
import type { LedgerError } from '../../domain/ledger/ledgerError';
import type { UpdateEntryInput } from '../../domain/ledger/ledgerInputs';
import { useDeleteEntry } from '../../hooks/useDeleteEntry';
import { findErrorField, useLedgerForm } from '../../hooks/useLedgerForm';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useUndoToast } from '../../hooks/useUndoToast';
import { updateEntry } from '../../operations/entryOperations';
import type { EntrySidesProps } from './entrySide';
import { PaymentEditFields } from './PaymentEditFields';

function describeSides({ side, counterpartSide }: EntrySidesProps): string {
  if (counterpartSide === null) {
    return side.holding.name;
  }
  const names = [side.holding.name, counterpartSide.holding.name];
  const [from, to] = side.entry.type === 'withdrawal' ? names : names.reverse();
  return `From ${from} to ${to}`;
}

export function EntryForm(sides: EntrySidesProps): ReactNode {
  const { side, counterpartSide } = sides;
  const { entry, holding } = side;
  const runOperation = useRunOperation();
  const showUndoToast = useUndoToast();
  const deleteEntry = useDeleteEntry();
  const { title, icon, tone } = getEntryAppearance(entry, holding.category);
  const subject = counterpartSide ? 'transfer' : 'entry';

  function getErrorField(error: LedgerError): keyof EntryEditValues | null {
    if (error.field === 'amount') {
      return hasEditableAmount(entry) ? 'amount' : null;
    }
    if (error.field === 'quantity' && error.holdingId === holding.id) {
      return hasEditableQuantity(entry) ? 'quantity' : null;
    }
    return findErrorField(error, ['date', 'note']);
  }

  const { form, submitForm, closeForm } = useLedgerForm({
    schema: createEntryEditSchema(entry),
    defaultValues: toEntryEditValues(entry, counterpartSide?.entry ?? null),
    getErrorField,
  });

  async function saveEntry(input: UpdateEntryInput): Promise<void> {
    showUndoToast('Changes saved', await runOperation(updateEntry, input));
  }

  return (
    <LedgerFormSheet
      title={`Edit ${subject}`}
      form={form}
      submitLabel="Save"
      onSubmit={() => submitForm(saveEntry)}>
      <SummaryRow
        leading={<IconBadge icon={icon} tone={tone} />}
        title={title}
        subtitle={describeSides(sides)}
      />
      {hasEditableAmount(entry) && (
        <FormTextField
          control={form.control}
          name="amount"
          label="Amount"
          isLarge
          isMoney
        />
      )}
      {isPayment(entry) ? (
        <PaymentEditFields {...sides} />
      ) : (
        hasEditableQuantity(entry) && <QuantityField name="quantity" />
      )}
      <EntryDetailFields />
      <Button
        label={`Delete ${subject}`}
        icon="trash-can-outline"
        variant="text"
        onPress={() => deleteEntry(entry, closeForm)}
      />
    </LedgerFormSheet>
  );
}
