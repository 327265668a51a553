import { useEffect, useMemo } from 'react';
import {
  type ComposedGesture,
  type PanGestureConfig,
  type TapGestureConfig,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '../../../styles/tokens';
import {
  getPositionOfValue,
  getValueAtPosition,
  type SliderScale,
  THUMB_SIZE,
} from './sliderScale';

const SETTLE_ANIMATION = { duration: durationsMs.press };
const ACTIVATION_OFFSET = 4;
const SCROLL_OFFSET = 10;

interface SliderGestureOptions {
  value: number;
  scale: SliderScale;
  /** Distance in points between the thumb's two end positions. */
  travelWidth: number;
  isEnabled: boolean;
  onStep(value: number): void;
  onRelease(value: number): void;
}

interface SliderGesture {
  gesture: ComposedGesture;
  /** Position of the thumb, from 0 to 1. */
  position: SharedValue<number>;
}

export function useSliderGesture({
  value,
  scale,
  travelWidth,
  isEnabled,
  onStep,
  onRelease,
}: SliderGestureOptions): SliderGesture {
  const restPosition = getPositionOfValue(value, scale);
  const position = useSharedValue(restPosition);
  const lastValue = useSharedValue(value);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) {
      lastValue.set(value);
      position.set(withTiming(restPosition, SETTLE_ANIMATION));
    }
  }, [isDragging, lastValue, position, restPosition, value]);

  // Memoised, so that a step's render does not reconfigure the native handlers.
  const { panConfig, tapConfig } = useMemo(() => {
    const moveThumb = ({ x }: { x: number }): void => {
      'worklet';
      const nextPosition = clamp((x - THUMB_SIZE / 2) / travelWidth, 0, 1);
      const nextValue = getValueAtPosition(nextPosition, scale);
      position.set(nextPosition);
      if (nextValue !== lastValue.get()) {
        lastValue.set(nextValue);
        scheduleOnRN(onStep, nextValue);
      }
    };

    const releaseThumb = (): void => {
      'worklet';
      isDragging.set(false);
      position.set(
        withTiming(
          getPositionOfValue(lastValue.get(), scale),
          SETTLE_ANIMATION,
        ),
      );
      scheduleOnRN(onRelease, lastValue.get());
    };

    const pan: PanGestureConfig = {
      testID: 'slider-pan',
      enabled: isEnabled,
      activeOffsetX: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
      failOffsetY: [-SCROLL_OFFSET, SCROLL_OFFSET],
      onActivate: () => {
        'worklet';
        isDragging.set(true);
      },
      onUpdate: moveThumb,
      onDeactivate: releaseThumb,
    };

    const tap: TapGestureConfig = {
      enabled: isEnabled,
      maxDistance: ACTIVATION_OFFSET,
      onActivate: event => {
        'worklet';
        moveThumb(event);
        releaseThumb();
      },
    };
    return { panConfig: pan, tapConfig: tap };
  }, [
    isDragging,
    isEnabled,
    lastValue,
    onRelease,
    onStep,
    position,
    scale,
    travelWidth,
  ]);

  const gesture = useCompetingGestures(
    usePanGesture(panConfig),
    useTapGesture(tapConfig),
  );
  return { gesture, position };
}
