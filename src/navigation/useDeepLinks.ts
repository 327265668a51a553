import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDeferredNavigation } from '../hooks/useDeferredNavigation';
import { useIsLocked } from '../hooks/useIsLocked';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../store/hooks';
import { parseDeepLink } from './deepLinks';

/** Turns each incoming URL into the deferred destination. */
export function useDeepLinks(): void {
  const { deepLinks } = useServices();
  const deferNavigation = useDeferredNavigation();

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const destination = url === null ? null : parseDeepLink(url);
      if (destination !== null) {
        deferNavigation(destination);
      }
    }

    deepLinks.getInitialUrl().then(handleUrl);
    return deepLinks.subscribe(handleUrl);
  }, [deepLinks, deferNavigation]);
}

/** Opens the deferred destination when the app is unlocked. The tabs call it. */
export function useOpenDeferredDestination(): void {
  const navigation = useNavigation();
  const destination = useAppSelector(
    state => state.navigation.deferredDestination,
  );
  const deferNavigation = useDeferredNavigation();
  const isLocked = useIsLocked();

  useEffect(() => {
    if (destination !== null && !isLocked) {
      deferNavigation(null);
      navigation.dispatch(
        CommonActions.navigate(destination.name, destination.params, {
          pop: true,
        }),
      );
    }
  }, [destination, isLocked, deferNavigation, navigation]);
}
