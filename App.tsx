import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ThemeProvider } from './src/components/ThemeProvider/ThemeProvider';
import { createQueryClient } from './src/config/queryClient';
import { toCalendarDate } from './src/domain/calendarDate';
import { ServicesContext } from './src/hooks/useServices';
import { AppRoot } from './src/navigation/AppRoot';
import type { Services } from './src/services/services';
import { createStore } from './src/store/store';

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() =>
    createStore(toCalendarDate(services.clock.now())),
  );
  const [queryClient] = useState(createQueryClient);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider>
                  <AppRoot />
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
