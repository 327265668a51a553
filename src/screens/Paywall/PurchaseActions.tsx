import { type ComponentProps, type ReactNode, useState } from 'react';

import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';
import {
  type BillingOutcome,
  useBillingRequest,
} from '../../hooks/useBillingRequest';
import { useEntitlementStatus } from '../../hooks/useIsPro';
import { useProPrice } from './useProPrice';

type NoticeContent = ComponentProps<typeof Notice>;

const NOTICES: Record<BillingOutcome, NoticeContent | null> = {
  purchased: null,
  cancelled: { message: 'Cancelled. You haven’t been charged.' },
  pending: {
    icon: 'clock-outline',
    title: 'Waiting for approval',
    message: 'Pro unlocks by itself once it’s approved.',
  },
  notPurchased: {
    title: 'No purchase to restore',
    message: 'Check that you’re signed in to the store account you paid with.',
  },
  refunded: {
    title: 'Your purchase was refunded',
    message: 'None of your records have been deleted.',
  },
  unavailable: {
    kind: 'error',
    title: 'We couldn’t reach the store',
    message: 'Check your connection and try again.',
  },
  timedOut: {
    kind: 'warning',
    icon: 'timer-sand',
    title: 'The store is taking a while',
    message: 'Wait a moment or try again. You can’t be charged twice.',
  },
};

export function PurchaseActions(): ReactNode {
  const status = useEntitlementStatus();
  const priceQuery = useProPrice();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const purchase = useBillingRequest('purchase', setOutcome);
  const restore = useBillingRequest('restore', setOutcome);
  const price = priceQuery.data;
  const isPriceUnavailable = price === null && !priceQuery.isFetching;

  function getNotice(): NoticeContent | null {
    if (purchase.isBusy || restore.isBusy) {
      return null;
    }
    // `status` decides `pending`, which the store can end at any time.
    if (outcome !== null && outcome !== 'pending') {
      return NOTICES[outcome];
    }
    if (status === 'pending') {
      return NOTICES.pending;
    }
    if (isPriceUnavailable) {
      return NOTICES.unavailable;
    }
    return status === 'refunded' ? NOTICES.refunded : null;
  }

  function reloadPrice(): void {
    setOutcome(null);
    priceQuery.refetch();
  }

  const notice = getNotice();
  return (
    <>
      {notice && <Notice {...notice} />}
      {price ? (
        <Button
          label={`Unlock for ${price}`}
          isDisabled={restore.isBusy || status === 'pending'}
          onPress={purchase.sendRequest}
        />
      ) : (
        <Button
          label={isPriceUnavailable ? 'Try again' : 'Getting the price'}
          isBusy={!isPriceUnavailable}
          onPress={reloadPrice}
        />
      )}
      <Button
        variant="text"
        label="Restore purchase"
        isDisabled={purchase.isBusy}
        onPress={restore.sendRequest}
      />
    </>
  );
}
