import type { ReactNode } from 'react';

import { Button } from '../../components/Button/Button';
import { FullScreenMessage } from '../../components/FullScreenMessage/FullScreenMessage';
import { useHideSplashScreen } from '../../hooks/useHideSplashScreen';
import type { StartupFailure } from '../../hooks/useStartup';

const FAILURE_TEXTS: Record<
  StartupFailure,
  { title: string; message: string }
> = {
  newerVersion: {
    title: 'Farthing needs updating',
    message:
      'Your records were saved by a newer version. Update the app to open them. Nothing has been changed.',
  },
  unreadable: {
    title: 'Your records won’t open',
    message:
      'Nothing has been deleted. Check that this phone has some free storage, then try again.',
  },
};

interface RecoveryScreenProps {
  failure: StartupFailure;
  onRetry(): Promise<unknown>;
}

export function RecoveryScreen({
  failure,
  onRetry,
}: RecoveryScreenProps): ReactNode {
  useHideSplashScreen();
  return (
    <FullScreenMessage {...FAILURE_TEXTS[failure]}>
      <Button label="Try again" onPress={onRetry} />
    </FullScreenMessage>
  );
}
