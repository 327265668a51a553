import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Platform } from 'react-native';

import { useIsPro } from './useIsPro';

/**
 * iOS cannot present the share sheet, or another sheet, until the paywall has
 * closed. The navigator emits no event for a route that it has already removed.
 */
const PAYWALL_CLOSE_MS = Platform.OS === 'ios' ? 600 : 0;

/**
 * Returns a function that runs `action` for Pro. Otherwise it opens the paywall,
 * and runs `action` if the user comes back from it with Pro. The calling
 * component must stay mounted until then.
 */
export function useProGate(): (action: () => void) => void {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const deferredActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = deferredActionRef.current;
      deferredActionRef.current = null;
      if (action === null || !isPro) {
        return undefined;
      }
      const timer = setTimeout(action, PAYWALL_CLOSE_MS);
      return () => clearTimeout(timer);
    }, [isPro]),
  );

  return action => {
    if (isPro) {
      action();
    } else {
      deferredActionRef.current = action;
      navigation.navigate('Paywall');
    }
  };
}
