import {
  mapInSlices,
  type SlicedComputation,
} from '../../utils/slicedComputation';
import { isAmountLike } from './amountCell';
import { type Cell, formatColumn, getCell, type UnreadableCell } from './cell';
import { isDateLike } from './dateCell';
import { isDateHeading, isSummaryLabel, toLabelKey } from './labels';
import type { Layout } from './layout';
import {
  ImportRefusal,
  MAX_IMPORT_HOLDING_COUNT,
  REFUSAL_MESSAGES,
} from './refusal';
import { findIndexes } from './search';

export interface ValueCell extends Cell {
  dateCell: Cell;
}

/** The non-empty cells that belong to one name. */
export interface SeriesCells {
  nameCell: Cell;
  valueCells: ValueCell[];
}

interface TableCells {
  series: SeriesCells[];
  dateCells: Cell[];
  /** Labels of the rows and columns that are not read, such as "Total". */
  ignoredLabels: string[];
  unreadableCells: UnreadableCell[];
}

type LayoutCells = Omit<TableCells, 'unreadableCells'>;
type LayoutOfType<Type> = Extract<Layout, { type: Type }>;

interface Body {
  rows: string[][];
  headings: Cell[];
  rowIndexes: number[];
}

export function getColumnLabel(heading: Cell): string {
  return heading.text || `Column ${formatColumn(heading.columnIndex)}`;
}

/** An early check. The doubled limit allows for totals and notes. */
function assertNameCountInRange(nameCount: number): void {
  if (nameCount > MAX_IMPORT_HOLDING_COUNT * 2) {
    throw new ImportRefusal(REFUSAL_MESSAGES.tooManyHoldings);
  }
}

function assertHoldingCountInRange(nameCells: Cell[]): void {
  const names = nameCells.map(({ text }) => text).filter(text => text !== '');
  assertNameCountInRange(names.length);
  if (
    names.filter(name => !isSummaryLabel(name)).length >
    MAX_IMPORT_HOLDING_COUNT
  ) {
    throw new ImportRefusal(REFUSAL_MESSAGES.tooManyHoldings);
  }
}

/** Visits only the row's own cells, however wide the header is. */
function listFilledCells(rows: string[][], rowIndex: number): Cell[] {
  return (rows[rowIndex] ?? [])
    .map((text, columnIndex) => ({ text: text.trim(), rowIndex, columnIndex }))
    .filter(({ text }) => text !== '');
}

function toValueCell(
  { text, rowIndex, columnIndex }: Cell,
  dateCell: Cell,
): ValueCell {
  return { text, rowIndex, columnIndex, dateCell };
}

/** Separates totals and other labelled rows or columns from dated ones. */
function splitDateCells(cells: Cell[]): Omit<LayoutCells, 'series'> {
  const isIgnored = ({ text }: Cell): boolean =>
    /^\D+$/.test(text) && isSummaryLabel(text);
  return {
    dateCells: cells.filter(cell => !isIgnored(cell)),
    ignoredLabels: cells.filter(isIgnored).map(({ text }) => text),
  };
}

/** Drops a repeated header, and refuses a different one. */
function listDateColumnCells(body: Body, columnIndex: number): Cell[] {
  const cells = body.rowIndexes.map(rowIndex =>
    getCell(body.rows, rowIndex, columnIndex),
  );
  const joinLabels = (labelCells: Cell[]): string =>
    labelCells.map(cell => `${cell.columnIndex}:${cell.text}`).join();
  const headerText = joinLabels(body.headings.filter(({ text }) => text));
  return cells.filter(({ text, rowIndex }) => {
    if (/\d/.test(text) || !isDateHeading(text)) {
      return true;
    }
    if (joinLabels(listFilledCells(body.rows, rowIndex)) !== headerText) {
      throw new ImportRefusal(REFUSAL_MESSAGES.secondTable(rowIndex));
    }
    return false;
  });
}

function* collectDatesDown(
  body: Body,
  { dateColumnIndex }: LayoutOfType<'datesDown'>,
): SlicedComputation<LayoutCells> {
  assertHoldingCountInRange(
    body.headings.filter(({ columnIndex }) => columnIndex !== dateColumnIndex),
  );
  const dates = splitDateCells(listDateColumnCells(body, dateColumnIndex));
  const columns = body.headings.map((nameCell): SeriesCells => ({
    nameCell,
    valueCells: [],
  }));
  for (const dateCell of dates.dateCells) {
    yield;
    const { rowIndex } = dateCell;
    body.rows[rowIndex]?.forEach((rawText, columnIndex) => {
      const text = rawText.trim();
      if (text !== '') {
        const cell = { text, rowIndex, columnIndex, dateCell };
        columns[columnIndex]?.valueCells.push(cell);
      }
    });
  }
  const series = columns.filter((_, index) => index !== dateColumnIndex);
  return { ...dates, series };
}

