import { useCallback } from 'react';

import { getNextEntitlementStatus } from '../domain/entitlement';
import type { Entitlement } from '../services/billing';
import type { SecureStorage } from '../services/storage';
import { useAppStore } from '../store/hooks';
import { setEntitlementStatus } from '../store/slices/entitlementSlice';
import { useHaptics } from './useHaptics';
import { useServices } from './useServices';
import { useToast } from './useToast';

async function storeReceipt(
  secureStorage: SecureStorage,
  entitlement: Entitlement,
): Promise<void> {
  try {
    if (entitlement.status === 'purchased') {
      await secureStorage.setItem('proReceiptId', entitlement.receiptId);
    } else if (
      entitlement.status === 'refunded' ||
      entitlement.status === 'notPurchased'
    ) {
      await secureStorage.removeItem('proReceiptId');
    }
  } catch {
    // The keychain only caches the store's answer. The next one repeats this.
  }
}

/** Returns the one function through which a store answer changes the tier. */
export function useApplyEntitlement(): (entitlement: Entitlement) => void {
  const { secureStorage } = useServices();
  const store = useAppStore();
  const triggerHaptic = useHaptics();
  const { showToast } = useToast();

  return useCallback(
    entitlement => {
      const { status } = store.getState().entitlement;
      const nextStatus = getNextEntitlementStatus(status, entitlement.status);
      store.dispatch(setEntitlementStatus(nextStatus));
      storeReceipt(secureStorage, entitlement);

      if (status !== 'pro' && nextStatus === 'pro') {
        triggerHaptic('success');
        showToast('Farthing Pro is unlocked. Thank you.');
      } else if (status === 'pro' && nextStatus !== 'pro') {
        showToast('Farthing Pro has ended. Nothing has been deleted.');
      }
    },
    [secureStorage, store, triggerHaptic, showToast],
  );
}
