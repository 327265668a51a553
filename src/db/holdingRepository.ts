import { eq, sql } from 'drizzle-orm';

import type { Holding } from '../domain/holding';
import { selectRows, toSqlList } from './bulkRows';
import type { Executor } from './database';
import { holdings } from './schema';

/** Oldest first, closed holdings included. */
export function listHoldings(executor: Executor): Promise<Holding[]> {
  return selectRows(executor, holdings, sql`ORDER BY created_at, rowid`);
}

export function listHoldingsById(
  executor: Executor,
  holdingIds: readonly string[],
): Promise<Holding[]> {
  return selectRows(
    executor,
    holdings,
    sql`WHERE id IN ${toSqlList(holdingIds)}`,
  );
}

export function listOpenHoldingsByTicker(
  executor: Executor,
  ticker: string,
): Promise<Holding[]> {
  return selectRows(
    executor,
    holdings,
    sql`WHERE ticker = ${ticker} AND archived_at IS NULL`,
  );
}

/** Also deletes the holdings' entries and recurring contributions. */
export async function deleteHoldings(
  executor: Executor,
  holdingIds: readonly string[],
): Promise<void> {
  if (holdingIds.length > 0) {
    await executor.delete(holdings).where(sql`id IN ${toSqlList(holdingIds)}`);
  }
}

export async function updateHoldingGoal(
  executor: Executor,
  holdingId: string,
  changes: Partial<Pick<Holding, 'goalId' | 'countsTowardGoal'>>,
): Promise<void> {
  await executor
    .update(holdings)
    .set(changes)
    .where(eq(holdings.id, holdingId));
}
