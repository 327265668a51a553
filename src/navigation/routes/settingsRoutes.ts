import type { RouteTable } from './routeTable';

export type SettingsParamList = {
  RestoreBackup: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {};
