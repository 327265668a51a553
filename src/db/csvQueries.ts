import { sql } from 'drizzle-orm';

import type { CalendarDate } from '../domain/calendarDate';
import type { Entry } from '../domain/entry';
import type { ShareSpan } from '../domain/export/snapshotTable';
import type { StoredRecords } from '../domain/import/importTarget';
import { selectRows } from './bulkRows';
import type { Executor } from './database';
import { listEntries } from './entryRepository';
import { listHoldings } from './holdingRepository';
import { entries } from './schema';

/** Returns net worth in pence by date, oldest first. */
export async function readSnapshotTotals(
  executor: Executor,
): Promise<Map<CalendarDate, number>> {
  return new Map(
    await executor.values<[CalendarDate, number]>(
      sql`SELECT date, net_worth_pence FROM snapshots ORDER BY date`,
    ),
  );
}

/** Reads what an import is compared with. Priced holdings take no balances. */
export async function readStoredRecords(
  executor: Executor,
): Promise<StoredRecords> {
  const holdings = await listHoldings(executor);
  const entriesByHoldingId = new Map<string, Entry[]>();
  for (const { id } of holdings.filter(({ ticker }) => ticker === null)) {
    entriesByHoldingId.set(id, await listEntries(executor, id));
  }
  const snapshotsByDate = await readSnapshotTotals(executor);
  return { holdings, entriesByHoldingId, snapshotsByDate };
}

/** Oldest first. */
export function listAllEntries(executor: Executor): Promise<Entry[]> {
  return selectRows(
    executor,
    entries,
    sql`ORDER BY date, holding_id, sequence`,
  );
}

/** Includes deleted holdings. */
export async function listShareSpans(executor: Executor): Promise<ShareSpan[]> {
  const rows = await executor.values<[string, CalendarDate, CalendarDate]>(sql`
    SELECT holding_id, min(date), max(date) FROM snapshot_shares
    GROUP BY holding_id ORDER BY min(date)`);
  return rows.map(([holdingId, firstDate, lastDate]) => ({
    holdingId,
    firstDate,
    lastDate,
  }));
}

export async function countSnapshots(executor: Executor): Promise<number> {
  const [row] = await executor.values<[number]>(
    sql`SELECT count(*) FROM snapshots`,
  );
  return row?.[0] ?? 0;
}
