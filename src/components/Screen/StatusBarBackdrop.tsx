import type { ReactNode } from 'react';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../hooks/useStyles';
import { themedStyles } from './styles';

const FADE_DISTANCE = 24;

/** Fades in behind the status bar when content scrolls under it. */
export function StatusBarBackdrop({
  scrollOffset,
}: {
  scrollOffset: SharedValue<number>;
}): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: clamp(scrollOffset.get() / FADE_DISTANCE, 0, 1),
  }));

  return (
    <Animated.View
      style={[styles.statusBarBackdrop, { height: insets.top }, animatedStyle]}
    />
  );
}
