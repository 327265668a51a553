import { type Category, isLiability } from './holding';
import { calculateChangePct } from './money';
import type { ValuedHolding } from './valuedHolding';

export interface HoldingGroup {
  category: Category;
  /** Largest value first. */
  holdings: ValuedHolding[];
  totalPence: number;
}

/** Omits closed holdings and empty groups. Keeps the order of `categories`. */
export function groupOpenHoldings(
  holdings: readonly ValuedHolding[],
  categories: readonly Category[],
): HoldingGroup[] {
  return categories
    .map(category => {
      const members = holdings
        .filter(holding => holding.category === category && !holding.archivedAt)
        .sort((first, second) => second.valuePence - first.valuePence);
      const totalPence = members.reduce(
        (sum, holding) => sum + holding.valuePence,
        0,
      );
      return { category, holdings: members, totalPence };
    })
    .filter(group => group.holdings.length > 0);
}

/** The smallest percentage that is not 0.0 at one decimal place. */
const MIN_VISIBLE_GROWTH_PCT = 0.05;

/**
 * Growth since the previous snapshot, net of payments. Null if there is none,
 * and for cash and debts, whose balances change by spending instead.
 */
export function calculateGrowthPct(holding: ValuedHolding): number | null {
  const { category, previousValuePence, growthPence } = holding;
  if (
    category === 'cash' ||
    isLiability(category) ||
    previousValuePence === null ||
    growthPence === null
  ) {
    return null;
  }
  const growthPct = calculateChangePct(
    previousValuePence,
    previousValuePence + growthPence,
  );
  return Math.abs(growthPct ?? 0) < MIN_VISIBLE_GROWTH_PCT ? null : growthPct;
}
