import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { BirthDateField } from '../../components/Field/BirthDateField';
import { FormSheet } from '../../components/Form/FormSheet';
import { Notice } from '../../components/Notice/Notice';
import { createBirthDateSchema } from '../../domain/inputSchemas';
import { getStatePensionDate } from '../../domain/statePension';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { formatLongDate } from '../../utils/formatDate';
import { useSettingForm } from './useSettingForm';

export function BirthDateFormScreen(): ReactNode {
  const today = useToday();
  const { control, parsedValue, submitForm } = useSettingForm({
    initialText: useSettings().birthDate ?? '',
    schema: createBirthDateSchema(today),
    createChanges: birthDate => ({ birthDate }),
  });
  const { field, fieldState } = useController({ control, name: 'value' });
  const statePensionDate = parsedValue && getStatePensionDate(parsedValue);

  return (
    <FormSheet title="Your age" submitLabel="Save" onSubmit={submitForm}>
      <BirthDateField
        value={field.value === '' ? null : field.value}
        hint="Used to work out when you could stop working."
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {statePensionDate !== null && statePensionDate > today && (
        <Notice
          icon="calendar-star"
          message={`Under today’s rules, you reach State Pension age on ${formatLongDate(statePensionDate)}.`}
        />
      )}
    </FormSheet>
  );
}
