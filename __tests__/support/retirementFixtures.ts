import fc from 'fast-check';

import type { RetirementInputs } from '../../src/domain/retirementYear';
import { getUkFigures } from '../../src/domain/ukFigures';

export const TAX_RULES = {
  figures: getUkFigures('2026/27'),
  region: 'restOfUk',
} as const;

export function createInputs(
  overrides: Partial<RetirementInputs>,
): RetirementInputs {
  return {
    currentAge: 60,
    savingsPence: 0,
    pensionPence: 0,
    monthlySavingsPence: 0,
    monthlyPensionPence: 0,
    annualSpendPence: 30_000_00,
    growthRatePct: 5,
    pensionAccessAge: 57,
    ...overrides,
  };
}

export const AGE_40_INPUTS = createInputs({
  currentAge: 40,
  savingsPence: 100_000_00,
  monthlySavingsPence: 1_000_00,
  pensionPence: 200_000_00,
});

function createPenceArbitrary(
  minPounds: number,
  maxPounds: number,
): fc.Arbitrary<number> {
  return fc.integer({ min: minPounds * 100, max: maxPounds * 100 });
}

export const retirementInputsArbitrary: fc.Arbitrary<RetirementInputs> =
  fc.record(
    {
      currentAge: fc.integer({ min: 16, max: 99 }),
      savingsPence: createPenceArbitrary(-100_000, 1_000_000),
      pensionPence: createPenceArbitrary(0, 2_000_000),
      monthlySavingsPence: createPenceArbitrary(0, 3_000),
      monthlyPensionPence: createPenceArbitrary(0, 3_000),
      annualSpendPence: createPenceArbitrary(1, 150_000),
      growthRatePct: fc.integer({ min: -10, max: 10 }),
      pensionAccessAge: fc.integer({ min: 55, max: 70 }),
      lifetimeIsa: fc.record({
        balancePence: createPenceArbitrary(0, 100_000),
        accessAge: fc.constant(60),
      }),
      inflationRatePct: fc.integer({ min: 0, max: 6 }),
      statePension: fc.record({
        annualPence: createPenceArbitrary(0, 20_000),
        startAge: fc.constantFrom(66.5, 67, 68),
      }),
      taxRules: fc.constant(TAX_RULES),
    },
    {
      requiredKeys: [
        'currentAge',
        'savingsPence',
        'pensionPence',
        'monthlySavingsPence',
        'monthlyPensionPence',
        'annualSpendPence',
        'growthRatePct',
        'pensionAccessAge',
      ],
    },
  );
