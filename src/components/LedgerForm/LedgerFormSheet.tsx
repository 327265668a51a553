import type { ReactNode } from 'react';
import {
  type FieldValues,
  FormProvider,
  type UseFormReturn,
} from 'react-hook-form';

import { FormLayout } from '../Form/FormLayout';
import { SubmitButton, type SubmitButtonProps } from '../Form/SubmitButton';
import { Notice } from '../Notice/Notice';
import { Sheet } from '../Sheet/Sheet';

interface LedgerFormSheetProps<
  Values extends FieldValues,
  Output,
> extends SubmitButtonProps {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Shown above the button. Defaults to a refusal that has no field. */
  footerError?: string;
  children: ReactNode;
}

/** Provides `form` to the other components in this directory. */
export function LedgerFormSheet<Values extends FieldValues, Output>({
  title,
  form,
  footerError = form.formState.errors.root?.message,
  children,
  ...submitProps
}: LedgerFormSheetProps<Values, Output>): ReactNode {
  const footer = (
    <>
      {footerError !== undefined && (
        <Notice kind="error" message={footerError} />
      )}
      <SubmitButton {...submitProps} />
    </>
  );

  return (
    <Sheet title={title}>
      <FormProvider {...form}>
        <FormLayout footer={footer}>{children}</FormLayout>
      </FormProvider>
    </Sheet>
  );
}
