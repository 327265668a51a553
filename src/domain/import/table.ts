import Papa from 'papaparse';

import {
  type CellKind,
  classifyCells,
  type DateAxis,
  findDateAxis,
} from './dateAxis';
import { ImportRefusal, REFUSAL_MESSAGES } from './refusal';
import { findMaxBy } from './search';

export interface Table {
  /** Every row of the file, blank ones too, so that indexes match the sheet. */
  rows: string[][];
  /** The kinds of the cells in the first rows. */
  sampleKinds: CellKind[][];
  dateAxis: DateAxis;
}

// A comma is last because it also occurs inside the cells of the other two.
const DELIMITERS = ['\t', ';', ','];
const SAMPLE_ROW_COUNT = 200;
const SAMPLE_COLUMN_COUNT = 200;
const SAMPLE_CHARACTER_COUNT = 1_000_000;
const OTHER_EXPORT_PATTERN = /^(Holding|Entry|Goal) ID,/;

function parseRows(
  text: string,
  delimiter: string,
  maxRowCount = 0,
): Papa.ParseResult<string[]> {
  // Papa Parse sees a quoted field only when the quote follows the delimiter.
  const paddedQuotePattern = new RegExp(`${delimiter} +"(?!")`, 'g');
  return Papa.parse<string[]>(
    text.replace(paddedQuotePattern, `${delimiter}"`),
    { delimiter, newline: '\n', preview: maxRowCount },
  );
}

function assertValidQuotes({ errors }: Papa.ParseResult<string[]>): void {
  const error = errors.find(({ type }) => type === 'Quotes');
  if (error) {
    throw new ImportRefusal(REFUSAL_MESSAGES.unclosedQuote(error.row ?? 0));
  }
}

/**
 * Splits `fileText` at the delimiter that yields dated amounts. Papa Parse's
 * own guess counts fields, which title rows and decimal commas mislead.
 */
export function readTable(fileText: string): Table {
  if (OTHER_EXPORT_PATTERN.test(fileText)) {
    throw new ImportRefusal(REFUSAL_MESSAGES.otherExport);
  }
  const text = fileText.replace(/\r\n?/g, '\n');
  const sampleText = text.slice(0, SAMPLE_CHARACTER_COUNT);
  const candidates = DELIMITERS.map(delimiter => {
    const { data } = parseRows(sampleText, delimiter, SAMPLE_ROW_COUNT);
    const sampleKinds = classifyCells(
      data.map(row => row.slice(0, SAMPLE_COLUMN_COUNT)),
    );
    return { delimiter, sampleKinds, dateAxis: findDateAxis(sampleKinds) };
  });
  const best = findMaxBy(
    candidates,
    ({ dateAxis }) => dateAxis?.amountCount ?? 0,
  );

  if (!best?.dateAxis) {
    if (text.includes('\0')) {
      throw new ImportRefusal(REFUSAL_MESSAGES.notText);
    }
    const delimiter = DELIMITERS.find(mark => sampleText.includes(mark)) ?? ',';
    assertValidQuotes(parseRows(text, delimiter, SAMPLE_ROW_COUNT));
    throw new ImportRefusal(REFUSAL_MESSAGES.noTable);
  }
  const result = parseRows(text, best.delimiter);
  assertValidQuotes(result);
  return {
    rows: result.data,
    sampleKinds: best.sampleKinds,
    dateAxis: best.dateAxis,
  };
}
