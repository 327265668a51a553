import { isAmountLike } from './amountCell';
import { isDateLike } from './dateCell';
import { isDateHeading } from './labels';
import { findIndexes, findMaxBy } from './search';

/** The column or row that holds the dates. */
export interface DateAxis {
  direction: 'down' | 'across';
  /** A column index when `direction` is `down`, otherwise a row index. */
  index: number;
  /** The first row with a date. */
  firstRowIndex: number;
  /** How many sampled amounts have a date on this axis. */
  amountCount: number;
}

export type CellKind = 'empty' | 'date' | 'amount' | 'text';

/** Classifies every cell of `rows`, which should be a sample of the file. */
export function classifyCells(rows: string[][]): CellKind[][] {
  const dateColumnIndexes = new Set<number>();
  return rows.map(row =>
    row.map((rawText, columnIndex) => {
      const text = rawText.trim();
      if (text === '') {
        return 'empty';
      }
      if (isDateLike(text, dateColumnIndexes.has(columnIndex))) {
        return 'date';
      }
      if (isAmountLike(text)) {
        return 'amount';
      }
      if (isDateHeading(text)) {
        dateColumnIndexes.add(columnIndex);
      }
      return 'text';
    }),
  );
}

function listColumnAxes(kinds: CellKind[][]): DateAxis[] {
  const axesByColumn = new Map<number, DateAxis>();
  kinds.forEach((row, rowIndex) => {
    const amountCount = row.filter(kind => kind === 'amount').length;
    if (amountCount === 0) {
      return;
    }
    for (const index of findIndexes(row, kind => kind === 'date')) {
      const axis = axesByColumn.get(index);
      axesByColumn.set(index, {
        direction: 'down',
        index,
        firstRowIndex: axis?.firstRowIndex ?? rowIndex,
        amountCount: (axis?.amountCount ?? 0) + amountCount,
      });
    }
  });
  return [...axesByColumn.values()];
}

function listRowAxes(kinds: CellKind[][], minDateCount: number): DateAxis[] {
  return kinds.flatMap((row, index): DateAxis[] => {
    const dateColumnIndexes = findIndexes(row, kind => kind === 'date');
    const amountColumnCount = row.filter(kind => kind === 'amount').length;
    if (
      dateColumnIndexes.length < Math.max(minDateCount, amountColumnCount + 1)
    ) {
      return [];
    }
    const amountCount = kinds
      .slice(index + 1)
      .flatMap(lowerRow =>
        dateColumnIndexes.filter(column => lowerRow[column] === 'amount'),
      ).length;
    return [{ direction: 'across', index, firstRowIndex: index, amountCount }];
  });
}

/**
 * Returns the axis that dates the most amounts. On a tie, a row of several
 * dates beats a column, such as "Opened"; a column beats a row with one date,
 * such as "Exported on".
 */
export function findDateAxis(kinds: CellKind[][]): DateAxis | null {
  const axes = [
    ...listRowAxes(kinds, 2).reverse(),
    ...listColumnAxes(kinds),
    ...listRowAxes(kinds, 1).reverse(),
  ];
  return findMaxBy(axes, axis => axis.amountCount);
}
