import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '../../../components/Text/Text';
import { useHaptics } from '../../../hooks/useHaptics';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { useStyles } from '../../../hooks/useStyles';
import { createAdjustableProps } from '../../../utils/createAdjustableProps';
import {
  getAdjacentStop,
  getPositionOfValue,
  type SliderScale,
  THUMB_SIZE,
} from './sliderScale';
import { themedStyles } from './styles';
import { useSliderGesture } from './useSliderGesture';

/** Nearer the start of the track, the detent's label would cover `minLabel`. */
const MIN_LABELLED_DETENT_POSITION = 0.2;
const MAX_LABEL_FONT_SCALE = 1.3;

interface SliderProps {
  value: number;
  /** Keep its identity, and that of both callbacks, stable during a drag. */
  scale: SliderScale;
  accessibilityLabel: string;
  /** `value` as it is spoken. */
  valueText: string;
  minLabel: string;
  maxLabel: string;
  detentLabel: string;
  isDisabled?: boolean;
  /** Called for each step of a drag. */
  onChange(value: number): void;
  /** Called once, when the thumb is released. */
  onChangeEnd(value: number): void;
}

export function Slider({
  value,
  scale,
  accessibilityLabel,
  valueText,
  minLabel,
  maxLabel,
  detentLabel,
  isDisabled = false,
  onChange,
  onChangeEnd,
}: SliderProps): ReactNode {
  const styles = useStyles(themedStyles);
  const triggerHaptic = useHaptics();
  const { width, onLayout } = useLayoutWidth();
  const travelWidth = Math.max(1, width - THUMB_SIZE);

  const handleStep = useCallback(
    (nextValue: number) => {
      triggerHaptic(nextValue === scale.detent ? 'toggle' : 'tick');
      onChange(nextValue);
    },
    [onChange, scale.detent, triggerHaptic],
  );

  function adjustValue(direction: 1 | -1): void {
    if (!isDisabled) {
      const nextValue = getAdjacentStop(value, direction, scale);
      handleStep(nextValue);
      onChangeEnd(nextValue);
    }
  }

  const { gesture, position } = useSliderGesture({
    value,
    scale,
    travelWidth,
    isEnabled: !isDisabled,
    onStep: handleStep,
    onRelease: onChangeEnd,
  });
  const thumbOffsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: THUMB_SIZE / 2 + position.get() * travelWidth }],
  }));
  const detentPosition = getPositionOfValue(scale.detent, scale);
  const detentStyle = { left: THUMB_SIZE / 2 + detentPosition * travelWidth };
  const labelProps = {
    variant: 'caption',
    color: 'textSecondary',
    maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
  } as const;

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          {...createAdjustableProps({
            label: accessibilityLabel,
            valueText,
            fraction: value / scale.max,
            onAdjust: adjustValue,
          })}
          aria-disabled={isDisabled}
          onLayout={onLayout}
          style={[styles.touchArea, isDisabled && styles.disabled]}>
          <View style={styles.track}>
            <Animated.View style={[styles.fill, thumbOffsetStyle]} />
          </View>
          {scale.detent > 0 && <View style={[styles.detent, detentStyle]} />}
          <Animated.View style={[styles.thumb, thumbOffsetStyle]} />
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.labels}>
        <Text {...labelProps}>{minLabel}</Text>
        {detentPosition >= MIN_LABELLED_DETENT_POSITION && (
          <Text
            {...labelProps}
            weight="medium"
            color="positive"
            align="center"
            style={[styles.detentLabel, detentStyle]}>
            {detentLabel}
          </Text>
        )}
        <Text {...labelProps}>{maxLabel}</Text>
      </View>
    </View>
  );
}
