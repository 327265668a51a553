import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import {
  createPriceSchema,
  PRICE_UNITS,
  type PriceUnit,
} from '../../domain/priceInputSchemas';
import { useFormatter } from '../../hooks/useFormatter';
import { FormTextField } from '../Field/FormTextField';
import { FieldRow } from './FieldRow';
import { SegmentedField } from './SegmentedField';

const UNIT_LABELS: Record<PriceUnit, string> = {
  pounds: 'Pounds',
  pence: 'Pence',
};

interface PriceFieldProps {
  isOptional?: boolean;
  autoFocus?: boolean;
}

/** The `price` and `priceUnit` fields, with the price as it was understood. */
export function PriceField({
  isOptional = false,
  autoFocus,
}: PriceFieldProps): ReactNode {
  const { control } = useFormContext<{ price: string; priceUnit: PriceUnit }>();
  const { field: unitField } = useController({ control, name: 'priceUnit' });
  const { formatPrice } = useFormatter();
  const { data: priceGbp } = createPriceSchema(unitField.value).safeParse(
    useWatch({ control, name: 'price' }),
  );

  return (
    <FieldRow>
      <FormTextField
        control={control}
        name="price"
        label="Price"
        hint={priceGbp && `${formatPrice(priceGbp)} each`}
        placeholder={isOptional ? 'Optional' : undefined}
        autoCorrect={false}
        autoFocus={autoFocus}
        inputMode="decimal"
        isSensitive
      />
      <SegmentedField
        label="Quoted in"
        options={PRICE_UNITS}
        optionLabels={UNIT_LABELS}
        value={unitField.value}
        onChange={unitField.onChange}
      />
    </FieldRow>
  );
}
