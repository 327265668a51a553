import { CarryForwardScreen } from '../../screens/CarryForward/CarryForwardScreen';
import { PaywallScreen } from '../../screens/Paywall/PaywallScreen';
import type { RouteTable } from './routeTable';

export type ProParamList = {
  CarryForward: undefined;
  Paywall: undefined;
};

export const proRoutes: RouteTable<ProParamList> = {
  CarryForward: { component: CarryForwardScreen, presentation: 'sheet' },
  Paywall: { component: PaywallScreen, presentation: 'sheet' },
};
