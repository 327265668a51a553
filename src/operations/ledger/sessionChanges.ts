import {
  findLastSnapshotTotal,
  listSharesFrom,
} from '../../db/snapshotRepository';
import {
  type CalendarDate,
  toCalendarDate,
  toLocalDate,
} from '../../domain/calendarDate';
import type { Entry } from '../../domain/entry';
import type { Holding } from '../../domain/holding';
import {
  findLastEntry,
  listOpenPeriodEntries,
} from '../../domain/ledger/ledger';
import { LedgerError } from '../../domain/ledger/ledgerError';
import {
  calculatePositionPence,
  type Replay,
  replayEntries,
} from '../../domain/ledger/replayEntries';
import {
  calculateShareChanges,
  type DatedPrice,
  type ShareChanges,
} from '../../domain/ledger/snapshotShares';
import { MAX_BALANCE_PENCE } from '../../domain/limits';
import type { ProgressReporter } from '../../utils/progress';
import {
  BEFORE_ALL_DATES,
  type LedgerSession,
  loadLedger,
  loadShares,
  type Repricing,
  type TrackedLedger,
} from './ledgerSession';

/** The rows that differ from the stored ones. */
export interface LedgerChanges extends ShareChanges {
  savedHoldings: Holding[];
  savedEntries: Entry[];
  deletedEntryIds: string[];
  /** Dates that an entry was deleted from or moved away from. */
  vacatedDates: CalendarDate[];
}

const NO_ROW_CHANGES = {
  savedHoldings: [],
  savedEntries: [],
  deletedEntryIds: [],
  vacatedDates: [],
};

function getEarliest(dates: readonly CalendarDate[]): CalendarDate {
  return dates.reduce((first, date) => (date < first ? date : first));
}

function getLatest(dates: readonly CalendarDate[]): CalendarDate {
  return dates.reduce((last, date) => (date > last ? date : last));
}

/** Updates the columns of the holding that cache its entries' outcome. */
function deriveHolding(
  session: LedgerSession,
  { holding, priceGbp }: TrackedLedger,
  { entries, positions }: Replay,
): Holding {
  const position = positions[positions.length - 1];
  if (calculatePositionPence(position, priceGbp) > MAX_BALANCE_PENCE) {
    throw new LedgerError('balanceTooLarge', holding.id);
  }
  const lastEntry = findLastEntry(entries);
  const archivedAt = lastEntry?.isClosing
    ? ([holding.archivedAt, session.now].find(
        instant => instant && toCalendarDate(instant) === lastEntry.date,
      ) ?? toLocalDate(lastEntry.date).toISOString())
    : null;
  const isPriced = holding.ticker !== null;
  return {
    ...holding,
    quantity: isPriced ? (position?.quantity ?? '0') : null,
    manualValuePence: isPriced ? null : (position?.balancePence ?? 0),
    archivedAt,
  };
}

/**
 * The cached price normally applies from today. When the device clock is behind
 * the history, it applies from its own date, so that it cannot rewrite the past.
 */
function getOpenPrice(
  { today }: LedgerSession,
  { holding, entries, price, priceGbp }: TrackedLedger,
  lastSnapshotDate: CalendarDate,
): DatedPrice | null {
  if (holding.ticker === null) {
    return null;
  }
  const quoteDate = price ? toCalendarDate(price.asOf) : today;
  const openingDate = listOpenPeriodEntries(entries)[0]?.date ?? today;
  const date = getLatest([
    today,
    openingDate,
    getEarliest([quoteDate, lastSnapshotDate]),
  ]);
  return { date, priceGbp };
}

/** A closed holding records no new price, so an undone reopening leaves none. */
function getClosedPrice(
  { today }: LedgerSession,
  { holding, entries, shares }: TrackedLedger,
): DatedPrice | null {
  const closing = findLastEntry(entries);
  if (holding.ticker === null || !closing || closing.date > today) {
    return null;
  }
  const source =
    closing.date === today
      ? closing
      : shares.filter(share => share.date < today).pop();
  return { date: today, priceGbp: source?.priceGbp ?? null };
}

