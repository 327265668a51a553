import type {
  AllowanceFlow,
  AllowanceHolding,
} from '../../src/domain/allowances/allowanceUsage';

export const STANDARD_ISA: AllowanceHolding = {
  id: 'standard-isa',
  category: 'isa_fund',
  wrapper: 'isa',
  isaType: 'standard',
};
export const FLEXIBLE_ISA: AllowanceHolding = {
  ...STANDARD_ISA,
  id: 'flexible-isa',
  isaType: 'flexible',
};
export const LIFETIME_ISA: AllowanceHolding = {
  ...STANDARD_ISA,
  id: 'lifetime-isa',
  isaType: 'lifetime',
};
export const SIPP: AllowanceHolding = {
  id: 'sipp',
  category: 'pension',
  wrapper: 'sipp',
  isaType: null,
};

/** Defaults to a contribution in 2026/27. */
export function createFlow(
  holding: AllowanceHolding,
  amountPence: number,
  overrides: Partial<AllowanceFlow> = {},
): AllowanceFlow {
  return {
    holding,
    amountPence,
    type: 'contribution',
    taxYear: '2026/27',
    counterpartTaxTreatment: null,
    paymentSource: null,
    ...overrides,
  };
}
