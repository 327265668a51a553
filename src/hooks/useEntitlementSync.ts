import { useEffect } from 'react';

import { useAppStore } from '../store/hooks';
import { useApplyEntitlement } from './useApplyEntitlement';
import { useServices } from './useServices';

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
