import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button/Button';
import { FormTextField } from '../../components/Field/FormTextField';
import { HoldingSummary } from '../../components/LedgerForm/HoldingSummary';
import { LedgerFormSheet } from '../../components/LedgerForm/LedgerFormSheet';
import { PaymentSourceField } from '../../components/LedgerForm/PaymentSourceField';
import { Text } from '../../components/Text/Text';
import { previewAmounts } from '../../domain/entryForms';
import { getTaxTreatment, isLiability } from '../../domain/holding';
import type {
  RecurringContribution,
  RecurringContributionDetails,
} from '../../domain/recurringContribution';
import {
  createRecurringFormSchema,
  toRecurringValues,
} from '../../domain/recurringForms';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useLedgerAction } from '../../hooks/useLedgerAction';
import { findErrorField, useLedgerForm } from '../../hooks/useLedgerForm';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useToday } from '../../hooks/useToday';
import { useUndoToast } from '../../hooks/useUndoToast';
import {
  deleteRecurringContribution,
  saveRecurringContribution,
} from '../../operations/recurringContributionOperations';
import { getRecurringTitle } from '../../utils/formatRecurring';
import { ScheduleFields } from './ScheduleFields';

interface RecurringContributionFormProps {
  holding: ValuedHolding;
  /** Null for a new one. */
  recurring: RecurringContribution | null;
}

export function RecurringContributionForm({
  holding,
  recurring,
}: RecurringContributionFormProps): ReactNode {
  // Keeps the form as it is while the sheet closes after a deletion.
  const [previous] = useState(recurring);
  const runOperation = useRunOperation();
  const runLedgerAction = useLedgerAction();
  const showUndoToast = useUndoToast();
  const title = getRecurringTitle(holding.category);
  const { form, submitForm, closeForm } = useLedgerForm({
    schema: createRecurringFormSchema(previous, useToday()),
    defaultValues: toRecurringValues(holding, previous),
    getErrorField: error => findErrorField(error, ['amount']),
  });
  const values = form.watch();

  async function saveDetails(
    details: RecurringContributionDetails,
  ): Promise<void> {
    const result = await runOperation(saveRecurringContribution, {
      holdingId: holding.id,
      recurringContributionId: previous?.id,
      details,
    });
    showUndoToast(`${title} saved`, result);
  }

  function deleteRecord(recurringContributionId: string): Promise<void> {
    const input = { recurringContributionId };
    return runLedgerAction(deleteRecurringContribution, input, result => {
      showUndoToast(`${title} deleted`, result);
      closeForm();
    });
  }

  return (
    <LedgerFormSheet
      title={title}
      form={form}
      submitLabel="Save"
      onSubmit={() => submitForm(saveDetails)}>
      <HoldingSummary holding={holding} />
      <FormTextField
        control={form.control}
        name="amount"
        label="Amount each month"
        hint={
          isLiability(holding.category)
            ? 'Leave out the interest, as this all comes off what you owe.'
            : undefined
        }
        autoFocus={previous === null}
        isLarge
        isMoney
        onNext={() => form.setFocus('dayOfMonth')}
      />
      <PaymentSourceField
        taxTreatment={getTaxTreatment(holding)}
        paidPence={previewAmounts(values, holding).paidPence}
        value={values.paymentSource}
        onChange={source =>
          form.setValue('paymentSource', source, { shouldDirty: true })
        }
      />
      <ScheduleFields previous={previous} />
      {previous === null ? (
        <Text variant="caption" color="textSecondary">
          Each payment appears on Home when it’s due. Nothing is recorded until
          you confirm it.
        </Text>
      ) : (
        <Button
          label={`Delete ${title.toLowerCase()}`}
          icon="trash-can-outline"
          variant="text"
          onPress={() => deleteRecord(previous.id)}
        />
      )}
    </LedgerFormSheet>
  );
}
