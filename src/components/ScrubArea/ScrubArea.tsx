import type { ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import {
  type ComposedGesture,
  GestureDetector,
} from 'react-native-gesture-handler';

interface ScrubAreaProps {
  /** From `useChartScrub`. */
  gesture: ComposedGesture;
  /** The chart's spoken summary. */
  accessibilityLabel: string;
  height: number;
  onLayout(event: LayoutChangeEvent): void;
  children: ReactNode;
}

/** The touch surface of a chart, which a screen reader treats as one image. */
export function ScrubArea({
  gesture,
  accessibilityLabel,
  height,
  onLayout,
  children,
}: ScrubAreaProps): ReactNode {
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={{ height }}
        onLayout={onLayout}>
        {children}
      </View>
    </GestureDetector>
  );
}
