import { Mutex } from 'async-mutex';
import { useCallback } from 'react';

import type { Settings } from '../domain/settings/settings';
import { writeSettings } from '../services/settingsStorage';
import { useAppSelector, useAppStore } from '../store/hooks';
import { setSettings } from '../store/slices/settingsSlice';
import { useServices } from './useServices';
import { useToast } from './useToast';

// Serialises updates, so that a second one starts from the result of the first.
const updateMutex = new Mutex();

export function useSettings(): Settings {
  return useAppSelector(state => state.settings);
}

/** For forms. Rejects and changes nothing when the record cannot be stored. */
export function useUpdateSettings(): (
  changes: Partial<Settings>,
) => Promise<void> {
  const { keyValueStorage } = useServices();
  const store = useAppStore();

  return useCallback(
    changes =>
      updateMutex.runExclusive(async () => {
        const settings = { ...store.getState().settings, ...changes };
        await writeSettings(keyValueStorage, settings);
        store.dispatch(setSettings(settings));
      }),
    [keyValueStorage, store],
  );
}

/** For switches and menus. Reports a failure in a toast. */
export function useApplySettings(): (changes: Partial<Settings>) => void {
  const updateSettings = useUpdateSettings();
  const { showSaveErrorToast } = useToast();

  return useCallback(
    changes => {
      updateSettings(changes).catch(showSaveErrorToast);
    },
    [updateSettings, showSaveErrorToast],
  );
}
