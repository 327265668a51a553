import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { readPortfolio } from '../db/portfolioQueries';
import { toCalendarDate } from '../domain/calendarDate';
import { isPriceStale, listPriceKeys } from '../domain/priceRefresh';
import { saveFetchedPrices } from '../operations/priceOperations';
import { collectInBatches } from '../utils/collectInBatches';
import { getQuoteQueryOptions } from './quoteQuery';
import { useDatabase } from './useDatabase';
import { useRunOperation } from './useRunOperation';
import { useServices } from './useServices';

const MAX_CONCURRENT_REQUESTS = 4;
const SAVE_INTERVAL_MS = 750;

type RefreshSelection = 'stale' | 'all';

/** Resolves with the number of tickers whose request failed. */
export function usePriceRefresh(): UseMutationResult<
  number,
  Error,
  RefreshSelection
> {
  const { priceSource, clock } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const runOperation = useRunOperation();

  async function refreshPrices(selection: RefreshSelection): Promise<number> {
    if (priceSource === null) {
      return 0;
    }
    const now = clock.now();
    const { holdings } = await database.read(executor =>
      readPortfolio(executor, toCalendarDate(now)),
    );
    const priceKeys = listPriceKeys(
      holdings.filter(
        holding => selection === 'all' || isPriceStale(holding, now),
      ),
    );
    const requests = priceKeys.map(
      priceKey => () =>
        // The stored `fetchedAt` has already decided that the price is stale.
        queryClient.fetchQuery({
          ...getQuoteQueryOptions(priceSource, priceKey),
          staleTime: 0,
        }),
    );
    return collectInBatches(requests, {
      maxConcurrency: MAX_CONCURRENT_REQUESTS,
      flushIntervalMs: SAVE_INTERVAL_MS,
      onBatch: quotes => runOperation(saveFetchedPrices, quotes),
    });
  }

  // Mutations that share a scope run one after another.
  return useMutation({ mutationFn: refreshPrices, scope: { id: 'prices' } });
}
