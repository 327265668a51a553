import type { ReactNode } from 'react';

import { Button } from '../../components/Button/Button';
import { FormTextField } from '../../components/Field/FormTextField';
import { FormSheet } from '../../components/Form/FormSheet';
import { Notice } from '../../components/Notice/Notice';
import { formatMoneyInput } from '../../domain/formatter';
import { moneySchema } from '../../domain/inputSchemas';
import {
  type AllowanceLimitKind,
  createAllowanceLimitChange,
  getAllowanceLimitPence,
  getStatutoryLimitPence,
} from '../../domain/settings/allowanceSettings';
import { getTaxYear } from '../../domain/taxYear';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { useSettingForm } from './useSettingForm';

const TEXTS: Record<AllowanceLimitKind, { title: string; advice: string }> = {
  isa: {
    title: 'ISA allowance',
    advice: 'It covers all your ISAs together.',
  },
  pension: {
    title: 'Pension allowance',
    advice:
      'Yours may be lower if you have a very high income, or have started taking money from a pension.',
  },
};

interface AllowanceLimitFormScreenProps {
  route: { params: { kind: AllowanceLimitKind } };
}

export function AllowanceLimitFormScreen({
  route,
}: AllowanceLimitFormScreenProps): ReactNode {
  const { kind } = route.params;
  const settings = useSettings();
  const taxYear = getTaxYear(useToday());
  const { formatExact } = useFormatter();
  const statutoryPence = getStatutoryLimitPence(kind, taxYear);
  const { control, parsedValue, setText, submitForm } = useSettingForm({
    initialText: formatMoneyInput(
      getAllowanceLimitPence(settings, kind, taxYear),
    ),
    schema: moneySchema,
    createChanges: limitPence =>
      createAllowanceLimitChange(settings, kind, taxYear, limitPence),
  });

  return (
    <FormSheet
      title={TEXTS[kind].title}
      submitLabel="Save"
      onSubmit={submitForm}>
      <FormTextField
        control={control}
        name="value"
        isMoney
        label="Limit each tax year"
        hint={`Applies from ${taxYear}. Earlier years don’t change.`}
      />
      <Notice
        message={`The standard allowance is ${formatExact(statutoryPence)}. ${TEXTS[kind].advice}`}
      />
      {parsedValue !== statutoryPence && (
        <Button
          label="Use the standard allowance"
          variant="secondary"
          onPress={() => setText(formatMoneyInput(statutoryPence))}
        />
      )}
    </FormSheet>
  );
}
