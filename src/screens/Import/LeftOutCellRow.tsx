import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text/Text';
import { MASK } from '../../domain/formatter';
import {
  formatCellPosition,
  getCellErrorMessage,
  type UnreadableCell,
} from '../../domain/import/cell';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { themedStyles } from './styles';

export function LeftOutCellRow({ cell }: { cell: UnreadableCell }): ReactNode {
  const styles = useStyles(themedStyles);
  const { isMasked } = useFormatter();

  return (
    <View accessible style={styles.cellRow}>
      <View style={styles.cellLine}>
        <Text weight="medium">{formatCellPosition(cell)}</Text>
        {cell.text !== '' && (
          <Text variant="caption" numberOfLines={1} style={styles.cellText}>
            {isMasked ? MASK : cell.text}
          </Text>
        )}
      </View>
      <Text variant="caption" color="textSecondary">
        {getCellErrorMessage(cell.error)}
      </Text>
    </View>
  );
}
