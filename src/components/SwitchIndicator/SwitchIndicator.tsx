import type { ReactNode } from 'react';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { durationsMs } from '../../styles/tokens';
import { THUMB_TRAVEL, themedStyles } from './styles';

/** The track and thumb of a switch. The enclosing control handles presses. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles(themedStyles);
  const { neutral, accent } = useTheme().colors;
  const progress = useDerivedValue(() =>
    withTiming(isOn ? 1 : 0, { duration: durationsMs.press }),
  );
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(
      progress.get(),
      [0, 1],
      [neutral, accent],
    ),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_TRAVEL }],
  }));

  return (
    <Animated.View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Animated.View>
  );
}
