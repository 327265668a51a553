import { BulkUpdateScreen } from '../../screens/BulkUpdate/BulkUpdateScreen';
import type { RouteTable } from './routeTable';

export type UpdateParamList = {
  BulkUpdate: undefined;
  RecurringContributionForm: {
    holdingId: string;
    recurringContributionId?: string;
  };
};

export const updateRoutes: RouteTable<UpdateParamList> = {
  BulkUpdate: { component: BulkUpdateScreen, presentation: 'card' },
};
