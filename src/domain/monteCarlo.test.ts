import fc from 'fast-check';

import {
  AGE_40_INPUTS,
  createInputs,
  retirementInputsArbitrary,
} from '../../__tests__/support/retirementFixtures';
import { runToCompletion } from '../utils/slicedComputation';
import {
  findConfidentStopAgeInSlices,
  simulateGoalPathsInSlices,
  simulateRetirementPaths,
} from './monteCarlo';
import { isStopAgeFunded, projectRetirement } from './retirement';

const OPTIONS = { volatilityPct: 12, pathCount: 2_000, seed: 7 };
const Z_90 = 1.28155;

function expectWithinPct(actual, expected, tolerancePct) {
  expect(Math.abs(actual / expected - 1) * 100).toBeLessThan(tolerancePct);
}

describe('simulateRetirementPaths', () => {
  function simulatePaths(overrides) {
    return simulateRetirementPaths({
      ...AGE_40_INPUTS,
      ...OPTIONS,
      stopAge: 49,
      ...overrides,
    });
  }

  function assertAtZeroVolatility(assertion) {
    fc.assert(
      fc.property(retirementInputsArbitrary, fc.nat(30), (inputs, delay) => {
        const stopAge = Math.min(99, inputs.currentAge + delay);
        const options = { stopAge, volatilityPct: 0, pathCount: 3, seed: 1 };
        const simulation = simulateRetirementPaths({ ...inputs, ...options });
        assertion(simulation, inputs, stopAge);
      }),
      { seed: 1, numRuns: 40 },
    );
  }

  test('zero volatility gives the balances of the table', () => {
    assertAtZeroVolatility(({ bands }, inputs, stopAge) => {
      const differences = projectRetirement(inputs, stopAge).balances.map(
        ({ savingsPence, pensionPence }, index) =>
          Math.abs(savingsPence + pensionPence - bands[index].p10Pence),
      );

      // The table rounds savings and pensions separately.
      expect(Math.max(...differences)).toBeLessThanOrEqual(1);
    });
  });

  test('zero volatility succeeds exactly when the table does', () => {
    assertAtZeroVolatility(({ successRate }, inputs, stopAge) => {
      expect(successRate).toBe(isStopAgeFunded(inputs, stopAge) ? 1 : 0);
    });
  });

  test('the same seed gives the same result', () => {
    expect(simulatePaths({})).toEqual(simulatePaths({}));
  });

  test('another seed gives other paths', () => {
    expect(simulatePaths({ seed: 8 }).bands).not.toEqual(
      simulatePaths({}).bands,
    );
  });

  test('an untouched balance has the percentiles of a lognormal', () => {
    const inputs = createInputs({ currentAge: 40, savingsPence: 100_000_00 });
    const { bands } = simulatePaths({
      ...inputs,
      stopAge: 99,
      pathCount: 5_000,
    });
    const medianPence = 100_000_00 * 1.05 ** 25;
    const spread = Math.exp(Z_90 * 0.12 * Math.sqrt(25));

    expectWithinPct(bands[25].p10Pence, medianPence / spread, 4);
    expectWithinPct(bands[25].p50Pence, medianPence, 4);
    expectWithinPct(bands[25].p90Pence, medianPence * spread, 4);
  });

  test('the success rate matches a simulation with independent draws', () => {
    // A separate Box-Muller simulation of 1,000,000 paths gives 0.502.
    expect(simulatePaths({ pathCount: 5_000 }).successRate).toBeCloseTo(
      0.502,
      1.5,
    );
  });
});

describe('findConfidentStopAgeInSlices', () => {
  function findStopAge(inputs) {
    return runToCompletion(
      findConfidentStopAgeInSlices({ ...inputs, ...OPTIONS }),
    );
  }

  test('returns the first age that succeeds 9 times in 10', () => {
    const getSuccessRate = stopAge =>
      simulateRetirementPaths({ ...AGE_40_INPUTS, ...OPTIONS, stopAge })
        .successRate;
    const stopAge = findStopAge(AGE_40_INPUTS);

    expect(getSuccessRate(stopAge)).toBeGreaterThanOrEqual(0.9);
    expect(getSuccessRate(stopAge - 1)).toBeLessThan(0.9);
  });

  test('returns null when no age does', () => {
    expect(findStopAge(createInputs({}))).toBeNull();
  });
});

describe('simulateGoalPathsInSlices', () => {
  function simulatePaths(overrides) {
    return runToCompletion(
      simulateGoalPathsInSlices({
        targetPence: 100_000_00,
        currentPence: 0,
        monthlyPence: 500_00,
        monthCount: 120,
        growthRatePct: 5,
        ...OPTIONS,
        ...overrides,
      }),
    );
  }

  test('zero volatility gives the projected amount', () => {
    expect(simulatePaths({ volatilityPct: 0 }).bands.at(-1).p50Pence).toBe(
      77_181_58,
    );
  });

  test('zero volatility needs the required monthly amount', () => {
    expect(simulatePaths({ volatilityPct: 0 }).confidentMonthlyPence).toBe(
      647_83,
    );
  });

  test('the confident monthly amount succeeds 9 times in 10', () => {
    const monthlyPence = simulatePaths({}).confidentMonthlyPence;

    expect(simulatePaths({ monthlyPence }).successRate).toBe(0.9);
  });

  test('a final part year has a proportionate variance', () => {
    const { bands } = simulatePaths({
      currentPence: 10_000_00,
      monthlyPence: 0,
      monthCount: 15,
    });
    const expectedPence =
      10_000_00 * 1.05 ** 1.25 * Math.exp(Z_90 * 0.12 * Math.sqrt(1.25));

    expectWithinPct(bands.at(-1).p90Pence, expectedPence, 1);
  });

  test('refuses a goal that is already due', () => {
    expect(() => simulatePaths({ monthCount: 0 })).toThrow(RangeError);
  });
});
