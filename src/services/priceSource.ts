import type { PriceKind, PriceQuote } from '../domain/price';

export class UnknownTicker extends Error {
  override name = 'UnknownTicker';
}

export class Unreachable extends Error {
  override name = 'Unreachable';
}

export class Refused extends Error {
  override name = 'Refused';
}

export interface PriceSource {
  /** Rejects with `UnknownTicker`, `Unreachable` or `Refused`. */
  getPrice(ticker: string, kind: PriceKind): Promise<PriceQuote>;
}
