import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '../../components/Text/Text';
import type { ChangeLines } from '../../domain/changeBreakdown';
import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { getToneColors } from '../../styles/tones';
import { PLOT_HEIGHT, themedStyles } from './styles';
import { type BarExtent, layOutWaterfall } from './waterfallLayout';

function Bar({
  bottom,
  height,
  color,
}: BarExtent & { color?: string }): ReactNode {
  const styles = useStyles(themedStyles);
  const animatedBottom = useAnimatedFraction(bottom);
  const animatedHeight = useAnimatedFraction(height);
  const animatedStyle = useAnimatedStyle(() => ({
    bottom: animatedBottom.get() * PLOT_HEIGHT,
    height: animatedHeight.get() * PLOT_HEIGHT,
  }));

  return (
    <Animated.View
      style={[styles.bar, { backgroundColor: color }, animatedStyle]}
    />
  );
}

interface WaterfallChartProps {
  lines: ChangeLines;
  endLabel: string;
}

export function WaterfallChart({
  lines,
  endLabel,
}: WaterfallChartProps): ReactNode {
  const styles = useStyles(themedStyles);
  const theme = useTheme();
  const { formatPounds } = useFormatter();
  const columns = [
    { label: 'Start', color: theme.colors.neutral },
    { label: 'Paid in', color: getToneColors('violet', theme).tint },
    {
      label: 'Growth',
      color: getToneColors(lines.growthPence < 0 ? 'red' : 'green', theme).tint,
    },
    { label: 'Added', color: getToneColors('cyan', theme).tint },
    { label: 'Removed', color: getToneColors('red', theme).tint },
    { label: endLabel, color: theme.colors.textPrimary },
  ];
  const summary = `Chart of the steps from ${formatPounds(lines.startPence)} to ${formatPounds(lines.endPence)}, which are listed next`;

  return (
    <View accessible role="img" aria-label={summary} style={styles.waterfall}>
      {layOutWaterfall(lines).map((extent, index) => (
        <View key={index} style={styles.column}>
          <View style={styles.plot}>
            <Bar {...extent} color={columns[index]?.color} />
          </View>
          <Text
            variant="tag"
            weight="regular"
            color="textSecondary"
            align="center"
            allowFontScaling={false}
            style={styles.columnLabel}>
            {columns[index]?.label}
          </Text>
        </View>
      ))}
    </View>
  );
}
