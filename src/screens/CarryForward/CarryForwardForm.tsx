import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '../../components/Field/FormTextField';
import { FormLayout } from '../../components/Form/FormLayout';
import { SubmitButton } from '../../components/Form/SubmitButton';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import { Notice } from '../../components/Notice/Notice';
import { Pill } from '../../components/Pill/Pill';
import { Text } from '../../components/Text/Text';
import type { AllowanceFlow } from '../../domain/allowances/allowanceUsage';
import {
  type CarryForwardYear,
  listCarryForwardYears,
  sumUnusedPence,
} from '../../domain/allowances/carryForward';
import {
  createCarryForwardChange,
  createPensionTotalsSchema,
  type PensionTotalsForm,
} from '../../domain/allowances/pensionTotalsForm';
import { formatMoneyInput } from '../../domain/formatter';
import { getTaxYear } from '../../domain/taxYear';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { useHaptics } from '../../hooks/useHaptics';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';

function getInitialTotals(years: CarryForwardYear[]): Record<string, string> {
  return Object.fromEntries(
    years.map(({ taxYear, confirmedPence }) => [
      taxYear,
      confirmedPence === null ? '' : formatMoneyInput(confirmedPence),
    ]),
  );
}

export function CarryForwardForm({
  flows,
}: {
  flows: AllowanceFlow[];
}): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const triggerHaptic = useHaptics();
  const { formatExact } = useFormatter();
  const currentTaxYear = getTaxYear(useToday());
  const years = listCarryForwardYears(flows, settings, currentTaxYear);
  const schema = createPensionTotalsSchema(years);
  const { control, formState, handleSubmit, setFocus, setValue, watch } =
    useForm({
      resolver: zodResolver(schema),
      mode: 'onTouched',
      defaultValues: {
        isEnabled: settings.isCarryForwardEnabled,
        totals: getInitialTotals(years),
      },
    });
  const closeSheet = useDiscardGuard(formState.isDirty);
  const values = watch();
  const validForm = schema.safeParse(values).data;

  function describeResult(form: PensionTotalsForm<number | null>): string {
    const draft = { ...settings, ...createCarryForwardChange(settings, form) };
    const draftYears = listCarryForwardYears(flows, draft, currentTaxYear);
    return `Adds ${formatExact(sumUnusedPence(draftYears))} to ${currentTaxYear}`;
  }

  async function saveForm(
    form: PensionTotalsForm<number | null>,
  ): Promise<void> {
    await updateSettings(createCarryForwardChange(settings, form));
    triggerHaptic('success');
    closeSheet();
  }

  function renderTotalField(year: CarryForwardYear, index: number): ReactNode {
    const { taxYear, limitPence, recordedPence } = year;
    const name = `totals.${taxYear}` as const;
    const nextYear = years[index + 1];
    const fillRecordedTotal = (): void =>
      setValue(name, formatMoneyInput(recordedPence), {
        shouldDirty: true,
        shouldValidate: true,
      });
    return (
      <FormTextField
        key={taxYear}
        control={control}
        name={name}
        isMoney
        label={`Paid in during ${taxYear}`}
        placeholder="Not confirmed"
        hint={`${formatExact(recordedPence)} recorded, of ${formatExact(limitPence)} allowed`}
        onNext={nextYear && (() => setFocus(`totals.${nextYear.taxYear}`))}
        trailing={
          recordedPence > 0 &&
          values.totals[taxYear] === '' && (
            <Pill
              label="Use recorded"
              accessibilityLabel={`Use recorded total for ${taxYear}`}
              onPress={fillRecordedTotal}
            />
          )
        }
      />
    );
  }

  return (
    <FormLayout
      footer={
        <SubmitButton
          submitLabel="Save"
          onSubmit={handleSubmit(saveForm, () => triggerHaptic('error'))}
        />
      }>
      <Text color="textSecondary">
        Unused pension allowance lasts three more years. Confirm what went into
        all your pensions, with tax relief and your employer’s share.
      </Text>
      {years.map(renderTotalField)}
      <SwitchRow
        isFlush
        title="Use carry forward"
        subtitle="Switch off if you have a tapered or money purchase allowance"
        isOn={values.isEnabled}
        onChange={isOn => setValue('isEnabled', isOn, { shouldDirty: true })}
      />
      {validForm?.isEnabled && (
        <Notice
          icon="calendar-arrow-right"
          title={describeResult(validForm)}
          message="A blank year adds nothing. Leave it blank if you had no pension that year."
        />
      )}
    </FormLayout>
  );
}
