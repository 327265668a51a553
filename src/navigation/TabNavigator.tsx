import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon/Icon';
import { useHaptics } from '../hooks/useHaptics';
import { useStyles } from '../hooks/useStyles';
import { useTheme } from '../hooks/useTheme';
import { AllowancesScreen } from '../screens/Allowances/AllowancesScreen';
import { HoldingsScreen } from '../screens/Holdings/HoldingsScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { PlanScreen } from '../screens/Plan/PlanScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { themedStyles } from './styles';
import type { TabParamList } from './types';
import { useOpenDeferredDestination } from './useDeepLinks';

export const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        color={focused ? 'textPrimary' : 'textSecondary'}
        size={24}
      />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const styles = useStyles(themedStyles);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const triggerHaptic = useHaptics();
  useOpenDeferredDestination();

  return (
    <Tab.Navigator
      screenListeners={{ tabPress: () => triggerHaptic('selection') }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.textPrimary,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.tabLabel,
        tabBarStyle: [
          styles.tabBar,
          { height: TAB_BAR_HEIGHT + insets.bottom },
        ],
      }}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('home-variant-outline', 'home-variant')}
      />
      <Tab.Screen
        name="Holdings"
        component={HoldingsScreen}
        options={createTabOptions('wallet-outline', 'wallet')}
      />
      <Tab.Screen
        name="Plan"
        component={PlanScreen}
        options={createTabOptions('flag-variant-outline', 'flag-variant')}
      />
      <Tab.Screen
        name="Allowances"
        component={AllowancesScreen}
        options={createTabOptions('shield-check-outline', 'shield-check')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('cog-outline', 'cog')}
      />
    </Tab.Navigator>
  );
}
