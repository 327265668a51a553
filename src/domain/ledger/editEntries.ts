import Big from 'big.js';

import type { Entry } from '../entry';
import { MAX_QUANTITY_DECIMAL_PLACES } from '../limits';
import { getTaxYear } from '../taxYear';
import { calculatePaymentUnits } from './addEntries';
import {
  countOnOrBefore,
  findInsertionIndex,
  findPreviousIndex,
  findRecordedPrice,
  isPayment,
  isPricedEntry,
  type Ledger,
  type LedgerContext,
} from './ledger';
import { LedgerError } from './ledgerError';
import type { UpdateEntryInput } from './ledgerInputs';
import {
  validateBalance,
  validateDate,
  validateNote,
  validatePaymentAmount,
  validatePositiveQuantity,
} from './ledgerValidation';
import {
  calculateGrossPence,
  getApplicablePaymentSource,
  getPaidPence,
} from './payments';

type EntryChanges = Omit<UpdateEntryInput, 'entryId' | 'counterpartQuantity'>;

function extractEntry(ledger: Ledger, entryId: string): [Entry, number] {
  const index = ledger.entries.findIndex(entry => entry.id === entryId);
  const entry = ledger.entries[index];
  if (!entry) {
    throw new LedgerError('notFound', ledger.holding.id);
  }
  ledger.entries.splice(index, 1);
  return [entry, index];
}

function followsClosing(ledger: Ledger, index: number): boolean {
  const { entries } = ledger;
  return entries[findPreviousIndex(entries, index)]?.isClosing ?? false;
}

/** `index` is where `entry` was before `extractEntry` removed it. */
function isBetweenPeriods(
  ledger: Ledger,
  entry: Entry,
  index: number,
): boolean {
  return entry.isClosing
    ? ledger.entries.slice(index).some(other => !other.isAllowanceOnly)
    : !entry.isAllowanceOnly && followsClosing(ledger, index);
}

/** Keeps `entry` in its period, and a period's first and last entry in order. */
function findMovedIndex(
  ledger: Ledger,
  entry: Entry,
  oldIndex: number,
): number {
  if (entry.isAllowanceOnly) {
    return countOnOrBefore(ledger.entries, entry.date);
  }
  const isBoundary = entry.isClosing || followsClosing(ledger, oldIndex);
  if (!isBoundary) {
    const index = findInsertionIndex(ledger, entry.date);
    const bounds = [Math.min(index, oldIndex), Math.max(index, oldIndex)];
    if (ledger.entries.slice(...bounds).some(other => other.isClosing)) {
      throw new LedgerError('outsidePeriod', ledger.holding.id);
    }
    return index;
  }
  // The prices recorded across such a boundary may be another ticker's.
  if (isPricedEntry(entry) && isBetweenPeriods(ledger, entry, oldIndex)) {
    throw new LedgerError('periodBoundary', ledger.holding.id);
  }
  const isOutOfOrder = ledger.entries.some(
    (other, index) =>
      !other.isAllowanceOnly &&
      (index < oldIndex ? other.date > entry.date : other.date < entry.date),
  );
  if (isOutOfOrder) {
    throw new LedgerError('boundaryOutOfOrder', ledger.holding.id);
  }
  // Only allowance-only entries can lie between the two indices.
  const firstIndex = ledger.entries.filter(
    other => other.date < entry.date,
  ).length;
  const lastIndex = countOnOrBefore(ledger.entries, entry.date);
  return Math.min(Math.max(oldIndex, firstIndex), lastIndex);
}

/** Units follow a corrected amount, so that the correction is not growth. */
export function scaleQuantity(entry: Entry, amountPence: number): string {
  return new Big(entry.quantityDelta ?? 0)
    .abs()
    .times(amountPence)
    .div(entry.amountPence)
    .round(MAX_QUANTITY_DECIMAL_PLACES)
    .toFixed();
}

function getPaymentChanges(
  context: LedgerContext,
  ledger: Ledger,
  index: number,
  entry: Entry,
  changes: EntryChanges,
): Partial<Entry> {
  const { paymentSource: requestedSource = entry.paymentSource } = changes;
  const paymentSource =
    entry.type === 'contribution' && entry.counterpartTaxTreatment !== 'pension'
      ? getApplicablePaymentSource(ledger.holding, requestedSource)
      : null;
  const paidPence = changes.amountPence ?? getPaidPence(entry);
  const amountPence = calculateGrossPence(
    validatePaymentAmount(paidPence),
    paymentSource,
  );
  if (!isPricedEntry(entry)) {
    return { amountPence, paymentSource };
  }
  const { quantity = scaleQuantity(entry, amountPence) } = changes;
  const payment = { ...entry, amountPence, quantity };
  const units = calculatePaymentUnits(context, ledger, index, payment);
  return { amountPence, paymentSource, ...units };
}

function getUnitChanges(
  context: LedgerContext,
  ledger: Ledger,
  entry: Entry,
  changes: EntryChanges,
): Partial<Entry> {
  const priceGbp = changes.date
    ? (findRecordedPrice(context, ledger, entry.date) ?? entry.priceGbp)
    : entry.priceGbp;
  if (!changes.quantity || entry.quantityDelta === '0') {
    return { priceGbp };
  }
  const sign = entry.type === 'removed' ? '-' : '';
  const quantityDelta = sign + validatePositiveQuantity(changes.quantity);
  return { priceGbp, quantityDelta };
}

function getValueChanges(
  context: LedgerContext,
  ledger: Ledger,
  index: number,
  entry: Entry,
  changes: EntryChanges,
): Partial<Entry> {
  if (entry.isClosing) {
    return isPricedEntry(entry)
      ? getUnitChanges(context, ledger, entry, { date: changes.date })
      : {};
  }
  if (isPayment(entry)) {
    return getPaymentChanges(context, ledger, index, entry, changes);
  }
  return isPricedEntry(entry)
    ? getUnitChanges(context, ledger, entry, changes)
    : {
        amountPence: validateBalance(changes.amountPence ?? entry.amountPence),
      };
}

export function editEntry(
  context: LedgerContext,
  ledger: Ledger,
  entryId: string,
  changes: EntryChanges,
): void {
  const [oldEntry, oldIndex] = extractEntry(ledger, entryId);
  const { date = oldEntry.date, note = oldEntry.note } = changes;
  // An unchanged date is in the future if the device clock has moved back.
  const newDate =
    date === oldEntry.date ? undefined : validateDate(date, context.today);
  const entry = {
    ...oldEntry,
    date,
    taxYear: getTaxYear(date),
    note: validateNote(note),
  };
  const index = newDate ? findMovedIndex(ledger, entry, oldIndex) : oldIndex;
  // Inserted first, so that its own price is available if no other entry has one.
  ledger.entries.splice(index, 0, entry);
  const valueChanges = getValueChanges(context, ledger, index, entry, {
    ...changes,
    date: newDate,
  });
  ledger.entries[index] = { ...entry, ...valueChanges };
}

/** Deleting the last closing entry reopens the holding with no gap. */
export function removeEntry(ledger: Ledger, entryId: string): void {
  const [entry, index] = extractEntry(ledger, entryId);
  if (isBetweenPeriods(ledger, entry, index)) {
    throw new LedgerError('periodBoundary', ledger.holding.id);
  }
}
