import dayjs from 'dayjs';
import { type ReactElement, useEffect, useReducer } from 'react';
import { useColorScheme } from 'react-native';

import type { FakeServices } from '../../fakeServices';

const REFRESH_INTERVAL_MS = 250;

/** Draws the status bar and the home indicator over the safe-area insets. */
export function SystemBars({
  services,
}: {
  services: FakeServices;
}): ReactElement {
  const systemColorScheme = useColorScheme();
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <div
      className="system-bars"
      data-color-scheme={services.appWindow.colorScheme ?? systemColorScheme}
      aria-hidden>
      <div className="status-bar">
        {dayjs(services.clock.now()).format('H:mm')}
        <svg width="54" height="12" fill="currentColor">
          <path
            d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z"
            opacity={services.connectivity.isConnected ? 1 : 0.25}
          />
          <rect x="27" width="24" height="12" rx="3.5" />
          <rect x="52" y="4" width="2" height="4" rx="1" />
        </svg>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
