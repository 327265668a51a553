import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { FormTextField } from '../Field/FormTextField';
import { Text } from '../Text/Text';

// The decimal keypad on iOS has no minus sign.
const SIGNED_DECIMAL_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface GrowthRateFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  hint: string;
  placeholder?: string;
}

export function GrowthRateField<Values extends FieldValues, Output>(
  props: GrowthRateFieldProps<Values, Output>,
): ReactNode {
  return (
    <FormTextField
      {...props}
      label="Growth a year"
      autoCorrect={false}
      keyboardType={SIGNED_DECIMAL_KEYBOARD}
      selectTextOnFocus
      trailing={<Text color="textSecondary">%</Text>}
    />
  );
}
