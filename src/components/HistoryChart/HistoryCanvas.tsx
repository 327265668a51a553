import {
  Canvas,
  Circle,
  DashPathEffect,
  Line,
  LinearGradient,
  Path,
  Skia,
  type SkPathBuilder,
  vec,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { applyOpacity } from '../../styles/tones';
import type { Polyline } from './chartGeometry';
import { styles } from './styles';
import { useMorphingLine } from './useMorphingLine';

interface HistoryCanvasProps {
  line: Polyline;
  height: number;
  color: string;
  activeIndex: SharedValue<number | null>;
}

/** Starts at the left edge, so that a single point draws a level line. */
function traceLine({ xs, ys }: Polyline): SkPathBuilder {
  'worklet';
  const builder = Skia.PathBuilder.Make().moveTo(0, ys[0] ?? 0);
  xs.forEach((x, index) => builder.lineTo(x, ys[index] ?? 0));
  return builder;
}

export function HistoryCanvas({
  line,
  height,
  color,
  activeIndex,
}: HistoryCanvasProps): ReactNode {
  const animatedLine = useMorphingLine(line);
  const linePath = useDerivedValue(() => traceLine(animatedLine.get()).build());
  const areaPath = useDerivedValue(() => {
    const { xs } = animatedLine.get();
    return traceLine(animatedLine.get())
      .lineTo(xs[xs.length - 1] ?? 0, height)
      .lineTo(0, height)
      .close()
      .build();
  });
  const marker = useDerivedValue(() => {
    const { xs, ys } = animatedLine.get();
    const index = activeIndex.get() ?? xs.length - 1;
    return { x: xs[index] ?? 0, y: ys[index] ?? 0 };
  });
  const cursorTop = useDerivedValue(() => ({ x: marker.get().x, y: 0 }));
  const cursorBottom = useDerivedValue(() => ({
    x: marker.get().x,
    y: height,
  }));
  const cursorOpacity = useDerivedValue(() =>
    activeIndex.get() === null ? 0 : 0.5,
  );

  return (
    <Canvas style={styles.canvas}>
      <Path path={areaPath}>
        <LinearGradient
          start={vec(0, 0)}
          end={vec(0, height)}
          colors={[applyOpacity(color, 0.18), applyOpacity(color, 0)]}
        />
      </Path>
      <Path
        path={linePath}
        color={color}
        style="stroke"
        strokeCap="round"
        strokeJoin="round"
        strokeWidth={2.5}
      />
      <Line
        p1={cursorTop}
        p2={cursorBottom}
        color={color}
        opacity={cursorOpacity}
        strokeWidth={1}>
        <DashPathEffect intervals={[3, 3]} />
      </Line>
      <Circle c={marker} r={10} color={applyOpacity(color, 0.2)} />
      <Circle c={marker} r={4.5} color={color} />
    </Canvas>
  );
}
