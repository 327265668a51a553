import type { NavigatorScreenParams } from '@react-navigation/native';

import type { GoalParamList } from './routes/goalRoutes';
import type { HoldingParamList } from './routes/holdingRoutes';
import type { HomeParamList } from './routes/homeRoutes';
import type { ImportParamList } from './routes/importRoutes';
import type { ProParamList } from './routes/proRoutes';
import type { RetirementParamList } from './routes/retirementRoutes';
import type { SettingsParamList } from './routes/settingsRoutes';
import type { UpdateParamList } from './routes/updateRoutes';

export type TabParamList = {
  Home: undefined;
  Holdings: undefined;
  Plan: undefined;
  Allowances: undefined;
  Settings: undefined;
};

/** The routes that open over the tabs. */
export type StackParamList = GoalParamList &
  HoldingParamList &
  HomeParamList &
  ImportParamList &
  ProParamList &
  RetirementParamList &
  SettingsParamList &
  UpdateParamList;

export type RootStackParamList = StackParamList & {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RouteName = keyof RootStackParamList;

export type Destination = {
  [Name in RouteName]: { name: Name; params: RootStackParamList[Name] };
}[RouteName];

export interface ScreenProps<Name extends RouteName> {
  route: { params: RootStackParamList[Name] };
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
