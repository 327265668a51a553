import { countDaysBetween } from '../../domain/calendarDate';
import type { HistoryPoint } from '../../domain/history';

/** Coordinates of the vertices of a line, with `xs` ascending. */
export interface Polyline {
  xs: number[];
  ys: number[];
}

export interface PlotArea {
  width: number;
  top: number;
  bottom: number;
}

/**
 * Places `points` on a time axis from 0 to `area.width`. A single point is at
 * the right edge, and a constant value is at mid-height.
 */
export function projectPoints(
  points: HistoryPoint[],
  area: PlotArea,
): Polyline {
  const firstDate = points[0]?.date ?? '';
  const dayOffsets = points.map(point =>
    countDaysBetween(firstDate, point.date),
  );
  const dayCount = dayOffsets.at(-1) ?? 0;
  const values = points.map(point => point.valuePence);
  const minValue = Math.min(...values);
  const valueSpan = Math.max(...values) - minValue;

  return {
    xs: dayOffsets.map(
      offset => (dayCount === 0 ? 1 : offset / dayCount) * area.width,
    ),
    ys: values.map(value => {
      const fraction = valueSpan === 0 ? 0.5 : (value - minValue) / valueSpan;
      return area.bottom - fraction * (area.bottom - area.top);
    }),
  };
}

/** Returns the height of `line` at each of `xs`, which are ascending. */
export function samplePolyline(line: Polyline, xs: number[]): number[] {
  let index = 0;
  return xs.map(x => {
    while ((line.xs[index + 1] ?? Infinity) <= x) {
      index += 1;
    }
    const startX = line.xs[index] ?? 0;
    const startY = line.ys[index] ?? 0;
    const endX = line.xs[index + 1];
    const endY = line.ys[index + 1];
    if (endX === undefined || endY === undefined || x <= startX) {
      return startY;
    }
    return startY + ((endY - startY) * (x - startX)) / (endX - startX);
  });
}
