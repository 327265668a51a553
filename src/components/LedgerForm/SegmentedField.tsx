import type { ReactNode } from 'react';

import { Field, type FieldProps } from '../Field/Field';
import { SegmentedControl } from '../SegmentedControl/SegmentedControl';

interface SegmentedFieldProps<Value extends string> extends FieldProps {
  options: readonly Value[];
  optionLabels: Record<Value, string>;
  value: Value | null;
  onChange(value: Value): void;
}

export function SegmentedField<Value extends string>({
  options,
  optionLabels,
  value,
  onChange,
  ...fieldProps
}: SegmentedFieldProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <SegmentedControl
        accessibilityLabel={fieldProps.label}
        segments={options.map(option => ({
          value: option,
          label: optionLabels[option],
        }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
