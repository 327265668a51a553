import { PAGE_ROW_COUNT, selectRows } from '../db/bulkRows';
import {
  countSnapshots,
  listAllEntries,
  listShareSpans,
} from '../db/csvQueries';
import type { Executor } from '../db/database';
import { listGoals } from '../db/goalRepository';
import { readPortfolio } from '../db/portfolioQueries';
import { recurringContributions } from '../db/schema';
import { forEachSnapshotPage } from '../db/snapshotRepository';
import { toCalendarDate } from '../domain/calendarDate';
import { formatRows, formatTable } from '../domain/export/csvFormat';
import {
  getEntryColumns,
  getHoldingColumns,
  GOAL_COLUMNS,
  toRecurringRow,
} from '../domain/export/recordColumns';
import {
  formatSnapshotHeader,
  formatSnapshotRows,
  listSnapshotColumns,
} from '../domain/export/snapshotTable';
import type { Holding } from '../domain/holding';
import type { OutgoingFile } from '../services/files';
import {
  createProgressReporter,
  type ProgressListener,
  type ProgressReporter,
} from '../utils/progress';
import type { OperationContext } from './operation';

function indexNames(
  records: { id: string; name: string }[],
): Map<string, string> {
  return new Map(records.map(({ id, name }) => [id, name]));
}

async function formatEntries(
  executor: Executor,
  holdings: Holding[],
  reportProgress: ProgressReporter,
): Promise<string> {
  const columns = getEntryColumns(indexNames(holdings));
  const entries = await listAllEntries(executor);
  const parts = [formatTable(columns, [])];
  for (let offset = 0; offset < entries.length; offset += PAGE_ROW_COUNT) {
    await reportProgress(offset / entries.length);
    parts.push(
      formatRows(columns, entries.slice(offset, offset + PAGE_ROW_COUNT)),
    );
  }
  const recurring = await selectRows(executor, recurringContributions);
  return parts.join('') + formatRows(columns, recurring.map(toRecurringRow));
}

async function formatSnapshots(
  executor: Executor,
  holdings: Holding[],
  reportProgress: ProgressReporter,
): Promise<string> {
  const columns = listSnapshotColumns(holdings, await listShareSpans(executor));
  const snapshotCount = await countSnapshots(executor);
  const parts = [formatSnapshotHeader(columns)];
  let formattedCount = 0;
  await forEachSnapshotPage(executor, async page => {
    parts.push(formatSnapshotRows(columns, page));
    formattedCount += page.length;
    await reportProgress(formattedCount / snapshotCount);
  });
  return parts.join('');
}

/** Returns the four CSV files, read under one lock so that they agree. */
export function createCsvExport(
  { database, clock }: Pick<OperationContext, 'database' | 'clock'>,
  onProgress?: ProgressListener,
): Promise<OutgoingFile[]> {
  const reportProgress = createProgressReporter(onProgress);
  return database.read(async executor => {
    const today = toCalendarDate(clock.now());
    const goals = await listGoals(executor);
    const { holdings } = await readPortfolio(executor, today);
    const contents = {
      holdings: formatTable(getHoldingColumns(indexNames(goals)), holdings),
      entries: await formatEntries(executor, holdings, fraction =>
        reportProgress(fraction / 2),
      ),
      snapshots: await formatSnapshots(executor, holdings, fraction =>
        reportProgress((1 + fraction) / 2),
      ),
      goals: formatTable(GOAL_COLUMNS, goals),
    };
    return Object.entries(contents).map(([name, content]) => ({
      name: `farthing-${name}.csv`,
      mimeType: 'text/csv',
      content,
    }));
  });
}
