import type { Entry } from '../entry';
import type { ValuedHolding } from '../valuedHolding';
import { addPayment } from './addEntries';
import type { Ledger } from './ledger';
import { LedgerError } from './ledgerError';
import type { PaymentInput } from './ledgerInputs';
import { calculatePositionPence, findPosition } from './replayEntries';

/**
 * Returns the value that `holding` would have after `input`, or null if it
 * would be refused. `entries` is newest first, as `useEntries` returns it.
 */
export function previewPaymentValuePence(
  holding: ValuedHolding,
  entries: readonly Entry[],
  input: Omit<PaymentInput, 'holdingId'>,
): number | null {
  const ledger: Ledger = {
    holding,
    entries: [...entries].reverse(),
    priceGbp: holding.price?.priceGbp ?? null,
    shares: [],
  };
  const context = { now: '', today: input.date, generateId: () => '' };
  try {
    addPayment(context, ledger, input);
    return calculatePositionPence(findPosition(ledger), ledger.priceGbp);
  } catch (error) {
    if (error instanceof LedgerError) {
      return null;
    }
    throw error;
  }
}
