import type { PriceKey } from '../domain/price';
import {
  acceptPendingPrice,
  rejectPendingPrice,
} from '../operations/priceOperations';
import { useLedgerAction } from './useLedgerAction';
import { useToast } from './useToast';

export function usePendingPriceDecision({
  kind,
  ticker,
}: PriceKey): (isAccepted: boolean) => void {
  const runLedgerAction = useLedgerAction();
  const { showToast } = useToast();

  return isAccepted => {
    runLedgerAction(
      isAccepted ? acceptPendingPrice : rejectPendingPrice,
      { kind, ticker },
      () => showToast(isAccepted ? 'Price updated' : 'Price kept'),
    );
  };
}
