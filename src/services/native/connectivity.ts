import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

export function createConnectivity(): Connectivity {
  // The default configuration polls a third-party host every 60 seconds.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not block a request.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
