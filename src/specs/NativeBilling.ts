import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** `status` takes the values of the result types in services/billing.ts. */
type BillingResponse = {
  status: string;
  receiptId?: string;
  displayPrice?: string;
};

export interface Spec extends TurboModule {
  getProduct(): Promise<BillingResponse>;
  purchaseProduct(): Promise<BillingResponse>;
  restorePurchases(): Promise<BillingResponse>;
  getEntitlement(): Promise<BillingResponse>;
  readonly onEntitlementChange: CodegenTypes.EventEmitter<BillingResponse>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FarthingBilling');
