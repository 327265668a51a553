import type { ChangeLines } from '../../domain/changeBreakdown';

/** How far the first and last bars extend past the steps, as a share of their span. */
const BASE_EXTENSION = 0.5;

/** Fractions of the chart's height, measured from its bottom edge. */
export interface BarExtent {
  bottom: number;
  height: number;
}

/**
 * Returns the bars for start, contributions, growth, added, removed and end.
 * The axis is cut short of zero when the steps would be too small to see.
 */
export function layOutWaterfall(lines: ChangeLines): BarExtent[] {
  const { startPence, endPence } = lines;
  const afterContributions = startPence + lines.contributionsPence;
  const afterGrowth = afterContributions + lines.growthPence;
  const afterAdded = afterGrowth + lines.addedPence;
  const levels = [
    startPence,
    afterContributions,
    afterGrowth,
    afterAdded,
    endPence,
  ];

  const minLevel = Math.min(...levels);
  const maxLevel = Math.max(...levels);
  const extension = (maxLevel - minLevel) * BASE_EXTENSION;
  const base = Math.min(
    Math.max(0, minLevel - extension),
    maxLevel + extension,
  );
  const axisMin = Math.min(base, minLevel);
  const axisSpan = Math.max(base, maxLevel) - axisMin || 1;

  return [...levels, base].map((level, index) => {
    const previousLevel = levels[index - 1] ?? base;
    return {
      bottom: (Math.min(level, previousLevel) - axisMin) / axisSpan,
      height: Math.abs(level - previousLevel) / axisSpan,
    };
  });
}
