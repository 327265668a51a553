import type { ReactNode } from 'react';

import { DatabaseContext } from '../hooks/useDatabase';
import { useStartup } from '../hooks/useStartup';
import { useTodaySync } from '../hooks/useToday';
import { RecoveryScreen } from '../screens/Recovery/RecoveryScreen';
import { AppEffects } from './AppEffects';
import { RootNavigator } from './RootNavigator';
import { useDeepLinks } from './useDeepLinks';

export function AppRoot(): ReactNode {
  const { state, retryStartup } = useStartup();
  useTodaySync();
  useDeepLinks();

  if (state.status === 'loading') {
    return null;
  }
  if (state.status === 'failed') {
    return <RecoveryScreen failure={state.failure} onRetry={retryStartup} />;
  }
  return (
    <DatabaseContext value={state.database}>
      <AppEffects />
      <RootNavigator />
    </DatabaseContext>
  );
}
