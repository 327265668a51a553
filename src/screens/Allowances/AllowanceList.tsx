import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment } from '../../components/Card/CardSegment';
import { Heading } from '../../components/Heading/Heading';
import { listSelectableTaxYears } from '../../domain/allowances/allowanceSummary';
import { getTaxYear, type TaxYear } from '../../domain/taxYear';
import type { AllowanceYear } from '../../hooks/useAllowances';
import { useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { AllowanceCards } from './AllowanceCards';
import { AllowanceEntryRow } from './AllowanceEntryRow';
import { CountdownTile } from './CountdownTile';
import { EmptyContributions } from './EmptyContributions';
import { PastYearTile } from './PastYearTile';
import { themedStyles } from './styles';
import { TaxYearPicker } from './TaxYearPicker';

interface AllowanceListProps {
  year: AllowanceYear;
  onSelectTaxYear(taxYear: TaxYear): void;
}

export function AllowanceList({
  year,
  onSelectTaxYear,
}: AllowanceListProps): ReactNode {
  const styles = useStyles(themedStyles);
  const currentTaxYear = getTaxYear(useToday());
  const { taxYear, entries, flows } = year;
  const isCurrent = taxYear === currentTaxYear;

  const header = (
    <View style={styles.listHeader}>
      <Heading
        level="screen"
        title="Allowances"
        trailing={
          <TaxYearPicker
            taxYear={taxYear}
            taxYears={listSelectableTaxYears(flows, currentTaxYear)}
            onSelect={onSelectTaxYear}
          />
        }
      />
      {isCurrent ? <CountdownTile /> : <PastYearTile taxYear={taxYear} />}
      <AllowanceCards flows={flows} taxYear={taxYear} />
      <Heading
        title={isCurrent ? 'Paid in this tax year' : `Paid in ${taxYear}`}
      />
    </View>
  );

  return (
    <FlashList
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === entries.length - 1}>
          <AllowanceEntryRow entry={item} />
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyContributions isCurrent={isCurrent} />}
      contentContainerStyle={styles.listContent}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
