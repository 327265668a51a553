import type { IsoInstant } from './calendarDate';

export const ASSET_CATEGORIES = [
  'cash',
  'isa_fund',
  'pension',
  'stock',
  'crypto',
  'property',
  'vehicle',
] as const;
export const LIABILITY_CATEGORIES = [
  'mortgage',
  'loan',
  'credit_card',
] as const;
export const CATEGORIES = [
  ...ASSET_CATEGORIES,
  ...LIABILITY_CATEGORIES,
] as const;
export const WRAPPERS = ['none', 'isa', 'sipp', 'workplace'] as const;
export const ISA_TYPES = ['standard', 'flexible', 'lifetime'] as const;
export const TAX_TREATMENTS = [
  'taxable',
  'isa',
  'lifetime_isa',
  'pension',
] as const;

export type Category = (typeof CATEGORIES)[number];
export type Wrapper = (typeof WRAPPERS)[number];
export type IsaType = (typeof ISA_TYPES)[number];
export type TaxTreatment = (typeof TAX_TREATMENTS)[number];

export interface Holding {
  id: string;
  name: string;
  category: Category;
  wrapper: Wrapper;
  /** Null unless `wrapper` is `isa`. */
  isaType: IsaType | null;
  /** Null on a manual holding. Trimmed and upper case. */
  ticker: string | null;
  /** Decimal string. Null on a manual holding. */
  quantity: string | null;
  /** Positive for liabilities too. Null on a priced holding. */
  manualValuePence: number | null;
  goalId: string;
  countsTowardGoal: boolean;
  createdAt: IsoInstant;
  archivedAt: IsoInstant | null;
}

/** The fields that determine a tax treatment. */
export type TaxedHolding = Pick<Holding, 'category' | 'wrapper' | 'isaType'>;

export function isLiability(category: Category): boolean {
  return LIABILITY_CATEGORIES.some(liability => liability === category);
}

/** Signs `valuePence` by its effect on net worth. Never returns -0. */
export function toNetWorthPence(
  category: Category,
  valuePence: number,
): number {
  return isLiability(category) ? 0 - valuePence : valuePence;
}

/** Returns the allowance and access rules that apply to `holding`. */
export function getTaxTreatment(holding: TaxedHolding): TaxTreatment {
  if (holding.wrapper === 'isa') {
    return holding.isaType === 'lifetime' ? 'lifetime_isa' : 'isa';
  }
  return holding.wrapper !== 'none' || holding.category === 'pension'
    ? 'pension'
    : 'taxable';
}
