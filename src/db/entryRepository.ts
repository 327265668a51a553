import { eq, sql } from 'drizzle-orm';

import type { CalendarDate } from '../domain/calendarDate';
import type { Entry, EntryWithCounterpart } from '../domain/entry';
import type { TaxTreatment } from '../domain/holding';
import { selectRows, toSqlList } from './bulkRows';
import type { Executor } from './database';
import { entries } from './schema';

/** Oldest first. */
export function listEntries(
  executor: Executor,
  holdingId: string,
): Promise<Entry[]> {
  return selectRows(
    executor,
    entries,
    sql`WHERE holding_id = ${holdingId} ORDER BY date, sequence`,
  );
}

/** Oldest first, from the last change of value before `date` onwards. */
export function listEntriesAround(
  executor: Executor,
  holdingId: string,
  date: CalendarDate,
): Promise<Entry[]> {
  const previousDate = sql`(
    SELECT date FROM entries
    WHERE holding_id = ${holdingId} AND date < ${date} AND NOT is_allowance_only
    ORDER BY date DESC LIMIT 1
  )`;
  return selectRows(
    executor,
    entries,
    sql`WHERE holding_id = ${holdingId}
      AND date >= coalesce(${previousDate}, ${date})
      ORDER BY date, sequence`,
  );
}

export async function findEntry(
  executor: Executor,
  entryId: string,
): Promise<EntryWithCounterpart | null> {
  const rows = await selectRows(
    executor,
    entries,
    sql`WHERE id = ${entryId}
      OR transfer_id = (SELECT transfer_id FROM entries WHERE id = ${entryId})`,
  );
  const entry = rows.find(row => row.id === entryId);
  const counterpart = rows.find(row => row.id !== entryId) ?? null;
  return entry ? { entry, counterpart } : null;
}

export async function deleteEntries(
  executor: Executor,
  entryIds: readonly string[],
): Promise<void> {
  if (entryIds.length > 0) {
    await executor.run(
      sql`DELETE FROM entries WHERE id IN ${toSqlList(entryIds)}`,
    );
  }
}

/** Updates the other holdings' entries of every transfer with `holdingId`. */
export async function updateTransferCounterparts(
  executor: Executor,
  holdingId: string,
  changes: { transferId: null } | { counterpartTaxTreatment: TaxTreatment },
): Promise<void> {
  const ownTransferIds = executor
    .select({ transferId: entries.transferId })
    .from(entries)
    .where(eq(entries.holdingId, holdingId));
  await executor
    .update(entries)
    .set(changes)
    .where(
      sql`holding_id <> ${holdingId} AND transfer_id IN ${ownTransferIds}`,
    );
}
