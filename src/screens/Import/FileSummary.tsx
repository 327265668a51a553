import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '../../components/Card/ListCard';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import {
  type Segment,
  SegmentedControl,
} from '../../components/SegmentedControl/SegmentedControl';
import { Text } from '../../components/Text/Text';
import type { DateOrder } from '../../domain/import/dateCell';
import type { LoadedImport } from '../../hooks/useImportFile';
import { useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../utils/formatCount';
import { describeReadings } from './describeImport';
import { themedStyles } from './styles';

const DATE_ORDER_SEGMENTS: Segment<DateOrder>[] = [
  { value: 'dayFirst', label: '3 April' },
  { value: 'monthFirst', label: '4 March' },
];

interface FileSummaryProps {
  loadedImport: LoadedImport;
  leftOutCellCount: number;
  onChangeDateOrder(dateOrder: DateOrder): void;
  onShowLeftOutCells(): void;
}

export function FileSummary({
  loadedImport: { source, file },
  leftOutCellCount,
  onChangeDateOrder,
  onShowLeftOutCells,
}: FileSummaryProps): ReactNode {
  const styles = useStyles(themedStyles);

  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon="file-table-outline" tone="cyan" />}
        title={source.name}
        subtitle={describeReadings(
          file.series.filter(series => !series.isSummary),
        )}
      />
      {file.isDateOrderAmbiguous && (
        <View style={styles.dateOrder}>
          <Text variant="caption" weight="medium">
            In this file, what does 03/04 mean?
          </Text>
          <SegmentedControl
            accessibilityLabel="Date order"
            segments={DATE_ORDER_SEGMENTS}
            value={source.dateOrder}
            onChange={onChangeDateOrder}
          />
        </View>
      )}
      {leftOutCellCount > 0 && (
        <ListRow
          leading={<IconBadge icon="alert-outline" tone="amber" />}
          title={`${formatCount(leftOutCellCount, 'cell')} left out`}
          subtitle="See which, and why"
          hasChevron
          onPress={onShowLeftOutCells}
        />
      )}
    </ListCard>
  );
}
