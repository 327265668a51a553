import { useCallback, useEffect, useState } from 'react';

import {
  type Database,
  DatabaseVersionError,
  openDatabase,
} from '../db/database';
import { listGoals } from '../db/goalRepository';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { readLockFlag, writeLockFlag } from '../services/lockFlagStorage';
import type { Services } from '../services/services';
import { readSettings } from '../services/settingsStorage';
import { useAppStore } from '../store/hooks';
import { setIsPro } from '../store/slices/entitlementSlice';
import { setLockEnabled, unlockApp } from '../store/slices/lockSlice';
import { setSettings } from '../store/slices/settingsSlice';
import type { AppStore } from '../store/store';
import { useServices } from './useServices';

export type StartupFailure = 'newerVersion' | 'unreadable';

type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; failure: StartupFailure }
  | { status: 'ready'; database: Database; isEmpty: boolean };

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

async function loadStoredData(
  services: Services,
  store: AppStore,
): Promise<StartupState> {
  let database: Database | undefined;
  try {
    await loadClientState(services, store);
    database = await openDatabase(services.sqlDriver);
    const goals = await database.read(listGoals);
    return { status: 'ready', database, isEmpty: goals.length === 0 };
  } catch (error) {
    // Restoring from the recovery screen may delete the file.
    await database?.close().catch(() => undefined);
    const failure =
      error instanceof DatabaseVersionError ? 'newerVersion' : 'unreadable';
    return { status: 'failed', failure };
  }
}

/**
 * The keychain outlives an uninstall on iOS. The lock can be enabled only after
 * onboarding, so a flag beside an empty database is from an earlier install.
 */
async function loadLockState(
  { clock, secureStorage }: Services,
  store: AppStore,
  isFreshInstall: boolean,
): Promise<void> {
  if (isFreshInstall) {
    // If the flag stays set, the lock is enabled from the next launch.
    await writeLockFlag(secureStorage, false).catch(() => undefined);
  }
  const isEnabled = !isFreshInstall && (await readLockFlag(secureStorage));
  store.dispatch(setLockEnabled(isEnabled));
  if (!isEnabled) {
    store.dispatch(unlockApp(clock.getMonotonicMs()));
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
    const loadedState = await loadStoredData(services, store);
    const isFreshInstall =
      loadedState.status === 'ready' && loadedState.isEmpty;
    await loadLockState(services, store, isFreshInstall);
    setState(loadedState);
  }, [services, store]);

  useEffect(() => {
    retryStartup();
  }, [retryStartup]);

  return { state, retryStartup };
}
