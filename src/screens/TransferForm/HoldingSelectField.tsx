import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { CategoryBadge } from '../../components/CategoryBadge/CategoryBadge';
import { SelectField } from '../../components/Field/SelectField';
import { CATEGORY_APPEARANCES } from '../../config/categories';
import { getWrapperTag } from '../../config/wrappers';
import type { TransferValues } from '../../domain/entryForms';
import { isLiability } from '../../domain/holding';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatter } from '../../hooks/useFormatter';

const SIDES = {
  fromHoldingId: { label: 'From', otherName: 'toHoldingId' },
  toHoldingId: { label: 'To', otherName: 'fromHoldingId' },
} as const;

interface HoldingSelectFieldProps {
  name: keyof typeof SIDES;
  holdings: readonly ValuedHolding[];
}

/** Choosing the other side's holding swaps the two sides. */
export function HoldingSelectField({
  name,
  holdings,
}: HoldingSelectFieldProps): ReactNode {
  const { control, getValues, setValue } = useFormContext<TransferValues>();
  const { field, fieldState } = useController({ control, name });
  const { chooseOption } = useDialogs();
  const { formatExact } = useFormatter();
  const { label, otherName } = SIDES[name];
  const selectedHolding = holdings.find(({ id }) => id === field.value);

  function describeValue({ category, valuePence }: ValuedHolding): string {
    return `${formatExact(valuePence)}${isLiability(category) ? ' owed' : ''}`;
  }

  async function chooseHolding(): Promise<void> {
    const holdingId = await chooseOption({
      title: `Transfer ${label.toLowerCase()}`,
      options: holdings.map(holding => ({
        value: holding.id,
        label: holding.name,
        description: describeValue(holding),
        icon: CATEGORY_APPEARANCES[holding.category].icon,
        tag: getWrapperTag(holding),
        isSelected: holding === selectedHolding,
      })),
    });
    if (holdingId === null || holdingId === field.value) {
      return;
    }
    if (holdingId === getValues(otherName)) {
      setValue(otherName, field.value);
    }
    // A typed quantity is in units of the previous holding.
    setValue('quantity', '');
    setValue('toQuantity', '');
    field.onChange(holdingId);
  }

  return (
    <SelectField
      label={label}
      valueLabel={selectedHolding?.name ?? null}
      placeholder="Choose a holding"
      leading={
        selectedHolding && (
          <CategoryBadge category={selectedHolding.category} size={30} />
        )
      }
      hint={selectedHolding && `Now ${describeValue(selectedHolding)}`}
      error={fieldState.error?.message}
      onPress={chooseHolding}
    />
  );
}
