export type ProductResult =
  { status: 'available'; displayPrice: string } | { status: 'unavailable' };

export type PurchaseResult =
  | { status: 'purchased'; receiptId: string }
  | { status: 'cancelled' | 'pending' | 'unavailable' };

/**
 * `notPurchased` and `refunded` are definite answers from the store.
 * `unavailable` is the absence of an answer and never revokes Pro.
 */
export type Entitlement =
  | { status: 'purchased'; receiptId: string }
  | { status: 'notPurchased' | 'refunded' | 'pending' | 'unavailable' };

/** The store's billing for the one-time Pro product. No method rejects. */
export interface Billing {
  getProduct(): Promise<ProductResult>;
  purchase(): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt, so call it only on a user action. */
  restore(): Promise<Entitlement | { status: 'cancelled' }>;
  /** Reads the current entitlement without any prompt. */
  getEntitlement(): Promise<Entitlement>;
  /** Returns a function that removes `listener`. */
  onEntitlementChange(listener: (entitlement: Entitlement) => void): () => void;
}
