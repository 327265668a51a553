import type { GoalAmounts } from '../domain/goal';
import type { Settings } from '../domain/settings/settings';
import { setGoalAmounts } from '../operations/goalOperations';
import { useRunOperation } from './useRunOperation';
import { useSettings, useUpdateSettings } from './useSettings';

/**
 * Assumptions are split between the goal and the settings, which share no
 * transaction. The settings are restored when the goal cannot be written.
 */
export function useSaveRetirementAssumptions(
  goalId: string,
): (amounts: GoalAmounts, changes: Partial<Settings>) => Promise<void> {
  const previousSettings = useSettings();
  const updateSettings = useUpdateSettings();
  const runOperation = useRunOperation();

  return async (amounts, changes) => {
    await updateSettings(changes);
    if (Object.keys(amounts).length === 0) {
      return;
    }
    try {
      await runOperation(setGoalAmounts, { goalId, ...amounts });
    } catch (error) {
      await updateSettings(previousSettings);
      throw error;
    }
  };
}
