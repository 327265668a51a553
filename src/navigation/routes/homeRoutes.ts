import { ChangeBreakdownScreen } from '../../screens/ChangeBreakdown/ChangeBreakdownScreen';
import type { RouteTable } from './routeTable';

export type HomeParamList = {
  ChangeBreakdown: undefined;
};

export const homeRoutes: RouteTable<HomeParamList> = {
  ChangeBreakdown: { component: ChangeBreakdownScreen, presentation: 'card' },
};
