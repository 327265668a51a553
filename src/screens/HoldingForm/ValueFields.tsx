import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '../../components/Field/FormTextField';
import { SegmentedField } from '../../components/LedgerForm/SegmentedField';
import { hasTicker, type HoldingFormValues } from '../../domain/holdingForm';
import { CATEGORY_RULES } from '../../domain/holdingRules';
import { CATEGORY_COPY } from './categoryCopy';
import { TickerFields } from './TickerFields';
import { useSetHoldingField } from './useSetHoldingField';
import type { TickerCheck } from './useTickerCheck';

const METHODS = ['balance', 'ticker'] as const;
const METHOD_LABELS = { balance: 'Total value', ticker: 'Ticker and units' };

interface ValueFieldsProps {
  values: HoldingFormValues;
  tickerCheck: TickerCheck;
}

export function ValueFields({
  values,
  tickerCheck,
}: ValueFieldsProps): ReactNode {
  const { control } = useFormContext<HoldingFormValues>();
  const setField = useSetHoldingField();
  const { amountLabel, amountHint } = CATEGORY_COPY[values.category];

  return (
    <>
      {CATEGORY_RULES[values.category].tickerPolicy === 'optional' && (
        <SegmentedField
          label="Track it by"
          options={METHODS}
          optionLabels={METHOD_LABELS}
          value={values.valuationMethod}
          onChange={method => setField('valuationMethod', method)}
        />
      )}
      {hasTicker(values) ? (
        <TickerFields values={values} tickerCheck={tickerCheck} />
      ) : (
        <FormTextField
          control={control}
          name="amount"
          label={amountLabel}
          hint={amountHint}
          isMoney
        />
      )}
    </>
  );
}
