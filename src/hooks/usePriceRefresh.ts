import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { readPortfolio } from '../db/portfolioQueries';
import { toCalendarDate } from '../domain/calendarDate';
import { isPriceStale, listPriceKeys } from '../domain/priceRefresh';
import { saveFetchedPrices } from '../operations/priceOperations';
import { collectInBatches } from '../utils/collectInBatches';
import { formatCount } from '../utils/formatCount';
import { getQuoteQueryOptions } from './quoteQuery';
import { useDatabase } from './useDatabase';
import { useIsConnected } from './useIsConnected';
import { useRunOperation } from './useOperation';
import { useServices } from './useServices';
import { useToast } from './useToast';

const MAX_CONCURRENT_REQUESTS = 4;
const SAVE_INTERVAL_MS = 750;

type RefreshSelection = 'stale' | 'all';

/** Resolves with the number of tickers whose request failed. */
function useRefreshMutation(): UseMutationResult<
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

/** Refreshes stale prices at launch, on foreground and on reconnection. */
export function useAutomaticPriceRefresh(): void {
  const { appLifecycle } = useServices();
  const isConnected = useIsConnected();
  const { mutate: refreshPrices } = useRefreshMutation();

  useEffect(() => {
    if (!isConnected) {
      return undefined;
    }
    refreshPrices('stale');
    return appLifecycle.subscribe(state => {
      if (state === 'active') {
        refreshPrices('stale');
      }
    });
  }, [appLifecycle, isConnected, refreshPrices]);
}

interface ManualPriceRefresh {
  isRefreshing: boolean;
  refreshPrices(): void;
}

/** Refreshes every price, however recent, and reports a failure in a toast. */
export function useManualPriceRefresh(): ManualPriceRefresh {
  const isConnected = useIsConnected();
  const { showErrorToast, showSaveErrorToast } = useToast();
  const { mutate, isPending } = useRefreshMutation();

  function reportFailures(failureCount: number): void {
    if (failureCount > 0) {
      showErrorToast(`Couldn’t refresh ${formatCount(failureCount, 'price')}.`);
    }
  }

  function refreshPrices(): void {
    if (isConnected === false) {
      showErrorToast('You’re offline, so prices can’t be refreshed.');
      return;
    }
    mutate('all', { onSuccess: reportFailures, onError: showSaveErrorToast });
  }

  return { isRefreshing: isPending, refreshPrices };
}
