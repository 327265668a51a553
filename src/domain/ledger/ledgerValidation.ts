import Big from 'big.js';

import { type CalendarDate, isCalendarDate } from '../calendarDate';
import { isLiability } from '../holding';
import { CATEGORY_RULES } from '../holdingRules';
import {
  MAX_BALANCE_PENCE,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY_DECIMAL_PLACES,
} from '../limits';
import { LedgerError } from './ledgerError';
import type { HoldingDetails, HoldingInput } from './ledgerInputs';

export const MIN_ENTRY_DATE = '1970-01-01';
const QUANTITY_PATTERN = new RegExp(
  `^\\d{1,24}(\\.\\d{1,${MAX_QUANTITY_DECIMAL_PLACES}})?$`,
);
const PRICE_PATTERN = /^\d{1,24}(\.\d{1,40})?$/;

export function validateDate(
  date: CalendarDate,
  today: CalendarDate,
): CalendarDate {
  if (!isCalendarDate(date) || date < MIN_ENTRY_DATE) {
    throw new LedgerError('invalidDate');
  }
  if (date > today) {
    throw new LedgerError('futureDate');
  }
  return date;
}

export function validateBalance(pence: number): number {
  if (!Number.isInteger(pence) || pence < 0 || pence > MAX_BALANCE_PENCE) {
    throw new LedgerError('invalidAmount');
  }
  return pence;
}

export function validatePaymentAmount(pence: number): number {
  if (pence === 0) {
    throw new LedgerError('zeroAmount');
  }
  return validateBalance(pence);
}

/** Returns null for a blank note. */
export function validateNote(note: string | null | undefined): string | null {
  const trimmedNote = note?.trim() || null;
  if (trimmedNote !== null && trimmedNote.length > MAX_NOTE_LENGTH) {
    throw new LedgerError('noteTooLong');
  }
  return trimmedNote;
}

/** Accepts 0. Returns `quantity` without redundant zeros. */
export function validateQuantity(quantity: string): string {
  if (!QUANTITY_PATTERN.test(quantity)) {
    throw new LedgerError('invalidQuantity');
  }
  return new Big(quantity).toFixed();
}

export function validatePositiveQuantity(quantity: string): string {
  const validQuantity = validateQuantity(quantity);
  if (validQuantity === '0') {
    throw new LedgerError('invalidQuantity');
  }
  return validQuantity;
}

export function validatePrice(priceGbp: string): string {
  if (!PRICE_PATTERN.test(priceGbp) || new Big(priceGbp).eq(0)) {
    throw new LedgerError('invalidPrice');
  }
  return priceGbp;
}

export function validateTicker(input: HoldingInput): string | null {
  const ticker = input.ticker?.trim().toUpperCase() ?? null;
  const { tickerPolicy } = CATEGORY_RULES[input.category];
  if (ticker === '' || (ticker === null && tickerPolicy === 'required')) {
    throw new LedgerError('tickerRequired');
  }
  if (ticker !== null && tickerPolicy === 'none') {
    throw new LedgerError('tickerNotAllowed');
  }
  return ticker;
}

/** `previous` is the holding being edited, if there is one. */
export function validateDetails(
  input: HoldingDetails,
  previous?: HoldingDetails,
): HoldingDetails {
  const { category, wrapper, goalId, countsTowardGoal } = input;
  const name = input.name.trim();
  if (name === '' || name.length > MAX_NAME_LENGTH) {
    throw new LedgerError('invalidName');
  }
  if (previous && isLiability(previous.category) !== isLiability(category)) {
    throw new LedgerError('changedSide');
  }
  if (!CATEGORY_RULES[category].wrappers.includes(wrapper)) {
    throw new LedgerError('invalidWrapper');
  }
  const isaType = wrapper === 'isa' ? (input.isaType ?? 'standard') : null;
  return { name, category, wrapper, isaType, goalId, countsTowardGoal };
}
