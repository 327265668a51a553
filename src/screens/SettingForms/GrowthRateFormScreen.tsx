import type { ReactNode } from 'react';

import { FormSheet } from '../../components/Form/FormSheet';
import { GrowthRateField } from '../../components/GoalFields/GrowthRateField';
import { Notice } from '../../components/Notice/Notice';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { formatRate } from '../../domain/formatter';
import { growthRateSchema } from '../../domain/inputSchemas';
import { useSettings } from '../../hooks/useSettings';
import { useSettingForm } from './useSettingForm';

const PRESETS = [2, 3, 5, 7].map(ratePct => ({
  value: ratePct,
  label: formatRate(ratePct),
}));

export function GrowthRateFormScreen(): ReactNode {
  const { control, parsedValue, setText, submitForm } = useSettingForm({
    initialText: String(useSettings().growthRatePct),
    schema: growthRateSchema,
    createChanges: growthRatePct => ({ growthRatePct }),
  });

  return (
    <FormSheet title="Growth rate" submitLabel="Save" onSubmit={submitForm}>
      <GrowthRateField
        control={control}
        name="value"
        hint="What you expect your money to earn, after fees."
      />
      <SegmentedControl
        accessibilityLabel="Common growth rates"
        segments={PRESETS}
        value={parsedValue}
        onChange={ratePct => setText(String(ratePct))}
      />
      <Notice message="Your plans use this rate, unless a goal has its own. A lower rate gives a more cautious plan." />
    </FormSheet>
  );
}
