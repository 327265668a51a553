import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Figure } from '../../components/Figure/Figure';
import { Icon } from '../../components/Icon/Icon';
import { ProgressRing } from '../../components/ProgressRing/ProgressRing';
import { Text } from '../../components/Text/Text';
import { getTaxYearEnd, type TaxYear } from '../../domain/taxYear';
import { useStyles } from '../../hooks/useStyles';
import { formatLongDate } from '../../utils/formatDate';
import { themedStyles } from './styles';

export function PastYearTile({ taxYear }: { taxYear: TaxYear }): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.tile}>
      <View accessible style={styles.tileText}>
        <Figure text={taxYear} color="tileAccent" />
        <Text color="tileTextSecondary">
          Ended {formatLongDate(getTaxYearEnd(taxYear))}
        </Text>
      </View>
      <ProgressRing fraction={0} trackColor="tileTrack">
        <Icon name="history" color="tileText" />
      </ProgressRing>
    </View>
  );
}
