import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Field } from '../../components/Field/Field';
import { FormTextField } from '../../components/Field/FormTextField';
import { FormLayout } from '../../components/Form/FormLayout';
import { SubmitButton } from '../../components/Form/SubmitButton';
import { Heading } from '../../components/Heading/Heading';
import { Notice } from '../../components/Notice/Notice';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { Text } from '../../components/Text/Text';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RetirementPlan } from '../../hooks/useRetirementPlan';
import { useSaveRetirementAssumptions } from '../../hooks/useSaveRetirementAssumptions';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import {
  assumptionsSchema,
  createInitialText,
  splitAssumptions,
} from './assumptionValues';
import { IncludedHoldings } from './IncludedHoldings';

const TAX_REGION_SEGMENTS = [
  { value: 'restOfUk', label: 'Rest of the UK' },
  { value: 'scotland', label: 'Scotland' },
] as const;

export function AssumptionsForm(plan: RetirementPlan): ReactNode {
  const { goalPlan, holdings, monthlyAmounts } = plan;
  const settings = useSettings();
  const today = useToday();
  const saveAssumptions = useSaveRetirementAssumptions(goalPlan.goal.id);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(assumptionsSchema),
    defaultValues: createInitialText(plan, settings, today),
  });
  const closeSheet = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async values => {
    const { goalAmounts, settingChanges } = splitAssumptions(
      values,
      plan,
      today,
    );
    await saveAssumptions(goalAmounts, settingChanges);
    closeSheet();
  });

  return (
    <FormLayout
      footer={<SubmitButton submitLabel="Save" onSubmit={submitForm} />}>
      {goalPlan.isReadOnly ? (
        <Notice message="This goal is read-only without Pro, so its spending and monthly savings can’t be changed." />
      ) : (
        <>
          <FormTextField
            control={control}
            name="annualSpendPence"
            isMoney
            label="Spending a year in retirement"
            hint="At today’s prices, with any rent or mortgage."
            onNext={() => setFocus('monthlySavingsPence')}
          />
          <FormTextField
            control={control}
            name="monthlySavingsPence"
            isMoney
            label="Into savings each month"
            hint={
              monthlyAmounts.savingsSource === 'recurring'
                ? 'From the monthly payments on your holdings.'
                : 'The same amount as on Plan.'
            }
            onNext={() => setFocus('monthlyPensionPence')}
          />
        </>
      )}
      <FormTextField
        control={control}
        name="monthlyPensionPence"
        isMoney
        label="Into pensions each month"
        hint="With tax relief and what your employer pays."
        onNext={() => setFocus('inflationRatePct')}
      />
      <Heading title="When switched on" />
      <FormTextField
        control={control}
        name="inflationRatePct"
        inputMode="decimal"
        label="Price rises a year"
        trailing={<Text color="textSecondary">%</Text>}
        onNext={() => setFocus('annualStatePensionPence')}
      />
      <FormTextField
        control={control}
        name="annualStatePensionPence"
        isMoney
        label="State Pension a year"
        hint="You can check your own forecast on GOV.UK."
      />
      <Controller
        control={control}
        name="taxRegion"
        render={({ field }) => (
          <Field label="Income tax rates">
            <SegmentedControl
              accessibilityLabel="Income tax rates"
              segments={TAX_REGION_SEGMENTS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="retirementHoldingOverrides"
        render={({ field }) => (
          <IncludedHoldings
            holdings={holdings}
            overrides={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormLayout>
  );
}
