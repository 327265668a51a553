import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { BirthDateField } from '../../components/Field/BirthDateField';
import { GoalEstimate } from '../../components/GoalFields/GoalEstimate';
import { GrowthRateField } from '../../components/GoalFields/GrowthRateField';
import type { GoalFormHandle } from '../../components/GoalFields/useGoalForm';
import { Notice } from '../../components/Notice/Notice';
import { Pill } from '../../components/Pill/Pill';
import { formatRate } from '../../domain/formatter';
import { growthRateSchema } from '../../domain/inputSchemas';
import { useStyles } from '../../hooks/useStyles';
import { StepLayout } from './StepLayout';
import { themedStyles } from './styles';
import type { ProfileFormHandle } from './useProfileForm';

const GROWTH_RATE_PRESETS = [
  { label: 'Cautious', ratePct: 3 },
  { label: 'Balanced', ratePct: 5 },
  { label: 'Bold', ratePct: 7 },
];

interface ProfileStepProps {
  form: ProfileFormHandle;
  goalForm: GoalFormHandle;
  onContinue(): void;
}

export function ProfileStep({
  form: { control, setValue },
  goalForm,
  onContinue,
}: ProfileStepProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { data: growthRatePct } = growthRateSchema.safeParse(
    useWatch({ control, name: 'growthRatePct' }),
  );

  return (
    <StepLayout
      title="A little about you"
      message="These shape your plan. You can change them later in Settings."
      footer={<Button label="Continue" onPress={onContinue} />}>
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <BirthDateField
            value={field.value}
            hint="Optional. It’s needed to work out when you could retire."
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <GrowthRateField
        control={control}
        name="growthRatePct"
        hint="What you expect your savings and investments to earn."
      />
      <View style={styles.presets}>
        {GROWTH_RATE_PRESETS.map(({ label, ratePct }) => (
          <Pill
            key={label}
            label={`${label} ${formatRate(ratePct)}`}
            variant={ratePct === growthRatePct ? 'primary' : 'fill'}
            onPress={() =>
              setValue('growthRatePct', String(ratePct), {
                shouldValidate: true,
              })
            }
          />
        ))}
      </View>
      {growthRatePct !== undefined && (
        <View style={styles.estimate}>
          <GoalEstimate form={goalForm} defaultGrowthRatePct={growthRatePct} />
        </View>
      )}
      <View style={styles.footnote}>
        <Notice
          kind="success"
          icon="lock-outline"
          title="Private by design"
          message="No account and no bank connection. What you enter stays on this phone."
        />
      </View>
    </StepLayout>
  );
}
