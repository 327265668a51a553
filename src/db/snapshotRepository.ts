import { type SQL, sql } from 'drizzle-orm';

import type { CalendarDate } from '../domain/calendarDate';
import type {
  Snapshot,
  SnapshotShare,
  SnapshotTotal,
} from '../domain/snapshot';
import { selectRows, toSqlList } from './bulkRows';
import type { Executor } from './database';
import { snapshots, snapshotShares } from './schema';

const SNAPSHOT_PAGE_ROW_COUNT = 500;

/**
 * Every holding id that has a share, deleted holdings included. It takes one
 * index seek for each id, where `DISTINCT` would scan every share.
 */
const SHARE_OWNERS = sql`(
  WITH RECURSIVE ids (id) AS (
    SELECT min(holding_id) FROM snapshot_shares
    UNION ALL
    SELECT (SELECT min(holding_id) FROM snapshot_shares WHERE holding_id > id)
    FROM ids WHERE id IS NOT NULL
  )
  SELECT id FROM ids WHERE id IS NOT NULL
)`;

/** A scalar subquery for a holding's share on `date`. NULL before its first. */
export function selectSharePence(
  holdingId: SQL | string,
  date: SQL | CalendarDate | null,
): SQL {
  return sql`(
    SELECT share.net_worth_pence FROM snapshot_shares AS share
    WHERE share.holding_id = ${holdingId} AND share.date <= ${date}
    ORDER BY share.date DESC LIMIT 1
  )`;
}

async function findLatestTotal(
  executor: Executor,
  condition: SQL,
): Promise<SnapshotTotal | null> {
  const [row] = await executor.values<[CalendarDate, number]>(sql`
    SELECT date, net_worth_pence FROM snapshots
    WHERE ${condition} ORDER BY date DESC LIMIT 1`);
  return row ? { date: row[0], netWorthPence: row[1] } : null;
}

async function attachShares(
  executor: Executor,
  total: SnapshotTotal | null,
): Promise<Snapshot | null> {
  if (total === null) {
    return null;
  }
  const rows = await executor.values<[string, number]>(sql`
    SELECT owner.id, ${selectSharePence(sql`owner.id`, total.date)} AS pence
    FROM ${SHARE_OWNERS} AS owner WHERE pence <> 0`);
  return { ...total, perHolding: Object.fromEntries(rows) };
}

export function findLastSnapshotTotal(
  executor: Executor,
): Promise<SnapshotTotal | null> {
  return findLatestTotal(executor, sql`true`);
}

export function findSnapshotTotalBefore(
  executor: Executor,
  date: CalendarDate,
): Promise<SnapshotTotal | null> {
  return findLatestTotal(executor, sql`date < ${date}`);
}

export async function findSnapshotBefore(
  executor: Executor,
  date: CalendarDate,
): Promise<Snapshot | null> {
  return attachShares(executor, await findSnapshotTotalBefore(executor, date));
}

export async function findSnapshotOnOrBefore(
  executor: Executor,
  date: CalendarDate,
): Promise<Snapshot | null> {
  const total = await findLatestTotal(executor, sql`date <= ${date}`);
  return attachShares(executor, total);
}

/** Passes every snapshot to `onPage`, oldest first. */
export async function forEachSnapshotPage(
  executor: Executor,
  onPage: (page: Snapshot[]) => Promise<void> | void,
): Promise<void> {
  const currentShares: Record<string, number> = {};
  for (let afterDate = ''; ;) {
    const totals = await selectRows(
      executor,
      snapshots,
      sql`WHERE date > ${afterDate} ORDER BY date LIMIT ${SNAPSHOT_PAGE_ROW_COUNT}`,
    );
    const lastDate = totals[totals.length - 1]?.date;
    if (lastDate === undefined) {
      return;
    }
    const shares = await executor.values<[CalendarDate, string, number]>(sql`
      SELECT date, holding_id, net_worth_pence FROM snapshot_shares
      WHERE holding_id IN ${SHARE_OWNERS}
        AND date > ${afterDate} AND date <= ${lastDate}
      ORDER BY date DESC`);
    await onPage(
      totals.map(({ date, netWorthPence }) => {
        applySharesUpTo(date, shares, currentShares);
        return { date, netWorthPence, perHolding: { ...currentShares } };
      }),
    );
    afterDate = lastDate;
  }
}

