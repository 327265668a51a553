/** `refunded` is the free tier for a user who had Pro and lost it. */
export type EntitlementStatus = 'free' | 'pending' | 'pro' | 'refunded';

type StoreStatus =
  'purchased' | 'notPurchased' | 'refunded' | 'pending' | 'unavailable';

/** Only `notPurchased` and `refunded`, the definite answers, revoke Pro. */
export function getNextEntitlementStatus(
  status: EntitlementStatus,
  storeStatus: StoreStatus,
): EntitlementStatus {
  switch (storeStatus) {
    case 'purchased':
      return 'pro';
    case 'refunded':
      return 'refunded';
    case 'notPurchased':
      // Google Play reports a refund only by no longer listing the purchase.
      return status === 'pro' || status === 'refunded' ? 'refunded' : 'free';
    case 'pending':
      return status === 'pro' ? 'pro' : 'pending';
    case 'unavailable':
      return status;
  }
}
