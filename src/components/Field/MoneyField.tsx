import type { ReactNode } from 'react';

import { formatMoneyInput } from '../../domain/formatter';
import { parseMoneyInput } from '../../domain/money';
import { TextField, type TextFieldProps } from './TextField';

/** Rewrites a valid amount on blur, so that "12k" is confirmed as "£12,000". */
export function MoneyField({
  onBlur,
  ...fieldProps
}: TextFieldProps): ReactNode {
  const { value, onChangeText } = fieldProps;

  function handleBlur(): void {
    const result = parseMoneyInput(value);
    const formattedValue = result.ok ? formatMoneyInput(result.pence) : value;
    if (formattedValue !== value) {
      onChangeText(formattedValue);
    }
    onBlur?.();
  }

  return (
    <TextField
      autoCorrect={false}
      inputMode="decimal"
      isSensitive
      placeholder="£"
      selectTextOnFocus
      {...fieldProps}
      onBlur={handleBlur}
    />
  );
}
