import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { CardSegment } from '../../components/Card/CardSegment';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Figure } from '../../components/Figure/Figure';
import { Heading } from '../../components/Heading/Heading';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { Text } from '../../components/Text/Text';
import type { CalendarDate } from '../../domain/calendarDate';
import {
  type ChangeBreakdown,
  getNetChangePence,
} from '../../domain/changeBreakdown';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { getChangeColor } from '../../styles/getChangeColor';
import { formatLongDate } from '../../utils/formatDate';
import { BreakdownLines } from './BreakdownLines';
import { HoldingChangeRow } from './HoldingChangeRow';
import { themedStyles } from './styles';
import { WaterfallChart } from './WaterfallChart';

interface BreakdownListProps {
  breakdown: ChangeBreakdown;
  endDate: CalendarDate;
  periodPicker: ReactNode;
}

function describePeriod(
  baselineDate: CalendarDate | null,
  endDate: CalendarDate,
  today: CalendarDate,
): string {
  const start =
    baselineDate === null ? 'your first record' : formatLongDate(baselineDate);
  return endDate === today
    ? `since ${start}`
    : `between ${start} and ${formatLongDate(endDate)}`;
}

function BreakdownHeader({
  breakdown,
  endDate,
  periodPicker,
}: BreakdownListProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { formatPounds, formatSignedPounds } = useFormatter();
  const today = useToday();
  const changePence = getNetChangePence(breakdown);

  return (
    <View style={styles.header}>
      {periodPicker}
      <View>
        <Figure
          text={formatSignedPounds(changePence)}
          color={getChangeColor(changePence)}
        />
        <Text variant="caption" color="textSecondary">
          From {formatPounds(breakdown.startPence)} to{' '}
          {formatPounds(breakdown.endPence)}{' '}
          {describePeriod(breakdown.baselineDate, endDate, today)}
        </Text>
      </View>
      {breakdown.holdingChanges.length > 0 && (
        <>
          <Card>
            <WaterfallChart
              lines={breakdown}
              endLabel={endDate === today ? 'Now' : 'End'}
            />
          </Card>
          <BreakdownLines breakdown={breakdown} />
          {breakdown.growthPence !== 0 && (
            <Text variant="caption" color="textSecondary">
              Growth includes any payments you haven’t recorded, such as those
              behind imported balances.
            </Text>
          )}
          <Heading title="Biggest movers" />
        </>
      )}
    </View>
  );
}

export function BreakdownList(props: BreakdownListProps): ReactNode {
  const styles = useStyles(themedStyles);
  const paddingBottom = useBottomPadding();
  const { holdingChanges } = props.breakdown;

  return (
    <FlashList
      data={holdingChanges}
      keyExtractor={change => change.holdingId}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[styles.list, { paddingBottom }]}
      ListHeaderComponent={<BreakdownHeader {...props} />}
      ListEmptyComponent={
        <EmptyState
          illustration={
            <IconBadge icon="chart-waterfall" tone="cyan" size={72} />
          }
          title="Nothing moved"
          message="Update a value, record a payment or try a longer period."
        />
      }
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === holdingChanges.length - 1}>
          <HoldingChangeRow change={item} />
        </CardSegment>
      )}
    />
  );
}
