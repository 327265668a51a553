import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow/ListRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { useStyles } from '../../hooks/useStyles';
import { themedStyles } from './styles';

export function CarryForwardLink({
  carriedForwardPence,
}: {
  carriedForwardPence: number;
}): ReactNode {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const { formatPounds } = useFormatter();
  const { isCarryForwardEnabled, confirmedPensionTotals } = useSettings();

  function getDetail(): string {
    if (!isCarryForwardEnabled) {
      return 'Off';
    }
    return Object.keys(confirmedPensionTotals).length === 0
      ? 'Set up'
      : `Adds ${formatPounds(carriedForwardPence)}`;
  }

  return (
    <View style={styles.cardFooter}>
      <View style={styles.separator} />
      <ListRow
        title="Carry forward"
        detail={getDetail()}
        hasChevron
        onPress={() => navigation.navigate('CarryForward')}
      />
    </View>
  );
}
