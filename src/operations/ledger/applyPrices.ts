import { listOpenHoldingsByTicker } from '../../db/holdingRepository';
import { findPrice, savePrice } from '../../db/priceRepository';
import type { Holding } from '../../domain/holding';
import {
  addFirstPrice,
  repriceTodaysEntries,
} from '../../domain/ledger/holdingChanges';
import { validatePrice } from '../../domain/ledger/ledgerValidation';
import { MAX_BALANCE_PENCE } from '../../domain/limits';
import { calculateMarketValuePence } from '../../domain/money';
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

async function listPricedHoldings(
  { executor }: LedgerSession,
  priceKey: PriceKey,
): Promise<Holding[]> {
  const holdings = await listOpenHoldingsByTicker(executor, priceKey.ticker);
  return holdings.filter(holding =>
    isSamePriceKey(getPriceKey(holding), priceKey),
  );
}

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
  const { ledgers, repricings } = session;
  for (const holding of await listPricedHoldings(session, price)) {
    if (cached === null || isCorrection) {
      await loadLedger(session, holding.id);
    } else {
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

async function exceedsBalanceLimit(
  session: LedgerSession,
  price: Price,
): Promise<boolean> {
  const holdings = await listPricedHoldings(session, price);
  return holdings.some(
    ({ quantity }) =>
      calculateMarketValuePence(quantity ?? '0', price.priceGbp) >
      MAX_BALANCE_PENCE,
  );
}

/** Skips a price that a holding cannot take, so that other tickers still save. */
export async function applyFetchedQuote(
  session: LedgerSession,
  quote: PriceQuote,
): Promise<void> {
  validatePrice(quote.priceGbp);
  const cached = await findPrice(session.executor, quote);
  const price = mergeFetchedQuote(cached, quote, session.now);
  if (!(await exceedsBalanceLimit(session, price))) {
    await applyPrice(session, price, cached, false);
  }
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
