import Big from 'big.js';

import type { CalendarDate } from '../calendarDate';
import type { Entry } from '../entry';
import { isLiability } from '../holding';
import { MAX_BALANCE_PENCE } from '../limits';
import { calculateMarketValuePence } from '../money';
import {
  isPayment,
  isPricedEntry,
  isValueStatement,
  type Ledger,
} from './ledger';
import { LedgerError, type LedgerErrorCode } from './ledgerError';

/** What a holding contains after an entry. */
export interface Position {
  date: CalendarDate;
  /** 0 in a priced period. */
  balancePence: number;
  /** Null in a manual period. */
  quantity: string | null;
  /** The entry's price, which values dates that have no recorded price. */
  priceGbp: string | null;
}

export interface Replay {
  /** An entry whose derived fields were right is the same object as before. */
  entries: Entry[];
  /** One for each entry that affects the value. */
  positions: Position[];
}

interface Period {
  isPriced: boolean;
  isClosed: boolean;
  hasOpening: boolean;
  quantity: Big;
  /** The sum of `changePence`, which in a manual period is the balance. */
  totalChangePence: number;
}

type DerivedFields = Pick<
  Entry,
  'type' | 'amountPence' | 'quantityDelta' | 'changePence'
>;

const ZERO = new Big(0);

function getPeriod(previous: Period | null, entry: Entry): Period {
  if (previous?.isClosed && (isPayment(entry) || entry.type === 'removed')) {
    throw new LedgerError('holdingClosed', entry.holdingId);
  }
  if (previous === null || previous.isClosed) {
    return {
      isPriced: isPricedEntry(entry),
      isClosed: false,
      hasOpening: false,
      quantity: ZERO,
      totalChangePence: 0,
    };
  }
  if (previous.isPriced !== isPricedEntry(entry)) {
    throw new LedgerError('outsidePeriod', entry.holdingId);
  }
  return previous;
}

/** The earliest stated value is the opening, whichever was recorded first. */
function deriveManualFields(
  entry: Entry,
  period: Period,
  isDebt: boolean,
): DerivedFields {
  const balancePence = period.totalChangePence;
  let { type, amountPence } = entry;
  let changePence: number;
  if (entry.isClosing) {
    amountPence = balancePence;
    changePence = 0 - balancePence;
  } else if (isValueStatement(entry)) {
    type = period.hasOpening ? 'valuation' : 'added';
    changePence = amountPence - balancePence;
  } else {
    const isIncrease = (type === 'contribution') !== isDebt;
    changePence = isIncrease ? amountPence : 0 - amountPence;
  }
  return { type, amountPence, quantityDelta: null, changePence };
}

/** An `added` entry with no units records the first price of those held. */
function calculateUnitsPence(entry: Entry, units: Big, period: Period): number {
  if (entry.priceGbp === null) {
    return 0;
  }
  if (entry.type === 'added' && units.eq(0)) {
    const valuePence = calculateMarketValuePence(
      period.quantity.toFixed(),
      entry.priceGbp,
    );
    return Math.max(0, valuePence - period.totalChangePence);
  }
  return calculateMarketValuePence(units.abs().toFixed(), entry.priceGbp);
}

function derivePricedFields(entry: Entry, period: Period): DerivedFields {
  const { type } = entry;
  const quantityDelta = entry.isClosing
    ? ZERO.minus(period.quantity).toFixed()
    : entry.quantityDelta;
  const amountPence = isPayment(entry)
    ? entry.amountPence
    : calculateUnitsPence(entry, new Big(quantityDelta ?? 0), period);
  const isIncrease = type === 'contribution' || type === 'added';
  const changePence = isIncrease ? amountPence : 0 - amountPence;
  return { type, amountPence, quantityDelta, changePence };
}

