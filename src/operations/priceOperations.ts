import type { PriceKey, PriceQuote } from '../domain/price';
import {
  applyFetchedQuote,
  applyManualPrice,
  applyPendingPriceDecision,
} from './ledger/applyPrices';
import { writeLedger } from './ledger/writeLedger';
import type { OperationContext } from './operation';

/** A quote 50 times off the cached price is stored as pending instead. */
export async function saveFetchedPrices(
  context: OperationContext,
  quotes: readonly PriceQuote[],
): Promise<void> {
  await writeLedger(context, async session => {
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
