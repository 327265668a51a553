import { sql } from 'drizzle-orm';

import {
  calculateChangeBreakdown,
  type ChangeBreakdown,
  type EntryTotals,
  type Period,
} from '../domain/changeBreakdown';
import type { EntryType } from '../domain/entry';
import type { Executor } from './database';
import { listHoldings } from './holdingRepository';
import {
  findSnapshotBefore,
  findSnapshotOnOrBefore,
} from './snapshotRepository';

async function readEntryTotals(
  executor: Executor,
  { startDate, endDate }: Period,
): Promise<Map<string, EntryTotals>> {
  const rows = await executor.values<[string, EntryType, number]>(sql`
    SELECT holding_id, type, sum(change_pence) FROM entries
    WHERE date BETWEEN ${startDate ?? ''} AND ${endDate} AND type <> 'valuation'
    GROUP BY holding_id, type`);

  const totalsByHoldingId = new Map<string, EntryTotals>();
  for (const [holdingId, type, pence] of rows) {
    totalsByHoldingId.set(holdingId, {
      ...totalsByHoldingId.get(holdingId),
      [type]: pence,
    });
  }
  return totalsByHoldingId;
}

export async function readChangeBreakdown(
  executor: Executor,
  period: Period,
): Promise<ChangeBreakdown> {
  return calculateChangeBreakdown({
    baseline:
      period.startDate === null
        ? null
        : await findSnapshotBefore(executor, period.startDate),
    finalSnapshot: await findSnapshotOnOrBefore(executor, period.endDate),
    holdings: await listHoldings(executor),
    entryTotalsByHoldingId: await readEntryTotals(executor, period),
  });
}
