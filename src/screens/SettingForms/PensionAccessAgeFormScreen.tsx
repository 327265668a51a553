import type { ReactNode } from 'react';

import { FormTextField } from '../../components/Field/FormTextField';
import { FormSheet } from '../../components/Form/FormSheet';
import { Notice } from '../../components/Notice/Notice';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { ageSchema } from '../../domain/inputSchemas';
import { useSettings } from '../../hooks/useSettings';
import { useSettingForm } from './useSettingForm';

const PRESETS = [55, 57, 60, 65].map(age => ({
  value: age,
  label: String(age),
}));

export function PensionAccessAgeFormScreen(): ReactNode {
  const { control, parsedValue, setText, submitForm } = useSettingForm({
    initialText: String(useSettings().pensionAccessAge),
    schema: ageSchema,
    createChanges: pensionAccessAge => ({ pensionAccessAge }),
  });

  return (
    <FormSheet
      title="Pension access age"
      submitLabel="Save"
      onSubmit={submitForm}>
      <FormTextField
        control={control}
        name="value"
        label="Age"
        hint="Until then, your retirement plan spends only savings."
        inputMode="numeric"
        selectTextOnFocus
      />
      <SegmentedControl
        accessibilityLabel="Common ages"
        segments={PRESETS}
        value={parsedValue}
        onChange={age => setText(String(age))}
      />
      <Notice message="On 6 April 2028, the minimum age for most pensions rises from 55 to 57. Your scheme may set its own." />
    </FormSheet>
  );
}
