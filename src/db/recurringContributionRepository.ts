import { eq, sql } from 'drizzle-orm';

import type { CalendarDate } from '../domain/calendarDate';
import {
  compareDueDates,
  type DuePayment,
  listDuePayments,
} from '../domain/duePayments';
import type { RecurringContribution } from '../domain/recurringContribution';
import { selectRows, upsertRows } from './bulkRows';
import type { Executor } from './database';
import { listEntriesAround } from './entryRepository';
import { listHoldingsById } from './holdingRepository';
import { recurringContributions } from './schema';

/** Oldest first. */
export function listRecurringContributions(
  executor: Executor,
  holdingId: string,
): Promise<RecurringContribution[]> {
  return selectRows(
    executor,
    recurringContributions,
    sql`WHERE holding_id = ${holdingId} ORDER BY created_at, rowid`,
  );
}

export function listAllRecurringContributions(
  executor: Executor,
): Promise<RecurringContribution[]> {
  return selectRows(executor, recurringContributions, sql`ORDER BY rowid`);
}

export async function findRecurringContribution(
  executor: Executor,
  id: string,
): Promise<RecurringContribution | null> {
  const [row] = await selectRows(
    executor,
    recurringContributions,
    sql`WHERE id = ${id}`,
  );
  return row ?? null;
}

export function upsertRecurringContribution(
  executor: Executor,
  recurringContribution: RecurringContribution,
): Promise<void> {
  return upsertRows(executor, recurringContributions, [recurringContribution]);
}

export async function deleteRecurringContributionById(
  executor: Executor,
  id: string,
): Promise<void> {
  await executor
    .delete(recurringContributions)
    .where(eq(recurringContributions.id, id));
}

/** Returns the due payments of every holding, oldest first. */
export async function readDuePayments(
  executor: Executor,
  today: CalendarDate,
): Promise<DuePayment[]> {
  const dueRows = await selectRows(
    executor,
    recurringContributions,
    sql`WHERE NOT is_paused
      AND next_due_date <= min(${today}, coalesce(end_date, ${today}))
      ORDER BY next_due_date, rowid`,
  );
  const holdingIds = dueRows.map(row => row.holdingId);
  const payments: DuePayment[] = [];
  for (const holding of await listHoldingsById(executor, holdingIds)) {
    const rows = dueRows.filter(row => row.holdingId === holding.id);
    const firstDueDate = rows[0]?.nextDueDate ?? today;
    const entries = await listEntriesAround(executor, holding.id, firstDueDate);
    payments.push(...listDuePayments(holding, rows, entries, today));
  }
  return payments.sort(compareDueDates);
}
