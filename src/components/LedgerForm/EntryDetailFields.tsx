import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { useToday } from '../../hooks/useToday';
import { DateField } from '../Field/DateField';
import { FormTextField } from '../Field/FormTextField';

/** The `date` and `note` fields that end every entry form. */
export function EntryDetailFields(): ReactNode {
  const today = useToday();
  const { control } = useFormContext<{ date: string; note: string }>();
  const { field, fieldState } = useController({ control, name: 'date' });

  return (
    <>
      <DateField
        label="Date"
        value={field.value}
        maximumDate={today}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
      />
    </>
  );
}
