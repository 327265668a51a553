import { useEffect } from 'react';

import { writeLockFlag } from '../services/lockFlagStorage';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  enterBackground,
  enterForeground,
  setLockEnabled,
} from '../store/slices/lockSlice';
import { useAuthenticateWithToast } from './useAuthentication';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Ignores `inactive`, which iOS reports during the Face ID prompt. */
export function useLockTimeout(): void {
  const { appLifecycle, clock } = useServices();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      appLifecycle.subscribe(state => {
        if (state === 'background') {
          dispatch(enterBackground(clock.getMonotonicMs()));
        } else if (state === 'active') {
          dispatch(enterForeground(clock.getMonotonicMs()));
        }
      }),
    [appLifecycle, clock, dispatch],
  );
}

interface LockSetting {
  isEnabled: boolean;
  /** Authenticates first, which also proves that the lock can be opened. */
  changeLockSetting(isEnabled: boolean): Promise<void>;
}

export function useLockSetting(): LockSetting {
  const { secureStorage } = useServices();
  const dispatch = useAppDispatch();
  const authenticate = useAuthenticateWithToast();
  const { showSaveErrorToast } = useToast();

  async function changeLockSetting(isEnabled: boolean): Promise<void> {
    const outcome = await authenticate(
      isEnabled ? 'Turn on the lock' : 'Turn off the lock',
    );
    if (outcome !== 'success') {
      return;
    }
    try {
      await writeLockFlag(secureStorage, isEnabled);
      dispatch(setLockEnabled(isEnabled));
    } catch {
      showSaveErrorToast();
    }
  }

  return {
    isEnabled: useAppSelector(state => state.lock.isEnabled),
    changeLockSetting,
  };
}
