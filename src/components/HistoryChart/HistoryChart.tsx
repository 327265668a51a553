import { memo, type ReactNode, useCallback, useMemo } from 'react';

import type { Formatter } from '../../domain/formatter';
import type { HistoryPoint } from '../../domain/history';
import { useChartScrub } from '../../hooks/useChartScrub';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../styles/theme';
import { SCREEN_MARGIN } from '../../styles/tokens';
import { formatLongDate } from '../../utils/formatDate';
import { ScrubArea } from '../ScrubArea/ScrubArea';
import { projectPoints } from './chartGeometry';
import { HistoryCanvas } from './HistoryCanvas';

/** Leaves room for the marker above the highest and below the lowest point. */
const VERTICAL_PADDING = 14;

interface HistoryChartProps {
  /** Ascending by date. */
  points: HistoryPoint[];
  /** What the line shows, such as "Net worth". It starts the spoken summary. */
  subject: string;
  /** Must be stable, such as a state setter. Receives null when scrubbing ends. */
  onScrub(point: HistoryPoint | null): void;
  color?: ColorName;
  height?: number;
}

function describeHistory(
  subject: string,
  points: HistoryPoint[],
  formatter: Formatter,
): string {
  const descriptions = points
    .filter((_point, index) => index === 0 || index === points.length - 1)
    .map(
      ({ date, valuePence }) =>
        `${formatter.formatPounds(valuePence)} on ${formatLongDate(date)}`,
    );
  return `${subject} chart: ${descriptions.join(' to ') || 'no history yet'}`;
}

function HistoryChartView({
  points,
  subject,
  onScrub,
  color = 'accent',
  height = 132,
}: HistoryChartProps): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { width, onLayout } = useLayoutWidth();
  const line = useMemo(
    () =>
      projectPoints(points, {
        width: Math.max(width - SCREEN_MARGIN, 0),
        top: VERTICAL_PADDING,
        bottom: height - VERTICAL_PADDING,
      }),
    [points, width, height],
  );
  const onIndexChange = useCallback(
    (index: number | null) =>
      onScrub(index === null ? null : (points[index] ?? null)),
    [onScrub, points],
  );
  const { gesture, activeIndex } = useChartScrub({
    xPositions: line.xs,
    onIndexChange,
    testID: 'history-chart-drag',
  });

  return (
    <ScrubArea
      gesture={gesture}
      accessibilityLabel={describeHistory(subject, points, formatter)}
      height={height}
      onLayout={onLayout}>
      {width > 0 && points.length > 0 && (
        <HistoryCanvas
          line={line}
          height={height}
          color={colors[color]}
          activeIndex={activeIndex}
        />
      )}
    </ScrubArea>
  );
}

/** A line on a time axis, from the left edge of the screen to its right margin. */
export const HistoryChart = memo(HistoryChartView);
