/**
 * Seeded lognormal returns. A year's growth factor is (1 + g)·exp(σz) for a
 * standard normal z, so g is the median growth rate.
 */
import { calculateAnnuityFactor } from './goalProjection';

export interface PeriodReturn {
  /** What 1 held at the start of the period is worth at its end. */
  growthFactor: number;
  /** What 1 paid at the end of each month is worth at the period's end. */
  annuityFactor: number;
}

export interface MarketOptions {
  growthRatePct: number;
  volatilityPct: number;
  pathCount: number;
  seed: number;
}

/** Returns are tabulated, because a lookup is far cheaper than log and exp. */
const QUANTILE_COUNT = 1_000;

const PARK_MILLER_MODULUS = 2 ** 31 - 1;
const PARK_MILLER_MULTIPLIER = 48_271;

/** Abramowitz and Stegun, formula 26.2.23. The error is below 0.00045. */
function calculateNormalQuantile(probability: number): number {
  const t = Math.sqrt(-2 * Math.log(Math.min(probability, 1 - probability)));
  const magnitude =
    t -
    (2.515517 + t * (0.802853 + t * 0.010328)) /
      (1 + t * (1.432788 + t * (0.189269 + t * 0.001308)));
  return probability < 0.5 ? -magnitude : magnitude;
}

export function calculatePeriodReturn(
  growthRatePct: number,
  monthCount: number,
): PeriodReturn {
  return {
    growthFactor: (1 + growthRatePct / 100) ** (monthCount / 12),
    annuityFactor: calculateAnnuityFactor(growthRatePct, monthCount),
  };
}

/** Returns `QUANTILE_COUNT` equally likely returns. */
function tabulateReturns(
  { growthRatePct, volatilityPct }: MarketOptions,
  monthCount: number,
): PeriodReturn[] {
  // The annualised rate of a shorter period varies more: σ ÷ √years.
  const deviation = volatilityPct / 100 / Math.sqrt(monthCount / 12);
  return Array.from({ length: QUANTILE_COUNT }, (_, index) => {
    const z = calculateNormalQuantile((index + 0.5) / QUANTILE_COUNT);
    const excessRatePct = (100 + growthRatePct) * Math.expm1(deviation * z);
    return calculatePeriodReturn(growthRatePct + excessRatePct, monthCount);
  });
}

/** Returns 0 to `length` - 1 in a random order (inside-out Fisher-Yates). */
function createPermutation(length: number, seed: number): number[] {
  const permutation: number[] = [];
  let state = (Math.abs(seed) % (PARK_MILLER_MODULUS - 1)) + 1;
  for (let index = 0; index < length; index++) {
    state = (state * PARK_MILLER_MULTIPLIER) % PARK_MILLER_MODULUS;
    const swapIndex = state % (index + 1);
    permutation[index] = permutation[swapIndex] ?? index;
    permutation[swapIndex] = index;
  }
  return permutation;
}

/**
 * Returns a function that gives each path its return in the period numbered
 * `periodIndex`, by Latin hypercube sampling: the quantiles are shuffled across
 * the paths once, and every period rotates them by a different random offset.
 * Each period therefore holds the whole distribution, and no random number is
 * generated per path and period.
 */
export function createReturnSampler(
  options: MarketOptions,
  monthCount: number,
): (periodIndex: number) => PeriodReturn[] {
  const { pathCount, seed } = options;
  const quantiles = tabulateReturns(options, monthCount);
  const permutation = createPermutation(pathCount, seed);
  const returns = permutation.map(rank => {
    const quantileIndex = ((rank + 0.5) / pathCount) * QUANTILE_COUNT;
    return quantiles[Math.floor(quantileIndex)] as PeriodReturn;
  });
  return periodIndex => {
    const offset = permutation[periodIndex % pathCount];
    return returns.slice(offset).concat(returns.slice(0, offset));
  };
}
