import type { Billing, Entitlement } from '../src/services/billing';
import { createEmitter } from './emitter';
import { sleep } from './sleep';

export const BILLING_MODES = [
  'success',
  'cancel',
  'pending',
  'unavailable',
  'slow',
] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

const DISPLAY_PRICE = '£14.99';
const SLOW_RESPONSE_MS = 60_000;

export const PURCHASED_ENTITLEMENT = {
  status: 'purchased',
  receiptId: 'fake-receipt-1',
} as const;

export interface FakeBilling extends Billing {
  /** How the store answers. `slow` succeeds after a minute. */
  mode: BillingMode;
  /** The store's record. Assigning it emits no event, as for an earlier sale. */
  entitlement: Entitlement;
  /** Completes a pending purchase, or one made on another device. */
  approvePurchase(): void;
  declinePurchase(): void;
  refund(): void;
}

export function createFakeBilling(): FakeBilling {
  const emitter = createEmitter<Entitlement>();

  const changeEntitlement = (entitlement: Entitlement): void => {
    billing.entitlement = entitlement;
    emitter.emit(entitlement);
  };

  /** Resolves to false when the store is unavailable. */
  const connectToStore = async (): Promise<boolean> => {
    if (billing.mode === 'slow') {
      await sleep(SLOW_RESPONSE_MS);
    }
    return billing.mode !== 'unavailable';
  };

  const billing: FakeBilling = {
    mode: 'success',
    entitlement: { status: 'notPurchased' },
    approvePurchase: () => changeEntitlement(PURCHASED_ENTITLEMENT),
    declinePurchase: () => changeEntitlement({ status: 'notPurchased' }),
    refund: () => changeEntitlement({ status: 'refunded' }),
    onEntitlementChange: emitter.subscribe,
    async getProduct() {
      return (await connectToStore())
        ? { status: 'available', displayPrice: DISPLAY_PRICE }
        : { status: 'unavailable' };
    },
    async getEntitlement() {
      return (await connectToStore())
        ? billing.entitlement
        : { status: 'unavailable' };
    },
    async restore() {
      return billing.mode === 'cancel'
        ? { status: 'cancelled' }
        : billing.getEntitlement();
    },
    async purchase() {
      if (!(await connectToStore())) {
        return { status: 'unavailable' };
      }
      if (billing.entitlement.status === 'purchased') {
        return billing.entitlement;
      }
      if (billing.mode === 'cancel') {
        return { status: 'cancelled' };
      }
      if (billing.mode === 'pending') {
        billing.entitlement = { status: 'pending' };
        return { status: 'pending' };
      }
      billing.entitlement = PURCHASED_ENTITLEMENT;
      return PURCHASED_ENTITLEMENT;
    },
  };
  return billing;
}
