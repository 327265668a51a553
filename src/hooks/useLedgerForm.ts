import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { LedgerError } from '../domain/ledger/ledgerError';
import { useDiscardGuard } from './useDiscardGuard';
import { useHaptics } from './useHaptics';

interface LedgerFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** Returns the visible field for `error`. Null shows it above the button. */
  getErrorField(error: LedgerError, values: Values): FieldPath<Values> | null;
}

interface LedgerForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /**
   * Validates, calls `save` and closes the form. A `LedgerError` is shown in
   * the form, and any other error rejects.
   */
  submitForm(save: (output: Output) => Promise<void>): Promise<void>;
  /** Closes the form without asking about unsaved changes. */
  closeForm(): void;
}

export function useLedgerForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  getErrorField,
}: LedgerFormOptions<Values, Output>): LedgerForm<Values, Output> {
  const triggerHaptic = useHaptics();
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const closeForm = useDiscardGuard(form.formState.isDirty);

  function showRefusal(error: unknown): void {
    if (!(error instanceof LedgerError)) {
      throw error;
    }
    triggerHaptic('error');
    form.setError(
      getErrorField(error, form.getValues()) ?? 'root',
      { message: error.message },
      { shouldFocus: true },
    );
  }

  function submitForm(save: (output: Output) => Promise<void>): Promise<void> {
    return form.handleSubmit(
      output => save(output).then(closeForm, showRefusal),
      () => triggerHaptic('error'),
    )();
  }

  return { form, submitForm, closeForm };
}

/** Returns `error.field` if it is one of `fieldNames`, and otherwise null. */
export function findErrorField<Name extends string>(
  error: LedgerError,
  fieldNames: readonly Name[],
): Name | null {
  return fieldNames.find(name => name === error.field) ?? null;
}
