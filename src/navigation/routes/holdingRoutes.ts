import type { Category } from '../../domain/holding';
import { EntryFormScreen } from '../../screens/EntryForm/EntryFormScreen';
import { HoldingDetailScreen } from '../../screens/HoldingDetail/HoldingDetailScreen';
import { HoldingFormScreen } from '../../screens/HoldingForm/HoldingFormScreen';
import { PaymentFormScreen } from '../../screens/PaymentForm/PaymentFormScreen';
import { PriceFormScreen } from '../../screens/PriceForm/PriceFormScreen';
import { TransferFormScreen } from '../../screens/TransferForm/TransferFormScreen';
import { ValuationFormScreen } from '../../screens/ValuationForm/ValuationFormScreen';
import type { RouteTable } from './routeTable';

export type HoldingParamList = {
  HoldingDetail: { holdingId: string };
  HoldingForm:
    | {
        holdingId?: string;
        category?: Category;
        shouldFocusAllowance?: boolean;
      }
    | undefined;
  ValuationForm: { holdingId: string };
  PriceForm: { holdingId: string };
  PaymentForm: { holdingId: string };
  TransferForm: { holdingId: string };
  EntryForm: { entryId: string };
};

export const holdingRoutes: RouteTable<HoldingParamList> = {
  HoldingDetail: { component: HoldingDetailScreen, presentation: 'card' },
  HoldingForm: { component: HoldingFormScreen, presentation: 'sheet' },
  ValuationForm: { component: ValuationFormScreen, presentation: 'sheet' },
  PriceForm: { component: PriceFormScreen, presentation: 'sheet' },
  PaymentForm: { component: PaymentFormScreen, presentation: 'sheet' },
  TransferForm: { component: TransferFormScreen, presentation: 'sheet' },
  EntryForm: { component: EntryFormScreen, presentation: 'sheet' },
};
