import type { RouteTable } from './routeTable';

export type RetirementParamList = {
  Retirement: undefined;
  MonteCarlo: { subject?: 'goal' | 'retirement' } | undefined;
};

export const retirementRoutes: RouteTable<RetirementParamList> = {};
