import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text/Text';
import { styles, TICK_WIDTH } from './styles';

interface ChartAxisProps {
  /** One for each data point, such as its age or year. */
  values: number[];
  xPositions: number[];
  /** Values that are multiples of this are labelled, as are both ends. */
  interval: number;
}

/** Decorative: the chart's spoken summary covers its range. */
export function ChartAxis({
  values,
  xPositions,
  interval,
}: ChartAxisProps): ReactNode {
  const endX = xPositions.at(-1) ?? 0;
  const clearance = TICK_WIDTH * (String(values[0]).length > 2 ? 1.3 : 0.8);
  const ticks = values
    .map((value, index) => ({ value, x: xPositions[index] ?? 0 }))
    .filter(
      ({ value, x }) =>
        value % interval === 0 && x > clearance && x < endX - clearance,
    );
  const textProps = {
    variant: 'caption',
    color: 'textSecondary',
    maxFontSizeMultiplier: 1.2,
  } as const;

  return (
    <View aria-hidden style={styles.axis}>
      <Text {...textProps}>{values[0]}</Text>
      {ticks.map(({ value, x }) => (
        <Text
          key={value}
          {...textProps}
          align="center"
          style={[styles.tick, { left: x }]}>
          {value}
        </Text>
      ))}
      <Text {...textProps}>{values.at(-1)}</Text>
    </View>
  );
}
