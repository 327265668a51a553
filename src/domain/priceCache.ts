import Big from 'big.js';

import type { IsoInstant } from './calendarDate';
import type { Price, PriceQuote } from './price';

/** A price in pence read as pounds differs by a factor of 100. */
const SUSPICIOUS_PRICE_RATIO = 50;

export function createPrice(
  { ticker, kind, priceGbp, asOf }: PriceQuote,
  fetchedAt: IsoInstant,
  isManual: boolean,
): Price {
  return {
    ticker,
    kind,
    priceGbp,
    asOf,
    fetchedAt,
    isManual,
    pendingPriceGbp: null,
    pendingAsOf: null,
  };
}

function isSuspiciousMove(cachedGbp: string, fetchedGbp: string): boolean {
  return (
    new Big(cachedGbp).times(SUSPICIOUS_PRICE_RATIO).lte(fetchedGbp) ||
    new Big(fetchedGbp).times(SUSPICIOUS_PRICE_RATIO).lte(cachedGbp)
  );
}

/** Returns the cache record after `quote` was fetched at `now`. */
export function mergeFetchedQuote(
  cached: Price | null,
  quote: PriceQuote,
  now: IsoInstant,
): Price {
  if (cached === null) {
    return createPrice(quote, now, false);
  }
  // A cached time in the future came from a wrong device clock.
  const cachedMs = Date.parse(cached.asOf);
  if (Date.parse(quote.asOf) < cachedMs && cachedMs <= Date.parse(now)) {
    return { ...cached, fetchedAt: now };
  }
  if (isSuspiciousMove(cached.priceGbp, quote.priceGbp)) {
    return {
      ...cached,
      fetchedAt: now,
      pendingPriceGbp: quote.priceGbp,
      pendingAsOf: quote.asOf,
    };
  }
  return createPrice(quote, now, false);
}
