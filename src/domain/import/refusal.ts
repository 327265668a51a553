import { MAX_NAME_LENGTH } from '../limits';
import {
  type Cell,
  formatCellPosition,
  getCellErrorMessage,
  type UnreadableCell,
} from './cell';

export const MAX_IMPORT_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_IMPORT_HOLDING_COUNT = 500;

/** Rejects a whole file. `message` is shown to the user and has no amounts. */
export class ImportRefusal extends Error {
  override name = 'ImportRefusal';
}

export const REFUSAL_MESSAGES = {
  tooLarge:
    'This file is over 10 MB. Split it into smaller files and import them one at a time.',
  tooManyHoldings: `This file has more than ${MAX_IMPORT_HOLDING_COUNT} holdings. Check that it lists balances, not transactions, or split it into smaller files.`,
  workbook:
    'This is a spreadsheet workbook. Save it as CSV first: File › Save As › CSV in Excel, File › Export To › CSV in Numbers, or File › Download › CSV in Google Sheets.',
  notText:
    'This isn’t a CSV text file. Open it in your spreadsheet app and save it as CSV UTF-8.',
  unreadable:
    'This file couldn’t be opened. If it’s in cloud storage, download it to this phone and try again.',
  empty: 'This file is empty. Save your spreadsheet as CSV again.',
  noTable:
    'No dates with amounts were found. Put dates such as 31/01/2026 or Jan 2026 down one column or across one row, with the balances beside or below them.',
  noHeader:
    'The row of headings is missing. Add a row above the balances that names each column.',
  noValueColumn:
    'It isn’t clear which column has the balances. Give it the heading “Balance”.',
  noNameColumn:
    'The holdings have no names. Add a column that names the holding on each row.',
  noHoldings:
    'This file has totals or notes, but no holdings. Give each holding its own column or row.',
  otherExport:
    'This file from Farthing’s export has no balance history. Choose farthing-snapshots.csv instead.',
  unclosedQuote: (rowIndex: number): string =>
    `Row ${rowIndex + 1} has a quotation mark (") out of place. Remove it, or save the spreadsheet as CSV again.`,
  secondTable: (rowIndex: number): string =>
    `A second table starts at row ${rowIndex + 1}. Save each table as its own file.`,
  mixedDateOrder: (dayFirstCell: Cell, monthFirstCell: Cell): string =>
    `${formatCellPosition(dayFirstCell)} has the day first (${dayFirstCell.text}). ${formatCellPosition(monthFirstCell)} has the month first (${monthFirstCell.text}). Write all the dates the same way.`,
  nameTooLong: (cell: Cell): string =>
    `${formatCellPosition(cell)} has a name of more than ${MAX_NAME_LENGTH} characters. Shorten it.`,
  nothingReadable: (cell: UnreadableCell): string =>
    `No balances could be read. ${formatCellPosition(cell)}: ${getCellErrorMessage(cell.error)}.`,
} as const;
