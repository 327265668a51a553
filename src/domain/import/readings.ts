import type { CalendarDate } from '../calendarDate';
import { type Category, isLiability } from '../holding';
import {
  type DecimalSeparator,
  isAmountLike,
  parseAmountCell,
} from './amountCell';
import type { Cell, CellError, UnreadableCell } from './cell';
import { CLOSED_MARKER } from './labels';
import type { ValueCell } from './seriesCells';

/** One holding's balance at the end of one date. */
export interface Reading {
  date: CalendarDate;
  valuePence: number;
  cell: Cell;
}

export interface ReadingList {
  /** In date order, at most one a date. */
  readings: Reading[];
  unreadableCells: UnreadableCell[];
}

export function markUnreadable(
  { text, rowIndex, columnIndex }: Cell,
  error: CellError,
): UnreadableCell {
  return { text, rowIndex, columnIndex, error };
}

function isClosedText(text: string): boolean {
  return text.toLowerCase() === CLOSED_MARKER;
}

export function isClosedMarker({ valuePence, cell }: Reading): boolean {
  return valuePence === 0 && isClosedText(cell.text);
}

/** Keeps one of several equal readings on a date, and none of unequal ones. */
function removeDuplicates(sortedReadings: Reading[]): ReadingList {
  const conflictDates = new Set<CalendarDate>();
  const distinctReadings = sortedReadings.filter((reading, index) => {
    const previous = sortedReadings[index - 1];
    if (previous?.date !== reading.date) {
      return true;
    }
    if (previous.valuePence !== reading.valuePence) {
      conflictDates.add(reading.date);
    }
    return false;
  });
  if (conflictDates.size === 0) {
    return { readings: distinctReadings, unreadableCells: [] };
  }
  return {
    readings: distinctReadings.filter(({ date }) => !conflictDates.has(date)),
    unreadableCells: sortedReadings
      .filter(({ date }) => conflictDates.has(date))
      .map(({ cell }) => markUnreadable(cell, 'conflictingAmounts')),
  };
}

/** Reads the cells whose date is in `datesByCell`. Values keep their sign. */
export function readValueCells(
  valueCells: ValueCell[],
  datesByCell: Map<Cell, CalendarDate>,
  separator: DecimalSeparator,
): ReadingList {
  const readings: Reading[] = [];
  const unreadableCells: UnreadableCell[] = [];
  // Without amounts, "closed" is a word in a status or notes column.
  const hasAmounts = valueCells.some(({ text }) => isAmountLike(text));
  let isAscending = true;
  let previousDate = '';
  // A daily series repeats most amounts, and parsing one is the main cost.
  let previousText = '';
  let amount: number | CellError = 'notAmount';
  for (const cell of valueCells) {
    const date = datesByCell.get(cell.dateCell);
    if (date === undefined) {
      continue;
    }
    isAscending &&= date > previousDate;
    previousDate = date;
    if (cell.text !== previousText) {
      amount = parseAmountCell(cell.text, separator);
      previousText = cell.text;
    }
    if (typeof amount === 'number') {
      readings.push({ date, valuePence: amount, cell });
    } else if (hasAmounts && isClosedText(cell.text)) {
      readings.push({ date, valuePence: 0, cell });
    } else {
      unreadableCells.push(markUnreadable(cell, amount));
    }
  }
  if (isAscending) {
    return { readings, unreadableCells };
  }
  const distinct = removeDuplicates(
    readings.sort(
      (first, second) =>
        Number(first.date > second.date) - Number(first.date < second.date),
    ),
  );
  return {
    readings: distinct.readings,
    unreadableCells: unreadableCells.concat(distinct.unreadableCells),
  };
}

export function isMostlyNegative(readings: Reading[]): boolean {
  const signSum = readings.reduce(
    (sum, { valuePence }) => sum + Math.sign(valuePence),
    0,
  );
  return signSum < 0;
}

/**
 * Converts signed readings to the balances of a holding in `category`. A debt
 * is stored positive however it is written. An overdrawn asset and a card in
 * credit have no such balance, so those cells become unreadable.
 */
export function toBalances(list: ReadingList, category: Category): ReadingList {
  if (list.readings.every(({ valuePence }) => valuePence >= 0)) {
    return { readings: list.readings, unreadableCells: list.unreadableCells };
  }
  const isDebt = isLiability(category);
  const expectedSign = isDebt && isMostlyNegative(list.readings) ? -1 : 1;
  const acceptsAnySign = isDebt && category !== 'credit_card';
  const isValid = ({ valuePence }: Reading): boolean =>
    acceptsAnySign || valuePence * expectedSign >= 0;
  return {
    readings: list.readings
      .filter(isValid)
      .map(reading =>
        reading.valuePence < 0
          ? { ...reading, valuePence: -reading.valuePence }
          : reading,
      ),
    unreadableCells: list.unreadableCells.concat(
      list.readings
        .filter(reading => !isValid(reading))
        .map(({ cell }) =>
          markUnreadable(cell, isDebt ? 'cardInCredit' : 'negativeAsset'),
        ),
    ),
  };
}
