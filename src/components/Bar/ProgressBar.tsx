import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { getToneColors, type Tone } from '../../styles/tones';
import { themedStyles } from './styles';

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  tone = 'green',
}: ProgressBarProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { tint } = getToneColors(tone, useTheme());
  const animatedFraction = useAnimatedFraction(fraction);
  const animatedStyle = useAnimatedStyle(() => ({
    width: `${animatedFraction.get() * 100}%`,
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(Math.min(fraction, 1) * 100)}
      style={[styles.bar, styles.track]}>
      <Animated.View
        style={[styles.progress, { backgroundColor: tint }, animatedStyle]}
      />
    </View>
  );
}
