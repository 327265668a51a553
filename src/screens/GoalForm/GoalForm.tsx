import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '../../components/Field/FormTextField';
import { FormSheet } from '../../components/Form/FormSheet';
import { GoalFields } from '../../components/GoalFields/GoalFields';
import { GrowthRateField } from '../../components/GoalFields/GrowthRateField';
import { useGoalForm } from '../../components/GoalFields/useGoalForm';
import { addMonths } from '../../domain/calendarDate';
import { formatRate } from '../../domain/formatter';
import { type Goal, GOAL_TYPE_LABELS } from '../../domain/goal';
import {
  createGoalFormValues,
  type GoalFormOutput,
  toGoalFormValues,
} from '../../domain/goalFormSchema';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHaptics } from '../../hooks/useHaptics';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useApplySettings, useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { addGoal, updateGoal } from '../../operations/goalOperations';
import { DeleteGoalButton } from './DeleteGoalButton';
import { HoldingPicker } from './HoldingPicker';

const EXTENSION_MONTH_COUNT = 12;

interface GoalFormProps {
  /** Undefined for a new goal. */
  initialGoal: Goal | undefined;
  goals: readonly Goal[];
  /** Starts the dial a year from today instead of at the goal's date. */
  shouldExtendDate: boolean;
}

export function GoalForm({
  initialGoal,
  goals,
  shouldExtendDate,
}: GoalFormProps): ReactNode {
  // Kept in state, so that the form is unchanged while it closes after a delete.
  const [goal] = useState(initialGoal);
  const today = useToday();
  const { growthRatePct } = useSettings();
  const applySettings = useApplySettings();
  const runOperation = useRunOperation();
  const triggerHaptic = useHaptics();
  const form = useGoalForm({
    ...(goal ? toGoalFormValues(goal) : createGoalFormValues(today)),
    ...(shouldExtendDate && {
      targetDate: addMonths(today, EXTENSION_MONTH_COUNT),
    }),
  });
  const { control } = form;
  const closeForm = useDiscardGuard(form.formState.isDirty);
  const type = useWatch({ control, name: 'type' });

  async function saveGoal(input: GoalFormOutput): Promise<void> {
    if (goal) {
      await runOperation(updateGoal, { ...input, goalId: goal.id });
    } else {
      const { id } = await runOperation(addGoal, input);
      applySettings({ selectedGoalId: id });
    }
    triggerHaptic('success');
    closeForm();
  }

  return (
    <FormSheet
      title={goal ? 'Edit goal' : 'New goal'}
      submitLabel="Save goal"
      onSubmit={form.handleSubmit(saveGoal, () => triggerHaptic('error'))}>
      <GoalFields
        form={form}
        goalId={goal?.id}
        defaultGrowthRatePct={growthRatePct}
      />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={GOAL_TYPE_LABELS[type].defaultName}
        onNext={() => form.setFocus('growthRate')}
      />
      <GrowthRateField
        control={control}
        name="growthRate"
        placeholder={String(growthRatePct)}
        hint={`Leave it blank to use your usual ${formatRate(growthRatePct)}. Cash tends to grow more slowly than shares.`}
      />
      <HoldingPicker form={form} goalId={goal?.id} goals={goals} />
      {goal && goals.length > 1 && (
        <DeleteGoalButton goal={goal} goals={goals} onDeleted={closeForm} />
      )}
    </FormSheet>
  );
}
