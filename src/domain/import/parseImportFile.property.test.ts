import dayjs from 'dayjs';
import fc from 'fast-check';
import Papa from 'papaparse';

import { parseImportFile } from './parseImportFile';
import { previewBalances } from './previewBalances';

const OPTIONS = { today: '2027-01-11' };
const RUN_OPTIONS = { seed: 8, numRuns: 300 };
const NAMES = ['Bonds', 'Café fund', 'Mum’s "pot", old', 'SIPP; work'];

const AMOUNT_FORMATS: Array<(pence: number) => string> = [
  pence => String(pence / 100),
  pence => (pence / 100).toFixed(2).replace('.', ','),
  pence =>
    (pence / 100).toLocaleString('en-GB', {
      style: 'currency',
      currency: 'GBP',
    }),
];

const sheetArbitrary = fc.record({
  names: fc.subarray(NAMES, { minLength: 1 }),
  monthCount: fc.integer({ min: 1, max: 6 }),
  values: fc.array(fc.nat(10_000_000_000), { minLength: 24, maxLength: 24 }),
  layout: fc.constantFrom('down', 'across', 'long'),
  dateFormat: fc.constantFrom(
    'YYYY-MM-DD',
    'DD/MM/YYYY',
    'M/D/YY',
    'D MMM YYYY',
    'MMMM D, YYYY',
    'MMM-YY',
  ),
  formatAmount: fc.constantFrom(...AMOUNT_FORMATS),
  titleRows: fc.subarray([
    ['Savings, by month'],
    [''],
    ['Saved', '2026-05-01'],
  ]),
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  bom: fc.constantFrom('', '\ufeff'),
});

const fileArbitrary = sheetArbitrary.map(sheet => {
  const { names, formatAmount, delimiter, newline, quotes } = sheet;
  const dates = Array.from({ length: sheet.monthCount }, (_, index) =>
    dayjs('2023-11-15').add(index, 'month').endOf('month'),
  );
  const getValue = (dateIndex: number, nameIndex: number) =>
    sheet.values[dateIndex * NAMES.length + nameIndex] ?? 0;
  const dateTexts = dates.map(date => date.format(sheet.dateFormat));
  const rowsByLayout = {
    down: [
      ['Date', ...names],
      ...dateTexts.map((date, dateIndex) => [
        date,
        ...names.map((_, index) => formatAmount(getValue(dateIndex, index))),
      ]),
    ],
    across: [
      ['Account', ...dateTexts],
      ...names.map((name, nameIndex) => [
        name,
        ...dates.map((_, index) => formatAmount(getValue(index, nameIndex))),
      ]),
    ],
    long: [
      ['Holding', 'Value', 'Date'],
      ...names.flatMap((name, nameIndex) =>
        dateTexts.map((date, index) => [
          name,
          formatAmount(getValue(index, nameIndex)),
          date,
        ]),
      ),
    ],
  };
  const rows = [...sheet.titleRows, ...rowsByLayout[sheet.layout]];
  const csv = Papa.unparse(rows, { delimiter, newline, quotes });
  const balances = dates.flatMap((date, dateIndex) =>
    names.map((holding, nameIndex) => ({
      date: date.format('YYYY-MM-DD'),
      holding,
      valuePence: getValue(dateIndex, nameIndex),
    })),
  );
  return { csv: sheet.bom + csv, balances };
});

const damageArbitrary = fc.array(
  fc.record({
    offset: fc.nat(600),
    deleteCount: fc.nat(12),
    insertedBytes: fc.oneof(
      fc.uint8Array({ maxLength: 4 }),
      fc.constantFrom(...'",;\t\n-(').map(text => Buffer.from(text)),
    ),
  }),
  { minLength: 1, maxLength: 6 },
);

test('a generated file gives the balances that it was written from', () => {
  fc.assert(
    fc.property(fileArbitrary, ({ csv, balances }) => {
      const result = parseImportFile(Buffer.from(csv), OPTIONS);
      expect(result.ok ? previewBalances(result.file) : result).toMatchObject({
        balances,
        unreadableCells: [],
      });
    }),
    RUN_OPTIONS,
  );
});

test('a damaged file gives valid balances or a refusal', () => {
  fc.assert(
    fc.property(fileArbitrary, damageArbitrary, ({ csv }, edits) => {
      const bytes = [...Buffer.from(csv)];
      for (const { offset, deleteCount, insertedBytes } of edits) {
        bytes.splice(
          offset % (bytes.length + 1),
          deleteCount,
          ...insertedBytes,
        );
      }

      const result = parseImportFile(Uint8Array.from(bytes), OPTIONS);

      const balances = result.ok ? previewBalances(result.file).balances : [];
      const invalidBalances = balances.filter(
        ({ date, holding, valuePence }) =>
          !/^\d{4}-\d\d-\d\d$/.test(date) ||
          date > OPTIONS.today ||
          holding === '' ||
          !Number.isSafeInteger(valuePence) ||
          valuePence < 0,
      );
      expect(invalidBalances).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});
