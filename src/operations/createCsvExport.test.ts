import Papa from 'papaparse';

import { createTestContext } from '../../__tests__/support/createTestContext';
import {
  addTestHolding,
  createContextWithGoal,
  readNetWorthByDate,
} from '../../__tests__/support/csvFixtures';
import { importCsv, planCsv } from '../../dev/importCsv';
import { insertRows } from '../db/bulkRows';
import { listHoldings } from '../db/holdingRepository';
import { recurringContributions } from '../db/schema';
import { parseImportFile } from '../domain/import/parseImportFile';
import { createCsvExport } from './createCsvExport';
import { recordValuation } from './entryOperations';
import { closeHolding, deleteHolding } from './holdingOperations';

let context;

async function exportFile(name: string): Promise<string> {
  const files = await createCsvExport(context);
  return String(
    files.find(file => file.name === `farthing-${name}.csv`)?.content,
  );
}

async function exportRows(name: string) {
  const csv = await exportFile(name);
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

beforeEach(async () => {
  context = await createContextWithGoal({ now: '2026-12-01T12:00:00Z' });
});

test('an empty database gives four files with a BOM and a header', async () => {
  const files = await createCsvExport(await createTestContext());

  expect(files.map(({ name, content }) => [name, content])).toEqual([
    [
      'farthing-holdings.csv',
      expect.stringMatching(/^\ufeffHolding ID,.*\r\n$/),
    ],
    ['farthing-entries.csv', expect.stringMatching(/^\ufeffEntry ID,.*\r\n$/)],
    ['farthing-snapshots.csv', '\ufeffDate,Net worth\r\n'],
    ['farthing-goals.csv', expect.stringMatching(/^\ufeffGoal ID,.*\r\n$/)],
  ]);
});

test('the goals file has pounds with two decimals and ISO dates', async () => {
  expect(await exportRows('goals')).toMatchObject([
    { Name: 'Retirement', Target: '100000.00', 'Target date': '2037-01-11' },
  ]);
});

test('the holdings file has a priced holding’s quantity and price', async () => {
  await addTestHolding(context, {
    category: 'crypto',
    ticker: 'SHIB',
    quantity: '10000000',
    manualPriceGbp: '0.0000126',
  });

  expect(await exportRows('holdings')).toMatchObject([
    {
      Ticker: 'SHIB',
      Quantity: '10000000',
      Price: '0.0000126',
      Value: '126.00',
    },
  ]);
});

test('negative amounts stay numbers while a note stays text', async () => {
  const holdingId = await addTestHolding(context);
  await recordValuation(context, {
    holdingId,
    date: '2026-12-01',
    valuePence: 99_950,
    note: '-50p, "fee"\nsecond line',
  });

  expect((await exportRows('entries'))[1]).toMatchObject({
    'Change in value': '-0.50',
    Note: '\'-50p, "fee"\nsecond line',
  });
});

test('the entries file lists recurring contributions without an amount', async () => {
  const holdingId = await addTestHolding(context);
  const recurringContribution = {
    id: 'recurring-1',
    holdingId,
    amountPence: 25_000,
    paymentSource: null,
    dayOfMonth: 31,
    nextDueDate: '2026-12-31',
    endDate: null,
    isPaused: false,
    createdAt: '2026-12-01T12:00:00.000Z',
  };
  await context.database.transaction(executor =>
    insertRows(executor, recurringContributions, [recurringContribution]),
  );

  expect((await exportRows('entries'))[1]).toMatchObject({
    Holding: 'Saver',
    Type: 'recurring',
    Amount: '',
    'Monthly amount': '250.00',
    'Next due': '2026-12-31',
  });
});

test.each(['=1+1', '+44 fund', '-pot', '@home'])(
  'no file has a cell that starts with the name %s',
  async name => {
    await addTestHolding(context, { name });

    const files = await createCsvExport(context);

    const cells = files.flatMap(file =>
      Papa.parse(String(file.content)).data.flat(),
    );
    expect(cells.filter(cell => String(cell).endsWith(name))).toEqual(
      Array(3).fill(`'${name}`),
    );
  },
);

test.each(['=1+1', "'=1+1", 'Mum\'s "rainy day", café', '2024', 'Oct 26'])(
  'the name %s reads back as the same text',
  async name => {
    await addTestHolding(context, { name });
    const otherContext = await createContextWithGoal();

    await importCsv(otherContext, await exportFile('snapshots'));

    expect(await otherContext.database.read(listHoldings)).toMatchObject([
      { name },
    ]);
  },
);

test.each(['holdings', 'entries', 'goals'])(
  'the importer refuses the %s file and names the snapshots file',
  async name => {
    await addTestHolding(context);
    const bytes = Buffer.from(await exportFile(name));

    expect(parseImportFile(bytes, { today: '2027-01-11' })).toEqual({
      ok: false,
      message: expect.stringContaining('farthing-snapshots.csv'),
    });
  },
);

describe('with duplicate, reserved, closed and deleted holdings', () => {
  beforeEach(async () => {
    await addTestHolding(context, { name: 'ISA', balancePence: 100 });
    await addTestHolding(context, { name: 'ISA', balancePence: 200 });
    await addTestHolding(context, { name: 'Total', balancePence: 400 });
    await addTestHolding(context, {
      name: 'Dad',
      category: 'loan',
      balancePence: 50,
    });
    const closedId = await addTestHolding(context, {
      name: 'Bond',
      balancePence: 800,
    });
    const deletedId = await addTestHolding(context, { balancePence: 1600 });
    context.clock.setNow('2026-12-02T12:00:00Z');
    await closeHolding(context, { holdingId: closedId });
    await deleteHolding(context, { holdingId: deletedId });
    context.clock.setNow('2027-01-11T12:00:00Z');
    await addTestHolding(context, { name: 'New', balancePence: 3200 });
  });

  test('the snapshots file has one column for each', async () => {
    expect((await exportFile('snapshots')).split('\r\n')).toEqual([
      '\ufeffDate,Net worth,ISA,ISA (2),Total (1),Dad,Bond,New,Deleted holding',
      '2026-12-01,30.50,1.00,2.00,4.00,-0.50,8.00,,16.00',
      '2026-12-02,6.50,1.00,2.00,4.00,-0.50,closed,,closed',
      '2027-01-11,38.50,1.00,2.00,4.00,-0.50,,32.00,',
      '',
    ]);
  });

  test('it gives an empty app the same history', async () => {
    const otherContext = await createContextWithGoal();

    await importCsv(otherContext, await exportFile('snapshots'));

    expect(await readNetWorthByDate(otherContext)).toEqual({
      '2026-12-01': 3050,
      '2026-12-02': 650,
      '2027-01-11': 3850,
    });
  });

  test('it has nothing new for the app that wrote it', async () => {
    const { plans } = await planCsv(context, await exportFile('snapshots'));

    expect(
      plans.flatMap(plan => [...plan.valuations, ...plan.leftOutCells]),
    ).toEqual([]);
  });
});
