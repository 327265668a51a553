import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text/Text';
import { getDayOfMonth } from '../../domain/calendarDate';
import { useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { formatLongDate, formatShortMonth } from '../../utils/formatDate';
import { themedStyles } from './styles';

export function DateTile(): ReactNode {
  const styles = useStyles(themedStyles);
  const today = useToday();

  return (
    <View
      accessible
      role="img"
      aria-label={`Today is ${formatLongDate(today)}`}
      style={styles.dateTile}>
      <Text
        variant="caption"
        weight="medium"
        color="tileAccent"
        allowFontScaling={false}>
        {formatShortMonth(today)}
      </Text>
      <Text
        variant="subheading"
        color="tileAccent"
        allowFontScaling={false}
        style={styles.dateTileDay}>
        {getDayOfMonth(today)}
      </Text>
    </View>
  );
}
