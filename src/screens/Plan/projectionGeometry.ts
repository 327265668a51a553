import type { GoalPlan } from '../../domain/goalPlan';
import { calculateFutureValuePence } from '../../domain/goalProjection';

const SEGMENT_COUNT = 32;
/** Leaves room for the end marker at the top, the bottom and the right. */
export const MARKER_RADIUS = 5;

interface Point {
  x: number;
  y: number;
}

interface ProjectionGeometry {
  targetY: number;
  /** The side on which the line is further from the target's label. */
  targetLabelAlign: 'left' | 'right';
  endPoint: Point;
  /** SVG paths. `gapArea` lies between the line and the required amount's. */
  line: string;
  area: string;
  gapArea: string | null;
}

function sampleBalances(plan: GoalPlan, monthlyPence: number): number[] {
  const { currentPence, growthRatePct } = plan;
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    calculateFutureValuePence({
      currentPence,
      growthRatePct,
      monthlyPence,
      monthCount: (plan.monthCount * index) / SEGMENT_COUNT,
    }),
  );
}

function buildPath(points: readonly Point[]): string {
  return `M ${points.map(({ x, y }) => `${x} ${y}`).join(' L ')}`;
}

export function buildProjectionGeometry(
  plan: GoalPlan,
  monthlyPence: number,
  width: number,
  height: number,
): ProjectionGeometry {
  const balances = sampleBalances(plan, monthlyPence);
  const minPence = Math.min(0, ...balances);
  const maxPence = Math.max(plan.targetPence, ...balances);
  const endX = width - MARKER_RADIUS;

  const getY = (pence: number): number =>
    MARKER_RADIUS +
    ((maxPence - pence) / (maxPence - minPence)) * (height - 2 * MARKER_RADIUS);
  const toPoint = (pence: number, index: number): Point => ({
    x: (endX * index) / SEGMENT_COUNT,
    y: getY(pence),
  });

  const points = balances.map(toPoint);
  const requiredPoints = sampleBalances(plan, plan.requiredMonthlyPence).map(
    toPoint,
  );
  const isTargetMetEarly = balances
    .slice(0, SEGMENT_COUNT / 2)
    .some(pence => pence >= plan.targetPence);
  return {
    targetY: getY(plan.targetPence),
    targetLabelAlign: isTargetMetEarly ? 'right' : 'left',
    endPoint: toPoint(
      calculateFutureValuePence({ ...plan, monthlyPence }),
      SEGMENT_COUNT,
    ),
    line: buildPath(points),
    area: buildPath([...points, { x: endX, y: height }, { x: 0, y: height }]),
    gapArea:
      monthlyPence < plan.requiredMonthlyPence
        ? buildPath([...points, ...requiredPoints.reverse()])
        : null,
  };
}
