import fc from 'fast-check';

import {
  createFlow,
  FLEXIBLE_ISA,
  LIFETIME_ISA,
  SIPP,
  STANDARD_ISA,
} from '../../../__tests__/support/allowanceFixtures';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { getTaxYear } from '../taxYear';
import {
  calculateMonthlyFillPence,
  listExcessesAfterContribution,
  listSelectableTaxYears,
  summariseAllowances,
} from './allowanceSummary';
import type { AllowanceFlow } from './allowanceUsage';

function summariseFlows(flows: AllowanceFlow[], settings = DEFAULT_SETTINGS) {
  return summariseAllowances(flows, settings, '2026/27');
}

describe('summariseAllowances', () => {
  test('last year’s payment and an ISA transfer leave £16,000', () => {
    const { isa } = summariseFlows([
      createFlow(STANDARD_ISA, 5_000_00, { taxYear: getTaxYear('2026-04-05') }),
      createFlow(STANDARD_ISA, 4_000_00, { taxYear: getTaxYear('2026-04-06') }),
      createFlow(STANDARD_ISA, 30_000_00, { counterpartTaxTreatment: 'isa' }),
    ]);

    expect(isa.remainingPence).toBe(16_000_00);
  });

  test.each([
    [STANDARD_ISA, 5_000_00],
    [FLEXIBLE_ISA, 8_000_00],
  ])('£15,000 in and £3,000 out of %o leaves %i', (holding, expectedPence) => {
    const { isa } = summariseFlows([
      createFlow(holding, 15_000_00),
      createFlow(holding, 3_000_00, { type: 'withdrawal' }),
    ]);

    expect(isa.remainingPence).toBe(expectedPence);
  });

  test('above the limit nothing remains and the excess is reported', () => {
    const { isa } = summariseFlows([createFlow(STANDARD_ISA, 20_000_01)]);

    expect(isa).toMatchObject({ remainingPence: 0, excessPence: 1 });
  });

  test('a Lifetime ISA has no more left than the ISA limit has', () => {
    const { lifetimeIsa } = summariseFlows([
      createFlow(STANDARD_ISA, 19_000_00),
    ]);

    expect(lifetimeIsa.remainingPence).toBe(1_000_00);
  });

  test('the pension allowance counts every payment source', () => {
    const { pension } = summariseFlows([
      createFlow(SIPP, 8_000_00 / 0.8, { paymentSource: 'bank' }),
      createFlow(SIPP, 4_000_00, { paymentSource: 'salary' }),
      createFlow(SIPP, 3_000_00, { paymentSource: 'employer' }),
    ]);

    expect(pension.usedPence).toBe(17_000_00);
  });

  describe('with £20k, £45k, £50k and £90k paid into pensions', () => {
    const flows = [createFlow(SIPP, 90_000_00)];
    const settings = {
      ...DEFAULT_SETTINGS,
      confirmedPensionTotals: {
        '2023/24': 20_000_00,
        '2024/25': 45_000_00,
        '2025/26': 50_000_00,
      },
    };

    test('carry forward leaves £35,000', () => {
      expect(summariseFlows(flows, settings).pension.remainingPence).toBe(
        35_000_00,
      );
    });

    test('without carry forward the excess is £30,000', () => {
      const { pension } = summariseFlows(flows, {
        ...settings,
        isCarryForwardEnabled: false,
      });

      expect(pension.excessPence).toBe(30_000_00);
    });
  });
});

describe('listExcessesAfterContribution', () => {
  function listExcesses(flows: AllowanceFlow[], contribution: AllowanceFlow) {
    return listExcessesAfterContribution(flows, DEFAULT_SETTINGS, contribution);
  }

  test('reaching the limit exactly is no excess', () => {
    expect(listExcesses([], createFlow(STANDARD_ISA, 20_000_00))).toEqual([]);
  });

  test('a Lifetime ISA payment can pass both limits', () => {
    const excesses = listExcesses(
      [createFlow(STANDARD_ISA, 18_000_00)],
      createFlow(LIFETIME_ISA, 5_000_00),
    );

    expect(excesses).toEqual([
      { kind: 'isa', excessPence: 3_000_00 },
      { kind: 'lifetimeIsa', excessPence: 1_000_00 },
    ]);
  });

  test('an allowance that the payment does not use is not reported', () => {
    const flows = [createFlow(STANDARD_ISA, 25_000_00)];

    expect(listExcesses(flows, createFlow(SIPP, 100_00))).toEqual([]);
  });

  test('a backdated payment is checked against its own year’s limit', () => {
    const contribution = createFlow(SIPP, 45_000_00, { taxYear: '2022/23' });

    expect(listExcesses([], contribution)).toEqual([
      { kind: 'pension', excessPence: 5_000_00 },
    ]);
  });

  test('a year with unknown limits reports no excess', () => {
    const contribution = createFlow(SIPP, 45_000_00, { taxYear: '2012/13' });

    expect(listExcesses([], contribution)).toEqual([]);
  });
});

describe('calculateMonthlyFillPence', () => {
  test.each([
    ['2027-01-11', 11_500_00, 3_833_00],
    ['2026-04-06', 20_000_00, 1_666_00],
    ['2027-03-01', 11_500_00, null],
    ['2027-04-05', 11_500_00, null],
    ['2027-01-11', 2_99, null],
  ])('on %s with %i left it is %s', (today, remainingPence, expectedPence) => {
    expect(calculateMonthlyFillPence(remainingPence, today)).toBe(
      expectedPence,
    );
  });

  test('the payments never pass the limit', () => {
    fc.assert(
      fc.property(fc.nat(20_000_00), remainingPence => {
        const monthlyPence = calculateMonthlyFillPence(
          remainingPence,
          '2026-09-15',
        );

        expect((monthlyPence ?? 0) * 7).toBeLessThanOrEqual(remainingPence);
      }),
      { seed: 1 },
    );
  });
});

describe('listSelectableTaxYears', () => {
  test('it includes the years without payments in between', () => {
    const flows = [createFlow(SIPP, 100_00, { taxYear: '2024/25' })];

    expect(listSelectableTaxYears(flows, '2026/27')).toEqual([
      '2026/27',
      '2025/26',
      '2024/25',
    ]);
  });

  test('it stops at the first year with known limits', () => {
    const flows = [createFlow(SIPP, 100_00, { taxYear: '1999/00' })];

    expect(listSelectableTaxYears(flows, '2026/27').pop()).toBe('2015/16');
  });
});
