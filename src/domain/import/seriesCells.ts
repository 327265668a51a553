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

function refuseTooManyHoldings(nameCells: Cell[]): void {
  const holdingCount = nameCells.filter(
    ({ text }) => text !== '' && !isSummaryLabel(text),
  ).length;
  if (holdingCount > MAX_IMPORT_HOLDING_COUNT) {
    throw new ImportRefusal(REFUSAL_MESSAGES.tooManyHoldings);
  }
}

function appendValueCell(
  valueCells: ValueCell[],
  { text, rowIndex, columnIndex }: Cell,
  dateCell: Cell,
): void {
  if (text !== '') {
    valueCells.push({ text, rowIndex, columnIndex, dateCell });
  }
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
  return cells.filter(({ text, rowIndex }) => {
    if (/\d/.test(text) || !isDateHeading(text)) {
      return true;
    }
    const isSameHeader = body.headings.every(
      heading =>
        getCell(body.rows, rowIndex, heading.columnIndex).text === heading.text,
    );
    if (!isSameHeader) {
      throw new ImportRefusal(REFUSAL_MESSAGES.secondTable(rowIndex));
    }
    return false;
  });
}

function collectDatesDown(
  body: Body,
  { dateColumnIndex }: LayoutOfType<'datesDown'>,
): LayoutCells {
  const nameCells = body.headings.filter(
    ({ columnIndex }) => columnIndex !== dateColumnIndex,
  );
  refuseTooManyHoldings(nameCells);
  const dates = splitDateCells(listDateColumnCells(body, dateColumnIndex));
  const series = nameCells.map(nameCell => {
    const valueCells: ValueCell[] = [];
    for (const dateCell of dates.dateCells) {
      const cell = getCell(body.rows, dateCell.rowIndex, nameCell.columnIndex);
      appendValueCell(valueCells, cell, dateCell);
    }
    return { nameCell, valueCells };
  });
  return { ...dates, series };
}

function collectDatesAcross(
  body: Body,
  { nameColumnIndex }: LayoutOfType<'datesAcross'>,
): LayoutCells {
  const nameCells = body.rowIndexes.map(rowIndex =>
    getCell(body.rows, rowIndex, nameColumnIndex),
  );
  refuseTooManyHoldings(nameCells);
  const headings = body.headings.filter(
    ({ columnIndex }) => columnIndex !== nameColumnIndex,
  );
  const hasAmounts = ({ columnIndex }: Cell): boolean =>
    body.rowIndexes.some(rowIndex =>
      isAmountLike(getCell(body.rows, rowIndex, columnIndex).text),
    );
  const isTextColumn = (heading: Cell): boolean =>
    heading.text !== '' && !isDateLike(heading.text) && !hasAmounts(heading);
  const { dateCells, ignoredLabels } = splitDateCells(
    headings.filter(heading => !isTextColumn(heading)),
  );

  const series = nameCells.map(nameCell => {
    const valueCells: ValueCell[] = [];
    for (const dateCell of dateCells) {
      const cell = getCell(body.rows, nameCell.rowIndex, dateCell.columnIndex);
      appendValueCell(valueCells, cell, dateCell);
    }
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

function collectRowPerValue(
  body: Body,
  layout: LayoutOfType<'rowPerValue'>,
): LayoutCells {
  const { dateColumnIndex, nameColumnIndex, valueColumnIndex } = layout;
  const dates = splitDateCells(listDateColumnCells(body, dateColumnIndex));
  const seriesByKey = new Map<string, SeriesCells>();
  const keysByText = new Map<string, string>();
  for (const dateCell of dates.dateCells) {
    const nameCell = getCell(body.rows, dateCell.rowIndex, nameColumnIndex);
    const key = keysByText.get(nameCell.text) ?? toLabelKey(nameCell.text);
    keysByText.set(nameCell.text, key);
    const series = seriesByKey.get(key) ?? { nameCell, valueCells: [] };
    seriesByKey.set(key, series);
    const cell = getCell(body.rows, dateCell.rowIndex, valueColumnIndex);
    appendValueCell(series.valueCells, cell, dateCell);
  }

  const series = [...seriesByKey.values()];
  refuseTooManyHoldings(series.map(({ nameCell }) => nameCell));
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

function collectLayoutCells(body: Body, layout: Layout): LayoutCells {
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
export function collectCells(rows: string[][], layout: Layout): TableCells {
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
  return { ...collectLayoutCells(body, layout), unreadableCells };
}
