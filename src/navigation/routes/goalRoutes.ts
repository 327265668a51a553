import type { RouteTable } from './routeTable';

export type GoalParamList = {
  GoalForm: { goalId?: string } | undefined;
};

export const goalRoutes: RouteTable<GoalParamList> = {};
