import { useCallback, useEffect } from 'react';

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

/** Follows the store: at launch, after each time in the background, on events. */
export function useEntitlementSync(): void {
  const { appLifecycle, billing } = useServices();
  const store = useAppStore();
  const applyEntitlement = useApplyEntitlement();

  useEffect(
    () => billing.onEntitlementChange(applyEntitlement),
    [billing, applyEntitlement],
  );

  useEffect(() => {
    async function refreshEntitlement(): Promise<void> {
      const stateAtRequest = store.getState().entitlement;
      const entitlement = await billing.getEntitlement();
      // An answer from before a purchase completed must not revoke it.
      if (store.getState().entitlement === stateAtRequest) {
        applyEntitlement(entitlement);
      }
    }

    refreshEntitlement();
    // The App Store's payment sheet makes the app `inactive`. A refresh after
    // it would clear a pending purchase, which StoreKit does not list.
    let wasInBackground = false;
    return appLifecycle.subscribe(state => {
      if (state === 'background') {
        wasInBackground = true;
      } else if (state === 'active' && wasInBackground) {
        wasInBackground = false;
        refreshEntitlement();
      }
    });
  }, [appLifecycle, billing, store, applyEntitlement]);
}
