import { useEffect } from 'react';

import { subscribeToForeground } from '../services/appLifecycle';
import { useIsConnected } from './useIsConnected';
import { usePriceRefresh } from './usePriceRefresh';
import { useServices } from './useServices';

/** Refreshes stale prices at launch, on foreground and on reconnection. */
export function useAutomaticPriceRefresh(): void {
  const { appLifecycle } = useServices();
  const isConnected = useIsConnected();
  const { mutate: refreshPrices } = usePriceRefresh();

  useEffect(() => {
    if (!isConnected) {
      return undefined;
    }
    refreshPrices('stale');
    return subscribeToForeground(appLifecycle, () => refreshPrices('stale'));
  }, [appLifecycle, isConnected, refreshPrices]);
}
