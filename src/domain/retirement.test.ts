import fc from 'fast-check';

import {
  AGE_40_INPUTS,
  createInputs,
  retirementInputsArbitrary,
  TAX_RULES,
} from '../../__tests__/support/retirementFixtures';
import { findEarliestStopAge, projectRetirement } from './retirement';

const FULL_STATE_PENSION = { annualPence: 12_547_60, startAge: 68 };

function getRow(inputs, stopAge, age = stopAge) {
  return projectRetirement(inputs, stopAge).rows.find(row => row.age === age);
}

function findFirstShortfall(inputs, stopAge) {
  return projectRetirement(inputs, stopAge).rows.find(
    row => row.shortfallPence > 0,
  );
}

describe('a 40-year-old with £100,000 of savings and £200,000 of pensions', () => {
  test('can stop at 49', () => {
    expect(findEarliestStopAge(AGE_40_INPUTS)).toBe(49);
  });

  test('opens age 49 with £290,457.19 and £310,265.64', () => {
    expect(getRow(AGE_40_INPUTS, 49)).toMatchObject({
      savings: { openingPence: 290_457_19 },
      pension: { openingPence: 310_265_64 },
    });
  });

  test('can stop at 57 with 2% inflation', () => {
    expect(findEarliestStopAge({ ...AGE_40_INPUTS, inflationRatePct: 2 })).toBe(
      57,
    );
  });

  test('can stop at 53 with 2% inflation and the State Pension', () => {
    expect(
      findEarliestStopAge({
        ...AGE_40_INPUTS,
        inflationRatePct: 2,
        statePension: FULL_STATE_PENSION,
      }),
    ).toBe(53);
  });
});

describe('a large pension that is still locked', () => {
  const inputs = createInputs({
    currentAge: 45,
    savingsPence: 50_000_00,
    pensionPence: 900_000_00,
  });

  test('delays stopping until savings last to the access age', () => {
    expect(findEarliestStopAge(inputs)).toBe(55);
  });

  test('leaves a stop at 54 £9,058.03 short at 56', () => {
    expect(findFirstShortfall(inputs, 54)).toMatchObject({
      age: 56,
      shortfallPence: 9_058_03,
    });
  });

  test('funds the years after a shortfall once it is accessible', () => {
    expect(getRow(inputs, 54, 57)).toMatchObject({
      pension: { withdrawalPence: 30_000_00 },
      shortfallPence: 0,
    });
  });
});

describe('results from Actual Budget’s engine', () => {
  test('£300,000 and £500,000 at 50 end with £2,579,458', () => {
    const inputs = createInputs({
      currentAge: 50,
      savingsPence: 300_000_00,
      pensionPence: 500_000_00,
    });
    const end = projectRetirement(inputs, 50).balances.at(-1);

    expect(
      Math.abs(end.savingsPence + end.pensionPence - 2_579_458_00),
    ).toBeLessThanOrEqual(100);
  });

  test('£100,000 and £900,000 at 50 fail in the fourth year', () => {
    const inputs = createInputs({
      currentAge: 50,
      savingsPence: 100_000_00,
      pensionPence: 900_000_00,
    });

    expect(findFirstShortfall(inputs, 50).age).toBe(53);
  });
});

describe('findEarliestStopAge', () => {
  test('accepts a balance that ends on exactly £0', () => {
    const inputs = createInputs({
      pensionPence: 400_000_00,
      growthRatePct: 0,
      annualSpendPence: 20_000_00,
    });

    expect(findEarliestStopAge(inputs)).toBe(80);
  });

  test('returns the current age when the money is already enough', () => {
    expect(findEarliestStopAge(createInputs({ savingsPence: 1e8 }))).toBe(60);
  });

  test('returns null when not even age 99 is funded', () => {
    expect(findEarliestStopAge(createInputs({}))).toBeNull();
  });

  test('waits until 60 for a Lifetime ISA', () => {
    const lifetimeIsa = { balancePence: 1e8, accessAge: 60 };

    expect(
      findEarliestStopAge(createInputs({ currentAge: 50, lifetimeIsa })),
    ).toBe(60);
  });

  test('needs no savings once the State Pension exceeds spending', () => {
    const inputs = createInputs({
      annualSpendPence: 10_000_00,
      statePension: FULL_STATE_PENSION,
    });

    expect(findEarliestStopAge(inputs)).toBe(68);
  });
});

