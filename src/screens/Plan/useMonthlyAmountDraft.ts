import { useCallback, useState } from 'react';

import { type GoalPlan, toChosenMonthlyPence } from '../../domain/goalPlan';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useToast } from '../../hooks/useToast';
import { setGoalAmounts } from '../../operations/goalOperations';

interface MonthlyAmountDraft {
  monthlyPence: number;
  previewAmount(monthlyPence: number): void;
  saveAmount(monthlyPence: number): void;
}

/**
 * Holds the amount during a drag. A draft applies only to the `plan` that it
 * was made on, so it is shown until the saved amount replaces it.
 */
export function useMonthlyAmountDraft(plan: GoalPlan): MonthlyAmountDraft {
  const runOperation = useRunOperation();
  const { showSaveErrorToast } = useToast();
  const [draft, setDraft] = useState<{ plan: GoalPlan; pence: number } | null>(
    null,
  );

  const previewAmount = useCallback(
    (pence: number) => setDraft({ plan, pence }),
    [plan],
  );

  const saveAmount = useCallback(
    (monthlyPence: number) => {
      runOperation(setGoalAmounts, {
        goalId: plan.goal.id,
        chosenMonthlyPence: toChosenMonthlyPence(plan, monthlyPence),
      }).catch(() => {
        setDraft(null);
        showSaveErrorToast();
      });
    },
    [plan, runOperation, showSaveErrorToast],
  );

  return {
    monthlyPence: draft?.plan === plan ? draft.pence : plan.monthlyPence,
    previewAmount,
    saveAmount,
  };
}
