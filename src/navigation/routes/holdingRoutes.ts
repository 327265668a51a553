import type { Category } from '../../domain/holding';
import type { RouteTable } from './routeTable';

export type HoldingParamList = {
  HoldingDetail: { holdingId: string };
  HoldingForm: { holdingId?: string; category?: Category } | undefined;
};

export const holdingRoutes: RouteTable<HoldingParamList> = {};
