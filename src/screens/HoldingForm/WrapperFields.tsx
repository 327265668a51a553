import type { ReactNode } from 'react';

import { SegmentedField } from '../../components/LedgerForm/SegmentedField';
import { ISA_TYPE_LABELS, WRAPPER_LABELS } from '../../config/wrappers';
import { ISA_TYPES, type IsaType } from '../../domain/holding';
import type { HoldingFormValues } from '../../domain/holdingForm';
import { CATEGORY_RULES } from '../../domain/holdingRules';
import { useSetHoldingField } from './useSetHoldingField';

const ISA_TYPE_HINTS: Record<IsaType, string> = {
  standard: 'Taking money out doesn’t give you allowance back.',
  flexible: 'You can put back what you take out in the same tax year.',
  lifetime: 'For a first home, or from 60. It has its own yearly limit.',
};

export function WrapperFields({
  values,
}: {
  values: HoldingFormValues;
}): ReactNode {
  const setField = useSetHoldingField();
  const { wrappers } = CATEGORY_RULES[values.category];

  return (
    <>
      {wrappers.length > 1 && (
        <SegmentedField
          label="Held in"
          options={wrappers}
          optionLabels={WRAPPER_LABELS}
          value={values.wrapper}
          onChange={wrapper => setField('wrapper', wrapper)}
        />
      )}
      {values.wrapper === 'isa' && (
        <SegmentedField
          label="Type of ISA"
          hint={ISA_TYPE_HINTS[values.isaType]}
          options={ISA_TYPES}
          optionLabels={ISA_TYPE_LABELS}
          value={values.isaType}
          onChange={isaType => setField('isaType', isaType)}
        />
      )}
    </>
  );
}
