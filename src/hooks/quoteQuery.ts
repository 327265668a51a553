import type { FetchQueryOptions } from '@tanstack/react-query';

import type { PriceKey, PriceQuote } from '../domain/price';
import { PRICE_STALE_TIME_MS } from '../domain/priceRefresh';
import type { PriceSource } from '../services/priceSource';

/** Shared by the refresh and the ticker check, so they share requests too. */
export function getQuoteQueryOptions(
  priceSource: PriceSource,
  { kind, ticker }: PriceKey,
): FetchQueryOptions<PriceQuote> {
  return {
    queryKey: ['quote', kind, ticker],
    queryFn: () => priceSource.getPrice(ticker, kind),
    staleTime: PRICE_STALE_TIME_MS,
  };
}
