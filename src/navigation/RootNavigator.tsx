import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useMemo, useState } from 'react';

import { ToastHost } from '../components/Toast/ToastHost';
import { useHasGoal } from '../hooks/useGoals';
import { useHideSplashScreen } from '../hooks/useHideSplashScreen';
import { useTheme } from '../hooks/useTheme';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { RecoveryScreen } from '../screens/Recovery/RecoveryScreen';
import { sizes, spacing } from '../styles/tokens';
import type { Presentation } from './routes/routeTable';
import { stackRoutes } from './routes/stackRoutes';
import { renderSheetLayout, SHEET_OPTIONS } from './SheetLayout';
import { TAB_BAR_HEIGHT, TabNavigator } from './TabNavigator';
import type { RootStackParamList, RouteName } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 the default is a back swipe from anywhere, which takes a
  // rightward drag from a chart or an open swipe row.
  fullScreenGestureEnabled: false,
};

/** The height of a form's footer, which a toast must not cover. */
const FOOTER_HEIGHT = 64;

function renderRoutes(presentation: Presentation): ReactNode {
  return Object.entries(stackRoutes)
    .filter(([, route]) => route.presentation === presentation)
    .map(([name, route]) => (
      // RouteTable has checked each component against its own route's params.
      <Stack.Screen
        key={name}
        name={name as RouteName}
        component={route.component as ComponentType}
      />
    ));
}

/** Keeps a toast's Undo clear of the tab bar, the add button and a footer. */
function getToastOffset(routeName: string, focusedRouteName?: string): number {
  if (routeName === 'Tabs') {
    const hasAddButton = focusedRouteName === 'Holdings';
    return TAB_BAR_HEIGHT + (hasAddButton ? sizes.addButton + spacing.xl : 0);
  }
  const isCard = Object.entries(stackRoutes).some(
    ([name, route]) => name === routeName && route.presentation === 'card',
  );
  return isCard ? 0 : FOOTER_HEIGHT;
}

function useNavigationTheme(): NavigationTheme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        border: colors.separator,
        card: colors.surface,
        primary: colors.textPrimary,
        text: colors.textPrimary,
      },
    }),
    [colors, colorScheme],
  );
}

function RootStack({ hasGoal }: { hasGoal: boolean }): ReactNode {
  const navigationRef = useNavigationContainerRef();
  const [toastOffset, setToastOffset] = useState(TAB_BAR_HEIGHT);
  useHideSplashScreen();

  function updateToastOffset(): void {
    setToastOffset(
      getToastOffset(
        navigationRef.getRootState()?.routes.at(-1)?.name ?? 'Tabs',
        navigationRef.getCurrentRoute()?.name,
      ),
    );
  }

  return (
    <>
      <NavigationContainer
        ref={navigationRef}
        documentTitle={{ enabled: false }}
        theme={useNavigationTheme()}
        onReady={updateToastOffset}
        onStateChange={updateToastOffset}>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          {hasGoal ? (
            <Stack.Screen name="Tabs" component={TabNavigator} />
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
          {/* A new key closes these routes when onboarding starts or ends. */}
          <Stack.Group navigationKey={String(hasGoal)}>
            {renderRoutes('card')}
            <Stack.Group
              screenOptions={SHEET_OPTIONS}
              screenLayout={renderSheetLayout}>
              {renderRoutes('sheet')}
            </Stack.Group>
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
      <ToastHost bottomOffset={toastOffset} />
    </>
  );
}

export function RootNavigator(): ReactNode {
  const { data: hasGoal, isError, refetch } = useHasGoal();

  if (hasGoal !== undefined) {
    return <RootStack hasGoal={hasGoal} />;
  }
  return isError && <RecoveryScreen failure="unreadable" onRetry={refetch} />;
}