/** Pops the shares up to `date` from `shares`, which is newest first. */
function applySharesUpTo(
  date: CalendarDate,
  shares: [CalendarDate, string, number][],
  perHolding: Record<string, number>,
): void {
  let share = shares[shares.length - 1];
  while (share && share[0] <= date) {
    if (share[2] === 0) {
      delete perHolding[share[1]];
    } else {
      perHolding[share[1]] = share[2];
    }
    shares.pop();
    share = shares[shares.length - 1];
  }
}

/** Returns the shares from `fromDate`, preceded by the last one before it. */
export function listSharesFrom(
  executor: Executor,
  holdingId: string,
  fromDate: CalendarDate,
): Promise<SnapshotShare[]> {
  return selectRows(
    executor,
    snapshotShares,
    sql`WHERE holding_id = ${holdingId} AND date >= coalesce((
      SELECT max(date) FROM snapshot_shares
      WHERE holding_id = ${holdingId} AND date < ${fromDate}
    ), '') ORDER BY date`,
  );
}

export async function deleteShares(
  executor: Executor,
  shares: readonly SnapshotShare[],
): Promise<void> {
  if (shares.length > 0) {
    const keys = JSON.stringify(shares.map(row => [row.holdingId, row.date]));
    await executor.run(sql`
      DELETE FROM snapshot_shares WHERE (holding_id, date) IN (
        SELECT value ->> 0, value ->> 1 FROM json_each(${keys})
      )`);
  }
}

/**
 * Creates the missing snapshots of `today` and `backfilledDates`. No share
 * starts on a date without a snapshot, so each repeats the total before it.
 * Creates none before onboarding, so that an empty app has no records.
 */
export async function ensureSnapshots(
  executor: Executor,
  today: CalendarDate,
  backfilledDates: readonly CalendarDate[] = [],
): Promise<void> {
  const dates = JSON.stringify([...new Set([today, ...backfilledDates])]);
  await executor.run(sql`
    INSERT INTO snapshots (date, net_worth_pence, is_backfilled)
    SELECT value, coalesce((
      SELECT net_worth_pence FROM snapshots
      WHERE date < value ORDER BY date DESC LIMIT 1
    ), 0), value <> ${today}
    FROM json_each(${dates}) WHERE EXISTS (SELECT 1 FROM goals)
    ON CONFLICT DO UPDATE SET is_backfilled = false
    WHERE NOT excluded.is_backfilled`);
}

/** Adds each step's pence to the total of every snapshot from its date on. */
export async function addToSnapshotTotals(
  executor: Executor,
  steps: readonly [CalendarDate, number][],
): Promise<void> {
  if (steps.length === 0) {
    return;
  }
  await executor.run(sql`
    WITH steps AS MATERIALIZED (
      SELECT value ->> 0 AS date, sum(value ->> 1) AS pence
      FROM jsonb_each(${JSON.stringify(steps)}) GROUP BY 1
    ), intervals AS MATERIALIZED (
      SELECT date AS start_date,
        lead(date, 1, '9999') OVER (ORDER BY date) AS end_date,
        sum(pence) OVER (ORDER BY date) AS pence
      FROM steps
    ), changes AS MATERIALIZED (
      SELECT snapshots.date, pence FROM intervals CROSS JOIN snapshots
      WHERE pence <> 0 AND date >= start_date AND date < end_date
    )
    UPDATE snapshots SET net_worth_pence = net_worth_pence + changes.pence
    FROM changes WHERE snapshots.date = changes.date`);
}

/** An unused snapshot, as after a mistyped date, would extend the charts. */
export async function deleteUnusedBackfilledSnapshots(
  executor: Executor,
  dates: readonly CalendarDate[],
): Promise<void> {
  if (dates.length === 0) {
    return;
  }
  await executor.run(sql`
    DELETE FROM snapshots
    WHERE is_backfilled AND date IN ${toSqlList(dates)}
      AND NOT EXISTS (SELECT 1 FROM entries WHERE date = snapshots.date)
      AND NOT EXISTS (
        SELECT 1 FROM snapshot_shares
        WHERE holding_id IN ${SHARE_OWNERS} AND date = snapshots.date
      )`);
}
