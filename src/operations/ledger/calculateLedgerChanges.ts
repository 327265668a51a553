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
import {
  BEFORE_ALL_DATES,
  type LedgerSession,
  loadShares,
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
function getCurrentPrice(
  { today }: LedgerSession,
  { entries, price, priceGbp }: TrackedLedger,
  lastSnapshotDate: CalendarDate,
): DatedPrice {
  const quoteDate = price ? toCalendarDate(price.asOf) : today;
  const openingDate = listOpenPeriodEntries(entries)[0]?.date ?? today;
  const date = getLatest([
    today,
    openingDate,
    getEarliest([quoteDate, lastSnapshotDate]),
  ]);
  return { date, priceGbp };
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

/** Throws a `LedgerError` if the changed entries are inconsistent. */
export async function calculateLedgerChanges(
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
    holding.ticker !== null && holding.archivedAt === null
      ? getCurrentPrice(session, ledger, lastSnapshotDate)
      : null;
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
