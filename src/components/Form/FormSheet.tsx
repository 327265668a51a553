import type { ReactNode } from 'react';

import { Sheet } from '../Sheet/Sheet';
import { FormLayout } from './FormLayout';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';

interface FormSheetProps extends SubmitButtonProps {
  title: string;
  children: ReactNode;
}

export function FormSheet({
  title,
  children,
  ...submitProps
}: FormSheetProps): ReactNode {
  return (
    <Sheet title={title}>
      <FormLayout footer={<SubmitButton {...submitProps} />}>
        {children}
      </FormLayout>
    </Sheet>
  );
}
