import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { EmptyState } from '../../components/EmptyState/EmptyState';
import { BirthDateField } from '../../components/Field/BirthDateField';
import { FormTextField } from '../../components/Field/FormTextField';
import { FormLayout } from '../../components/Form/FormLayout';
import { SubmitButton } from '../../components/Form/SubmitButton';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { formatMoneyInput } from '../../domain/formatter';
import { ANNUAL_SPEND_MULTIPLE, type Goal } from '../../domain/goal';
import {
  createBirthDateSchema,
  positiveMoneySchema,
} from '../../domain/inputSchemas';
import { roundUpToPound } from '../../domain/money';
import { useSaveRetirementAssumptions } from '../../hooks/useSaveRetirementAssumptions';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';

function suggestAnnualSpendPence(goal: Goal): number | null {
  return goal.type === 'retirement' || goal.type === 'fire'
    ? roundUpToPound(goal.targetPence / ANNUAL_SPEND_MULTIPLE)
    : null;
}

/** Asks for whichever of the birth date and the annual spending is missing. */
export function MissingInputsForm({ goal }: { goal: Goal }): ReactNode {
  const { birthDate } = useSettings();
  const today = useToday();
  const saveAssumptions = useSaveRetirementAssumptions(goal.id);
  // Fixed on mount, so that no field disappears between the two writes.
  const [needsBirthDate] = useState(birthDate === null);
  const needsSpending = !goal.annualSpendPence;
  const initialSpendPence =
    goal.annualSpendPence || suggestAnnualSpendPence(goal);

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        birthDate: needsBirthDate ? createBirthDateSchema(today) : z.string(),
        annualSpendPence: positiveMoneySchema,
      }),
    ),
    defaultValues: {
      birthDate: birthDate ?? '',
      annualSpendPence:
        initialSpendPence === null ? '' : formatMoneyInput(initialSpendPence),
    },
  });
  const submitForm = handleSubmit(({ annualSpendPence, ...changes }) =>
    saveAssumptions(needsSpending ? { annualSpendPence } : {}, changes),
  );

  return (
    <FormLayout
      footer={<SubmitButton submitLabel="Show my age" onSubmit={submitForm} />}>
      <EmptyState
        illustration={<IconBadge icon="beach" tone="violet" size={64} />}
        title="When could you stop working?"
        message={`${needsBirthDate && needsSpending ? 'Two things' : 'One thing'} to add, and we’ll work it out from your savings and pensions.`}
      />
      {needsBirthDate && (
        <Controller
          control={control}
          name="birthDate"
          render={({ field, fieldState }) => (
            <BirthDateField
              value={field.value || null}
              hint="It sets your age and your State Pension date."
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {needsSpending && (
        <FormTextField
          control={control}
          name="annualSpendPence"
          isMoney
          label="Spending a year in retirement"
          hint={
            initialSpendPence === null
              ? 'At today’s prices, with any rent or mortgage.'
              : `Suggested: your target divided by ${ANNUAL_SPEND_MULTIPLE}.`
          }
        />
      )}
    </FormLayout>
  );
}
