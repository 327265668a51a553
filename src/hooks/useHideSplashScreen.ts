import { useEffect } from 'react';

import { useServices } from './useServices';

/** Call it from any component that can be the first visible one. */
export function useHideSplashScreen(): void {
  const { appWindow } = useServices();
  useEffect(() => {
    appWindow.hideSplashScreen();
  }, [appWindow]);
}
