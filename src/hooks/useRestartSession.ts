import { useQueryClient } from '@tanstack/react-query';

import type { Settings } from '../domain/settings/settings';
import { useAppDispatch } from '../store/hooks';
import { setDeferredDestination } from '../store/slices/navigationSlice';
import { startNewSession } from '../store/slices/sessionSlice';
import { setSettings } from '../store/slices/settingsSlice';
import { setToast } from '../store/slices/toastSlice';

/**
 * Returns a function to call after all stored data has been replaced. It drops
 * every cached query, open screen and pending Undo in the render that applies
 * `settings`, so old amounts never appear under the new privacy setting.
 */
export function useRestartSession(): (settings: Settings) => void {
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();

  return settings => {
    queryClient.clear();
    dispatch(setToast(null));
    dispatch(setDeferredDestination(null));
    dispatch(setSettings(settings));
    dispatch(startNewSession());
  };
}
