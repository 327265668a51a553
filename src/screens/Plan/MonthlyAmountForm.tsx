import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '../../components/Field/FormTextField';
import { FormSheet } from '../../components/Form/FormSheet';
import { formatMoneyInput } from '../../domain/formatter';
import { type GoalPlan, toChosenMonthlyPence } from '../../domain/goalPlan';
import { createOptionalSchema, moneySchema } from '../../domain/inputSchemas';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { useHaptics } from '../../hooks/useHaptics';
import { useRunOperation } from '../../hooks/useRunOperation';
import { setGoalAmounts } from '../../operations/goalOperations';
import { formatNeededPounds } from '../../utils/formatGoal';
import { ProjectionChart } from './ProjectionChart';
import { ProjectionOutcome } from './ProjectionOutcome';

export function MonthlyAmountForm({ plan }: { plan: GoalPlan }): ReactNode {
  const { goal, requiredMonthlyPence } = plan;
  const formatter = useFormatter();
  const runOperation = useRunOperation();
  const triggerHaptic = useHaptics();
  const amountSchema = createOptionalSchema(moneySchema).transform(
    pence => pence ?? requiredMonthlyPence,
  );
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      amount:
        goal.chosenMonthlyPence === null
          ? ''
          : formatMoneyInput(goal.chosenMonthlyPence),
    },
    resolver: zodResolver(z.object({ amount: amountSchema })),
  });
  const closeForm = useDiscardGuard(formState.isDirty);
  const { data: monthlyPence } = amountSchema.safeParse(
    useWatch({ control, name: 'amount' }),
  );

  const saveAmount = handleSubmit(
    async ({ amount }) => {
      await runOperation(setGoalAmounts, {
        goalId: goal.id,
        chosenMonthlyPence: toChosenMonthlyPence(plan, amount),
      });
      triggerHaptic('success');
      closeForm();
    },
    () => triggerHaptic('error'),
  );

  return (
    <FormSheet title="If you save" submitLabel="Save" onSubmit={saveAmount}>
      <FormTextField
        control={control}
        name="amount"
        label="Each month"
        hint="Leave it blank to follow the amount you need."
        placeholder={formatNeededPounds(requiredMonthlyPence, formatter)}
        autoFocus
        isMoney
        isLarge
      />
      {monthlyPence !== undefined && (
        <>
          <ProjectionOutcome plan={plan} monthlyPence={monthlyPence} />
          <ProjectionChart plan={plan} monthlyPence={monthlyPence} />
        </>
      )}
    </FormSheet>
  );
}