function* collectDatesAcross(
  body: Body,
  { nameColumnIndex }: LayoutOfType<'datesAcross'>,
): SlicedComputation<LayoutCells> {
  const nameCells = body.rowIndexes.map(rowIndex =>
    getCell(body.rows, rowIndex, nameColumnIndex),
  );
  assertHoldingCountInRange(nameCells);
  const amountColumnIndexes = new Set<number>();
  for (const rowIndex of body.rowIndexes) {
    yield;
    for (const { text, columnIndex } of listFilledCells(body.rows, rowIndex)) {
      if (!amountColumnIndexes.has(columnIndex) && isAmountLike(text)) {
        amountColumnIndexes.add(columnIndex);
      }
    }
  }
  const isTextColumn = ({ text, columnIndex }: Cell): boolean =>
    text !== '' && !amountColumnIndexes.has(columnIndex) && !isDateLike(text);
  const headings = body.headings.filter(
    ({ columnIndex }) => columnIndex !== nameColumnIndex,
  );
  const { dateCells, ignoredLabels } = splitDateCells(
    headings.filter(heading => !isTextColumn(heading)),
  );
  const dateCellsByColumn = new Map(
    dateCells.map(cell => [cell.columnIndex, cell]),
  );

  const series = yield* mapInSlices(nameCells, nameCell => {
    const valueCells = listFilledCells(body.rows, nameCell.rowIndex).flatMap(
      cell => {
        const dateCell = dateCellsByColumn.get(cell.columnIndex);
        return dateCell ? [toValueCell(cell, dateCell)] : [];
      },
    );
    if (valueCells.filter(({ text }) => isDateLike(text)).length > 1) {
      throw new ImportRefusal(REFUSAL_MESSAGES.secondTable(nameCell.rowIndex));
    }
    return { nameCell, valueCells };
  });
  const textLabels = headings.filter(isTextColumn).map(getColumnLabel);
  return {
    series,
    dateCells,
    ignoredLabels: [...ignoredLabels, ...textLabels],
  };
}

function* collectRowPerValue(
  body: Body,
  layout: LayoutOfType<'rowPerValue'>,
): SlicedComputation<LayoutCells> {
  const { dateColumnIndex, nameColumnIndex, valueColumnIndex } = layout;
  const dates = splitDateCells(listDateColumnCells(body, dateColumnIndex));
  const seriesByKey = new Map<string, SeriesCells>();
  const keysByText = new Map<string, string>();
  for (const dateCell of dates.dateCells) {
    yield;
    const nameCell = getCell(body.rows, dateCell.rowIndex, nameColumnIndex);
    const key = keysByText.get(nameCell.text) ?? toLabelKey(nameCell.text);
    keysByText.set(nameCell.text, key);
    const series = seriesByKey.get(key) ?? { nameCell, valueCells: [] };
    seriesByKey.set(key, series);
    assertNameCountInRange(seriesByKey.size);
    const cell = getCell(body.rows, dateCell.rowIndex, valueColumnIndex);
    if (cell.text !== '') {
      series.valueCells.push(toValueCell(cell, dateCell));
    }
  }

  const series = [...seriesByKey.values()];
  assertHoldingCountInRange(series.map(({ nameCell }) => nameCell));
  const usedIndexes = [dateColumnIndex, nameColumnIndex, valueColumnIndex];
  const unusedLabels = body.headings
    .filter(
      ({ text, columnIndex }) => text && !usedIndexes.includes(columnIndex),
    )
    .map(getColumnLabel);
  return {
    series,
    dateCells: dates.dateCells,
    ignoredLabels: [...dates.ignoredLabels, ...unusedLabels],
  };
}

function collectLayoutCells(
  body: Body,
  layout: Layout,
): SlicedComputation<LayoutCells> {
  switch (layout.type) {
    case 'datesDown':
      return collectDatesDown(body, layout);
    case 'datesAcross':
      return collectDatesAcross(body, layout);
    case 'rowPerValue':
      return collectRowPerValue(body, layout);
  }
}

/** Groups the cells below the header by holding name, whatever the layout. */
export function* collectCells(
  rows: string[][],
  layout: Layout,
): SlicedComputation<TableCells> {
  const { headerRowIndex } = layout;
  const headings = (rows[headerRowIndex] ?? []).map((_, columnIndex) =>
    getCell(rows, headerRowIndex, columnIndex),
  );
  const rowIndexes: number[] = [];
  const unreadableCells: UnreadableCell[] = [];
  const isFilled = (text: string): boolean => text.trim() !== '';
  for (const rowIndex of findIndexes(
    rows,
    (row, index) => index > headerRowIndex && row.some(isFilled),
  )) {
    // An unquoted "14,000" shifts every later cell of its row to the right.
    const extraIndex =
      rows[rowIndex]?.slice(headings.length).findIndex(isFilled) ?? -1;
    if (extraIndex >= 0) {
      const cell = getCell(rows, rowIndex, headings.length + extraIndex);
      unreadableCells.push({ ...cell, error: 'extraCells' });
    } else {
      rowIndexes.push(rowIndex);
    }
  }
  const body = { rows, headings, rowIndexes };
  const cells = yield* collectLayoutCells(body, layout);
  const series = cells.series.filter(({ valueCells }) => valueCells.length > 0);
  return { ...cells, series, unreadableCells };
}
