import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { AllowanceWarning } from '../../components/AllowanceWarning/AllowanceWarning';
import { MoneyField } from '../../components/Field/MoneyField';
import { IconButton } from '../../components/IconButton/IconButton';
import { PaymentSourceField } from '../../components/LedgerForm/PaymentSourceField';
import { previewAmounts } from '../../domain/entryForms';
import { getTaxTreatment } from '../../domain/holding';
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

/** The part of a new value that was paid in, so that it is not counted as growth. */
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
  const { paidPence, grossPence, paymentSource } = previewAmounts(
    { amount: amountField.value, paymentSource: sourceField.value },
    holding,
  );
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
      <AllowanceWarning
        holding={holding}
        amountPence={grossPence}
        date={today}
        paymentSource={paymentSource}
      />
      <PaymentSourceField
        taxTreatment={getTaxTreatment(holding)}
        paidPence={paidPence}
        value={sourceField.value}
        onChange={sourceField.onChange}
      />
    </>
  );
}
