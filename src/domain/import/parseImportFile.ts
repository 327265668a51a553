import { decodeText } from '../../utils/decodeText';
import {
  mapInSlices,
  runToCompletion,
  type SlicedComputation,
} from '../../utils/slicedComputation';
import { unescapeFormula } from '../csvText';
import { MAX_NAME_LENGTH } from '../limits';
import {
  type DecimalSeparator,
  detectDecimalSeparator,
  findSeparatorEvidence,
  isAmountLike,
} from './amountCell';
import { compareCellPositions, getCell, type UnreadableCell } from './cell';
import {
  type DateOptions,
  type DateReadings,
  listUnreadableDates,
  readDates,
} from './dateReadings';
import {
  normaliseName,
  createLabelGenerator,
  isDateHeading,
  isSummaryLabel,
} from './labels';
import { detectLayout } from './layout';
import { markUnreadable, type ReadingList, readValueCells } from './readings';
import {
  ImportRefusal,
  MAX_IMPORT_BYTE_COUNT,
  REFUSAL_MESSAGES,
} from './refusal';
import { collectCells, getColumnLabel, type SeriesCells } from './seriesCells';
import { readTable } from './table';

/** The signed values that the file has under one name. */
export interface ImportedSeries extends ReadingList {
  /** Unique within the file. */
  name: string;
  /** A total or the like. It is skipped unless the user includes it. */
  isSummary: boolean;
}

export interface ImportedFile {
  series: ImportedSeries[];
  /** Cells that belong to no series: dates, unnamed amounts, shifted rows. */
  unreadableCells: UnreadableCell[];
  /** Labels of the rows and columns that hold no balances. */
  ignoredLabels: string[];
  /** True when every date is valid with the day or with the month first. */
  isDateOrderAmbiguous: boolean;
}

export type ImportFileResult =
  { ok: true; file: ImportedFile } | { ok: false; message: string };

// ZIP (xlsx, ods, numbers) and OLE (xls).
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

function readText(bytes: Uint8Array): string {
  const isWorkbook = WORKBOOK_SIGNATURES.some(signature =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (isWorkbook) {
    throw new ImportRefusal(REFUSAL_MESSAGES.workbook);
  }
  if (bytes.length > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportRefusal(REFUSAL_MESSAGES.tooLarge);
  }
  const text = decodeText(bytes);
  if (text.trim() === '') {
    throw new ImportRefusal(REFUSAL_MESSAGES.empty);
  }
  return text;
}

function* detectSeparator(
  seriesCells: SeriesCells[],
): SlicedComputation<DecimalSeparator> {
  const evidence = yield* mapInSlices(
    seriesCells.filter(({ nameCell }) => !isSummaryLabel(nameCell.text)),
    ({ valueCells }) =>
      findSeparatorEvidence(valueCells.map(({ text }) => text)),
  );
  return detectDecimalSeparator(evidence.flat());
}

function* readSeries(
  seriesCells: SeriesCells[],
  { datesByCell }: DateReadings,
): SlicedComputation<Omit<ImportedFile, 'isDateOrderAmbiguous'>> {
  const separator = yield* detectSeparator(seriesCells);
  const generateLabel = createLabelGenerator();
  const series: ImportedSeries[] = [];
  const ignoredLabels: string[] = [];
  const unreadableLists: UnreadableCell[][] = [];

  for (const { nameCell, valueCells } of seriesCells) {
    yield;
    const name = normaliseName(unescapeFormula(nameCell.text));
    const isSummary = isSummaryLabel(name);
    const list = readValueCells(valueCells, datesByCell, separator);
    const { readings, unreadableCells } = list;
    if (readings.length === 0) {
      const hasAmounts = unreadableCells.some(({ text }) => isAmountLike(text));
      if (hasAmounts && !isSummary) {
        unreadableLists.push(unreadableCells);
      } else if (unreadableCells.length > 0) {
        ignoredLabels.push(getColumnLabel(nameCell));
      }
    } else if (name === '') {
      unreadableLists.push(
        unreadableCells,
        readings.map(({ cell }) => markUnreadable(cell, 'missingName')),
      );
    } else if (name.length > MAX_NAME_LENGTH) {
      throw new ImportRefusal(REFUSAL_MESSAGES.nameTooLong(nameCell));
    } else {
      series.push({ ...list, name: generateLabel(name), isSummary });
    }
  }
  return { series, ignoredLabels, unreadableCells: unreadableLists.flat() };
}

function* readFile(
  bytes: Uint8Array,
  options: DateOptions,
): SlicedComputation<ImportedFile> {
  const table = readTable(readText(bytes));
  const layout = detectLayout(table);
  const cells = yield* collectCells(table.rows, layout);
  const hasDateHeading =
    layout.type !== 'datesAcross' &&
    isDateHeading(
      getCell(table.rows, layout.headerRowIndex, layout.dateColumnIndex).text,
    );
  const dates = yield* readDates(cells.dateCells, hasDateHeading, options);
  const contents = yield* readSeries(cells.series, dates);
  const unreadableCells = [
    cells.unreadableCells,
    listUnreadableDates(cells.series, dates),
    contents.unreadableCells,
  ]
    .flat()
    .sort(compareCellPositions);

  if (contents.series.every(series => series.isSummary)) {
    const [firstCell] = unreadableCells;
    throw new ImportRefusal(
      firstCell
        ? REFUSAL_MESSAGES.nothingReadable(firstCell)
        : REFUSAL_MESSAGES.noHoldings,
    );
  }
  return {
    series: contents.series,
    unreadableCells,
    ignoredLabels: [
      ...new Set([...cells.ignoredLabels, ...contents.ignoredLabels]),
    ],
    isDateOrderAmbiguous: dates.isDateOrderAmbiguous,
  };
}

/** Reads a CSV file of past balances in any of the three layouts. */
export function* parseImportFileInSlices(
  bytes: Uint8Array,
  options: DateOptions,
): SlicedComputation<ImportFileResult> {
  try {
    return { ok: true, file: yield* readFile(bytes, options) };
  } catch (error) {
    if (error instanceof ImportRefusal) {
      return { ok: false, message: error.message };
    }
    throw error;
  }
}

export function parseImportFile(
  bytes: Uint8Array,
  options: DateOptions,
): ImportFileResult {
  return runToCompletion(parseImportFileInSlices(bytes, options));
}
