import { formatCellPosition } from './cell';
import { parseImportFile, parseImportFileInSlices } from './parseImportFile';
import { previewBalances } from './previewBalances';

const TODAY = '2027-01-11';
const EXPECTED_BALANCES = [
  { date: '2025-03-31', holding: 'Car loan', valuePence: 520000 },
  { date: '2025-03-31', holding: 'Holiday pot', valuePence: 125075 },
  { date: '2025-04-30', holding: 'Car loan', valuePence: 495000 },
];
const PLAIN_CSV =
  'Date,Holiday pot,Car loan\n2025-03-31,1250.75,5200\n2025-04-30,,4950\n';

function parseContent(content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return parseImportFile(bytes, { today: TODAY });
}

function previewContent(content: string | Uint8Array) {
  const result = parseContent(content);
  if (!result.ok) {
    throw new Error(`expected a readable file, received "${result.message}"`);
  }
  return previewBalances(result.file);
}

function listUnreadableCells(csv: string) {
  return previewContent(csv).unreadableCells.map(
    cell => `${formatCellPosition(cell)}: ${cell.error}`,
  );
}

function listNames(content: string | Uint8Array) {
  return [
    ...new Set(previewContent(content).balances.map(({ holding }) => holding)),
  ];
}

describe('layouts', () => {
  test.each(
    Object.entries({
      'dates down': PLAIN_CSV,
      'dates in the last column':
        'Car loan,Holiday pot,When\n5200,1250.75,31/3/25\n4950,,30/4/25',
      'dates across':
        'Name,Mar-25,Apr-25\nHoliday pot,1250.75,\nCar loan,(5200),(4950)',
      'dates across with sections and other columns':
        ',Opened,Type,Mar-25,Apr-25,Change\nAssets\nHoliday pot,1/2/2020,Cash,1250.75,,0\nDebts\nCar loan,3/4/2021,Debt,5200,4950,-250\nTotal,,,6450.75,4950,',
      'one row per value':
        'VALUE;Holding;DATE\n4950,00;Car loan;30.04.2025\n5.200;car loan.;31.03.2025\n1.250,75;Holiday pot;31.03.2025',
      'one row per value with unknown headings':
        'Taken,Where,How much\n31/3/25,Holiday pot,1250.75\n31/3/25,Car loan,5200\n30/4/25,Car loan,4950',
      'one row per value with a quantity':
        'Date,Account,Units,Balance\n31/3/25,Holiday pot,3,1250.75\n31/3/25,Car loan,1,5200\n30/4/25,Car loan,1,4950',
      'tabs and carriage returns': PLAIN_CSV.replace(/,/g, '\t').replace(
        /\n/g,
        '\r',
      ),
      'mixed line endings': PLAIN_CSV.replace('\n', '\r\n'),
      'titles and blank rows': `sep=,\nOur money\nExported,2025-05-01\n,,\n\n,Assets,Debts\n${PLAIN_CSV},,\n`,
      'a units row': PLAIN_CSV.replace('\n', '\n,GBP,GBP\n'),
      'a repeated header': PLAIN_CSV.replace(
        '5200\n',
        '5200\nDate,Holiday pot,Car loan\n',
      ),
      'totals, notes and a footnote':
        'Month,Holiday pot,Car loan,Net worth,Notes\nMar 2025,"£1,250.75","-£5,200.00",-3949.25,moved\nApr 2025,,"-£4,950.00",-4950,2\nTotal,1250.75,-10150,,\nFrom statements',
      'spaces before quoted amounts':
        'Date, Holiday pot, Car loan\n2025-03-31, "1,250.75", "5,200"\n2025-04-30, , "4,950"',
      'future months not filled in': `${PLAIN_CSV}2030-01-31,,\n`,
    }),
  )('reads %s', (_, csv) => {
    expect(previewContent(csv)).toMatchObject({
      balances: EXPECTED_BALANCES,
      unreadableCells: [],
    });
  });

  test('reads dates across with a single date', () => {
    expect(previewContent('Account,Mar-25\nSaver,10').balances).toEqual([
      { date: '2025-03-31', holding: 'Saver', valuePence: 1000 },
    ]);
  });

  test('reads a holding whose cells are mostly "n/a"', () => {
    const csv = 'Date,Saver\nMar-25,10\nApr-25,n/a\nApr-25,n/a';
    expect(listNames(csv)).toEqual(['Saver']);
  });

  test('reads every date month first when one date proves it', () => {
    const { balances } = previewContent('Date,Saver\n3/4/2025,1\n3/31/2025,2');
    expect(balances.map(({ date }) => date)).toEqual([
      '2025-03-04',
      '2025-03-31',
    ]);
  });

  test('names the totals and notes that it leaves out', () => {
    const csv = 'Date,Saver,Why,Total\n2025-03-31,5,bonus,5\nAverage,5,,5';
    expect(previewContent(csv).ignoredLabels).toEqual([
      'Average',
      'Why',
      'Total',
    ]);
  });
});

