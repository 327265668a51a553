import { type ReactNode, useState } from 'react';

import { useHaptics } from '../../hooks/useHaptics';
import { Button, type ButtonVariant } from '../Button/Button';
import { Notice } from '../Notice/Notice';

export interface SubmitButtonProps {
  submitLabel: string;
  /** A rejection is shown above the button, and the form keeps its input. */
  onSubmit(): Promise<unknown>;
  submitVariant?: ButtonVariant;
  isSubmitDisabled?: boolean;
}

export function SubmitButton({
  submitLabel,
  onSubmit,
  submitVariant,
  isSubmitDisabled,
}: SubmitButtonProps): ReactNode {
  const triggerHaptic = useHaptics();
  const [hasFailed, setHasFailed] = useState(false);

  async function submitForm(): Promise<void> {
    setHasFailed(false);
    try {
      await onSubmit();
    } catch {
      triggerHaptic('error');
      setHasFailed(true);
    }
  }

  return (
    <>
      {hasFailed && (
        <Notice
          kind="error"
          message="That didn’t save, and nothing has changed. Please try again."
        />
      )}
      <Button
        label={submitLabel}
        variant={submitVariant}
        isDisabled={isSubmitDisabled}
        onPress={submitForm}
      />
    </>
  );
}
