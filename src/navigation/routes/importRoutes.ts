import { ImportScreen } from '../../screens/Import/ImportScreen';
import type { RouteTable } from './routeTable';

export type ImportParamList = {
  Import: undefined;
};

export const importRoutes: RouteTable<ImportParamList> = {
  Import: { component: ImportScreen, presentation: 'card' },
};
