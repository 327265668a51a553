import { useEffect } from 'react';
import {
  type DerivedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '../../styles/tokens';
import { type Polyline, samplePolyline } from './chartGeometry';

/** Animates from the previous `line` to the current one. */
export function useMorphingLine(line: Polyline): DerivedValue<Polyline> {
  const transition = useSharedValue({ startYs: line.ys, endLine: line });
  const progress = useSharedValue(1);

  useEffect(() => {
    const startYs = samplePolyline(transition.get().endLine, line.xs);
    transition.set({ startYs, endLine: line });
    progress.set(0);
    progress.set(withTiming(1, { duration: durationsMs.chart }));
  }, [line, progress, transition]);

  return useDerivedValue(() => {
    const { startYs, endLine } = transition.get();
    const remaining = 1 - progress.get();
    return {
      xs: endLine.xs,
      ys: endLine.ys.map(
        (y, index) => y + ((startYs[index] ?? y) - y) * remaining,
      ),
    };
  });
}
