export interface Cell {
  /** Trimmed. */
  text: string;
  rowIndex: number;
  columnIndex: number;
}

export type CellError =
  | 'notDate'
  | 'missingDate'
  | 'futureDate'
  | 'notAmount'
  | 'foreignCurrency'
  | 'ambiguousSeparator'
  | 'tooLarge'
  | 'missingName'
  | 'extraCells'
  | 'conflictingAmounts'
  | 'negativeAsset'
  | 'cardInCredit'
  | 'alreadyValued'
  | 'belowLaterPayment'
  | 'holdingClosed'
  | 'holdingWasPriced';

export interface UnreadableCell extends Cell {
  error: CellError;
}

const CELL_ERROR_MESSAGES: Record<CellError, string> = {
  notDate: 'Not a date with a month and a year',
  missingDate: 'The date is missing',
  futureDate: 'This date is in the future',
  notAmount: 'Not an amount',
  foreignCurrency: 'Not in pounds',
  ambiguousSeparator: 'Unclear whether this has thousands or decimals',
  tooLarge: 'Over the limit of a billion pounds',
  missingName: 'This amount has no holding name',
  extraCells:
    'More cells than headings, so the row is left out. Put quotes around amounts with commas',
  conflictingAmounts: 'The file has different amounts for this date',
  negativeAsset: 'Below zero, but this holding is something you own',
  cardInCredit: 'This card seems to be in credit, so it isn’t a debt',
  alreadyValued: 'You already have another value for this day, which is kept',
  belowLaterPayment: 'Too low for a later withdrawal or repayment you recorded',
  holdingClosed: 'The holding was closed by this date',
  holdingWasPriced: 'The holding followed a live price at this date',
};

const LETTER_COUNT = 26;

/** Returns the spreadsheet name of a column: A to Z, then AA. */
export function formatColumn(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % LETTER_COUNT));
  return columnIndex < LETTER_COUNT
    ? letter
    : formatColumn(Math.floor(columnIndex / LETTER_COUNT) - 1) + letter;
}

export function formatCellPosition(cell: Cell): string {
  return `Row ${cell.rowIndex + 1}, column ${formatColumn(cell.columnIndex)}`;
}

export function getCellErrorMessage(error: CellError): string {
  return CELL_ERROR_MESSAGES[error];
}

export function getCell(
  rows: string[][],
  rowIndex: number,
  columnIndex: number,
): Cell {
  const text = rows[rowIndex]?.[columnIndex]?.trim() ?? '';
  return { text, rowIndex, columnIndex };
}

export function compareCellPositions(first: Cell, second: Cell): number {
  return (
    first.rowIndex - second.rowIndex || first.columnIndex - second.columnIndex
  );
}
