import { type ReactNode, useState } from 'react';
import { type FieldPath, useWatch } from 'react-hook-form';
import { type TextInput, View } from 'react-native';

import { ListCard } from '../../components/Card/ListCard';
import { FormLayout } from '../../components/Form/FormLayout';
import { SubmitButton } from '../../components/Form/SubmitButton';
import { Notice } from '../../components/Notice/Notice';
import { ReminderRow } from '../../components/ReminderRow/ReminderRow';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import {
  bulkUpdateSchema,
  type BulkUpdateValues,
  createBulkUpdateValues,
  type HoldingUpdate,
} from '../../domain/bulkUpdate';
import type { LedgerError } from '../../domain/ledger/ledgerError';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useDeferredRows } from '../../hooks/useDeferredRows';
import { useLedgerForm } from '../../hooks/useLedgerForm';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useUndoToast } from '../../hooks/useUndoToast';
import { recordValuations } from '../../operations/recordValuations';
import { formatCount } from '../../utils/formatCount';
import { BulkUpdateHeader } from './BulkUpdateHeader';
import { BulkUpdateRow } from './BulkUpdateRow';
import { styles } from './styles';

/** The schema has checked each value, so only a contribution can be refused. */
function getErrorField({
  field,
  holdingId,
}: LedgerError): FieldPath<BulkUpdateValues> | null {
  return field === 'amount' && holdingId !== null
    ? `rows.${holdingId}.contribution`
    : null;
}

function hasInput(rows: BulkUpdateValues['rows']): boolean {
  return Object.values(rows).some(
    row => `${row.value}${row.contribution}`.trim() !== '',
  );
}

/** Holds no field's text, so a keystroke renders one row and the header. */
export function BulkUpdateForm({
  holdings,
}: {
  holdings: ValuedHolding[];
}): ReactNode {
  const runOperation = useRunOperation();
  const showUndoToast = useUndoToast();
  const { form, submitForm } = useLedgerForm({
    schema: bulkUpdateSchema,
    defaultValues: createBulkUpdateValues(holdings),
    getErrorField,
  });
  const { control } = form;
  const [valueInputs] = useState(() => new Map<string, TextInput | null>());
  const canSave = useWatch({ control, name: 'rows', compute: hasInput });
  const visibleHoldings = useDeferredRows(holdings);
  const rootError = form.formState.errors.root?.message;

  async function saveUpdates(updates: HoldingUpdate[]): Promise<void> {
    const result = await runOperation(recordValuations, updates);
    showUndoToast(`${formatCount(updates.length, 'holding')} updated`, result);
  }

  const footer = (
    <>
      {rootError !== undefined && <Notice kind="error" message={rootError} />}
      <SubmitButton
        submitLabel="Save"
        isSubmitDisabled={!canSave}
        onSubmit={() => submitForm(saveUpdates)}
      />
    </>
  );

  return (
    <Screen isFullBleed>
      <BulkUpdateHeader control={control} holdings={holdings} />
      <FormLayout footer={footer}>
        <View style={styles.list}>
          <ListCard>
            {visibleHoldings.map((holding, index) => (
              <BulkUpdateRow
                key={holding.id}
                control={control}
                valueInputs={valueInputs}
                holding={holding}
                isFirst={index === 0}
                nextHoldingId={holdings[index + 1]?.id}
              />
            ))}
          </ListCard>
        </View>
        <Text variant="caption" color="textSecondary" align="center">
          Anything you leave blank stays as it is.
        </Text>
        <ListCard>
          <ReminderRow kind="monthly" />
        </ListCard>
      </FormLayout>
    </Screen>
  );
}
