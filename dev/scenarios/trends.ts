import type { ValueTrend } from './scenario';

/** Returns a number from 0 up to 1. */
export type Random = () => number;

function createTrend(
  growthPct: number,
  dailyVolatilityPct: number,
  persistence = 0.99,
  marketCorrelation = 0,
): ValueTrend {
  return { growthPct, dailyVolatilityPct, persistence, marketCorrelation };
}

export const TRENDS = {
  flat: createTrend(0, 0),
  interest: createTrend(4, 0),
  spending: createTrend(2, 9, 0.8),
  fund: createTrend(8, 0.75, 0.992, 0.95),
  share: createTrend(3, 1.2, 0.995, 0.5),
  crypto: createTrend(18, 2.6, 0.995, 0.3),
  property: createTrend(2.5, 0.03),
  vehicle: createTrend(-14, 0),
};

/** The linear congruential generator of Numerical Recipes. */
export function createRandom(seed: number): Random {
  let state = seed % 2 ** 32;
  return () => {
    state = (state * 1_664_525 + 1_013_904_223) % 2 ** 32;
    return state / 2 ** 32;
  };
}

/** Returns one shock a day, with a mean of 0 and a variance of 1. */
export function generateShocks(random: Random, dayCount: number): number[] {
  return Array.from(
    { length: dayCount },
    () => (random() - random()) * Math.sqrt(6),
  );
}

/** Returns the value of one unit, indexed by days ago. It is 1 today. */
export function generateUnitValues(
  trend: ValueTrend,
  marketShocks: readonly number[],
  random: Random,
): number[] {
  const dailyGrowth = Math.log1p(trend.growthPct / 100) / 365;
  const ownWeight = Math.sqrt(1 - trend.marketCorrelation ** 2);
  const ownShocks = generateShocks(random, marketShocks.length);
  let deviation = 0;
  return marketShocks.map((marketShock, daysAgo) => {
    const unitValue = Math.exp(deviation - dailyGrowth * daysAgo);
    const shock =
      trend.marketCorrelation * marketShock +
      ownWeight * (ownShocks[daysAgo] ?? 0);
    deviation =
      deviation * trend.persistence + (shock * trend.dailyVolatilityPct) / 100;
    return unitValue;
  });
}
