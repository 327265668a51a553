import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text/Text';
import { useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { formatLongDate } from '../../utils/formatDate';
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
        {dayjs(today).format('MMM')}
      </Text>
      <Text
        variant="subheading"
        color="tileAccent"
        allowFontScaling={false}
        style={styles.dateTileDay}>
        {dayjs(today).format('D')}
      </Text>
    </View>
  );
}