function applyDerivedFields(
  entry: Entry,
  fields: DerivedFields,
  sequence: number,
): Entry {
  const isUnchanged =
    entry.sequence === sequence &&
    entry.changePence === fields.changePence &&
    entry.amountPence === fields.amountPence &&
    entry.type === fields.type &&
    entry.quantityDelta === fields.quantityDelta;
  return isUnchanged ? entry : { ...entry, ...fields, sequence };
}

function advancePeriod(period: Period, entry: Entry): Position {
  period.totalChangePence += entry.changePence;
  period.hasOpening ||= entry.type === 'added';
  period.isClosed = entry.isClosing;
  if (entry.quantityDelta !== null) {
    period.quantity = period.quantity.plus(entry.quantityDelta);
  }
  return {
    date: entry.date,
    balancePence: period.isPriced ? 0 : period.totalChangePence,
    quantity: period.isPriced ? period.quantity.toFixed() : null,
    priceGbp: entry.priceGbp,
  };
}

function isNegative(position: Position): boolean {
  return position.balancePence < 0 || position.quantity?.[0] === '-';
}

function getShortfallCode(period: Period, isEdited: boolean): LedgerErrorCode {
  if (!isEdited) {
    return period.isPriced ? 'negativeLaterQuantity' : 'negativeLaterBalance';
  }
  if (!period.hasOpening) {
    return 'beforeOpening';
  }
  return period.isPriced ? 'insufficientQuantity' : 'insufficientBalance';
}

/** The balance before the opening value is unknown, not £0, on that date. */
function precedesSameDayOpening(
  entries: readonly Entry[],
  index: number,
): boolean {
  const opening = entries.slice(index).find(entry => !isPayment(entry));
  return (
    opening !== undefined &&
    isValueStatement(opening) &&
    opening.date === entries[index]?.date
  );
}

/**
 * Derives every entry's computed fields and the position after it. Throws a
 * `LedgerError` if a balance or quantity is ever out of range. `isEdited`
 * selects the message: about that entry, or about its effect on a later one.
 */
export function replayEntries(
  { holding, entries }: Pick<Ledger, 'holding' | 'entries'>,
  isEdited: (entry: Entry) => boolean = () => false,
): Replay {
  const isDebt = isLiability(holding.category);
  const positions: Position[] = [];
  let period: Period | null = null;
  let sequence = 0;

  const replayedEntries = entries.map((entry, index) => {
    sequence = entries[index - 1]?.date === entry.date ? sequence + 1 : 0;
    if (entry.isAllowanceOnly) {
      return entry.sequence === sequence ? entry : { ...entry, sequence };
    }
    period = getPeriod(period, entry);
    const fields = period.isPriced
      ? derivePricedFields(entry, period)
      : deriveManualFields(entry, period, isDebt);
    const replayedEntry = applyDerivedFields(entry, fields, sequence);
    const position = advancePeriod(period, replayedEntry);
    if (
      isNegative(position) &&
      (period.hasOpening || !precedesSameDayOpening(entries, index))
    ) {
      const code = getShortfallCode(period, isEdited(entry));
      throw new LedgerError(code, holding.id);
    }
    if (
      Math.max(position.balancePence, fields.amountPence) > MAX_BALANCE_PENCE
    ) {
      throw new LedgerError('balanceTooLarge', holding.id);
    }
    positions.push(position);
    return replayedEntry;
  });
  return { entries: replayedEntries, positions };
}

/** Returns the position after the first `entryCount` entries. */
export function findPosition(
  ledger: Pick<Ledger, 'holding' | 'entries'>,
  entryCount = ledger.entries.length,
): Position | undefined {
  const entries = ledger.entries.slice(0, entryCount);
  return replayEntries({ ...ledger, entries }).positions.pop();
}

/** Positive for liabilities too. Units without a price are worth £0. */
export function calculatePositionPence(
  position: Pick<Position, 'balancePence' | 'quantity'> | undefined,
  priceGbp: string | null,
): number {
  if (!position || position.quantity === null) {
    return position?.balancePence ?? 0;
  }
  return priceGbp === null
    ? 0
    : calculateMarketValuePence(position.quantity, priceGbp);
}
