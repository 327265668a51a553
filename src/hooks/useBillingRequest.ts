import { useState } from 'react';

import type { Entitlement } from '../services/billing';
import { TIMED_OUT, waitWithTimeout } from '../utils/waitWithTimeout';
import { useApplyEntitlement } from './useApplyEntitlement';
import { useServices } from './useServices';

const REQUEST_TIMEOUT_MS = 15_000;

export type BillingOutcome = Entitlement['status'] | 'cancelled' | 'timedOut';

/**
 * Sends a purchase or a restore. A timeout does not abandon the request, since
 * the user may still be in the store's sheet: `onOutcome` then receives
 * `timedOut` first and the store's answer when it comes.
 */
export function useBillingRequest(
  method: 'purchase' | 'restore',
  onOutcome: (outcome: BillingOutcome) => void,
): { isBusy: boolean; sendRequest(): Promise<void> } {
  const { billing } = useServices();
  const applyEntitlement = useApplyEntitlement();
  const [isBusy, setIsBusy] = useState(false);

  async function waitForResult(): Promise<void> {
    const result = await billing[method]();
    if (result.status !== 'cancelled') {
      applyEntitlement(result);
    }
    onOutcome(result.status);
  }

  async function sendRequest(): Promise<void> {
    setIsBusy(true);
    if (
      (await waitWithTimeout(waitForResult(), REQUEST_TIMEOUT_MS)) === TIMED_OUT
    ) {
      onOutcome('timedOut');
    }
    setIsBusy(false);
  }

  return { isBusy, sendRequest };
}
