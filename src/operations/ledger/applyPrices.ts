import { listOpenHoldingsByTicker } from '../../db/holdingRepository';
import { findPrice, savePrice } from '../../db/priceRepository';
import {
  addFirstPrice,
  repriceTodaysEntries,
} from '../../domain/ledger/holdingChanges';
import { validatePrice } from '../../domain/ledger/ledgerValidation';
import {
  getPriceKey,
  isSamePriceKey,
  type Price,
  type PriceKey,
  type PriceQuote,
} from '../../domain/price';
import { createPrice, mergeFetchedQuote } from '../../domain/priceCache';
import {
  type LedgerSession,
  loadLedger,
  setLedgerPrice,
} from './ledgerSession';

/** Caches `price` and revalues every open holding that it applies to. */
async function applyPrice(
  session: LedgerSession,
  price: Price,
  cached: Price | null,
  isCorrection: boolean,
): Promise<void> {
  await savePrice(session.executor, price);
  if (price.priceGbp === cached?.priceGbp) {
    return;
  }
  const { executor, ledgers, repricings } = session;
  for (const holding of await listOpenHoldingsByTicker(
    executor,
    price.ticker,
  )) {
    if (cached === null || isCorrection) {
      await loadLedger(session, holding.id);
    } else if (isSamePriceKey(getPriceKey(holding), price)) {
      repricings.set(holding.id, { holding, priceGbp: price.priceGbp });
    }
  }
  for (const ledger of ledgers.values()) {
    if (isSamePriceKey(getPriceKey(ledger.holding), price)) {
      setLedgerPrice(ledger, price);
      if (cached === null) {
        addFirstPrice(session, ledger);
      } else if (isCorrection) {
        repriceTodaysEntries(session, ledger);
      }
    }
  }
}

export async function applyFetchedQuote(
  session: LedgerSession,
  quote: PriceQuote,
): Promise<void> {
  validatePrice(quote.priceGbp);
  const cached = await findPrice(session.executor, quote);
  const price = mergeFetchedQuote(cached, quote, session.now);
  await applyPrice(session, price, cached, false);
}

export async function applyManualPrice(
  session: LedgerSession,
  input: PriceKey & { priceGbp: string },
): Promise<void> {
  const { now } = session;
  const quote = {
    ...input,
    priceGbp: validatePrice(input.priceGbp),
    asOf: now,
  };
  const cached = await findPrice(session.executor, quote);
  await applyPrice(session, createPrice(quote, now, true), cached, true);
}

/** Does nothing if no price is pending. */
export async function applyPendingPriceDecision(
  session: LedgerSession,
  priceKey: PriceKey,
  isAccepted: boolean,
): Promise<void> {
  const cached = await findPrice(session.executor, priceKey);
  if (!cached?.pendingPriceGbp || !cached.pendingAsOf) {
    return;
  }
  const quote = isAccepted
    ? { ...cached, priceGbp: cached.pendingPriceGbp, asOf: cached.pendingAsOf }
    : cached;
  const isManual = !isAccepted && cached.isManual;
  const price = createPrice(quote, cached.fetchedAt, isManual);
  await applyPrice(session, price, cached, true);
}
