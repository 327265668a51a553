import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Returns null until the platform has reported the state. */
export function useIsConnected(): boolean | null {
  const { connectivity } = useServices();
  const [isConnected, setIsConnected] = useState<boolean | null>(null);

  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);

  return isConnected;
}
