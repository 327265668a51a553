import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoalForm } from '../../components/GoalFields/useGoalForm';
import { createGoalFormValues } from '../../domain/goalFormSchema';
import { growthRateSchema } from '../../domain/inputSchemas';
import { useHaptics } from '../../hooks/useHaptics';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useSettings } from '../../hooks/useSettings';
import { useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { GoalStep } from './GoalStep';
import { HoldingStep } from './HoldingStep';
import { ProfileStep } from './ProfileStep';
import { StepHeader } from './StepHeader';
import { themedStyles } from './styles';
import { useFinishOnboarding } from './useFinishOnboarding';
import { useProfileForm } from './useProfileForm';

/** Holds both forms, so that their input outlives the step that shows them. */
export function OnboardingScreen(): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const triggerHaptic = useHaptics();
  const settings = useSettings();
  const goalForm = useGoalForm(createGoalFormValues(useToday()));
  const profileForm = useProfileForm();
  const finishOnboarding = useFinishOnboarding(goalForm, profileForm);
  const [stepIndex, setStepIndex] = useState(0);

  function showStep(index: number): void {
    Keyboard.dismiss();
    setStepIndex(index);
  }
  const showNextStep = (): void => showStep(stepIndex + 1);
  const showPreviousStep = (): void => showStep(stepIndex - 1);
  const signalError = (): void => triggerHaptic('error');
  useHardwareBack(useIsFocused() && stepIndex > 0 ? showPreviousStep : null);

  const { data: growthRatePct = settings.growthRatePct } =
    growthRateSchema.safeParse(profileForm.getValues('growthRatePct'));

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StepHeader stepIndex={stepIndex} onBack={showPreviousStep} />
      {stepIndex === 0 && (
        <GoalStep
          form={goalForm}
          defaultGrowthRatePct={growthRatePct}
          onContinue={goalForm.handleSubmit(showNextStep, signalError)}
        />
      )}
      {stepIndex === 1 && (
        <ProfileStep
          form={profileForm}
          goalForm={goalForm}
          onContinue={profileForm.handleSubmit(showNextStep, signalError)}
        />
      )}
      {stepIndex === 2 && <HoldingStep onFinish={finishOnboarding} />}
    </View>
  );
}
