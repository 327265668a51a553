import {
  mapInSlices,
  type SlicedComputation,
} from '../../utils/slicedComputation';
import type { CalendarDate } from '../calendarDate';
import { isAmountLike } from './amountCell';
import type { Cell, UnreadableCell } from './cell';
import { type DateOrder, detectDateOrder, parseDateCell } from './dateCell';
import { isSummaryLabel } from './labels';
import { markUnreadable } from './readings';
import type { SeriesCells } from './seriesCells';

export interface DateOptions {
  today: CalendarDate;
  /** Applies only when the file does not prove an order. */
  defaultDateOrder?: DateOrder;
}

export interface DateReadings {
  datesByCell: Map<Cell, CalendarDate>;
  invalidCells: Map<Cell, UnreadableCell>;
  isDateOrderAmbiguous: boolean;
}

export function* readDates(
  dateCells: Cell[],
  allowsNumbers: boolean,
  { today, defaultDateOrder = 'dayFirst' }: DateOptions,
): SlicedComputation<DateReadings> {
  // One row per value repeats each date, so each text is parsed once.
  const distinctCells = [
    ...new Map(dateCells.map(cell => [cell.text, cell])).values(),
  ];
  const detectedOrder = detectDateOrder(distinctCells);
  const isDateOrderAmbiguous = detectedOrder === 'ambiguous';
  const order = isDateOrderAmbiguous ? defaultDateOrder : detectedOrder;
  const datesByText = new Map(
    yield* mapInSlices(
      distinctCells,
      ({ text }) =>
        [text, parseDateCell(text, { order, today, allowsNumbers })] as const,
    ),
  );

  const datesByCell = new Map<Cell, CalendarDate>();
  const invalidCells = new Map<Cell, UnreadableCell>();
  for (const cell of dateCells) {
    const date = datesByText.get(cell.text);
    if (date && date <= today) {
      datesByCell.set(cell, date);
    } else {
      const error = cell.text === '' ? 'missingDate' : 'notDate';
      invalidCells.set(cell, markUnreadable(cell, date ? 'futureDate' : error));
    }
  }
  return { datesByCell, invalidCells, isDateOrderAmbiguous };
}

/** Footnotes and months not yet filled in lose nothing, so are not listed. */
export function listUnreadableDates(
  seriesCells: SeriesCells[],
  { invalidCells }: DateReadings,
): UnreadableCell[] {
  if (invalidCells.size === 0) {
    return [];
  }
  const unreadableCells = new Set<UnreadableCell>();
  for (const { nameCell, valueCells } of seriesCells) {
    for (const cell of isSummaryLabel(nameCell.text) ? [] : valueCells) {
      const invalidCell = invalidCells.get(cell.dateCell);
      if (invalidCell && isAmountLike(cell.text)) {
        unreadableCells.add(invalidCell);
      }
    }
  }
  return [...unreadableCells];
}
