import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../styles/theme';
import { styles } from './styles';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** 0 to 1. */
  fraction: number;
  size?: number;
  strokeWidth?: number;
  color?: ColorName;
  trackColor?: ColorName;
  /** Centred in the ring. It carries the meaning for screen readers. */
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  size = 64,
  strokeWidth = 7,
  color = 'accent',
  trackColor = 'fill',
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const animatedFraction = useAnimatedFraction(fraction);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth,
  };
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circleProps}
              animatedProps={animatedProps}
              stroke={colors[color]}
              strokeDasharray={[circumference, circumference]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
