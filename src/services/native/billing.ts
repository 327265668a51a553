import { z } from 'zod';

import type { Spec } from '../../specs/NativeBilling';
import type { Billing } from '../billing';

const UNAVAILABLE = { status: 'unavailable' } as const;

const productSchema = z.object({
  status: z.literal('available'),
  displayPrice: z.string().min(1),
});
const purchasedSchema = z.object({
  status: z.literal('purchased'),
  receiptId: z.string().min(1),
});
const cancelledSchema = z.object({ status: z.literal('cancelled') });
const purchaseSchema = z.union([
  purchasedSchema,
  cancelledSchema,
  z.object({ status: z.literal('pending') }),
]);
const entitlementSchema = z.union([
  purchasedSchema,
  z.object({ status: z.enum(['notPurchased', 'refunded', 'pending']) }),
]);
const restoreSchema = z.union([entitlementSchema, cancelledSchema]);

/** A rejection, or a response outside `schema`, is `unavailable`. */
async function parseResponse<Result>(
  schema: z.ZodType<Result>,
  response: Promise<unknown>,
): Promise<Result | typeof UNAVAILABLE> {
  try {
    return schema.parse(await response);
  } catch {
    return UNAVAILABLE;
  }
}

export function createBilling(nativeModule: Spec): Billing {
  return {
    getProduct: () => parseResponse(productSchema, nativeModule.getProduct()),
    purchase: () =>
      parseResponse(purchaseSchema, nativeModule.purchaseProduct()),
    restore: () =>
      parseResponse(restoreSchema, nativeModule.restorePurchases()),
    getEntitlement: () =>
      parseResponse(entitlementSchema, nativeModule.getEntitlement()),
    onEntitlementChange(listener) {
      const subscription = nativeModule.onEntitlementChange(response =>
        listener(entitlementSchema.safeParse(response).data ?? UNAVAILABLE),
      );
      return () => subscription.remove();
    },
  };
}
