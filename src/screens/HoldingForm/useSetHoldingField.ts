import { type PathValue, useFormContext } from 'react-hook-form';

import type { HoldingFormValues } from '../../domain/holdingForm';

type SetHoldingField = <Name extends keyof HoldingFormValues>(
  name: Name,
  value: PathValue<HoldingFormValues, Name>,
) => void;

/** Sets a field that has no text input, and clears its error. */
export function useSetHoldingField(): SetHoldingField {
  const { setValue, clearErrors } = useFormContext<HoldingFormValues>();
  return (name, value) => {
    setValue(name, value, { shouldDirty: true, shouldTouch: true });
    clearErrors(name);
  };
}
