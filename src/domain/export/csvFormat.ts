import Papa from 'papaparse';

import { escapeFormula } from '../csvText';

/** Excel reads a CSV file as UTF-8 only when it starts with a BOM. */
const BOM = '\ufeff';
export const NEWLINE = '\r\n';

export type CsvColumn<Row> = [
  heading: string,
  getValue: (row: Row) => string | number | null | undefined,
];

/** For free text. A negative number would be escaped, so must not use it. */
export function toCsvText(text?: string | null): string {
  return text ? escapeFormula(text) : '';
}

/** Two decimals and an ASCII minus sign, which a spreadsheet can sum. */
export function toCsvPounds(pence?: number | null): string {
  return typeof pence === 'number' ? (pence / 100).toFixed(2) : '';
}

export function toCsvBoolean(value?: boolean): string {
  if (value === undefined) {
    return '';
  }
  return value ? 'yes' : 'no';
}

export function formatHeader(headings: string[]): string {
  return BOM + Papa.unparse([headings]) + NEWLINE;
}

export function formatRows<Row>(
  columns: CsvColumn<Row>[],
  rows: Row[],
): string {
  // Papa Parse writes null without inspecting it, unlike an empty string.
  const values = rows.map(row =>
    columns.map(([, getValue]) => {
      const value = getValue(row);
      return value === '' ? null : value;
    }),
  );
  return rows.length === 0 ? '' : Papa.unparse(values) + NEWLINE;
}

export function formatTable<Row>(
  columns: CsvColumn<Row>[],
  rows: Row[],
): string {
  return (
    formatHeader(columns.map(([heading]) => heading)) +
    formatRows(columns, rows)
  );
}
