import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { subscribeToForeground } from '../services/appLifecycle';
import type {
  AuthenticationMethod,
  AuthenticationResult,
} from '../services/authentication';
import { writeLockFlag } from '../services/lockFlagStorage';
import { useAppStore } from '../store/hooks';
import {
  setLockEnabled,
  setPromptOpen,
  unlockApp,
} from '../store/slices/lockSlice';
import { useServices } from './useServices';
import { useToast } from './useToast';

export type AuthenticationOutcome = AuthenticationResult | 'noPasscode';

export const AUTHENTICATION_MESSAGES = {
  failed: 'We couldn’t confirm it’s you. Please try again.',
  lockedOut:
    'Too many tries. Lock your phone, unlock it with its passcode, then try again.',
  noPasscode:
    'This phone no longer has a passcode, so Farthing’s lock has been turned off.',
};

/** Undefined while loading and after an error. Re-read on foreground. */
export function useAuthenticationMethod(): AuthenticationMethod | undefined {
  const { appLifecycle, authentication } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['authenticationMethod'],
    queryFn: () => authentication.getMethod(),
  });

  useEffect(
    () => subscribeToForeground(appLifecycle, refetch),
    [appLifecycle, refetch],
  );
  return data;
}

/**
 * Returns a function that shows the system prompt and unlocks the app on
 * success. On a device without a passcode it disables the lock instead.
 */
export function useAuthenticate(): (
  promptMessage: string,
) => Promise<AuthenticationOutcome> {
  const { authentication, clock, secureStorage } = useServices();
  const store = useAppStore();

  return useCallback(
    async promptMessage => {
      if (store.getState().lock.isPromptOpen) {
        return 'cancelled';
      }
      store.dispatch(setPromptOpen(true));
      try {
        // An unknown method still prompts, so an error never disables the lock.
        if ((await authentication.getMethod().catch(() => null)) === 'none') {
          // If the flag stays set, the next launch repeats this branch.
          await writeLockFlag(secureStorage, false).catch(() => undefined);
          store.dispatch(setLockEnabled(false));
          return 'noPasscode';
        }
        const result = await authentication.authenticate(promptMessage);
        if (result === 'success') {
          store.dispatch(unlockApp(clock.getMonotonicMs()));
        }
        return result;
      } finally {
        store.dispatch(setPromptOpen(false));
      }
    },
    [authentication, clock, secureStorage, store],
  );
}

/** Like `useAuthenticate`, and explains a failure in a toast. */
export function useAuthenticateWithToast(): ReturnType<typeof useAuthenticate> {
  const authenticate = useAuthenticate();
  const { showErrorToast } = useToast();

  return async promptMessage => {
    const outcome = await authenticate(promptMessage);
    if (outcome !== 'success' && outcome !== 'cancelled') {
      showErrorToast(AUTHENTICATION_MESSAGES[outcome]);
    }
    return outcome;
  };
}

/** Returns a function that resolves to whether a sensitive action may run. */
export function useConfirmIdentity(): (
  promptMessage: string,
) => Promise<boolean> {
  const authenticate = useAuthenticateWithToast();
  const store = useAppStore();

  return async promptMessage =>
    !store.getState().lock.isEnabled ||
    (await authenticate(promptMessage)) === 'success';
}
