import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text/Text';
import type { RetirementRow } from '../../domain/retirement';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { themedStyles } from './styles';
import { listYearFigures } from './yearFigures';

export function YearDetails({ row }: { row: RetirementRow }): ReactNode {
  const styles = useStyles(themedStyles);
  const { formatExact } = useFormatter();
  return (
    <View style={styles.details}>
      {listYearFigures(row).map(({ title, figures }) => (
        <View key={title} style={styles.detailGroup}>
          <Text variant="caption" weight="bold">
            {title}
          </Text>
          {figures.map(({ label, pence }) => (
            <View key={label} style={styles.detailLine}>
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
              <Text variant="caption" weight="medium">
                {formatExact(pence)}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
