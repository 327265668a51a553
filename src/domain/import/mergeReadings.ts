/**
 * Decides which readings become valuations of a manual holding. A reading is a
 * balance at the end of its date, so later entries still apply on top of it.
 */
import type { CalendarDate } from '../calendarDate';
import type { Entry } from '../entry';
import type { HistoryPoint } from '../history';
import { isPayment, isPricedEntry, isValueStatement } from '../ledger/ledger';
import type { CellError, UnreadableCell } from './cell';
import { isClosedMarker, markUnreadable, type Reading } from './readings';

export interface MergeResult {
  valuations: Reading[];
  rejectedCells: UnreadableCell[];
  /** Signed changes to the holding's stored value, each from its date on. */
  valueSteps: HistoryPoint[];
}

/** The holding after the entries and valuations up to some date. */
interface Cursor {
  entryIndex: number;
  storedPence: number;
  mergedPence: number;
  /** Empty before the first stated value. */
  valuedOn: CalendarDate;
  isPriced: boolean;
  isClosed: boolean;
}

function applyEntry(cursor: Cursor, entry: Entry): void {
  cursor.entryIndex += 1;
  if (isPayment(entry)) {
    cursor.storedPence += entry.changePence;
    cursor.mergedPence += entry.changePence;
  } else {
    cursor.storedPence = entry.isClosing ? 0 : entry.amountPence;
    cursor.mergedPence = cursor.storedPence;
  }
  cursor.valuedOn = isValueStatement(entry) ? entry.date : cursor.valuedOn;
  cursor.isPriced = isPricedEntry(entry);
  cursor.isClosed = entry.isClosing;
}

/** True if the payments from `startIndex` to `endDate` exceed `valuePence`. */
function isOverdrawnLater(
  valuePence: number,
  entries: Entry[],
  startIndex: number,
  endDate: CalendarDate | undefined,
): boolean {
  let balancePence = valuePence;
  for (let index = startIndex; balancePence >= 0; index += 1) {
    const entry = entries[index];
    if (!entry || !isPayment(entry) || (endDate && entry.date > endDate)) {
      return false;
    }
    balancePence += entry.changePence;
  }
  return true;
}

function findConflict(cursor: Cursor, reading: Reading): CellError | null {
  if (cursor.isClosed) {
    return 'holdingClosed';
  }
  if (cursor.isPriced) {
    return 'holdingWasPriced';
  }
  return cursor.valuedOn === reading.date ? 'alreadyValued' : null;
}

/**
 * An unchanged balance is still recorded once a month and on the last date,
 * which shows that it was checked, unless a snapshot already shows it.
 */
function isRedundant(
  cursor: Cursor,
  reading: Reading,
  isLastReading: boolean,
  hasSnapshot: boolean,
): boolean {
  const { date, valuePence } = reading;
  if (cursor.valuedOn === '' || valuePence !== cursor.mergedPence) {
    return false;
  }
  const isValuedThisMonth = cursor.valuedOn.startsWith(date.slice(0, 7));
  return (
    cursor.isClosed ||
    cursor.valuedOn === date ||
    (isValuedThisMonth && !isLastReading && !isClosedMarker(reading)) ||
    (hasSnapshot && cursor.entryIndex > 0 && valuePence === cursor.storedPence)
  );
}

export function mergeReadings(
  readings: Reading[],
  storedEntries: Entry[],
  snapshotsByDate: ReadonlyMap<CalendarDate, unknown>,
): MergeResult {
  const entries = storedEntries.filter(entry => !entry.isAllowanceOnly);
  const result: MergeResult = {
    valuations: [],
    rejectedCells: [],
    valueSteps: [],
  };
  const cursor: Cursor = {
    entryIndex: 0,
    storedPence: 0,
    mergedPence: 0,
    valuedOn: '',
    isPriced: entries.slice(0, 1).some(isPricedEntry),
    isClosed: false,
  };

  let differencePence = 0;
  const recordStep = (date: CalendarDate): void => {
    const valuePence =
      cursor.mergedPence - cursor.storedPence - differencePence;
    if (valuePence !== 0) {
      result.valueSteps.push({ date, valuePence });
      differencePence += valuePence;
    }
  };
  const advanceTo = (date?: CalendarDate): void => {
    let entry = entries[cursor.entryIndex];
    while (entry && (date === undefined || entry.date <= date)) {
      applyEntry(cursor, entry);
      recordStep(entry.date);
      entry = entries[cursor.entryIndex];
    }
  };

  readings.forEach((reading, index) => {
    const { date, valuePence, cell } = reading;
    const nextDate = readings[index + 1]?.date;
    advanceTo(date);
    if (isRedundant(cursor, reading, !nextDate, snapshotsByDate.has(date))) {
      return;
    }
    const error =
      findConflict(cursor, reading) ??
      (isOverdrawnLater(valuePence, entries, cursor.entryIndex, nextDate)
        ? 'belowLaterPayment'
        : null);
    if (error) {
      result.rejectedCells.push(markUnreadable(cell, error));
      return;
    }
    result.valuations.push(reading);
    cursor.mergedPence = valuePence;
    cursor.valuedOn = date;
    recordStep(date);
  });
  advanceTo();
  return result;
}
