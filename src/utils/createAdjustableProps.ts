import type { AccessibilityProps } from 'react-native';

const ADJUSTABLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableOptions {
  label: string;
  valueText: string;
  /** Position in the range, from 0 to 1. The raw value may be private. */
  fraction: number;
  onAdjust(direction: 1 | -1): void;
}

/** Returns the props of a control that a screen reader adjusts by swiping. */
export function createAdjustableProps({
  label,
  valueText,
  fraction,
  onAdjust,
}: AdjustableOptions): AccessibilityProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: ADJUSTABLE_ACTIONS,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
    'aria-valuetext': valueText,
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      onAdjust(actionName === 'increment' ? 1 : -1),
  };
}
