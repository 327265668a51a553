import {
  Canvas,
  DashPathEffect,
  Line,
  LinearGradient,
  Path,
  vec,
  type SkPoint,
} from '@shopify/react-native-skia';
import { memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { ChartAxis } from '../../components/ChartAxis/ChartAxis';
import { ChartCursor } from '../../components/ChartCursor/ChartCursor';
import { ScrubArea } from '../../components/ScrubArea/ScrubArea';
import { Text } from '../../components/Text/Text';
import type { PercentileBand } from '../../domain/monteCarlo';
import { useChartScrub } from '../../hooks/useChartScrub';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useTheme } from '../../hooks/useTheme';
import { applyOpacity, getToneColors } from '../../styles/tones';
import { createFanGeometry } from './fanChartGeometry';
import { listPercentileSeries } from './percentileSeries';
import { REFERENCE_LABEL_HEIGHT, styles } from './styles';

const FAN_HEIGHT = 150;

export interface FanChartProps {
  bands: PercentileBand[];
  /** The year or age of each band. */
  axisValues: number[];
  /** Drawn as a horizontal line. */
  targetPence?: number;
  /** The band at which work stops, drawn as a vertical line. */
  stopIndex?: number;
  /** Must be stable. Receives an index into `bands`, or null. */
  onScrub(index: number | null): void;
}

interface ReferenceLine {
  label: string;
  start: SkPoint;
  end: SkPoint;
  labelPosition: { top: number; left?: number; right?: number };
}

function createStopLine(stopX: number, width: number): ReferenceLine {
  return {
    label: 'Stop work',
    start: vec(stopX, 0),
    end: vec(stopX, FAN_HEIGHT),
    labelPosition:
      stopX < width / 2
        ? { top: -REFERENCE_LABEL_HEIGHT, left: stopX }
        : { top: -REFERENCE_LABEL_HEIGHT, right: width - stopX },
  };
}

function createTargetLine(
  label: string,
  targetY: number,
  width: number,
): ReferenceLine {
  return {
    label,
    start: vec(0, targetY),
    end: vec(width, targetY),
    labelPosition: {
      top: targetY - REFERENCE_LABEL_HEIGHT,
      left: 0,
    },
  };
}

function FanChartView({
  bands,
  axisValues,
  targetPence,
  stopIndex,
  onScrub,
}: FanChartProps): ReactNode {
  const theme = useTheme();
  const { formatCompact } = useFormatter();
  const { width, onLayout } = useLayoutWidth();
  const { area, lines, xPositions, toY } = useMemo(
    () =>
      createFanGeometry(bands, targetPence ?? 0, { width, height: FAN_HEIGHT }),
    [bands, targetPence, width],
  );
  const { gesture, activeIndex } = useChartScrub({
    xPositions,
    onIndexChange: onScrub,
    testID: 'fan-chart-drag',
  });

  const { tint } = getToneColors('cyan', theme);
  const reference =
    targetPence === undefined
      ? createStopLine(xPositions[stopIndex ?? 0] ?? 0, width)
      : createTargetLine(
          `Target ${formatCompact(targetPence)}`,
          toY(targetPence),
          width,
        );

  return (
    <View style={targetPence === undefined && styles.labelRow}>
      <ScrubArea
        gesture={gesture}
        accessibilityLabel={`Range of outcomes from ${axisValues[0]} to ${axisValues.at(-1)}, in poor, middling and good markets`}
        height={FAN_HEIGHT}
        onLayout={onLayout}>
        {width > 0 && (
          <>
            <Canvas style={styles.canvas}>
              <Line
                p1={vec(0, toY(0))}
                p2={vec(width, toY(0))}
                color={theme.colors.separator}
                strokeWidth={1}
              />
              <Path path={area}>
                <LinearGradient
                  start={vec(0, 0)}
                  end={vec(0, FAN_HEIGHT / 3)}
                  colors={[applyOpacity(tint, 0.02), applyOpacity(tint, 0.18)]}
                />
              </Path>
              <Line
                p1={reference.start}
                p2={reference.end}
                color={theme.colors.textSecondary}
                strokeWidth={1}>
                <DashPathEffect intervals={[3, 3]} />
              </Line>
              {listPercentileSeries(theme).map(
                ({ key, color, strokeWidth }) => (
                  <Path
                    key={key}
                    path={lines[key]}
                    color={color}
                    style="stroke"
                    strokeCap="round"
                    strokeJoin="round"
                    strokeWidth={strokeWidth}
                  />
                ),
              )}
              <ChartCursor
                activeIndex={activeIndex}
                xPositions={xPositions}
                top={0}
                height={FAN_HEIGHT}
                color={theme.colors.textPrimary}
              />
            </Canvas>
            <Text
              variant="tag"
              color="textSecondary"
              maxFontSizeMultiplier={1.1}
              style={[styles.referenceLabel, reference.labelPosition]}>
              {reference.label}
            </Text>
          </>
        )}
      </ScrubArea>
      <ChartAxis
        values={axisValues}
        xPositions={xPositions}
        interval={
          targetPence === undefined ? 10 : getYearInterval(bands.length)
        }
      />
    </View>
  );
}

/** Keeps four-digit labels apart on the narrowest screen. */
function getYearInterval(yearCount: number): number {
  return [2, 5, 10].find(interval => yearCount / interval <= 5) ?? 20;
}

export const FanChart = memo(FanChartView);
