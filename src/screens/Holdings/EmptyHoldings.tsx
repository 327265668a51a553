import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { CategoryBadge } from '../../components/CategoryBadge/CategoryBadge';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import {
  applyOpacity,
  CATEGORY_TONES,
  getToneColors,
} from '../../styles/tones';
import { themedStyles } from './styles';

const ILLUSTRATION_CARDS = [
  { category: 'cash', rotate: '-5deg' },
  { category: 'pension', rotate: '3deg' },
  { category: 'isa_fund', rotate: '-2deg' },
] as const;

function HoldingsIllustration(): ReactNode {
  const styles = useStyles(themedStyles);
  const theme = useTheme();

  return (
    <View aria-hidden style={styles.illustration}>
      {ILLUSTRATION_CARDS.map(({ category, rotate }) => {
        const { tint } = getToneColors(CATEGORY_TONES[category], theme);
        return (
          <View
            key={category}
            style={[styles.illustrationCard, { transform: [{ rotate }] }]}>
            <CategoryBadge category={category} />
            <View style={styles.illustrationLines}>
              <View style={[styles.illustrationLine, styles.longLine]} />
              <View style={styles.illustrationLine} />
            </View>
            <View
              style={[
                styles.illustrationLine,
                { backgroundColor: applyOpacity(tint, 0.55) },
              ]}
            />
          </View>
        );
      })}
    </View>
  );
}

export function EmptyHoldings(): ReactNode {
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<HoldingsIllustration />}
      title={'Add what you own to see your net\u00A0worth'}
      message="Savings, pensions, your home, and anything you owe. It all stays on this phone.">
      <Button
        label="Add a holding"
        onPress={() => navigation.navigate('HoldingForm')}
      />
      <Button
        label="Import from a spreadsheet"
        variant="text"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
