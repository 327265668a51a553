import type { DuePayment } from '../../domain/duePayments';
import { BulkUpdateScreen } from '../../screens/BulkUpdate/BulkUpdateScreen';
import { DuePaymentFormScreen } from '../../screens/DuePaymentForm/DuePaymentFormScreen';
import { DuePaymentsScreen } from '../../screens/DuePayments/DuePaymentsScreen';
import { RecurringContributionFormScreen } from '../../screens/RecurringContributionForm/RecurringContributionFormScreen';
import type { RouteTable } from './routeTable';

export type UpdateParamList = {
  BulkUpdate: undefined;
  RecurringContributionForm: {
    holdingId: string;
    recurringContributionId?: string;
  };
  DuePayments: undefined;
  DuePaymentForm: { duePayment: DuePayment };
};

export const updateRoutes: RouteTable<UpdateParamList> = {
  BulkUpdate: { component: BulkUpdateScreen, presentation: 'card' },
  RecurringContributionForm: {
    component: RecurringContributionFormScreen,
    presentation: 'sheet',
  },
  DuePayments: { component: DuePaymentsScreen, presentation: 'sheet' },
  DuePaymentForm: { component: DuePaymentFormScreen, presentation: 'sheet' },
};
