import type { ReactNode } from 'react';

import { FormTextField } from '../../components/Field/FormTextField';
import { LedgerFormSheet } from '../../components/LedgerForm/LedgerFormSheet';
import type { Goal } from '../../domain/goal';
import {
  createHoldingFormSchema,
  hasTicker,
  type HoldingFormValues,
  listValueFields,
  parsePriceKey,
} from '../../domain/holdingForm';
import { LedgerError } from '../../domain/ledger/ledgerError';
import type { AddHoldingInput } from '../../domain/ledger/ledgerInputs';
import { getPriceKey, isSamePriceKey } from '../../domain/price';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useHaptics } from '../../hooks/useHaptics';
import { findErrorField, useLedgerForm } from '../../hooks/useLedgerForm';
import { useRunOperation } from '../../hooks/useRunOperation';
import { addHolding, updateHolding } from '../../operations/holdingOperations';
import { AllowanceFields, EditAllowanceFields } from './AllowanceFields';
import { CATEGORY_COPY } from './categoryCopy';
import { CategoryFields } from './CategoryFields';
import { GoalInclusionFields } from './GoalInclusionFields';
import { useSuggestedWrapper } from './useSuggestedWrapper';
import { useTickerCheck } from './useTickerCheck';
import { ValueFields } from './ValueFields';
import { WrapperFields } from './WrapperFields';

interface HoldingFormProps {
  title: string;
  /** Null when adding a holding. */
  holding: ValuedHolding | null;
  goals: readonly Goal[];
  defaultValues: HoldingFormValues;
  /** Opens an edited holding at "Paid in since 6 April". */
  shouldFocusAllowance: boolean;
}

export function HoldingForm({
  title,
  holding,
  goals,
  defaultValues,
  shouldFocusAllowance,
}: HoldingFormProps): ReactNode {
  const runOperation = useRunOperation();
  const triggerHaptic = useHaptics();
  const isClosed = Boolean(holding?.archivedAt);
  const { form, submitForm } = useLedgerForm({
    schema: createHoldingFormSchema(goals, holding),
    defaultValues,
    getErrorField: (error, submittedValues) =>
      findErrorField(error, [
        'name',
        ...(isClosed ? [] : listValueFields(submittedValues)),
      ]),
  });
  const values = form.watch();
  const { errors } = form.formState;
  useSuggestedWrapper(form, values, holding === null);

  // A stored ticker is not checked again, so a delisted share stays editable.
  const priceKey = parsePriceKey(values);
  const isStoredTicker = isSamePriceKey(
    priceKey,
    holding && getPriceKey(holding),
  );
  const { tickerCheck, waitForTickerCheck } = useTickerCheck(
    isStoredTicker ? null : priceKey,
  );

  async function saveHolding(fields: AddHoldingInput): Promise<void> {
    const { status, quote } = await waitForTickerCheck();
    if (status === 'unknown') {
      throw new LedgerError('unknownTicker');
    }
    const input =
      typeof fields.ticker === 'string' ? { ...fields, quote } : fields;
    if (holding) {
      await runOperation(updateHolding, { ...input, holdingId: holding.id });
    } else {
      await runOperation(addHolding, input);
    }
    triggerHaptic('success');
  }

  return (
    <LedgerFormSheet
      title={title}
      form={form}
      footerError={
        errors.goalInclusionAnswer &&
        'Say whether this counts toward your goal.'
      }
      submitLabel={holding ? 'Save' : 'Add holding'}
      onSubmit={() => submitForm(saveHolding)}>
      {!isClosed && <CategoryFields isNewHolding={holding === null} />}
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder={`e.g. ${CATEGORY_COPY[values.category].exampleName}`}
        autoCapitalize="sentences"
        onNext={
          isClosed
            ? undefined
            : () => form.setFocus(hasTicker(values) ? 'ticker' : 'amount')
        }
      />
      {!isClosed && (
        <ValueFields
          values={values}
          tickerCheck={
            isStoredTicker && holding?.price
              ? { status: 'verified', quote: holding.price }
              : tickerCheck
          }
        />
      )}
      <WrapperFields values={values} />
      {holding === null && <AllowanceFields values={values} />}
      {holding !== null && !isClosed && (
        <EditAllowanceFields
          holdingId={holding.id}
          values={values}
          autoFocus={shouldFocusAllowance}
        />
      )}
      <GoalInclusionFields values={values} goals={goals} />
    </LedgerFormSheet>
  );
}
