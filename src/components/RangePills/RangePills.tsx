import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HISTORY_RANGES, type HistoryRange } from '../../domain/history';
import { useStyles } from '../../hooks/useStyles';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { themedStyles } from './styles';

export const RANGE_LABELS: Record<HistoryRange, string> = {
  '1M': '1 month',
  '6M': '6 months',
  '1Y': '1 year',
  All: 'All time',
};

interface RangePillsProps {
  value: HistoryRange;
  onChange(range: HistoryRange): void;
}

export function RangePills({ value, onChange }: RangePillsProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View role="radiogroup" aria-label="Chart range" style={styles.row}>
      {HISTORY_RANGES.map(range => (
        <Touchable
          key={range}
          role="radio"
          aria-checked={range === value}
          aria-label={RANGE_LABELS[range]}
          haptic="selection"
          onPress={() => onChange(range)}
          style={styles.touchTarget}>
          {/* Android drops the radius of a flattened view that gains a background. */}
          <View
            collapsable={false}
            style={[styles.pill, range === value && styles.selectedPill]}>
            <Text
              variant="caption"
              weight="medium"
              color={range === value ? 'textInverse' : 'textPrimary'}>
              {range}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
