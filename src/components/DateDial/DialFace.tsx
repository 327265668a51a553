import {
  Canvas,
  Group,
  LinearGradient,
  Path,
  vec,
} from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { lightTheme } from '../../styles/theme';
import {
  buildTickPath,
  buildTrackPath,
  getCurrentTurnFraction,
  getPointAtAngle,
  getTrackRadius,
  MONTHS_PER_TURN,
  TRACK_WIDTH,
} from './dialGeometry';
import { themedStyles } from './styles';

const COMPLETED_TURN_OPACITY = 0.3;
const YEAR_TICKS = {
  count: MONTHS_PER_TURN / 12,
  relativeLength: 0.045,
  width: 2,
};
const QUARTER_TICKS = {
  count: MONTHS_PER_TURN / 3,
  relativeLength: 0.022,
  width: 1,
};

interface DialFaceProps {
  size: number;
  /** Fractional month count. */
  position: SharedValue<number>;
}

interface TicksProps {
  size: number;
  ticks: typeof YEAR_TICKS;
  turnFraction: SharedValue<number>;
  activeColor: string;
  inactiveColor: string;
}

function Ticks({
  size,
  ticks,
  turnFraction,
  activeColor,
  inactiveColor,
}: TicksProps): ReactNode {
  const path = buildTickPath(size, ticks.count, ticks.relativeLength * size);
  const activeFraction = useDerivedValue(() =>
    Math.min(
      1,
      (Math.floor(turnFraction.get() * ticks.count) + 1) / ticks.count,
    ),
  );
  return (
    <Group style="stroke" strokeWidth={ticks.width}>
      <Path path={path} color={inactiveColor} />
      <Path path={path} color={activeColor} end={activeFraction} />
    </Group>
  );
}

function DialFaceContent({ size, position }: DialFaceProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { colors } = useTheme();
  const trackPath = buildTrackPath(size);
  const turnFraction = useDerivedValue(() =>
    getCurrentTurnFraction(position.get()),
  );
  const completedTurnOpacity = useDerivedValue(() =>
    position.get() > MONTHS_PER_TURN ? COMPLETED_TURN_OPACITY : 0,
  );
  const knobStyle = useAnimatedStyle(() => {
    const { x, y } = getPointAtAngle(
      turnFraction.get(),
      getTrackRadius(size),
      size,
    );
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const tickProps = {
    size,
    turnFraction,
    activeColor: colors.textPrimary,
    inactiveColor: colors.neutral,
  };

  return (
    <>
      <Canvas style={styles.canvas}>
        <Group style="stroke" strokeWidth={TRACK_WIDTH} strokeCap="round">
          <Path path={trackPath} color={colors.fill} />
          <Group>
            <LinearGradient
              start={vec(size * 0.8, size * 0.1)}
              end={vec(size * 0.2, size * 0.9)}
              colors={[...lightTheme.brandGradient]}
            />
            <Path path={trackPath} opacity={completedTurnOpacity} />
            <Path path={trackPath} end={turnFraction} />
          </Group>
        </Group>
        <Ticks {...tickProps} ticks={QUARTER_TICKS} />
        <Ticks {...tickProps} ticks={YEAR_TICKS} />
      </Canvas>
      <Animated.View style={[styles.knob, knobStyle]} />
    </>
  );
}

/** Memoised, so that only the UI thread redraws it while the dial turns. */
export const DialFace = memo(DialFaceContent);
