import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { useFormatter } from '../../hooks/useFormatter';
import { FormTextField } from '../Field/FormTextField';

interface QuantityFieldProps {
  name: 'quantity' | 'toQuantity' | 'counterpartQuantity';
  label?: string;
  hint?: string;
  /** The quantity that applies while the field is blank. */
  defaultQuantity?: string | null;
}

export function QuantityField({
  label = 'Quantity',
  defaultQuantity,
  ...fieldProps
}: QuantityFieldProps): ReactNode {
  const { control } =
    useFormContext<Record<QuantityFieldProps['name'], string>>();
  const { formatQuantity } = useFormatter();

  return (
    <FormTextField
      {...fieldProps}
      control={control}
      label={label}
      autoCorrect={false}
      inputMode="decimal"
      isSensitive
      placeholder={
        defaultQuantity ? formatQuantity(defaultQuantity) : undefined
      }
    />
  );
}
