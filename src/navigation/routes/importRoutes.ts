import type { RouteTable } from './routeTable';

export type ImportParamList = {
  Import: undefined;
};

export const importRoutes: RouteTable<ImportParamList> = {};
