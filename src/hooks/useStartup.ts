import { useCallback, useEffect, useState } from 'react';

import {
  type Database,
  DatabaseVersionError,
  openDatabase,
} from '../db/database';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import type { Services } from '../services/services';
import { readSettings } from '../services/settingsStorage';
import { useAppStore } from '../store/hooks';
import { setIsPro } from '../store/slices/entitlementSlice';
import { setSettings } from '../store/slices/settingsSlice';
import type { AppStore } from '../store/store';
import { useServices } from './useServices';

export type StartupFailure = 'newerVersion' | 'unreadable';

type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; failure: StartupFailure }
  | { status: 'ready'; database: Database };

async function loadClientState(
  services: Services,
  store: AppStore,
): Promise<void> {
  const [settings, receiptId] = await Promise.all([
    readSettings(services.keyValueStorage),
    // The store is asked again after launch, so a keychain error loses nothing.
    services.secureStorage.getItem('proReceiptId').catch(() => null),
  ]);
  store.dispatch(setSettings(settings ?? DEFAULT_SETTINGS));
  store.dispatch(setIsPro(receiptId !== null));
}

async function startApp(
  services: Services,
  store: AppStore,
): Promise<StartupState> {
  try {
    await loadClientState(services, store);
    return {
      status: 'ready',
      database: await openDatabase(services.sqlDriver),
    };
  } catch (error) {
    const failure =
      error instanceof DatabaseVersionError ? 'newerVersion' : 'unreadable';
    return { status: 'failed', failure };
  }
}

/** Loads everything that the first screen depends on, such as privacy mode. */
export function useStartup(): {
  state: StartupState;
  retryStartup(): Promise<void>;
} {
  const services = useServices();
  const store = useAppStore();
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  const retryStartup = useCallback(async () => {
    setState(await startApp(services, store));
  }, [services, store]);

  useEffect(() => {
    retryStartup();
  }, [retryStartup]);

  return { state, retryStartup };
}
