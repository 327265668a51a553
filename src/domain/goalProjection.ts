/**
 * Conventions: `growthRatePct` is an effective annual rate g, so the monthly
 * rate is r = (1 + g)^(1/12) - 1. Payments fall at the end of each month. A
 * negative `currentPence` compounds at the same rate.
 */
import { findLeastInteger } from '../utils/findLeastInteger';
import { MAX_TARGET_MONTH_COUNT } from './limits';

export const SLIDER_STEP_PENCE = 1_000;
const MIN_SLIDER_RANGE_PENCE = 10_000;
const SLIDER_RANGE_MULTIPLIER = 3;

export interface GoalInputs {
  targetPence: number;
  currentPence: number;
  monthCount: number;
  growthRatePct: number;
}

interface SavingsInputs extends Omit<GoalInputs, 'targetPence'> {
  monthlyPence: number;
}

/** Returns ln(1 + r). `log1p` keeps its precision for rates close to 0. */
function getMonthlyLogRate(growthRatePct: number): number {
  return Math.log1p(growthRatePct / 100) / 12;
}

/** Returns (1 + r)^n. */
function calculateGrowthFactor(
  growthRatePct: number,
  monthCount: number,
): number {
  return Math.exp(getMonthlyLogRate(growthRatePct) * monthCount);
}

/** Returns the future value of 1 paid every month: ((1 + r)^n - 1) / r. */
export function calculateAnnuityFactor(
  growthRatePct: number,
  monthCount: number,
): number {
  const logRate = getMonthlyLogRate(growthRatePct);
  return logRate === 0
    ? monthCount
    : Math.expm1(logRate * monthCount) / Math.expm1(logRate);
}

export function calculateFutureValuePence({
  currentPence,
  monthlyPence,
  monthCount,
  growthRatePct,
}: SavingsInputs): number {
  return Math.round(
    currentPence * calculateGrowthFactor(growthRatePct, monthCount) +
      monthlyPence * calculateAnnuityFactor(growthRatePct, monthCount),
  );
}

/**
 * Returns 0 when growth alone reaches the target. Rounds up, because a payment
 * rounded to the nearest penny can leave a gap.
 */
export function calculateRequiredMonthlyPence({
  targetPence,
  currentPence,
  monthCount,
  growthRatePct,
}: GoalInputs): number {
  if (monthCount < 1) {
    throw new RangeError(`monthCount must be >= 1, received ${monthCount}`);
  }
  const shortfallPence =
    targetPence -
    currentPence * calculateGrowthFactor(growthRatePct, monthCount);
  const annuityFactor = calculateAnnuityFactor(growthRatePct, monthCount);
  return Math.max(0, Math.ceil(shortfallPence / annuityFactor));
}

/** Returns 0 when `monthlyPence` reaches the target on time. */
export function calculateGapPence(inputs: GoalInputs & SavingsInputs): number {
  return Math.max(0, inputs.targetPence - calculateFutureValuePence(inputs));
}

/**
 * Returns the first month count at which the balance is at least the target,
 * or null when there is none up to `MAX_TARGET_MONTH_COUNT`.
 */
export function findMonthCountToTarget(
  inputs: Omit<GoalInputs & SavingsInputs, 'monthCount'>,
): number | null {
  const isReachedAfter = (monthCount: number): boolean =>
    calculateGapPence({ ...inputs, monthCount }) === 0;

  if (isReachedAfter(0)) {
    return 0;
  }
  // Binary search is valid because the balance is monotonic in the month count.
  return findLeastInteger(MAX_TARGET_MONTH_COUNT, isReachedAfter);
}

/** Rounds down, so that 100 means the target is met. Clamped to 0-100. */
export function calculateProgressPct(
  currentPence: number,
  targetPence: number,
): number {
  const progressPct = Math.floor((currentPence * 100) / targetPence);
  return Math.min(100, Math.max(0, progressPct));
}

export function calculateSliderMaxPence(
  requiredMonthlyPence: number,
  chosenMonthlyPence: number,
): number {
  const rangePence = Math.max(
    requiredMonthlyPence * SLIDER_RANGE_MULTIPLIER,
    chosenMonthlyPence,
    MIN_SLIDER_RANGE_PENCE,
  );
  return Math.ceil(rangePence / SLIDER_STEP_PENCE) * SLIDER_STEP_PENCE;
}
