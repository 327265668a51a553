import type { RouteTable } from './routeTable';

export type ProParamList = {
  Paywall: undefined;
};

export const proRoutes: RouteTable<ProParamList> = {};
