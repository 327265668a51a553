import { type Cell, getCell } from './cell';
import type { CellKind } from './dateAxis';
import {
  isAmountHeading,
  isBalanceHeading,
  isDateHeading,
  isNameHeading,
  isNoteHeading,
  isSummaryLabel,
} from './labels';
import { ImportRefusal, REFUSAL_MESSAGES } from './refusal';
import { findIndexes, findMaxBy } from './search';
import type { Table } from './table';

export type Layout = { headerRowIndex: number } & (
  | { type: 'datesDown'; dateColumnIndex: number }
  | { type: 'datesAcross'; nameColumnIndex: number }
  | {
      type: 'rowPerValue';
      dateColumnIndex: number;
      nameColumnIndex: number;
      valueColumnIndex: number;
    }
);

interface ColumnProfile {
  heading: Cell;
  amountCount: number;
  textCount: number;
  distinctTextCount: number;
}

function listSampleTexts(
  { rows, sampleKinds }: Table,
  heading: Cell,
  kind: CellKind,
): string[] {
  const { rowIndex: headerRowIndex, columnIndex } = heading;
  return findIndexes(
    sampleKinds,
    (kinds, rowIndex) =>
      rowIndex > headerRowIndex && kinds[columnIndex] === kind,
  ).map(rowIndex => getCell(rows, rowIndex, columnIndex).text);
}

function profileColumns(table: Table, headerRowIndex: number): ColumnProfile[] {
  return (table.sampleKinds[headerRowIndex] ?? []).map((_, columnIndex) => {
    const heading = getCell(table.rows, headerRowIndex, columnIndex);
    const texts = listSampleTexts(table, heading, 'text');
    return {
      heading,
      amountCount: listSampleTexts(table, heading, 'amount').length,
      textCount: texts.length,
      distinctTextCount: new Set(texts).size,
    };
  });
}

/** Prefers a heading such as "Account", then the most varied text column. */
function findNameColumn(columns: ColumnProfile[]): ColumnProfile | null {
  const textColumns = columns.filter(
    column => column.textCount > column.amountCount,
  );
  const getDistinctTextCount = (column: ColumnProfile): number =>
    column.distinctTextCount;
  return (
    findMaxBy(
      textColumns.filter(({ heading }) => isNameHeading(heading.text)),
      getDistinctTextCount,
    ) ??
    findMaxBy(
      textColumns.filter(({ heading }) => !isNoteHeading(heading.text)),
      getDistinctTextCount,
    ) ??
    findMaxBy(textColumns, getDistinctTextCount)
  );
}

/**
 * Of the rows above the first date, the header has the most distinct labels.
 * Titles, group names and units have fewer.
 */
function findHeaderRowIndex({ rows, sampleKinds, dateAxis }: Table): number {
  const rowIndexes = [...Array(dateAxis.firstRowIndex).keys()].reverse();
  const headerRowIndex = findMaxBy(rowIndexes, rowIndex => {
    const kinds = sampleKinds[rowIndex] ?? [];
    const labels = findIndexes(
      kinds,
      (kind, columnIndex) => kind === 'text' && columnIndex !== dateAxis.index,
    ).map(columnIndex => getCell(rows, rowIndex, columnIndex).text);
    const dateHeading = getCell(rows, rowIndex, dateAxis.index).text;
    if (isDateHeading(dateHeading)) {
      return new Set(labels).size + 0.5;
    }
    return kinds[dateAxis.index] === 'date' ? 0 : new Set(labels).size;
  });
  if (headerRowIndex === null) {
    throw new ImportRefusal(REFUSAL_MESSAGES.noHeader);
  }
  return headerRowIndex;
}

function findValueColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  const amountColumns = columns.filter(column => column.amountCount > 0);
  const [onlyColumn, ...otherColumns] = amountColumns.filter(
    ({ heading }) => !isSummaryLabel(heading.text),
  );
  return (
    amountColumns.find(({ heading }) => isBalanceHeading(heading.text)) ??
    amountColumns.find(({ heading }) => isAmountHeading(heading.text)) ??
    (otherColumns.length === 0 ? onlyColumn : undefined)
  );
}

function hasRepeatedDates(dates: string[]): boolean {
  return new Set(dates).size <= (dates.length * 2) / 3;
}

function hasOnlyBalanceColumn(columns: ColumnProfile[]): boolean {
  return columns.every(
    ({ amountCount, heading }) =>
      amountCount === 0 || isBalanceHeading(heading.text),
  );
}

/** Distinguishes a column of holding names from a column of notes or gaps. */
function hasRowPerValue(
  dates: string[],
  columns: ColumnProfile[],
  { heading, amountCount, textCount, distinctTextCount }: ColumnProfile,
): boolean {
  const hasRepeatedNamesWithBalance =
    distinctTextCount <= textCount / 2 &&
    !isNoteHeading(heading.text) &&
    hasOnlyBalanceColumn(columns);
  // A column of "n/a" with a few amounts is a holding, whatever repeats.
  const hasNamesOnly =
    amountCount === 0 &&
    (hasRepeatedDates(dates) || hasRepeatedNamesWithBalance);
  return (
    textCount > dates.length / 2 &&
    (isNameHeading(heading.text) || hasNamesOnly)
  );
}

function detectVerticalLayout(table: Table): Layout {
  const dateColumnIndex = table.dateAxis.index;
  const headerRowIndex = findHeaderRowIndex(table);
  const columns = profileColumns(table, headerRowIndex).filter(
    ({ heading }) => heading.columnIndex !== dateColumnIndex,
  );
  const nameColumn = findNameColumn(columns);
  const dateHeading = getCell(table.rows, headerRowIndex, dateColumnIndex);
  const dates = listSampleTexts(table, dateHeading, 'date');
  if (!nameColumn && hasRepeatedDates(dates) && hasOnlyBalanceColumn(columns)) {
    throw new ImportRefusal(REFUSAL_MESSAGES.noNameColumn);
  }
  if (!nameColumn || !hasRowPerValue(dates, columns, nameColumn)) {
    return { type: 'datesDown', headerRowIndex, dateColumnIndex };
  }

  const valueColumn = findValueColumn(
    columns.filter(column => column !== nameColumn),
  );
  if (!valueColumn) {
    throw new ImportRefusal(REFUSAL_MESSAGES.noValueColumn);
  }
  return {
    type: 'rowPerValue',
    headerRowIndex,
    dateColumnIndex,
    nameColumnIndex: nameColumn.heading.columnIndex,
    valueColumnIndex: valueColumn.heading.columnIndex,
  };
}

export function detectLayout(table: Table): Layout {
  if (table.dateAxis.direction === 'down') {
    return detectVerticalLayout(table);
  }
  const headerRowIndex = table.dateAxis.index;
  const nameColumn = findNameColumn(
    profileColumns(table, headerRowIndex).filter(
      ({ heading }) =>
        table.sampleKinds[headerRowIndex]?.[heading.columnIndex] !== 'date',
    ),
  );
  if (!nameColumn) {
    throw new ImportRefusal(REFUSAL_MESSAGES.noNameColumn);
  }
  const nameColumnIndex = nameColumn.heading.columnIndex;
  return { type: 'datesAcross', headerRowIndex, nameColumnIndex };
}
