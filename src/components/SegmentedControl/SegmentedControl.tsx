import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { themedStyles } from './styles';

export interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  segments: ReadonlyArray<Segment<Value>>;
  /** Null selects nothing. */
  value: Value | null;
  onChange(value: Value): void;
}

/** Segments wrap onto further lines when their labels do not fit. */
export function SegmentedControl<Value>({
  accessibilityLabel,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.accessibilityLabel ?? segment.label}
            haptic="selection"
            onPress={() => onChange(segment.value)}
            style={styles.touchTarget}>
            {/* Android drops the radius of a flattened view that gains a background. */}
            <View
              collapsable={false}
              style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                weight={isSelected ? 'semiBold' : 'medium'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
                style={styles.label}>
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
