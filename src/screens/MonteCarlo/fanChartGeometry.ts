import type { PercentileBand } from '../../domain/monteCarlo';

/**
 * Over decades the 90th percentile far exceeds the others, so the axis ends at
 * this multiple of the highest median and higher values are clipped.
 */
const MAX_MEDIAN_MULTIPLE = 2.5;
const TARGET_HEADROOM = 1.15;
const VERTICAL_INSET = 4;

export type Percentile = 'p10Pence' | 'p50Pence' | 'p90Pence';

export interface FanGeometry {
  /** SVG path data, as is each of `lines`. */
  area: string;
  lines: Record<Percentile, string>;
  /** The x coordinate of each band. */
  xPositions: number[];
  toY(pence: number): number;
}

export function createFanGeometry(
  bands: readonly PercentileBand[],
  targetPence: number,
  { width, height }: { width: number; height: number },
): FanGeometry {
  const listValues = (percentile: Percentile): number[] =>
    bands.map(band => band[percentile]);
  const maxPence = Math.max(
    1,
    targetPence * TARGET_HEADROOM,
    Math.min(
      Math.max(...listValues('p90Pence')),
      Math.max(...listValues('p50Pence')) * MAX_MEDIAN_MULTIPLE,
    ),
  );
  const minPence = Math.min(0, ...listValues('p10Pence'));
  const lastMonthCount = Math.max(...bands.map(band => band.monthCount));

  const toX = (monthCount: number): number =>
    (monthCount / lastMonthCount) * width;
  const toY = (pence: number): number =>
    VERTICAL_INSET +
    ((maxPence - pence) / (maxPence - minPence)) *
      (height - 2 * VERTICAL_INSET);
  const listPoints = (percentile: Percentile): string[] =>
    bands.map(band => `${toX(band.monthCount)} ${toY(band[percentile])}`);
  const joinPoints = (points: string[]): string => `M${points.join('L')}`;

  const outline = [
    ...listPoints('p90Pence'),
    ...listPoints('p10Pence').reverse(),
  ];
  return {
    area: `${joinPoints(outline)}Z`,
    lines: {
      p10Pence: joinPoints(listPoints('p10Pence')),
      p50Pence: joinPoints(listPoints('p50Pence')),
      p90Pence: joinPoints(listPoints('p90Pence')),
    },
    xPositions: bands.map(band => toX(band.monthCount)),
    toY,
  };
}
