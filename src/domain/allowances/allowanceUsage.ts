/**
 * How payments use the ISA, Lifetime ISA and pension allowances. Amounts are
 * gross: a pension contribution already includes its tax relief.
 */
import type { Entry } from '../entry';
import { getTaxTreatment, type Holding } from '../holding';
import type { TaxYear } from '../taxYear';

export const ALLOWANCE_KINDS = ['isa', 'lifetimeIsa', 'pension'] as const;
export type AllowanceKind = (typeof ALLOWANCE_KINDS)[number];

export type AllowanceHolding = Pick<
  Holding,
  'id' | 'category' | 'wrapper' | 'isaType'
>;

/** One entry, or the total of the entries that agree in every other field. */
export interface AllowanceFlow extends Pick<
  Entry,
  | 'type'
  | 'amountPence'
  | 'taxYear'
  | 'counterpartTaxTreatment'
  | 'paymentSource'
> {
  holding: AllowanceHolding;
}

export type AllowanceEntry = Entry & { holding: Holding };

export const ALLOWANCE_NAMES: Record<AllowanceKind, string> = {
  isa: 'ISA',
  lifetimeIsa: 'Lifetime ISA',
  pension: 'pension',
};

function isTransferWithIsa(flow: AllowanceFlow): boolean {
  return (
    flow.counterpartTaxTreatment === 'isa' ||
    flow.counterpartTaxTreatment === 'lifetime_isa'
  );
}

function listKindsUsedByContribution(flow: AllowanceFlow): AllowanceKind[] {
  switch (getTaxTreatment(flow.holding)) {
    case 'taxable':
      return [];
    case 'pension':
      return flow.counterpartTaxTreatment === 'pension' ? [] : ['pension'];
    case 'isa':
      return isTransferWithIsa(flow) ? [] : ['isa'];
    case 'lifetime_isa':
      if (
        flow.paymentSource === 'lifetime_isa_bonus' ||
        flow.counterpartTaxTreatment === 'lifetime_isa'
      ) {
        return [];
      }
      return isTransferWithIsa(flow) ? ['lifetimeIsa'] : ['isa', 'lifetimeIsa'];
  }
}

/** Returns the allowances that a contribution uses or a withdrawal frees. */
export function listAffectedAllowances(flow: AllowanceFlow): AllowanceKind[] {
  if (flow.type === 'contribution') {
    return listKindsUsedByContribution(flow);
  }
  const isFlexibleWithdrawal =
    flow.type === 'withdrawal' &&
    flow.holding.isaType === 'flexible' &&
    !isTransferWithIsa(flow);
  return isFlexibleWithdrawal ? ['isa'] : [];
}

/** A withdrawal offsets only its own holding's contributions of `taxYear`. */
export function calculateUsedPence(
  flows: readonly AllowanceFlow[],
  kind: AllowanceKind,
  taxYear: TaxYear,
): number {
  const netPenceByHoldingId = new Map<string, number>();
  for (const flow of flows) {
    if (
      flow.taxYear === taxYear &&
      listAffectedAllowances(flow).includes(kind)
    ) {
      const netPence = netPenceByHoldingId.get(flow.holding.id) ?? 0;
      const sign = flow.type === 'withdrawal' ? -1 : 1;
      netPenceByHoldingId.set(
        flow.holding.id,
        netPence + sign * flow.amountPence,
      );
    }
  }
  return [...netPenceByHoldingId.values()].reduce(
    (totalPence, netPence) => totalPence + Math.max(0, netPence),
    0,
  );
}
