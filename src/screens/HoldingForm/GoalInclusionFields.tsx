import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { SelectField } from '../../components/Field/SelectField';
import { SegmentedField } from '../../components/LedgerForm/SegmentedField';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import type { Goal } from '../../domain/goal';
import { getTaxTreatment } from '../../domain/holding';
import {
  type HoldingFormValues,
  needsGoalAnswer,
} from '../../domain/holdingForm';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsPro } from '../../hooks/useIsPro';
import { useSetHoldingField } from './useSetHoldingField';

const ANSWERS = ['yes', 'no'] as const;
const ANSWER_LABELS = { yes: 'Count it', no: 'Leave it out' };

function getInclusionHint(values: HoldingFormValues): string {
  if (getTaxTreatment(values) === 'pension') {
    return 'A pension usually can’t be spent on a deposit.';
  }
  return values.category === 'mortgage'
    ? 'Count it if you count the home, or will pay it off from your savings.'
    : 'Count it only if you’d sell it to reach your goal.';
}

interface GoalInclusionFieldsProps {
  values: HoldingFormValues;
  goals: readonly Goal[];
}

export function GoalInclusionFields({
  values,
  goals,
}: GoalInclusionFieldsProps): ReactNode {
  const { errors } = useFormState<HoldingFormValues>();
  const setField = useSetHoldingField();
  const { chooseOption } = useDialogs();
  const isPro = useIsPro();
  const goalName = goals.find(({ id }) => id === values.goalId)?.name ?? null;

  async function chooseGoal(): Promise<void> {
    const goalId = await chooseOption({
      title: 'Goal',
      options: goals.map(({ id, name }) => ({
        value: id,
        label: name,
        isSelected: id === values.goalId,
      })),
    });
    if (goalId !== null) {
      setField('goalId', goalId);
    }
  }

  return (
    <>
      {isPro && goals.length > 1 && (
        <SelectField label="Goal" valueLabel={goalName} onPress={chooseGoal} />
      )}
      {needsGoalAnswer(values, goals) ? (
        <SegmentedField
          label={`Count it toward “${goalName}”?`}
          hint={`${getInclusionHint(values)} It’s in your net worth either way.`}
          error={errors.goalInclusionAnswer?.message}
          options={ANSWERS}
          optionLabels={ANSWER_LABELS}
          value={values.goalInclusionAnswer}
          onChange={answer => setField('goalInclusionAnswer', answer)}
        />
      ) : (
        <SwitchRow
          isFlush
          title="Counts toward goal"
          subtitle={goalName ?? undefined}
          isOn={values.countsTowardGoal}
          onChange={isOn => setField('countsTowardGoal', isOn)}
        />
      )}
    </>
  );
}
