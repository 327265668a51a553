import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Figure } from '../../components/Figure/Figure';
import { ProgressRing } from '../../components/ProgressRing/ProgressRing';
import { Text } from '../../components/Text/Text';
import {
  calculateElapsedFraction,
  countDaysToTaxYearEnd,
} from '../../domain/taxYear';
import { useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { themedStyles } from './styles';

export function Countdown(): ReactNode {
  const styles = useStyles(themedStyles);
  const dayCount = countDaysToTaxYearEnd(useToday());

  if (dayCount === 0) {
    return (
      <View accessible style={styles.tileText}>
        <Figure text="Last day" color="tileAccent" />
        <Text color="tileTextSecondary">Allowances reset at midnight</Text>
      </View>
    );
  }
  return (
    <View accessible style={styles.tileText}>
      <View style={styles.figureLine}>
        <Text variant="display" color="tileAccent">
          {dayCount}
        </Text>
        <Text variant="subheading" color="tileAccent">
          {dayCount === 1 ? 'day' : 'days'}
        </Text>
      </View>
      <Text color="tileTextSecondary">until 5 April</Text>
    </View>
  );
}

/** Fills as the tax year passes. */
export function TaxYearRing({ children }: { children: ReactNode }): ReactNode {
  return (
    <ProgressRing
      fraction={calculateElapsedFraction(useToday())}
      color="tileAccent"
      trackColor="tileTrack">
      {children}
    </ProgressRing>
  );
}
