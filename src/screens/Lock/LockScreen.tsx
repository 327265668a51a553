import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { Button } from '../../components/Button/Button';
import { FullScreenMessage } from '../../components/FullScreenMessage/FullScreenMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  AUTHENTICATION_MESSAGES,
  type AuthenticationOutcome,
  useAuthenticate,
} from '../../hooks/useAuthentication';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useHideSplashScreen } from '../../hooks/useHideSplashScreen';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../store/hooks';
import { unlockApp } from '../../store/slices/lockSlice';

function LockDisabledMessage(): ReactNode {
  const { clock } = useServices();
  const dispatch = useAppDispatch();

  return (
    <FullScreenMessage
      title="The lock is off"
      message={`${AUTHENTICATION_MESSAGES.noPasscode} Set a passcode, then turn it back on in Settings.`}>
      <Button
        label="Continue"
        onPress={() => dispatch(unlockApp(clock.getMonotonicMs()))}
      />
    </FullScreenMessage>
  );
}

export function LockScreen(): ReactNode {
  const authenticate = useAuthenticate();
  const [outcome, setOutcome] = useState<AuthenticationOutcome | null>(null);
  const errorMessage =
    outcome === 'failed' || outcome === 'lockedOut'
      ? AUTHENTICATION_MESSAGES[outcome]
      : null;
  useAnnouncement(errorMessage);
  useHideSplashScreen();
  // The default action would navigate beneath the lock.
  useHardwareBack(BackHandler.exitApp);

  const requestUnlock = useCallback(async () => {
    setOutcome(null);
    setOutcome(await authenticate('Unlock Farthing'));
  }, [authenticate]);

  useEffect(() => {
    Keyboard.dismiss();
    requestUnlock();
  }, [requestUnlock]);

  if (outcome === 'noPasscode') {
    return <LockDisabledMessage />;
  }
  return (
    <FullScreenMessage
      title="Farthing is locked"
      message={errorMessage ?? 'Your numbers stay on this phone.'}>
      <Button label="Unlock" icon="lock-open-outline" onPress={requestUnlock} />
    </FullScreenMessage>
  );
}
