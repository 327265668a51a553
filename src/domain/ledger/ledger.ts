/**
 * A ledger is one holding with its entries, which are the source of its value.
 *
 * Entries fall into periods. A period starts with an `added` entry and ends
 * with a closing entry, written when the holding is closed or its ticker
 * changes. Within a period every entry is manual or every entry is priced.
 */
import type { CalendarDate, IsoInstant } from '../calendarDate';
import type { Entry } from '../entry';
import type { Holding } from '../holding';
import type { SnapshotShare } from '../snapshot';
import { getTaxYear } from '../taxYear';
import { LedgerError } from './ledgerError';

/** A working copy. The functions in this directory change it in place. */
export interface Ledger {
  holding: Holding;
  /** Ordered by date, then by sequence. */
  entries: Entry[];
  /** The cached price of `holding.ticker`. */
  priceGbp: string | null;
  /** The stored shares, oldest first, from the earliest date being changed. */
  shares: readonly SnapshotShare[];
}

export interface LedgerContext {
  now: IsoInstant;
  today: CalendarDate;
  generateId(): string;
}

export type EntryFields = Pick<Entry, 'type' | 'date'> & Partial<Entry>;

/** `replayEntries` sets `sequence`, `changePence` and any derived amount. */
export function createEntry(
  context: LedgerContext,
  ledger: Ledger,
  fields: EntryFields,
): Entry {
  return {
    id: context.generateId(),
    holdingId: ledger.holding.id,
    amountPence: 0,
    note: null,
    sequence: 0,
    quantityDelta: null,
    priceGbp: null,
    changePence: 0,
    isClosing: false,
    transferId: null,
    counterpartTaxTreatment: null,
    paymentSource: null,
    isAllowanceOnly: false,
    ...fields,
    taxYear: getTaxYear(fields.date),
  };
}

export function isPricedEntry(entry: Entry): boolean {
  return entry.quantityDelta !== null;
}

export function isPayment(entry: Entry): boolean {
  return entry.type === 'contribution' || entry.type === 'withdrawal';
}

/** True for an entry that states a manual holding's whole value. */
export function isValueStatement(entry: Entry): boolean {
  return (
    entry.type === 'valuation' ||
    (entry.type === 'added' && !isPricedEntry(entry))
  );
}

/** Returns the index of the last value stated on `date`, or -1. */
export function findValueStatementIndex(
  entries: readonly Entry[],
  date: CalendarDate,
): number {
  return entries
    .map(entry => entry.date === date && isValueStatement(entry))
    .lastIndexOf(true);
}

/** Binary search. `records` must be ordered by date. */
export function countOnOrBefore(
  records: readonly { date: CalendarDate }[],
  date: CalendarDate,
): number {
  let low = 0;
  let high = records.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((records[middle]?.date ?? date) <= date) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Skips allowance-only entries. Returns -1 if no entry precedes `index`. */
export function findPreviousIndex(
  entries: readonly Entry[],
  index: number,
): number {
  let previousIndex = index - 1;
  while (entries[previousIndex]?.isAllowanceOnly) {
    previousIndex--;
  }
  return previousIndex;
}

/** Returns the last entry that affects the value. */
export function findLastEntry(entries: readonly Entry[]): Entry | undefined {
  return entries[findPreviousIndex(entries, entries.length)];
}

/** Returns an entry of the period that an entry inserted at `index` joins. */
export function findNeighbour(
  entries: readonly Entry[],
  index: number,
): Entry | undefined {
  return (
    entries[findPreviousIndex(entries, index)] ??
    entries.find(entry => !entry.isAllowanceOnly)
  );
}

export function isPricedAt(ledger: Ledger, index: number): boolean {
  const neighbour = findNeighbour(ledger.entries, index);
  return neighbour ? isPricedEntry(neighbour) : ledger.holding.ticker !== null;
}

/** A new entry goes last on its date, but before that date's final closing. */
export function findInsertionIndex(ledger: Ledger, date: CalendarDate): number {
  const index = countOnOrBefore(ledger.entries, date);
  const previousIndex = findPreviousIndex(ledger.entries, index);
  const previous = ledger.entries[previousIndex];
  if (!previous?.isClosing) {
    return index;
  }
  if (previous.date === date) {
    return previousIndex;
  }
  throw new LedgerError('holdingClosed', ledger.holding.id);
}

/** Returns the market price known for `date`. */
export function findRecordedPrice(
  context: LedgerContext,
  ledger: Ledger,
  date: CalendarDate,
): string | null {
  return date >= context.today
    ? ledger.priceGbp
    : (ledger.shares[countOnOrBefore(ledger.shares, date) - 1]?.priceGbp ??
        null);
}

/** Returns the entries after the last closing, without allowance-only ones. */
export function listOpenPeriodEntries(entries: readonly Entry[]): Entry[] {
  const lastClosingIndex = entries
    .map(entry => entry.isClosing)
    .lastIndexOf(true);
  return entries
    .slice(lastClosingIndex + 1)
    .filter(entry => !entry.isAllowanceOnly);
}
