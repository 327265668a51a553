import type { ReactNode } from 'react';

import { Button } from '../../components/Button/Button';
import { GOAL_TYPE_BADGES } from '../../config/goalTypes';
import type { Goal } from '../../domain/goal';
import { useDialogs } from '../../hooks/useDialogs';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useToast } from '../../hooks/useToast';
import { useUndoToast } from '../../hooks/useUndoToast';
import { deleteGoal } from '../../operations/goalOperations';

interface DeleteGoalButtonProps {
  goal: Goal;
  goals: readonly Goal[];
  onDeleted(): void;
}

export function DeleteGoalButton({
  goal,
  goals,
  onDeleted,
}: DeleteGoalButtonProps): ReactNode {
  const { chooseOption } = useDialogs();
  const runOperation = useRunOperation();
  const showUndoToast = useUndoToast();
  const { showSaveErrorToast } = useToast();

  async function confirmDeletion(): Promise<void> {
    const destinationGoalId = await chooseOption({
      title: 'Delete this goal?',
      message: 'Its holdings and their history are kept. Choose where they go.',
      options: goals
        .filter(({ id }) => id !== goal.id)
        .map(({ id, name, type }) => ({
          value: id,
          label: `Move to ${name}`,
          icon: GOAL_TYPE_BADGES[type].icon,
        })),
    });
    if (destinationGoalId === null) {
      return;
    }
    const result = await runOperation(deleteGoal, {
      goalId: goal.id,
      destinationGoalId,
    });
    onDeleted();
    showUndoToast('Goal deleted', result);
  }

  return (
    <Button
      label="Delete goal"
      variant="secondary"
      icon="trash-can-outline"
      onPress={() => {
        confirmDeletion().catch(showSaveErrorToast);
      }}
    />
  );
}
