import { useEffect, useMemo } from 'react';
import {
  GestureStateManager,
  type PanGesture,
  type PanGestureConfig,
  usePanGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '../../styles/tokens';
import {
  getAngleDelta,
  getAngleOfPoint,
  isPointOnTrack,
  MONTHS_PER_TURN,
} from './dialGeometry';

const SETTLE_ANIMATION = { duration: durationsMs.press };

interface DialGestureOptions {
  size: number;
  monthCount: number;
  minMonthCount: number;
  maxMonthCount: number;
  onStep(monthCount: number): void;
}

interface DialGesture {
  gesture: PanGesture;
  /** Fractional month count at which the knob is drawn. */
  position: SharedValue<number>;
}

export function useDialGesture({
  size,
  monthCount,
  minMonthCount,
  maxMonthCount,
  onStep,
}: DialGestureOptions): DialGesture {
  const position = useSharedValue(monthCount);
  const lastAngle = useSharedValue(0);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) {
      position.set(withTiming(monthCount, SETTLE_ANIMATION));
    }
  }, [isDragging, monthCount, position]);

  // Memoised, so that a step's render does not reconfigure the native handler.
  const config = useMemo(
    (): PanGestureConfig => ({
      testID: 'date-dial-pan',
      // A drag on the track activates before the scroll view can; a drag that
      // starts anywhere else fails, and so scrolls.
      minDistance: 0,
      onBegin: event => {
        'worklet';
        if (!isPointOnTrack(event, size)) {
          GestureStateManager.fail(event.handlerTag);
        }
        lastAngle.set(getAngleOfPoint(event, size));
      },
      onActivate: () => {
        'worklet';
        isDragging.set(true);
      },
      onUpdate: event => {
        'worklet';
        const angle = getAngleOfPoint(event, size);
        const previousPosition = position.get();
        const nextPosition = clamp(
          previousPosition +
            getAngleDelta(lastAngle.get(), angle) * MONTHS_PER_TURN,
          minMonthCount,
          maxMonthCount,
        );
        lastAngle.set(angle);
        position.set(nextPosition);
        if (Math.round(nextPosition) !== Math.round(previousPosition)) {
          scheduleOnRN(onStep, Math.round(nextPosition));
        }
      },
      onDeactivate: () => {
        'worklet';
        isDragging.set(false);
        position.set(withTiming(Math.round(position.get()), SETTLE_ANIMATION));
      },
    }),
    [
      isDragging,
      lastAngle,
      maxMonthCount,
      minMonthCount,
      onStep,
      position,
      size,
    ],
  );

  return { gesture: usePanGesture(config), position };
}
