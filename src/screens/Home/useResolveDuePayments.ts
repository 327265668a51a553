import { useEffect, useRef, useState } from 'react';

import { createResolution, type DuePayment } from '../../domain/duePayments';
import { useLedgerAction } from '../../hooks/useLedgerAction';
import { useUndoToast } from '../../hooks/useUndoToast';
import { resolveDuePayments } from '../../operations/recurringContributionOperations';
import { formatResolutions } from '../../utils/formatRecurring';

/**
 * A resolved row is replaced by the next payment, whose buttons the second tap
 * of a double tap would press. They stay disabled for this long.
 */
const COOLDOWN_MS = 400;

interface DuePaymentResolver {
  resolvePayments(payments: DuePayment[], isConfirmed: boolean): Promise<void>;
  isBusy: boolean;
}

export function useResolveDuePayments(): DuePaymentResolver {
  const runLedgerAction = useLedgerAction();
  const showUndoToast = useUndoToast();
  const [status, setStatus] = useState<'idle' | 'saving' | 'cooldown'>('idle');
  // State is too late for a second press that arrives before the next render.
  const isSavingRef = useRef(false);

  useEffect(() => {
    if (status !== 'cooldown') {
      return undefined;
    }
    const timer = setTimeout(() => setStatus('idle'), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [status]);

  async function resolvePayments(
    payments: DuePayment[],
    isConfirmed: boolean,
  ): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setStatus('saving');
    const resolutions = payments.map(row => createResolution(row, isConfirmed));
    const summary = formatResolutions(resolutions);
    // Explains why the net worth did not move.
    const message =
      isConfirmed && payments.every(payment => payment.isInBalance)
        ? `${summary}. Already part of your latest value.`
        : summary;
    await runLedgerAction(resolveDuePayments, resolutions, result =>
      showUndoToast(message, result),
    );
    isSavingRef.current = false;
    setStatus('cooldown');
  }

  return { resolvePayments, isBusy: status !== 'idle' };
}
