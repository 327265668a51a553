import type { ReactNode } from 'react';

import { DialogProvider } from '../components/Dialog/DialogProvider';
import { DatabaseContext } from '../hooks/useDatabase';
import { useLockTimeout } from '../hooks/useLock';
import { useStartup } from '../hooks/useStartup';
import { useTodaySync } from '../hooks/useToday';
import { LockGate } from '../screens/Lock/LockGate';
import { RecoveryScreen } from '../screens/Recovery/RecoveryScreen';
import { useAppSelector } from '../store/hooks';
import { AppEffects } from './AppEffects';
import { RootNavigator } from './RootNavigator';
import { useDeepLinks } from './useDeepLinks';

export function AppRoot(): ReactNode {
  const { state, retryStartup } = useStartup();
  const sessionId = useAppSelector(({ session }) => session.id);
  useTodaySync();
  useDeepLinks();
  useLockTimeout();

  if (state.status === 'loading') {
    return null;
  }
  const isReady = state.status === 'ready';
  return (
    <DatabaseContext key={sessionId} value={isReady ? state.database : null}>
      {isReady && <AppEffects />}
      <LockGate>
        <DialogProvider>
          {isReady ? (
            <RootNavigator />
          ) : (
            <RecoveryScreen failure={state.failure} onRetry={retryStartup} />
          )}
        </DialogProvider>
      </LockGate>
    </DatabaseContext>
  );
}
