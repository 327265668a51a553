import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { MoneyField } from './MoneyField';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  isMoney?: boolean;
}

/** A `TextField`, or a `MoneyField`, bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  isMoney = false,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const Input = isMoney ? MoneyField : TextField;

  return (
    <Input
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
