import {
  type BillingOutcome,
  useBillingRequest,
} from '../../hooks/useBillingRequest';
import { useToast } from '../../hooks/useToast';

const STORE_ERROR_MESSAGE = 'We couldn’t reach the store. Please try again.';

const MESSAGES: Record<Exclude<BillingOutcome, 'cancelled'>, string> = {
  purchased: 'Farthing Pro is restored.',
  notPurchased: 'No purchase was found for this store account.',
  refunded: 'That purchase was refunded, so it can’t be restored.',
  pending: 'Your purchase is still waiting for approval.',
  unavailable: STORE_ERROR_MESSAGE,
  timedOut: STORE_ERROR_MESSAGE,
};

/** Reports every outcome in a toast. */
export function useRestorePurchase(): {
  isRestoring: boolean;
  restorePurchase(): Promise<void>;
} {
  const { showToast } = useToast();
  const { isBusy, sendRequest } = useBillingRequest('restore', outcome => {
    if (outcome !== 'cancelled') {
      showToast(MESSAGES[outcome]);
    }
  });
  return { isRestoring: isBusy, restorePurchase: sendRequest };
}
