import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useHaptics } from '../../hooks/useHaptics';
import type { HapticIntent } from '../../services/haptics';
import { durationsMs } from '../../styles/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const DISABLED_OPACITY = 0.45;

interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  children: ReactNode;
  onPress(): void;
  haptic?: HapticIntent;
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control: a role, press feedback and a haptic. */
export function Touchable({
  onPress,
  haptic,
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const triggerHaptic = useHaptics();
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - 0.3 * pressProgress.get(),
    transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
  }));

  function handlePress(): void {
    if (haptic) {
      triggerHaptic(haptic);
    }
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(1)}
      onPressOut={() =>
        pressProgress.set(withTiming(0, { duration: durationsMs.press }))
      }
      style={[style, animatedStyle]}
    />
  );
}
