import Big from 'big.js';

import type { CalendarDate } from '../calendarDate';
import { getTaxTreatment, type Holding } from '../holding';
import { addValuation } from './addEntries';
import {
  countOnOrBefore,
  createEntry,
  type EntryFields,
  findLastEntry,
  findRecordedPrice,
  isPayment,
  isPricedEntry,
  type Ledger,
  type LedgerContext,
  listOpenPeriodEntries,
} from './ledger';
import { LedgerError } from './ledgerError';
import type { AddHoldingInput, ManualValue, PricedValue } from './ledgerInputs';
import {
  validateBalance,
  validatePositiveQuantity,
  validateQuantity,
} from './ledgerValidation';
import { calculateGrossPence, getApplicablePaymentSource } from './payments';
import { findPosition } from './replayEntries';

type HoldingValue = ManualValue | PricedValue;

/** Adds an entry after all others, even if the device clock has moved back. */
function appendEntry(
  context: LedgerContext,
  ledger: Ledger,
  fields: EntryFields,
): void {
  const lastDate = findLastEntry(ledger.entries)?.date ?? fields.date;
  const date = lastDate > fields.date ? lastDate : fields.date;
  const priceGbp = fields.quantityDelta
    ? (findRecordedPrice(context, ledger, date) ?? ledger.priceGbp)
    : null;
  const entry = createEntry(context, ledger, { ...fields, date, priceGbp });
  ledger.entries.splice(countOnOrBefore(ledger.entries, date), 0, entry);
}

export function openPeriod(
  context: LedgerContext,
  ledger: Ledger,
  value: HoldingValue,
  date: CalendarDate,
): void {
  const fields =
    typeof value.ticker === 'string'
      ? { quantityDelta: validatePositiveQuantity(value.quantity) }
      : { amountPence: validateBalance(value.balancePence) };
  appendEntry(context, ledger, { type: 'added', date, ...fields });
}

/** Does nothing if the holding is already closed. */
export function closePeriod(
  context: LedgerContext,
  ledger: Ledger,
  date: CalendarDate,
): void {
  if (!findLastEntry(ledger.entries)?.isClosing) {
    const quantityDelta = ledger.holding.ticker === null ? null : '0';
    appendEntry(context, ledger, {
      type: 'removed',
      date,
      quantityDelta,
      isClosing: true,
    });
  }
}

/** Restores what was taken out, from today. The closed interval stays at £0. */
export function reopenPeriod(context: LedgerContext, ledger: Ledger): void {
  const closing = findLastEntry(ledger.entries);
  if (!closing?.isClosing) {
    return;
  }
  if (closing.date >= context.today) {
    ledger.entries = ledger.entries.filter(entry => entry !== closing);
    return;
  }
  appendEntry(context, ledger, {
    type: 'added',
    date: context.today,
    amountPence: closing.amountPence,
    quantityDelta: closing.quantityDelta?.replace('-', '') ?? null,
  });
}

/** Drops today's opening if it is the period's only entry, and says if it did. */
function dropTodaysOpening(context: LedgerContext, ledger: Ledger): boolean {
  const [opening, ...laterEntries] = listOpenPeriodEntries(ledger.entries);
  const isDroppable =
    opening?.type === 'added' &&
    opening.date === context.today &&
    laterEntries.length === 0;
  if (isDroppable) {
    ledger.entries = ledger.entries.filter(entry => entry !== opening);
  }
  return isDroppable;
}

/** Ends the period before a change of ticker, or drops one opened today. */
export function endPeriod(context: LedgerContext, ledger: Ledger): void {
  if (findLastEntry(ledger.entries)?.isClosing) {
    throw new LedgerError('tickerOfClosedHolding', ledger.holding.id);
  }
  const hasEntries = listOpenPeriodEntries(ledger.entries).length > 0;
  if (hasEntries && !dropTodaysOpening(context, ledger)) {
    closePeriod(context, ledger, context.today);
  }
}

/**
 * A changed quantity is `added` or `removed`. A changed balance is a valuation,
 * unless it corrects an opening value that was entered today.
 */
export function setCurrentValue(
  context: LedgerContext,
  ledger: Ledger,
  value: HoldingValue,
): void {
  const date = context.today;
  const position = findPosition(ledger);
  if (typeof value.ticker !== 'string') {
    if (value.balancePence === (position?.balancePence ?? 0)) {
      return;
    }
    if (dropTodaysOpening(context, ledger)) {
      openPeriod(context, ledger, value, date);
    } else {
      addValuation(context, ledger, { date, valuePence: value.balancePence });
    }
    return;
  }
  const delta = new Big(validateQuantity(value.quantity)).minus(
    position?.quantity ?? 0,
  );
  if (!delta.eq(0)) {
    validatePositiveQuantity(value.quantity);
    const type = delta.gt(0) ? 'added' : 'removed';
    appendEntry(context, ledger, {
      type,
      date,
      quantityDelta: delta.toFixed(),
    });
  }
}

export function addAllowanceOnlyPayment(
  context: LedgerContext,
  ledger: Ledger,
  { taxYearContributionPence, ...input }: AddHoldingInput,
): void {
  if (!taxYearContributionPence || getTaxTreatment(input) === 'taxable') {
    return;
  }
  const paymentSource = getApplicablePaymentSource(input, input.paymentSource);
  const paidPence = validateBalance(taxYearContributionPence);
  ledger.entries.splice(
    countOnOrBefore(ledger.entries, context.today),
    0,
    createEntry(context, ledger, {
      type: 'contribution',
      date: context.today,
      amountPence: calculateGrossPence(paidPence, paymentSource),
      paymentSource,
      isAllowanceOnly: true,
    }),
  );
}

/** Amounts stay as recorded, so a change of wrapper never changes a value. */
export function setDetails(ledger: Ledger, details: Partial<Holding>): void {
  ledger.holding = { ...ledger.holding, ...details };
  ledger.entries = ledger.entries.map(entry =>
    entry.paymentSource === null ||
    getApplicablePaymentSource(ledger.holding, entry.paymentSource)
      ? entry
      : { ...entry, paymentSource: null },
  );
}

/**
 * Applies a first or corrected price to today's entries, so that it is part of
 * what was added instead of growth.
 */
export function repriceTodaysEntries(
  context: LedgerContext,
  ledger: Ledger,
): void {
  const openEntries = new Set(listOpenPeriodEntries(ledger.entries));
  ledger.entries = ledger.entries.map(entry =>
    openEntries.has(entry) &&
    isPricedEntry(entry) &&
    entry.date === context.today &&
    (!isPayment(entry) || entry.priceGbp === null)
      ? { ...entry, priceGbp: ledger.priceGbp }
      : entry,
  );
}

/** Units held since before today were worth £0, so their value is `added`. */
export function addFirstPrice(context: LedgerContext, ledger: Ledger): void {
  repriceTodaysEntries(context, ledger);
  const entries = listOpenPeriodEntries(ledger.entries);
  if (entries.some(entry => entry.priceGbp === null)) {
    appendEntry(context, ledger, {
      type: 'added',
      date: context.today,
      quantityDelta: '0',
    });
  }
}
