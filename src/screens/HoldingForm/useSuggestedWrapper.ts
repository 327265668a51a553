import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { HoldingFormValues } from '../../domain/holdingForm';
import { CATEGORY_RULES } from '../../domain/holdingRules';
import { suggestWrapper } from '../../domain/import/suggestCategory';

type HoldingFormMethods = Pick<
  UseFormReturn<HoldingFormValues>,
  'getFieldState' | 'setValue'
>;

/** Follows a name such as "Cash ISA" until the user picks a wrapper. */
export function useSuggestedWrapper(
  { getFieldState, setValue }: HoldingFormMethods,
  { name, category }: HoldingFormValues,
  isEnabled: boolean,
): void {
  const { wrapper, isaType } = suggestWrapper(name, category);

  useEffect(() => {
    const hasUserChoice =
      getFieldState('wrapper').isTouched || getFieldState('isaType').isTouched;
    if (isEnabled && !hasUserChoice) {
      const { defaultWrapper } = CATEGORY_RULES[category];
      setValue('wrapper', wrapper === 'none' ? defaultWrapper : wrapper);
      setValue('isaType', isaType ?? 'standard');
    }
  }, [category, getFieldState, isEnabled, isaType, setValue, wrapper]);
}
