import { useCallback } from 'react';

import type { Destination } from '../navigation/types';
import { useAppDispatch } from '../store/hooks';
import { setDeferredDestination } from '../store/slices/navigationSlice';

/**
 * Returns a function that opens `destination` once the app is unlocked and
 * onboarding is complete. Null cancels the previous request.
 */
export function useDeferredNavigation(): (
  destination: Destination | null,
) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    destination => {
      dispatch(setDeferredDestination(destination));
    },
    [dispatch],
  );
}
