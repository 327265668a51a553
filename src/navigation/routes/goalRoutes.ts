import { GoalFormScreen } from '../../screens/GoalForm/GoalFormScreen';
import { MonthlyAmountFormScreen } from '../../screens/Plan/MonthlyAmountFormScreen';
import type { RouteTable } from './routeTable';

export type GoalParamList = {
  GoalForm: { goalId?: string; shouldExtendDate?: boolean } | undefined;
  MonthlyAmountForm: undefined;
};

export const goalRoutes: RouteTable<GoalParamList> = {
  GoalForm: { component: GoalFormScreen, presentation: 'sheet' },
  MonthlyAmountForm: {
    component: MonthlyAmountFormScreen,
    presentation: 'sheet',
  },
};
