import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { MoneyField } from '../../components/Field/MoneyField';
import { IconButton } from '../../components/IconButton/IconButton';
import { ContributionSourceFields } from '../../components/LedgerForm/ContributionSourceFields';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../utils/formatDate';
import type { BulkUpdateControl } from './bulkUpdateControl';

interface ContributionFieldsProps {
  control: BulkUpdateControl;
  holding: ValuedHolding;
  label: string;
  onNext: (() => void) | undefined;
  onRemove(): void;
}

/** The contribution within a new value, which is not counted as growth. */
export function ContributionFields({
  control,
  holding,
  label,
  onNext,
  onRemove,
}: ContributionFieldsProps): ReactNode {
  const today = useToday();
  const { field: amountField, fieldState } = useController({
    control,
    name: `rows.${holding.id}.contribution`,
  });
  const { field: sourceField } = useController({
    control,
    name: `rows.${holding.id}.paymentSource`,
  });

  const hint =
    holding.lastUpdatedOn > holding.lastValuedOn
      ? `Leave out payments you’ve recorded, the last on ${formatShortDate(holding.lastUpdatedOn, today)}.`
      : 'Recorded as a payment made today.';

  function removeContribution(): void {
    amountField.onChange('');
    onRemove();
  }

  return (
    <>
      <MoneyField
        ref={amountField.ref}
        label={label}
        aria-label={`${holding.name}, ${label}`}
        hint={hint}
        autoFocus
        selectTextOnFocus={false}
        value={amountField.value}
        error={fieldState.error?.message}
        onChangeText={amountField.onChange}
        onBlur={amountField.onBlur}
        onNext={onNext}
        trailing={
          <IconButton
            icon="close"
            variant="plain"
            accessibilityLabel={`${holding.name}, Remove amount ${label.toLowerCase()}`}
            onPress={removeContribution}
          />
        }
      />
      <ContributionSourceFields
        holding={holding}
        values={{
          amount: amountField.value,
          date: today,
          paymentSource: sourceField.value,
        }}
        onSourceChange={sourceField.onChange}
      />
    </>
  );
}
