import type { RouteTable } from './routeTable';

export type HomeParamList = {
  ChangeBreakdown: undefined;
};

export const homeRoutes: RouteTable<HomeParamList> = {};
