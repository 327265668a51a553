import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import {
  addMonths,
  type CalendarDate,
  countCalendarMonthsBetween,
  getYear,
} from '../../domain/calendarDate';
import { MIN_TARGET_MONTH_COUNT } from '../../domain/goalRules';
import { MAX_TARGET_MONTH_COUNT } from '../../domain/limits';
import { useHaptics } from '../../hooks/useHaptics';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { announceMessage } from '../../utils/announceMessage';
import { createAdjustableProps } from '../../utils/createAdjustableProps';
import { formatCount } from '../../utils/formatCount';
import { formatMonth, formatMonthAndYear } from '../../utils/formatDate';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { DialFace } from './DialFace';
import { MAX_DIAL_SIZE, themedStyles } from './styles';
import { useDialGesture } from './useDialGesture';

/** The readout must fit inside the ring. Its value is also spoken. */
const MAX_READOUT_FONT_SCALE = 1.2;

interface DateDialProps {
  /** May be in the past. Every change is 1 month to 70 years from today. */
  value: CalendarDate;
  /** Called for each step of a drag. */
  onChange(date: CalendarDate): void;
}

function clampMonthCount(monthCount: number): number {
  return clamp(monthCount, MIN_TARGET_MONTH_COUNT, MAX_TARGET_MONTH_COUNT);
}

function formatDuration(monthCount: number): string {
  if (monthCount <= 0) {
    return monthCount === 0 ? 'this month' : 'already passed';
  }
  const yearCount = Math.floor(monthCount / 12);
  const parts = [
    yearCount > 0 && formatCount(yearCount, 'year'),
    monthCount % 12 > 0 && formatCount(monthCount % 12, 'month'),
  ];
  return `in ${parts.filter(Boolean).join(' ')}`;
}

export function DateDial({ value, onChange }: DateDialProps): ReactNode {
  const styles = useStyles(themedStyles);
  const today = useToday();
  const triggerHaptic = useHaptics();
  const { width: size, onLayout } = useLayoutWidth();
  const monthCount = countCalendarMonthsBetween(today, value);
  const duration = formatDuration(monthCount);

  const handleStep = useCallback(
    (nextMonthCount: number) => {
      triggerHaptic('tick');
      onChange(addMonths(today, nextMonthCount));
    },
    [onChange, today, triggerHaptic],
  );
  const { gesture, position } = useDialGesture({
    size,
    monthCount: clampMonthCount(monthCount),
    minMonthCount: MIN_TARGET_MONTH_COUNT,
    maxMonthCount: MAX_TARGET_MONTH_COUNT,
    onStep: handleStep,
  });

  function getShiftedDate(monthDelta: number): CalendarDate {
    return addMonths(today, clampMonthCount(monthCount + monthDelta));
  }

  function handleButtonPress(monthDelta: number): void {
    const date = getShiftedDate(monthDelta);
    onChange(date);
    announceMessage(formatMonthAndYear(date));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        variant="fill"
        accessibilityLabel="One month earlier"
        isDisabled={monthCount <= MIN_TARGET_MONTH_COUNT}
        onPress={() => handleButtonPress(-1)}
      />
      <GestureDetector gesture={gesture}>
        <View
          {...createAdjustableProps({
            label: 'Target date',
            valueText: `${formatMonthAndYear(value)}, ${duration}`,
            fraction: clampMonthCount(monthCount) / MAX_TARGET_MONTH_COUNT,
            // Moves by years, because the buttons already move by months.
            onAdjust: direction => onChange(getShiftedDate(direction * 12)),
          })}
          onLayout={onLayout}
          style={styles.dial}>
          {size > 0 && <DialFace size={size} position={position} />}
          <View
            style={[
              styles.readout,
              { transform: [{ scale: size / MAX_DIAL_SIZE }] },
            ]}>
            <Text
              weight="medium"
              maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}>
              {formatMonth(value)}
            </Text>
            <Text variant="display" maxFontSizeMultiplier={1}>
              {getYear(value)}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}>
              {duration}
            </Text>
          </View>
        </View>
      </GestureDetector>
      <IconButton
        icon="plus"
        variant="fill"
        accessibilityLabel="One month later"
        isDisabled={monthCount >= MAX_TARGET_MONTH_COUNT}
        onPress={() => handleButtonPress(1)}
      />
    </View>
  );
}
