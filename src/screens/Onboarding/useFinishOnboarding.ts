import { useRef } from 'react';

import type { GoalFormHandle } from '../../components/GoalFields/useGoalForm';
import { useDeferredNavigation } from '../../hooks/useDeferredNavigation';
import { useHaptics } from '../../hooks/useHaptics';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import type { Destination } from '../../navigation/types';
import { addGoal } from '../../operations/goalOperations';
import type { ProfileFormHandle } from './useProfileForm';

/** Returns a function that stores both forms and then opens `destination`. */
export function useFinishOnboarding(
  goalForm: GoalFormHandle,
  profileForm: ProfileFormHandle,
): (destination: Destination | null) => Promise<void> {
  const runOperation = useRunOperation();
  const updateSettings = useUpdateSettings();
  const deferNavigation = useDeferredNavigation();
  const triggerHaptic = useHaptics();
  const { showSaveErrorToast } = useToast();
  // Shared by all the step's buttons, so that two taps cannot add two goals.
  const hasStartedRef = useRef(false);

  return async destination => {
    if (hasStartedRef.current) {
      return;
    }
    hasStartedRef.current = true;
    try {
      deferNavigation(destination);
      await profileForm.handleSubmit(profile => updateSettings(profile))();
      // Written last, because the existence of a goal ends onboarding.
      await goalForm.handleSubmit(input => runOperation(addGoal, input))();
      triggerHaptic('success');
    } catch {
      hasStartedRef.current = false;
      deferNavigation(null);
      showSaveErrorToast();
    }
  };
}
