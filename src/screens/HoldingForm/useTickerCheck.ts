import {
  type QueryObserverResult,
  skipToken,
  useQuery,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { PriceKey, PriceQuote } from '../../domain/price';
import { getQuoteQueryOptions } from '../../hooks/quoteQuery';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useServices } from '../../hooks/useServices';
import { UnknownTicker } from '../../services/priceSource';

const DEBOUNCE_MS = 400;

export type TickerCheck =
  | { status: 'verified'; quote: PriceQuote }
  | { status: 'idle' | 'checking' | 'unknown' | 'unavailable'; quote?: never };

interface TickerChecker {
  tickerCheck: TickerCheck;
  /** Skips the debounce. Never resolves to `checking`. */
  waitForTickerCheck(): Promise<TickerCheck>;
}

function toTickerCheck(query: QueryObserverResult<PriceQuote>): TickerCheck {
  if (query.isPending || query.isFetching) {
    return { status: 'checking' };
  }
  if (query.isError) {
    const isUnknown = query.error instanceof UnknownTicker;
    return { status: isUnknown ? 'unknown' : 'unavailable' };
  }
  return { status: 'verified', quote: query.data };
}

/** Looks up `priceKey` once its ticker has stopped changing. */
export function useTickerCheck(priceKey: PriceKey | null): TickerChecker {
  const { priceSource } = useServices();
  const canFetch = useIsConnected() !== false && priceSource !== null;
  const ticker = priceKey?.ticker;
  const [debouncedTicker, setDebouncedTicker] = useState(ticker);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedTicker(ticker), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [ticker]);

  const query = useQuery<PriceQuote>({
    ...(canFetch && priceKey
      ? getQuoteQueryOptions(priceSource, priceKey)
      : { queryKey: ['quote'], queryFn: skipToken }),
    enabled: ticker === debouncedTicker,
  });

  const skippedCheck: TickerCheck = {
    status: canFetch ? 'idle' : 'unavailable',
  };
  const tickerCheck =
    canFetch && priceKey ? toTickerCheck(query) : skippedCheck;

  return {
    tickerCheck,
    waitForTickerCheck: async () =>
      tickerCheck.status === 'checking'
        ? toTickerCheck(await query.refetch({ cancelRefetch: false }))
        : tickerCheck,
  };
}
