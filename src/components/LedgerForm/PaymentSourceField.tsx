import type { ReactNode } from 'react';

import type { PaymentSource } from '../../domain/entry';
import type { TaxTreatment } from '../../domain/holding';
import { calculateGrossPence } from '../../domain/ledger/payments';
import { useFormatter } from '../../hooks/useFormatter';
import { SwitchRow } from '../ListRow/SwitchRow';
import { SegmentedField } from './SegmentedField';

const PENSION_SOURCES = ['bank', 'salary', 'employer'] as const;
type PensionSource = (typeof PENSION_SOURCES)[number];

const SOURCE_LABELS: Record<PensionSource, string> = {
  bank: 'Bank',
  salary: 'Salary',
  employer: 'Employer',
};
const SOURCE_HINTS = {
  bank: 'Enter what you paid. Your provider adds tax relief on top.',
  salary: 'Enter the amount that went in before tax.',
  employer: 'Employer payments use your allowance too.',
};

interface PaymentSourceFieldProps {
  /** Of the holding that receives the payment. */
  taxTreatment: TaxTreatment;
  /** Of the holding that a transfer comes from. Null for other payments. */
  counterpartTaxTreatment?: TaxTreatment | null;
  /** Before tax relief. Null while the amount is invalid. */
  paidPence: number | null;
  value: PaymentSource | null;
  onChange(paymentSource: PaymentSource | null): void;
}

/** Asks how a contribution was paid. Renders nothing where that has no effect. */
export function PaymentSourceField({
  taxTreatment,
  counterpartTaxTreatment = null,
  paidPence,
  value,
  onChange,
}: PaymentSourceFieldProps): ReactNode {
  const { formatExact } = useFormatter();
  const isTransfer = counterpartTaxTreatment !== null;

  function describeTaxRelief(): string | undefined {
    if (value !== 'bank' || !paidPence) {
      return undefined;
    }
    const grossPence = calculateGrossPence(paidPence, value);
    const relief = formatExact(grossPence - paidPence);
    return `With ${relief} tax relief, ${formatExact(grossPence)} goes in.`;
  }

  if (taxTreatment === 'lifetime_isa' && !isTransfer) {
    return (
      <SwitchRow
        isFlush
        title="Government bonus"
        subtitle="The 25% bonus uses none of your allowance."
        isOn={value === 'lifetime_isa_bonus'}
        onChange={isOn => onChange(isOn ? 'lifetime_isa_bonus' : null)}
      />
    );
  }
  if (taxTreatment !== 'pension' || counterpartTaxTreatment === 'pension') {
    return null;
  }
  if (isTransfer) {
    return (
      <SwitchRow
        isFlush
        title="Provider adds tax relief"
        subtitle={describeTaxRelief()}
        isOn={value === 'bank'}
        onChange={isOn => onChange(isOn ? 'bank' : null)}
      />
    );
  }
  const source = PENSION_SOURCES.find(candidate => candidate === value) ?? null;
  return (
    <SegmentedField<PensionSource>
      label="Paid from"
      hint={describeTaxRelief() ?? (source ? SOURCE_HINTS[source] : undefined)}
      options={PENSION_SOURCES}
      optionLabels={SOURCE_LABELS}
      value={source}
      onChange={onChange}
    />
  );
}