async function calculateRemovalChanges(
  session: LedgerSession,
  ledger: TrackedLedger,
): Promise<LedgerChanges> {
  const isErased = ledger.removal === 'erased';
  const fromDate = isErased ? BEFORE_ALL_DATES : session.today;
  await loadShares(session, ledger, fromDate);
  const changes = calculateShareChanges(ledger, [], fromDate, null);
  if (!isErased) {
    return { ...NO_ROW_CHANGES, ...changes };
  }
  return {
    ...NO_ROW_CHANGES,
    totalSteps: changes.totalSteps,
    savedShares: [],
    deletedShares: [...ledger.shares],
    vacatedDates: ledger.storedEntries.map(entry => entry.date),
  };
}

async function calculateLedgerChanges(
  session: LedgerSession,
  ledger: TrackedLedger,
  lastSnapshotDate: CalendarDate,
): Promise<LedgerChanges> {
  if (ledger.removal) {
    return calculateRemovalChanges(session, ledger);
  }
  const storedEntries = new Set(ledger.storedEntries);
  const replay = replayEntries(ledger, entry => !storedEntries.has(entry));
  const holding = deriveHolding(session, ledger, replay);

  const keptEntries = new Set(replay.entries);
  const savedEntries = replay.entries.filter(
    entry => !storedEntries.has(entry),
  );
  const savedDateById = new Map(savedEntries.map(row => [row.id, row.date]));
  const vacatingEntries = ledger.storedEntries.filter(
    entry =>
      !keptEntries.has(entry) && savedDateById.get(entry.id) !== entry.date,
  );
  const vacatedDates = vacatingEntries.map(entry => entry.date);

  const currentPrice =
    holding.archivedAt === null
      ? getOpenPrice(session, ledger, lastSnapshotDate)
      : getClosedPrice(session, ledger);
  const fromDate = getEarliest([
    session.today,
    ...savedDateById.values(),
    ...vacatedDates,
  ]);
  await loadShares(session, ledger, fromDate);
  return {
    ...calculateShareChanges(ledger, replay.positions, fromDate, currentPrice),
    savedHoldings: [holding],
    savedEntries,
    deletedEntryIds: vacatingEntries
      .map(entry => entry.id)
      .filter(entryId => !savedDateById.has(entryId)),
    vacatedDates,
  };
}

async function calculateRepricingChanges(
  { executor, today: date }: LedgerSession,
  { holding, priceGbp }: Repricing,
): Promise<LedgerChanges> {
  const { quantity } = holding;
  const position = { date, balancePence: 0, quantity, priceGbp };
  const shares = await listSharesFrom(executor, holding.id, date);
  return {
    ...NO_ROW_CHANGES,
    ...calculateShareChanges({ holding, shares }, [position], date, position),
  };
}

/** Throws a `LedgerError` if any holding's entries are inconsistent. */
export async function calculateSessionChanges(
  session: LedgerSession,
  reportProgress: ProgressReporter,
): Promise<LedgerChanges[]> {
  const { executor, ledgers, repricings, today } = session;
  const lastDate = (await findLastSnapshotTotal(executor))?.date ?? today;
  const changes: LedgerChanges[] = [];
  for (const [holdingId, repricing] of repricings) {
    if (lastDate > today) {
      // The clock has moved back, so today's quantity may not be the latest.
      await loadLedger(session, holdingId);
    } else if (!ledgers.has(holdingId)) {
      changes.push(await calculateRepricingChanges(session, repricing));
    }
  }
  for (const [index, ledger] of [...ledgers.values()].entries()) {
    changes.push(await calculateLedgerChanges(session, ledger, lastDate));
    await reportProgress((index + 1) / ledgers.size);
  }
  return changes;
}
