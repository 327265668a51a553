import fc from 'fast-check';

import {
  calculateFutureValuePence,
  calculateGapPence,
  calculateProgressPct,
  calculateRequiredMonthlyPence,
  calculateSliderMaxPence,
  findMonthCountToTarget,
} from './goalProjection';

const TEN_YEAR_GOAL = {
  targetPence: 10_000_000,
  currentPence: 0,
  monthCount: 120,
  growthRatePct: 5,
};

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };
const goalInputsArbitrary = fc.record({
  targetPence: fc.integer({ min: 100, max: 10_000_000_000 }),
  currentPence: fc.integer({ min: -100_000_000, max: 1_000_000_000 }),
  monthCount: fc.integer({ min: 1, max: 840 }),
  growthRatePct: fc.integer({ min: -1000, max: 2000 }).map(bps => bps / 100),
});

describe('calculateRequiredMonthlyPence', () => {
  test.each([
    [0, 64_783],
    [1_000_000, 54_230],
    [-2_000_000, 85_888],
  ])('from %i pence returns %i pence', (currentPence, expectedPence) => {
    expect(
      calculateRequiredMonthlyPence({ ...TEN_YEAR_GOAL, currentPence }),
    ).toBe(expectedPence);
  });

  test('returns 0 when growth alone reaches the target', () => {
    expect(
      calculateRequiredMonthlyPence({
        ...TEN_YEAR_GOAL,
        currentPence: 6_139_200,
      }),
    ).toBe(0);
  });

  test('divides the shortfall evenly at 0% growth', () => {
    expect(
      calculateRequiredMonthlyPence({
        targetPence: 3_000_000,
        currentPence: 600_000,
        monthCount: 48,
        growthRatePct: 0,
      }),
    ).toBe(50_000);
  });

  test('returns the whole target for a single payment', () => {
    expect(
      calculateRequiredMonthlyPence({ ...TEN_YEAR_GOAL, monthCount: 1 }),
    ).toBe(10_000_000);
  });

  test('rejects a month count of 0', () => {
    expect(() =>
      calculateRequiredMonthlyPence({ ...TEN_YEAR_GOAL, monthCount: 0 }),
    ).toThrow('monthCount must be >= 1, received 0');
  });

  test('never leaves a gap', () => {
    fc.assert(
      fc.property(goalInputsArbitrary, inputs => {
        const monthlyPence = calculateRequiredMonthlyPence(inputs);
        expect(calculateGapPence({ ...inputs, monthlyPence })).toBe(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is minimal: one penny less never exceeds the target', () => {
    fc.assert(
      fc.property(goalInputsArbitrary, inputs => {
        const monthlyPence = calculateRequiredMonthlyPence(inputs) - 1;
        fc.pre(monthlyPence >= 0);
        expect(
          calculateFutureValuePence({ ...inputs, monthlyPence }),
        ).toBeLessThanOrEqual(inputs.targetPence);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateFutureValuePence', () => {
  test('returns £77,181.58 for £500 a month over ten years', () => {
    expect(
      calculateFutureValuePence({ ...TEN_YEAR_GOAL, monthlyPence: 50_000 }),
    ).toBe(7_718_158);
  });

  test('agrees with month-by-month compounding', () => {
    fc.assert(
      fc.property(goalInputsArbitrary, fc.nat(1_000_000), (inputs, payment) => {
        const monthlyFactor = (1 + inputs.growthRatePct / 100) ** (1 / 12);
        let expectedPence = inputs.currentPence;
        for (let month = 0; month < inputs.monthCount; month++) {
          expectedPence = expectedPence * monthlyFactor + payment;
        }
        const actualPence = calculateFutureValuePence({
          ...inputs,
          monthlyPence: payment,
        });
        expect(Math.abs(actualPence - expectedPence)).toBeLessThan(
          1 + Math.abs(expectedPence) * 1e-9,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateGapPence', () => {
  test.each([
    [50_000, 2_281_842],
    [64_000, 120_758],
    [65_000, 0],
  ])('at %i pence a month returns %i pence', (monthlyPence, expectedPence) => {
    expect(calculateGapPence({ ...TEN_YEAR_GOAL, monthlyPence })).toBe(
      expectedPence,
    );
  });
});

describe('findMonthCountToTarget', () => {
  test('returns the goal’s month count for the required amount', () => {
    expect(
      findMonthCountToTarget({ ...TEN_YEAR_GOAL, monthlyPence: 64_783 }),
    ).toBe(120);
  });

  test('returns 0 when the target is already met', () => {
    expect(
      findMonthCountToTarget({
        ...TEN_YEAR_GOAL,
        currentPence: 10_000_000,
        monthlyPence: 0,
      }),
    ).toBe(0);
  });

  test('returns null when the target is never met', () => {
    expect(
      findMonthCountToTarget({ ...TEN_YEAR_GOAL, monthlyPence: 0 }),
    ).toBeNull();
  });

  test('returns the first month without a gap', () => {
    fc.assert(
      fc.property(goalInputsArbitrary, fc.nat(9_000_000), (goal, payment) => {
        const inputs = { ...goal, monthlyPence: payment };
        const gaps = Array.from({ length: 841 }, (_, monthCount) =>
          calculateGapPence({ ...inputs, monthCount }),
        );
        expect(findMonthCountToTarget(inputs) ?? -1).toBe(gaps.indexOf(0));
      }),
      { ...PROPERTY_OPTIONS, numRuns: 50 },
    );
  });
});

describe('calculateProgressPct', () => {
  test.each([
    [9_999, 99],
    [2_900, 29],
    [-500, 0],
    [25_000, 100],
  ])('for %i of 10,000 pence returns %i', (currentPence, expectedPct) => {
    expect(calculateProgressPct(currentPence, 10_000)).toBe(expectedPct);
  });
});

describe('calculateSliderMaxPence', () => {
  test('rounds three times the required amount up to £10', () => {
    expect(calculateSliderMaxPence(64_783, 50_000)).toBe(195_000);
  });

  test('extends to include the chosen amount', () => {
    expect(calculateSliderMaxPence(64_783, 250_050)).toBe(251_000);
  });

  test('is at least £100', () => {
    expect(calculateSliderMaxPence(0, 0)).toBe(10_000);
  });
});
