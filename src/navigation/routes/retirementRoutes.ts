import { MonteCarloScreen } from '../../screens/MonteCarlo/MonteCarloScreen';
import { RetirementScreen } from '../../screens/Retirement/RetirementScreen';
import { RetirementAssumptionsScreen } from '../../screens/RetirementAssumptions/RetirementAssumptionsScreen';
import type { RouteTable } from './routeTable';

export type RetirementParamList = {
  Retirement: undefined;
  RetirementAssumptions: undefined;
  MonteCarlo: { subject?: 'goal' | 'retirement'; stopAge?: number } | undefined;
};

export const retirementRoutes: RouteTable<RetirementParamList> = {
  Retirement: { component: RetirementScreen, presentation: 'card' },
  RetirementAssumptions: {
    component: RetirementAssumptionsScreen,
    presentation: 'sheet',
  },
  MonteCarlo: { component: MonteCarloScreen, presentation: 'card' },
};
