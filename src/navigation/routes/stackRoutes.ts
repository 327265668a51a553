import type { StackParamList } from '../types';
import { goalRoutes } from './goalRoutes';
import { holdingRoutes } from './holdingRoutes';
import { homeRoutes } from './homeRoutes';
import { importRoutes } from './importRoutes';
import { proRoutes } from './proRoutes';
import { retirementRoutes } from './retirementRoutes';
import type { RouteTable } from './routeTable';
import { settingsRoutes } from './settingsRoutes';
import { updateRoutes } from './updateRoutes';

/** Every route that opens over the tabs. */
export const stackRoutes: RouteTable<StackParamList> = {
  ...goalRoutes,
  ...holdingRoutes,
  ...homeRoutes,
  ...importRoutes,
  ...proRoutes,
  ...retirementRoutes,
  ...settingsRoutes,
  ...updateRoutes,
};
