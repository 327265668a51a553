import { formatCount } from '../utils/formatCount';
import { useIsConnected } from './useIsConnected';
import { usePriceRefresh } from './usePriceRefresh';
import { useToast } from './useToast';

interface ManualPriceRefresh {
  isRefreshing: boolean;
  refreshPrices(): void;
}

/** Refreshes every price, however recent, and reports a failure in a toast. */
export function useManualPriceRefresh(): ManualPriceRefresh {
  const isConnected = useIsConnected();
  const { showErrorToast, showSaveErrorToast } = useToast();
  const { mutate, isPending } = usePriceRefresh();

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
