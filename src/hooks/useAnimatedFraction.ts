import { useEffect } from 'react';
import {
  clamp,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '../styles/tokens';

/** Animates from 0 to `fraction`, clamped to 0–1, and then follows it. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(
      withTiming(clamp(fraction, 0, 1), { duration: durationsMs.chart }),
    );
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
