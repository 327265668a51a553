/**
 * Monte Carlo simulation with one return a year for all balances. A path's
 * returns depend only on the seed, so results that differ in another input are
 * compared over the same markets. With a volatility of 0, every path equals the
 * projection at a constant rate.
 */
import {
  runToCompletion,
  type SlicedComputation,
} from '../utils/slicedComputation';
import type { GoalInputs } from './goalProjection';
import { createReturnSampler, type PeriodReturn } from './marketReturns';
import {
  advanceYear,
  calculateRealGrowthRatePct,
  createPortfolio,
  createSchedule,
  END_AGE,
  type Portfolio,
  type RetirementInputs,
  type ScheduledYear,
} from './retirementYear';

export const TARGET_SUCCESS_RATE = 0.9;

/** Counting the failed paths takes half as long as simulating a year. */
const SUCCESS_CHECK_INTERVAL_YEAR_COUNT = 5;

export interface SimulationOptions {
  volatilityPct: number;
  pathCount: number;
  seed: number;
}

/** Percentiles of the total balance, `monthCount` months from today. */
export interface PercentileBand {
  monthCount: number;
  p10Pence: number;
  p50Pence: number;
  p90Pence: number;
}

export interface Simulation {
  /** The share of paths that succeed, from 0 to 1. */
  successRate: number;
  bands: PercentileBand[];
}

export interface GoalSimulation extends Simulation {
  /** The least monthly amount that succeeds at `TARGET_SUCCESS_RATE`. */
  confidentMonthlyPence: number;
}

export type RetirementSimulationInputs = RetirementInputs &
  SimulationOptions & { stopAge: number };

export type GoalSimulationInputs = GoalInputs &
  SimulationOptions & { monthlyPence: number };

/** A typed array sorts natively, without calling a comparator. */
function sortAscending(values: readonly number[]): Float64Array {
  return new Float64Array(values).sort();
}

/** The nearest-rank percentile of `sortedValues`, for a `share` in (0, 1]. */
function getPercentile(sortedValues: Float64Array, share: number): number {
  return sortedValues[Math.ceil(sortedValues.length * share) - 1] ?? 0;
}

function calculateBand(
  monthCount: number,
  balancesPence: readonly number[],
): PercentileBand {
  const balances = sortAscending(balancesPence);
  return {
    monthCount,
    p10Pence: Math.round(getPercentile(balances, 0.1)),
    p50Pence: Math.round(getPercentile(balances, 0.5)),
    p90Pence: Math.round(getPercentile(balances, 0.9)),
  };
}

interface RetirementMarket {
  schedule: ScheduledYear[];
  /** Returns every path's return in `year`. */
  sampleReturns(year: ScheduledYear): PeriodReturn[];
}

function createRetirementMarket(
  inputs: RetirementInputs & SimulationOptions,
): RetirementMarket {
  const growthRatePct = calculateRealGrowthRatePct(inputs);
  const sampleReturns = createReturnSampler({ ...inputs, growthRatePct }, 12);
  return {
    schedule: createSchedule(inputs),
    sampleReturns: year => sampleReturns(year.age - inputs.currentAge),
  };
}

function createPortfolios(inputs: RetirementSimulationInputs): Portfolio[] {
  return Array.from({ length: inputs.pathCount }, () =>
    createPortfolio(inputs),
  );
}

function calculateSuccessRate(portfolios: readonly Portfolio[]): number {
  const successes = portfolios.filter(path => path.shortfallPence === 0);
  return successes.length / portfolios.length;
}

/** A path succeeds when every retired year is funded. */
export function* simulateRetirementPathsInSlices(
  inputs: RetirementSimulationInputs,
): SlicedComputation<Simulation> {
  const { schedule, sampleReturns } = createRetirementMarket(inputs);
  const portfolios = createPortfolios(inputs);
  const { savingsPence, lockedSavingsPence, pensionPence } =
    createPortfolio(inputs);
  const bands = [
    calculateBand(0, [savingsPence + lockedSavingsPence + pensionPence]),
  ];
  for (const year of schedule) {
    yield;
    const returns = sampleReturns(year);
    const totalsPence = advanceYear(portfolios, year, inputs.stopAge, returns);
    bands.push(calculateBand(bands.length * 12, totalsPence));
  }
  return { successRate: calculateSuccessRate(portfolios), bands };
}

