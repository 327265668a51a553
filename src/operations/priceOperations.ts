import { listGoals } from '../db/goalRepository';
import type { PriceKey, PriceQuote } from '../domain/price';
import {
  applyFetchedQuote,
  applyManualPrice,
  applyPendingPriceDecision,
} from './ledger/applyPrices';
import { writeLedger } from './ledger/writeLedger';
import type { OperationContext } from './operation';

/**
 * A quote 50 times off the cached price is stored as pending instead. Nothing is
 * stored in an empty database, because a request can outlive Delete all data.
 */
export async function saveFetchedPrices(
  context: OperationContext,
  quotes: readonly PriceQuote[],
): Promise<void> {
  await writeLedger(context, async session => {
    if ((await listGoals(session.executor)).length === 0) {
      return;
    }
    for (const quote of quotes) {
      await applyFetchedQuote(session, quote);
    }
  });
}

export async function saveManualPrice(
  context: OperationContext,
  input: PriceKey & { priceGbp: string },
): Promise<void> {
  await writeLedger(context, session => applyManualPrice(session, input));
}

export async function acceptPendingPrice(
  context: OperationContext,
  priceKey: PriceKey,
): Promise<void> {
  await writeLedger(context, session =>
    applyPendingPriceDecision(session, priceKey, true),
  );
}

export async function rejectPendingPrice(
  context: OperationContext,
  priceKey: PriceKey,
): Promise<void> {
  await writeLedger(context, session =>
    applyPendingPriceDecision(session, priceKey, false),
  );
}
