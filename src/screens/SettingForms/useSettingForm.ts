import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Settings } from '../../domain/settings/settings';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHaptics } from '../../hooks/useHaptics';
import { useUpdateSettings } from '../../hooks/useSettings';

interface SettingFormOptions<Value> {
  initialText: string;
  schema: z.ZodType<Value, string>;
  createChanges(value: Value): Partial<Settings>;
}

interface SettingForm<Value> {
  /** Has one field, named `value`. */
  control: Control<{ value: string }, unknown, { value: Value }>;
  /** Null while the text is invalid. */
  parsedValue: Value | null;
  setText(text: string): void;
  /** Validates, stores the changes and closes the sheet. */
  submitForm(): Promise<void>;
}

export function useSettingForm<Value>({
  initialText,
  schema,
  createChanges,
}: SettingFormOptions<Value>): SettingForm<Value> {
  const updateSettings = useUpdateSettings();
  const triggerHaptic = useHaptics();
  const formSchema: z.ZodType<{ value: Value }, { value: string }> = z.object({
    value: schema,
  });
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { value: initialText },
    resolver: zodResolver(formSchema),
  });
  const closeSheet = useDiscardGuard(formState.isDirty);
  const text = useWatch({ control, name: 'value' });

  return {
    control,
    parsedValue: schema.safeParse(text).data ?? null,
    setText: newText =>
      setValue('value', newText, { shouldDirty: true, shouldValidate: true }),
    submitForm: handleSubmit(
      async ({ value }) => {
        await updateSettings(createChanges(value));
        triggerHaptic('success');
        closeSheet();
      },
      () => triggerHaptic('error'),
    ),
  };
}
