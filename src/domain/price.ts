import type { IsoInstant } from './calendarDate';
import type { Category } from './holding';

export const PRICE_KINDS = ['stock', 'crypto'] as const;
export type PriceKind = (typeof PRICE_KINDS)[number];

export interface PriceQuote {
  ticker: string;
  kind: PriceKind;
  /** Decimal string, in pounds. */
  priceGbp: string;
  asOf: IsoInstant;
}

/** A cached quote. The cache key is `kind` and `ticker` together. */
export interface Price extends PriceQuote {
  fetchedAt: IsoInstant;
  /** True when the user typed the price. */
  isManual: boolean;
  /** A fetched price 50 times off `priceGbp`, until the user accepts it. */
  pendingPriceGbp: string | null;
  pendingAsOf: IsoInstant | null;
}

/** Funds, ETFs and pensions with a ticker are priced as `stock`. */
export function getPriceKind(category: Category): PriceKind {
  return category === 'crypto' ? 'crypto' : 'stock';
}
