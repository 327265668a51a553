import type { CalendarDate } from './calendarDate';

/** There is at most one snapshot a day, so its date is its id. */
export interface SnapshotTotal {
  date: CalendarDate;
  netWorthPence: number;
}

export interface Snapshot extends SnapshotTotal {
  /**
   * Pence by holding id, negative for liabilities. Sums to `netWorthPence`.
   * Includes holdings deleted since, and omits holdings worth £0.
   */
  perHolding: Record<string, number>;
}

/**
 * One holding's share of every snapshot from `date` until its next share. A
 * share is stored only for a date on which the value or the price changes.
 */
export interface SnapshotShare {
  holdingId: string;
  date: CalendarDate;
  /** Negative for liabilities. */
  netWorthPence: number;
  /** The market price from `date` on. Null if none was recorded. */
  priceGbp: string | null;
}