describe('projectRetirement', () => {
  const PENSION_INPUTS = createInputs({ pensionPence: 2_000_000_00 });

  test('adds the monthly pension amount to pensions', () => {
    const inputs = createInputs({
      monthlyPensionPence: 500_00,
      growthRatePct: 0,
    });

    expect(getRow(inputs, 62).pension.openingPence).toBe(12_000_00);
  });

  test('repays debts from the pension in the first retired year', () => {
    const inputs = { ...PENSION_INPUTS, savingsPence: -5_000_00 };

    expect(getRow(inputs, 60)).toMatchObject({
      savings: { withdrawalPence: -5_000_00, closingPence: 0 },
      pension: { withdrawalPence: 35_000_00 },
    });
  });

  test('pays a share of the State Pension in the year that it starts', () => {
    const statePension = { annualPence: 12_000_00, startAge: 66.75 };

    expect(getRow({ ...PENSION_INPUTS, statePension }, 66)).toMatchObject({
      statePensionPence: 3_000_00,
      pension: { withdrawalPence: 27_000_00 },
    });
  });

  test('does not save State Pension above spending', () => {
    const inputs = createInputs({
      annualSpendPence: 10_000_00,
      statePension: FULL_STATE_PENSION,
    });

    expect(getRow(inputs, 68).savings.closingPence).toBe(0);
  });

  test('grosses up a pension withdrawal for income tax', () => {
    const inputs = { ...PENSION_INPUTS, taxRules: TAX_RULES };

    expect(getRow(inputs, 60)).toMatchObject({
      pension: { withdrawalPence: 32_336_47 },
      taxPence: 2_336_47,
    });
  });

  test('taxes whole withdrawals after the lifetime tax-free cap', () => {
    // £8,084.12 a year is tax-free, so the cap is used in the 34th year.
    const inputs = { ...PENSION_INPUTS, taxRules: TAX_RULES };

    expect(getRow(inputs, 60, 92).pension.withdrawalPence).toBe(32_336_47);
    expect(getRow(inputs, 60, 94).pension.withdrawalPence).toBe(34_357_50);
  });

  test('taxes a State Pension above the allowance but not savings', () => {
    const inputs = createInputs({
      savingsPence: 1e8,
      statePension: { annualPence: 17_570_00, startAge: 60 },
      taxRules: TAX_RULES,
    });

    expect(getRow(inputs, 60)).toMatchObject({
      taxPence: 1_000_00,
      savings: { withdrawalPence: 13_430_00 },
    });
  });

  test('measures the shortfall of an emptied pension after tax', () => {
    const inputs = createInputs({
      pensionPence: 30_000_00,
      taxRules: TAX_RULES,
    });

    expect(getRow(inputs, 60).shortfallPence).toBe(1_986_00);
  });
});

describe('for any inputs', () => {
  function assertForAnyInputs(assertion) {
    fc.assert(fc.property(retirementInputsArbitrary, assertion), { seed: 1 });
  }

  test('opening - withdrawal + growth = closing in every row', () => {
    assertForAnyInputs(inputs => {
      const differences = projectRetirement(inputs, inputs.currentAge)
        .rows.flatMap(row => [row.savings, row.pension])
        .map(
          ({ openingPence, withdrawalPence, growthPence, closingPence }) =>
            openingPence - withdrawalPence + growthPence - closingPence,
        );

      expect(new Set(differences)).toEqual(new Set([0]));
    });
  });

  test('more savings never raise the stop age', () => {
    assertForAnyInputs(inputs => {
      const savingsPence = inputs.savingsPence + 25_000_00;

      expect(
        findEarliestStopAge({ ...inputs, savingsPence }) ?? Infinity,
      ).toBeLessThanOrEqual(findEarliestStopAge(inputs) ?? Infinity);
    });
  });

  test('the table at the earliest stop age has no shortfall', () => {
    assertForAnyInputs(inputs => {
      const stopAge = findEarliestStopAge(inputs);
      fc.pre(stopAge !== null);

      expect(findFirstShortfall(inputs, stopAge)).toBeUndefined();
    });
  });
});
