import { Rect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

const CURSOR_WIDTH = 2;

interface ChartCursorProps {
  activeIndex: SharedValue<number | null>;
  xPositions: number[];
  top: number;
  height: number;
  color: string;
}

/** A vertical line inside a Skia canvas that follows a scrub on the UI thread. */
export function ChartCursor({
  activeIndex,
  xPositions,
  top,
  height,
  color,
}: ChartCursorProps): ReactNode {
  const x = useDerivedValue(
    () => (xPositions[activeIndex.get() ?? 0] ?? 0) - CURSOR_WIDTH / 2,
  );
  const opacity = useDerivedValue(() => (activeIndex.get() === null ? 0 : 1));
  return (
    <Rect
      x={x}
      y={top}
      width={CURSOR_WIDTH}
      height={height}
      color={color}
      opacity={opacity}
    />
  );
}
