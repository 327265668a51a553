import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { getToneColors, type Tone } from '../../styles/tones';
import { themedStyles } from './styles';

interface StackedBarProps {
  /** A segment whose `weight` is not positive is left out. */
  segments: Array<{ key: string; weight: number; tone: Tone }>;
  accessibilityLabel: string;
}

export function StackedBar({
  segments,
  accessibilityLabel,
}: StackedBarProps): ReactNode {
  const styles = useStyles(themedStyles);
  const theme = useTheme();
  const visibleSegments = segments.filter(segment => segment.weight > 0);
  const totalWeight = visibleSegments.reduce(
    (sum, { weight }) => sum + weight,
    0,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.bar, totalWeight === 0 && styles.track]}>
      {visibleSegments.map(({ key, weight, tone }) => (
        <View
          key={key}
          style={[
            styles.segment,
            {
              flexGrow: (weight / totalWeight) * 100,
              backgroundColor: getToneColors(tone, theme).tint,
            },
          ]}
        />
      ))}
    </View>
  );
}
