import type { IsoInstant } from './calendarDate';
import type { Category, Holding } from './holding';

export const PRICE_KINDS = ['stock', 'crypto'] as const;
export type PriceKind = (typeof PRICE_KINDS)[number];

export interface PriceKey {
  ticker: string;
  kind: PriceKind;
}

export interface PriceQuote extends PriceKey {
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

/** Returns null for a manual holding. */
export function getPriceKey({
  category,
  ticker,
}: Pick<Holding, 'category' | 'ticker'>): PriceKey | null {
  return ticker === null ? null : { kind: getPriceKind(category), ticker };
}

export function toPriceId({ kind, ticker }: PriceKey): string {
  return `${kind}:${ticker}`;
}

export function isSamePriceKey(
  first: PriceKey | null,
  second: PriceKey | null,
): boolean {
  return first?.ticker === second?.ticker && first?.kind === second?.kind;
}
