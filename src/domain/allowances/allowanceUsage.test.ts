import fc from 'fast-check';

import {
  createFlow,
  FLEXIBLE_ISA,
  LIFETIME_ISA,
  SIPP,
  STANDARD_ISA,
} from '../../../__tests__/support/allowanceFixtures';
import {
  ALLOWANCE_KINDS,
  type AllowanceFlow,
  calculateUsedPence,
  listAffectedAllowances,
} from './allowanceUsage';

test.each([
  ['cash into an ISA', STANDARD_ISA, 'taxable', ['isa']],
  ['an ISA into an ISA', STANDARD_ISA, 'isa', []],
  ['a Lifetime ISA into an ISA', STANDARD_ISA, 'lifetime_isa', []],
  ['a pension into an ISA', STANDARD_ISA, 'pension', ['isa']],
  ['cash into a Lifetime ISA', LIFETIME_ISA, 'taxable', ['isa', 'lifetimeIsa']],
  ['an ISA into a Lifetime ISA', LIFETIME_ISA, 'isa', ['lifetimeIsa']],
  ['a Lifetime ISA into another', LIFETIME_ISA, 'lifetime_isa', []],
  ['cash into a pension', SIPP, 'taxable', ['pension']],
  ['an ISA into a pension', SIPP, 'isa', ['pension']],
  ['a pension into a pension', SIPP, 'pension', []],
] as const)(
  'a transfer of %s uses the right allowances',
  (_, holding, counterpartTaxTreatment, expectedKinds) => {
    const flow = createFlow(holding, 100_00, { counterpartTaxTreatment });

    expect(listAffectedAllowances(flow)).toEqual(expectedKinds);
  },
);

test('a Lifetime ISA bonus uses no allowance', () => {
  const flow = createFlow(LIFETIME_ISA, 1_000_00, {
    paymentSource: 'lifetime_isa_bonus',
  });

  expect(listAffectedAllowances(flow)).toEqual([]);
});

test.each(['added', 'valuation', 'removed'] as const)(
  'an entry of type %s affects no allowance',
  type => {
    const flow = createFlow(FLEXIBLE_ISA, 5_000_00, { type });

    expect(listAffectedAllowances(flow)).toEqual([]);
  },
);

test('a transfer from a flexible ISA to another ISA frees no allowance', () => {
  const flow = createFlow(FLEXIBLE_ISA, 5_000_00, {
    type: 'withdrawal',
    counterpartTaxTreatment: 'isa',
  });

  expect(listAffectedAllowances(flow)).toEqual([]);
});

test('a flexible withdrawal does not offset payments into another ISA', () => {
  const flows = [
    createFlow(STANDARD_ISA, 10_000_00),
    createFlow(FLEXIBLE_ISA, 1_000_00),
    createFlow(FLEXIBLE_ISA, 6_000_00, { type: 'withdrawal' }),
  ];

  expect(calculateUsedPence(flows, 'isa', '2026/27')).toBe(10_000_00);
});

describe('for any flows', () => {
  const flowArbitrary = fc.record<AllowanceFlow>({
    holding: fc.constantFrom(STANDARD_ISA, FLEXIBLE_ISA, LIFETIME_ISA, SIPP),
    type: fc.constantFrom('contribution', 'withdrawal'),
    amountPence: fc.nat(30_000_00),
    taxYear: fc.constantFrom('2025/26', '2026/27'),
    counterpartTaxTreatment: fc.constantFrom(null, 'taxable', 'isa', 'pension'),
    paymentSource: fc.constant(null),
  });

  function assertForAnyFlows(
    check: (
      flows: AllowanceFlow[],
      getUsedPence: (flows: AllowanceFlow[]) => number,
    ) => void,
  ) {
    fc.assert(
      fc.property(
        fc.array(flowArbitrary, { maxLength: 30 }),
        fc.constantFrom(...ALLOWANCE_KINDS),
        (flows, kind) =>
          check(flows, subset => calculateUsedPence(subset, kind, '2026/27')),
      ),
      { seed: 1 },
    );
  }

  test('the order does not change the amount used', () => {
    assertForAnyFlows((flows, getUsedPence) => {
      expect(getUsedPence([...flows].reverse())).toBe(getUsedPence(flows));
    });
  });

  test('other tax years do not change the amount used', () => {
    assertForAnyFlows((flows, getUsedPence) => {
      const currentFlows = flows.filter(flow => flow.taxYear === '2026/27');

      expect(getUsedPence(flows)).toBe(getUsedPence(currentFlows));
    });
  });

  test('withdrawals never raise the amount used', () => {
    assertForAnyFlows((flows, getUsedPence) => {
      const contributions = flows.filter(flow => flow.type === 'contribution');

      expect(getUsedPence(flows)).toBeLessThanOrEqual(
        getUsedPence(contributions),
      );
    });
  });

  test('the amount used is never negative', () => {
    assertForAnyFlows((flows, getUsedPence) => {
      expect(getUsedPence(flows)).toBeGreaterThanOrEqual(0);
    });
  });
});
