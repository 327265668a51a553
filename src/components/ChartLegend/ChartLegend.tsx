import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text/Text';
import { styles } from './styles';

export interface LegendItem {
  label: string;
  color: string;
}

export function ChartLegend({ items }: { items: LegendItem[] }): ReactNode {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
