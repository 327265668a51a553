import type {
  AgeBalances,
  RetirementProjection,
} from '../../domain/retirement';
import type { Milestone } from './milestones';

const BAR_WIDTH_RATIO = 0.72;
const STACK_GAP = 1;
const LABEL_GAP = 3;
const MAX_LABEL_WIDTH = 120;
const SHORTFALL_MARK_HEIGHT = 4;

export const MARKER_ROW_HEIGHT = 17;

/** The strip under the baseline that marks the years with a shortfall. */
export const SHORTFALL_STRIP_HEIGHT = SHORTFALL_MARK_HEIGHT + 2;

/** SVG path data, with one rectangle for each age that has a value. */
export interface BalancePaths {
  savings: string;
  pension: string;
  debt: string;
  shortfall: string;
}

/** Returns the centre of the bar at `index`. */
export function calculateBarX(
  index: number,
  barCount: number,
  width: number,
): number {
  return ((index + 0.5) / barCount) * width;
}

/** Savings stack on pensions. Negative savings extend below the baseline. */
export function createBalancePaths(
  { balances, rows }: RetirementProjection,
  bounds: { width: number; top: number; bottom: number },
): BalancePaths {
  const maxPence = Math.max(
    1,
    ...balances.map(item => item.pensionPence + Math.max(0, item.savingsPence)),
  );
  const minPence = Math.min(0, ...balances.map(item => item.savingsPence));
  const plotBottom = bounds.bottom - SHORTFALL_STRIP_HEIGHT;
  const pointsPerPenny = (plotBottom - bounds.top) / (maxPence - minPence);
  const baseline = plotBottom + minPence * pointsPerPenny;
  const barWidth = (bounds.width / balances.length) * BAR_WIDTH_RATIO;
  const shortfallAges = new Set(
    rows.filter(row => row.shortfallPence > 0).map(row => row.age),
  );

  const paths = { savings: '', pension: '', debt: '', shortfall: '' };
  balances.forEach(({ age, savingsPence, pensionPence }, index) => {
    const left =
      calculateBarX(index, balances.length, bounds.width) - barWidth / 2;
    const createBar = (bottom: number, height: number): string =>
      height > 0 ? `M${left} ${bottom}v${-height}h${barWidth}v${height}Z` : '';
    const pensionHeight = pensionPence * pointsPerPenny;
    const savingsHeight = savingsPence * pointsPerPenny;
    const gap = pensionHeight > 0 ? STACK_GAP : 0;

    paths.pension += createBar(baseline, pensionHeight);
    paths.savings += createBar(baseline - pensionHeight - gap, savingsHeight);
    paths.debt += createBar(baseline - savingsHeight, -savingsHeight);
    if (shortfallAges.has(age)) {
      paths.shortfall += createBar(bounds.bottom, SHORTFALL_MARK_HEIGHT);
    }
  });
  return paths;
}

interface Marker extends Milestone {
  x: number;
  y: number;
  labelPosition: { top: number; left?: number; right?: number };
}

/**
 * Gives each milestone a row of its own, with its label on the side that has
 * room. Rows are ordered so that a label passes above the neighbouring lines.
 */
export function placeMarkers(
  milestones: readonly Milestone[],
  balances: readonly AgeBalances[],
  width: number,
): Marker[] {
  const positioned = milestones.map(milestone => {
    const index = balances.findIndex(({ age }) => age === milestone.age);
    const x = calculateBarX(index, balances.length, width);
    return { ...milestone, x, hasRoomOnRight: x + MAX_LABEL_WIDTH < width };
  });
  return [
    ...positioned.filter(marker => !marker.hasRoomOnRight).reverse(),
    ...positioned.filter(marker => marker.hasRoomOnRight),
  ].map(({ hasRoomOnRight, ...marker }, rowIndex) => {
    const y = rowIndex * MARKER_ROW_HEIGHT;
    const labelPosition = hasRoomOnRight
      ? { top: y, left: marker.x + LABEL_GAP }
      : { top: y, right: width - marker.x + LABEL_GAP };
    return { ...marker, y, labelPosition };
  });
}
