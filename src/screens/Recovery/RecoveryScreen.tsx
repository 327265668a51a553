import { type ReactNode, useCallback, useState } from 'react';

import { Button } from '../../components/Button/Button';
import { FullScreenMessage } from '../../components/FullScreenMessage/FullScreenMessage';
import { useHideSplashScreen } from '../../hooks/useHideSplashScreen';
import type { StartupFailure } from '../../hooks/useStartup';
import { RecoveryRestore } from './RecoveryRestore';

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
  const [isRestoring, setIsRestoring] = useState(false);
  const closeRestore = useCallback(() => setIsRestoring(false), []);
  useHideSplashScreen();

  if (isRestoring) {
    return <RecoveryRestore onClose={closeRestore} onRestored={onRetry} />;
  }
  return (
    <FullScreenMessage {...FAILURE_TEXTS[failure]}>
      <Button label="Try again" onPress={onRetry} />
      {/* The records of a newer version are intact and must not be replaced. */}
      {failure === 'unreadable' && (
        <Button
          label="Restore a backup"
          variant="secondary"
          onPress={() => setIsRestoring(true)}
        />
      )}
    </FullScreenMessage>
  );
}
