import type { Executor } from '../../db/database';
import { listEntries } from '../../db/entryRepository';
import { listHoldingsById } from '../../db/holdingRepository';
import { findPrice } from '../../db/priceRepository';
import { listSharesFrom } from '../../db/snapshotRepository';
import { type CalendarDate, toCalendarDate } from '../../domain/calendarDate';
import type { Entry } from '../../domain/entry';
import type { Holding } from '../../domain/holding';
import type { Ledger, LedgerContext } from '../../domain/ledger/ledger';
import { LedgerError } from '../../domain/ledger/ledgerError';
import { getPriceKey, type Price } from '../../domain/price';
import type { OperationContext } from '../operation';

/** Sorts before every date. */
export const BEFORE_ALL_DATES = '';

/** A working copy, with the stored state against which it is compared. */
export interface TrackedLedger extends Ledger {
  /** Null for a new holding. */
  storedHolding: Holding | null;
  storedEntries: readonly Entry[];
  price: Price | null;
  /** The date from which `shares` is loaded. Null when it is not. */
  sharesFromDate: CalendarDate | null;
  /** `deleted` keeps the holding's past shares, and `erased` does not. */
  removal: 'deleted' | 'erased' | null;
}

export interface Repricing {
  holding: Holding;
  priceGbp: string;
}

/** The ledgers that one transaction changes. See `writeLedger`. */
export interface LedgerSession extends LedgerContext {
  executor: Executor;
  ledgers: Map<string, TrackedLedger>;
  /** By holding id. A price move alone is saved without loading any entries. */
  repricings: Map<string, Repricing>;
  /** Adds a step to the undo's transaction, for rows outside the ledger. */
  onUndo(step: UndoStep): void;
}

export type UndoStep = (executor: Executor) => Promise<void>;

export function createLedgerSession(
  { clock, generateId }: OperationContext,
  executor: Executor,
  onUndo: LedgerSession['onUndo'],
): LedgerSession {
  const now = clock.now();
  return {
    now: now.toISOString(),
    today: toCalendarDate(now),
    generateId,
    executor,
    ledgers: new Map(),
    repricings: new Map(),
    onUndo,
  };
}

export function setLedgerPrice(
  ledger: TrackedLedger,
  price: Price | null,
): void {
  ledger.price = price;
  ledger.priceGbp = price?.priceGbp ?? null;
}

export async function loadPrice(
  session: LedgerSession,
  ledger: TrackedLedger,
): Promise<void> {
  const priceKey = getPriceKey(ledger.holding);
  setLedgerPrice(
    ledger,
    priceKey && (await findPrice(session.executor, priceKey)),
  );
}

export async function trackLedger(
  session: LedgerSession,
  holding: Holding,
  storedEntries: readonly Entry[] | null,
): Promise<TrackedLedger> {
  const ledger: TrackedLedger = {
    holding,
    entries: [...(storedEntries ?? [])],
    priceGbp: null,
    shares: [],
    storedHolding: storedEntries && holding,
    storedEntries: storedEntries ?? [],
    price: null,
    sharesFromDate: null,
    removal: null,
  };
  await loadPrice(session, ledger);
  session.ledgers.set(holding.id, ledger);
  return ledger;
}

export async function loadShares(
  session: LedgerSession,
  ledger: TrackedLedger,
  fromDate: CalendarDate,
): Promise<void> {
  if (ledger.sharesFromDate !== null && ledger.sharesFromDate <= fromDate) {
    return;
  }
  // A second load takes everything, so a batch reads at most twice.
  ledger.sharesFromDate =
    ledger.sharesFromDate === null ? fromDate : BEFORE_ALL_DATES;
  ledger.shares = await listSharesFrom(
    session.executor,
    ledger.holding.id,
    ledger.sharesFromDate,
  );
}

/** `fromDate` is the earliest date that the caller is going to change. */
export async function loadLedger(
  session: LedgerSession,
  holdingId: string,
  fromDate: CalendarDate = session.today,
): Promise<TrackedLedger> {
  let ledger = session.ledgers.get(holdingId);
  if (!ledger) {
    const [holding] = await listHoldingsById(session.executor, [holdingId]);
    if (!holding) {
      throw new LedgerError('notFound', holdingId);
    }
    const entries = await listEntries(session.executor, holdingId);
    ledger = await trackLedger(session, holding, entries);
  }
  await loadShares(session, ledger, fromDate);
  return ledger;
}
