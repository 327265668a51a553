import type { ReactNode } from 'react';

import { Pill } from '../../components/Pill/Pill';
import type { TaxYear } from '../../domain/taxYear';
import { useDialogs } from '../../hooks/useDialogs';

interface TaxYearPickerProps {
  taxYear: TaxYear;
  /** The current tax year comes first. */
  taxYears: TaxYear[];
  onSelect(taxYear: TaxYear): void;
}

export function TaxYearPicker({
  taxYear,
  taxYears,
  onSelect,
}: TaxYearPickerProps): ReactNode {
  const { chooseOption } = useDialogs();

  async function chooseTaxYear(): Promise<void> {
    const chosenTaxYear = await chooseOption({
      title: 'Tax year',
      options: taxYears.map((value, index) => ({
        value,
        label: value,
        tag: index === 0 ? 'This year' : undefined,
        isSelected: value === taxYear,
      })),
    });
    if (chosenTaxYear !== null) {
      onSelect(chosenTaxYear);
    }
  }

  if (taxYears.every(value => value === taxYear)) {
    return <Pill label={taxYear} />;
  }
  return (
    <Pill
      label={taxYear}
      accessibilityLabel={`Tax year ${taxYear}`}
      trailingIcon="chevron-down"
      onPress={chooseTaxYear}
    />
  );
}
