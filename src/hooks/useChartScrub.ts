import { useCallback, useEffect, useRef } from 'react';
import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findNearestIndex } from '../utils/findNearestIndex';
import { useHaptics } from './useHaptics';

const HOLD_DELAY_MS = 180;
const TAP_SELECTION_TIMEOUT_MS = 2500;

interface ChartScrubOptions {
  /** The x coordinate of each data point, ascending. Must be memoised. */
  xPositions: number[];
  /** Receives null when scrubbing ends. */
  onIndexChange(index: number | null): void;
  /** Identifies the drag gesture in tests. */
  testID: string;
}

interface ChartScrub {
  gesture: ComposedGesture;
  activeIndex: SharedValue<number | null>;
}

/**
 * Selects the data point nearest to a horizontal drag, a hold or a tap. A
 * vertical drag is left to the enclosing scroll view.
 */
export function useChartScrub({
  xPositions,
  onIndexChange,
  testID,
}: ChartScrubOptions): ChartScrub {
  const triggerHaptic = useHaptics();
  const activeIndex = useSharedValue<number | null>(null);
  const tapTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const reportIndex = useCallback(
    (index: number | null) => {
      clearTimeout(tapTimerRef.current);
      if (index !== null) {
        triggerHaptic('tick');
      }
      onIndexChange(index);
    },
    [onIndexChange, triggerHaptic],
  );

  function selectPoint({ x }: { x: number }): void {
    'worklet';
    const index = findNearestIndex(xPositions, x);
    if (index !== activeIndex.get()) {
      activeIndex.set(index);
      scheduleOnRN(reportIndex, index);
    }
  }

  function clearSelection(): void {
    'worklet';
    activeIndex.set(null);
    scheduleOnRN(reportIndex, null);
  }

  function startTapTimer(): void {
    clearTimeout(tapTimerRef.current);
    tapTimerRef.current = setTimeout(clearSelection, TAP_SELECTION_TIMEOUT_MS);
  }

  // An index does not carry over to other data.
  useEffect(
    () => () => {
      activeIndex.set(null);
      reportIndex(null);
    },
    [xPositions, activeIndex, reportIndex],
  );

  const drag = usePanGesture({
    onActivate: selectPoint,
    onUpdate: selectPoint,
    onDeactivate: clearSelection,
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    testID,
  });
  const hold = usePanGesture({
    onActivate: selectPoint,
    onUpdate: selectPoint,
    onDeactivate: clearSelection,
    activateAfterLongPress: HOLD_DELAY_MS,
  });
  const tap = useTapGesture({
    maxDistance: 6,
    onActivate: event => {
      'worklet';
      selectPoint(event);
      scheduleOnRN(startTapTimer);
    },
  });

  return { gesture: useCompetingGestures(drag, hold, tap), activeIndex };
}
