import fc from 'fast-check';

import {
  calculateGrossWithdrawalPence,
  calculateIncomeTaxPence,
  calculateNetWithdrawalPence,
  createWithdrawalTax,
} from './incomeTax';
import { getUkFigures } from './ukFigures';

const figures = getUkFigures('2026/27');
const REST_OF_UK = { figures, region: 'restOfUk' } as const;
const SCOTLAND = { figures, region: 'scotland' } as const;
const FULL_CAP_PENCE = 268_275_00;

describe('calculateIncomeTaxPence', () => {
  test.each([
    [12_570_00, 0, 'the personal allowance'],
    [50_270_00, 7_540_00, 'the top of the basic rate'],
    [110_000_00, 33_432_00, 'a tapered allowance'],
    [150_000_00, 53_703_00, 'the additional rate'],
  ])('taxes %i pence by %i pence: %s', (incomePence, expectedPence) => {
    expect(calculateIncomeTaxPence(incomePence, REST_OF_UK)).toBeCloseTo(
      expectedPence,
    );
  });

  test('applies the Scottish bands', () => {
    expect(calculateIncomeTaxPence(50_000_00, SCOTLAND)).toBeCloseTo(8_982_05);
  });
});

describe('calculateGrossWithdrawalPence', () => {
  function calculateRoundedGrossPence(
    netPence,
    capLeftPence,
    otherIncomePence = 0,
  ) {
    const tax = createWithdrawalTax(otherIncomePence, REST_OF_UK);
    return Math.round(
      calculateGrossWithdrawalPence(netPence, capLeftPence, tax),
    );
  }

  test('withdraws £32,336.47 for £30,000 after tax', () => {
    expect(calculateRoundedGrossPence(30_000_00, FULL_CAP_PENCE)).toBe(
      32_336_47,
    );
  });

  test('adds no tax while the taxable share is within the allowance', () => {
    expect(calculateRoundedGrossPence(16_760_00, FULL_CAP_PENCE)).toBe(
      16_760_00,
    );
  });

  test('taxes from the first penny once other income uses the allowance', () => {
    expect(
      calculateRoundedGrossPence(8_500_00, FULL_CAP_PENCE, 12_570_00),
    ).toBe(10_000_00);
  });

  test('takes only the remaining cap free of tax', () => {
    expect(calculateRoundedGrossPence(30_000_00, 1_000_00)).toBe(34_107_50);
  });

  test('taxes the whole withdrawal once the cap is used', () => {
    expect(calculateRoundedGrossPence(30_000_00, 0)).toBe(34_357_50);
  });

  test('covers the 60% marginal rate of the allowance taper', () => {
    expect(calculateRoundedGrossPence(4_000_00, 0, 100_000_00)).toBe(10_000_00);
  });
});

describe('for any withdrawal', () => {
  const withdrawals = fc.record({
    pence: fc.integer({ min: 0, max: 400_000_00 }),
    capLeftPence: fc.integer({ min: 0, max: 60_000_00 }),
    otherIncomePence: fc.integer({ min: 0, max: 140_000_00 }),
    rules: fc.constantFrom(REST_OF_UK, SCOTLAND),
  });

  test('the marginal bands agree with the statutory calculation', () => {
    fc.assert(
      fc.property(
        withdrawals,
        ({ pence, capLeftPence, otherIncomePence, rules }) => {
          const taxablePence = pence - Math.min(pence / 4, capLeftPence);
          const expectedTaxPence =
            calculateIncomeTaxPence(otherIncomePence + taxablePence, rules) -
            calculateIncomeTaxPence(otherIncomePence, rules);
          const tax = createWithdrawalTax(otherIncomePence, rules);

          expect(
            calculateNetWithdrawalPence(pence, capLeftPence, tax),
          ).toBeCloseTo(pence - expectedTaxPence);
        },
      ),
      { seed: 1 },
    );
  });

  test('the grossed-up amount leaves the requested amount after tax', () => {
    fc.assert(
      fc.property(
        withdrawals,
        ({ pence, capLeftPence, otherIncomePence, rules }) => {
          const tax = createWithdrawalTax(otherIncomePence, rules);
          const gross = calculateGrossWithdrawalPence(pence, capLeftPence, tax);

          expect(
            calculateNetWithdrawalPence(gross, capLeftPence, tax),
          ).toBeCloseTo(pence);
        },
      ),
      { seed: 1 },
    );
  });
});