describe('names', () => {
  const csv = 'Date,Zoë’s café\n2025-03-31,£5';

  test.each(
    Object.entries({
      'UTF-8': Buffer.from(csv),
      'UTF-8 with a BOM': Buffer.from(`\ufeff${csv}`),
      'UTF-16LE': Buffer.from(`\ufeff${csv}`, 'utf16le'),
      'UTF-16BE': Buffer.from(`\ufeff${csv}`, 'utf16le').swap16(),
      'Windows-1252': Buffer.from(csv.replace('’', '\x92'), 'latin1'),
      'decomposed UTF-8': Buffer.from(csv.normalize('NFD')),
    }),
  )('keeps accents and apostrophes in %s', (_, bytes) => {
    expect(previewContent(bytes).balances).toEqual([
      { date: '2025-03-31', holding: 'Zoë’s café', valuePence: 500 },
    ]);
  });

  test('keeps two columns with one name apart', () => {
    expect(listNames('Date,ISA,isa\n2025-03-31,1,2')).toEqual([
      'ISA',
      'isa (2)',
    ]);
  });

  test('reads a holding with "total" inside its name', () => {
    expect(listNames('Date,US Total Market\n2025-03-31,1')).toEqual([
      'US Total Market',
    ]);
  });
});

describe('unreadable cells', () => {
  test.each([
    ['2025-05-31,#REF!,1', ['Row 4, column B: notAmount']],
    ['2025-05-31,$5,1', ['Row 4, column B: foreignCurrency']],
    ['2025-05-31,-5,1', ['Row 4, column B: negativeAsset']],
    ['2025-02-30,5,1', ['Row 4, column A: notDate']],
    [',5,1', ['Row 4, column A: missingDate']],
    ['2027-01-12,5,1', ['Row 4, column A: futureDate']],
    ['2025-05-31,1,300,4700', ['Row 4, column D: extraCells']],
    [
      '2025-04-30,,4900',
      [
        'Row 3, column C: conflictingAmounts',
        'Row 4, column C: conflictingAmounts',
      ],
    ],
  ])('lists the row "%s" as %j', (row, expectedCells) => {
    expect(listUnreadableCells(PLAIN_CSV + row)).toEqual(expectedCells);
  });

  test('lists an amount under an empty heading', () => {
    expect(listUnreadableCells('Date,Saver,\n2025-03-31,1,2')).toEqual([
      'Row 2, column C: missingName',
    ]);
  });

  test('lists a card in credit instead of reading it as a debt', () => {
    const csv = 'Date,Visa\nJan-25,-300\nFeb-25,20\nMar-25,-100';
    expect(listUnreadableCells(csv)).toEqual(['Row 3, column B: cardInCredit']);
  });

  test('counts title and blank rows in the row number', () => {
    expect(listUnreadableCells(`Title\n\n${PLAIN_CSV}2025-05-31,x,1`)).toEqual([
      'Row 6, column B: notAmount',
    ]);
  });
});

describe('refusals', () => {
  const names = Array.from({ length: 501 }, (_, index) => `Pot no. ${index}`);

  test.each([
    ['an empty file', ' \n', /empty/],
    ['an xlsx workbook', 'PK\x03\x04', /Save it as CSV/],
    ['an xls workbook', Buffer.from('d0cf11e0a1b1', 'hex'), /Save it as CSV/],
    ['a binary file', '\x89PNG\0\0', /isn’t a CSV/],
    ['a file over 10 MB', Buffer.alloc(10 * 2 ** 20 + 1, 65), /over 10 MB/],
    [
      '501 holdings across',
      `Date,${names.join()}\n2025-03-31${',1'.repeat(501)}`,
      /more than 500/,
    ],
    [
      '501 holdings down',
      `Account,Mar-25\n${names.join(',1\n')},1`,
      /more than 500/,
    ],
    ['a file without dates', 'Name,Value\nSaver,5', /No dates/],
    ['a file without headings', '2025-03-31,5,6', /headings is missing/],
    ['balances without names', 'Date,Balance\nMar-25,1\nMar-25,2', /no names/],
    ['totals alone', 'Date,Total\n2025-03-31,5', /no holdings/],
    ['dollars alone', 'Date,Saver\n2025-03-31,$5', /column B: Not in pounds/],
    ['an unclosed quote', `${PLAIN_CSV}2025-05-31,"5,1`, /Row 4 has a quot/],
    [
      'mixed date orders',
      'Date,Saver\n31/3/2025,1\n4/30/2025,2',
      /Row 2.*day first.*Row 3.*month first/,
    ],
    ['a second table down', `${PLAIN_CSV}\nDate,ISA\n2025-03-31,1`, /row 5/],
    [
      'a second table across',
      'Name,Jan-24,Feb-24\nISA,1,2\nName,Jan-25,Feb-25\nISA,3,4',
      /row 3/,
    ],
    [
      'two candidate value columns',
      'Date,Account,In,Out\n2025-03-31,Saver,1,2',
      /which column/,
    ],
    ['a long name', `Date,${'x'.repeat(81)}\n2025-03-31,1`, /80 characters/],
  ])('refuses %s and names the cause', (_, content, expectedMessage) => {
    expect(parseContent(content)).toEqual({
      ok: false,
      message: expect.stringMatching(expectedMessage),
    });
  });
});

test('parseImportFileInSlices can pause at every row of a long file', () => {
  const csv = `Date,Holiday pot\n${'2025-03-31,1250.75\n'.repeat(500)}`;

  const pauses = [
    ...parseImportFileInSlices(Buffer.from(csv), { today: TODAY }),
  ];

  expect(pauses.length).toBeGreaterThanOrEqual(500);
});