export function simulateRetirementPaths(
  inputs: RetirementSimulationInputs,
): Simulation {
  return runToCompletion(simulateRetirementPathsInSlices(inputs));
}

/** A failed path never recovers, so the run ends once too many have failed. */
function* meetsTargetSuccessRate(
  inputs: RetirementSimulationInputs,
  { schedule, sampleReturns }: RetirementMarket,
): SlicedComputation<boolean> {
  const portfolios = createPortfolios(inputs);
  const isOnTarget = (): boolean =>
    calculateSuccessRate(portfolios) >= TARGET_SUCCESS_RATE;
  for (const year of schedule) {
    yield;
    advanceYear(portfolios, year, inputs.stopAge, sampleReturns(year));
    if (year.age % SUCCESS_CHECK_INTERVAL_YEAR_COUNT === 0 && !isOnTarget()) {
      return false;
    }
  }
  return isOnTarget();
}

/**
 * Finds by binary search the stop age at which the success rate reaches
 * `TARGET_SUCCESS_RATE`. Returns null when no age below `END_AGE` does.
 */
export function* findConfidentStopAgeInSlices(
  inputs: RetirementInputs & SimulationOptions,
): SlicedComputation<number | null> {
  const market = createRetirementMarket(inputs);
  let lowerBound = inputs.currentAge;
  let upperBound = END_AGE;
  while (lowerBound < upperBound) {
    const stopAge = Math.floor((lowerBound + upperBound) / 2);
    if (yield* meetsTargetSuccessRate({ ...inputs, stopAge }, market)) {
      upperBound = stopAge;
    } else {
      lowerBound = stopAge + 1;
    }
  }
  return upperBound < END_AGE ? upperBound : null;
}

/**
 * A goal's balance is linear in the monthly amount, so each path keeps its
 * cumulative factors and its required amount needs no search. Returns each
 * path's closing balance.
 */
function advanceGoalPaths(
  paths: readonly PeriodReturn[],
  returns: readonly PeriodReturn[],
  { currentPence, monthlyPence }: GoalSimulationInputs,
): number[] {
  return returns.map(({ growthFactor, annuityFactor }, index) => {
    const path = paths[index] as PeriodReturn;
    const totalGrowthFactor = path.growthFactor * growthFactor;
    const totalAnnuityFactor =
      path.annuityFactor * growthFactor + annuityFactor;
    path.growthFactor = totalGrowthFactor;
    path.annuityFactor = totalAnnuityFactor;
    return currentPence * totalGrowthFactor + monthlyPence * totalAnnuityFactor;
  });
}

/** A path succeeds when it holds at least the target on the target date. */
export function* simulateGoalPathsInSlices(
  inputs: GoalSimulationInputs,
): SlicedComputation<GoalSimulation> {
  const { currentPence, monthCount } = inputs;
  if (monthCount < 1) {
    throw new RangeError(`monthCount must be >= 1, received ${monthCount}`);
  }
  const sampleYearlyReturns = createReturnSampler(inputs, 12);
  const paths = Array.from({ length: inputs.pathCount }, () => ({
    growthFactor: 1,
    annuityFactor: 0,
  }));
  const calculateRequiredPence = (path: PeriodReturn): number =>
    (inputs.targetPence - currentPence * path.growthFactor) /
    path.annuityFactor;

  const bands = [calculateBand(0, [currentPence])];
  for (let startMonth = 0; startMonth < monthCount; startMonth += 12) {
    yield;
    const stepMonthCount = Math.min(12, monthCount - startMonth);
    const sampleReturns =
      stepMonthCount === 12
        ? sampleYearlyReturns
        : createReturnSampler(inputs, stepMonthCount);
    const returns = sampleReturns(startMonth / 12);
    const balances = advanceGoalPaths(paths, returns, inputs);
    bands.push(calculateBand(startMonth + stepMonthCount, balances));
  }

  const required = sortAscending(paths.map(calculateRequiredPence));
  const successes = required.filter(pence => pence <= inputs.monthlyPence);
  const confidentPence = getPercentile(required, TARGET_SUCCESS_RATE);
  return {
    successRate: successes.length / inputs.pathCount,
    bands,
    confidentMonthlyPence: Math.max(0, Math.ceil(confidentPence)),
  };
}
