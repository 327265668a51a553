import { type SQL, sql } from 'drizzle-orm';

import { type CalendarDate, countDaysBetween } from '../domain/calendarDate';
import {
  getRangeStart,
  type HistoryPoint,
  type HistoryRange,
} from '../domain/history';
import type { Executor } from './database';
import { selectSharePence } from './snapshotRepository';

const MAX_POINT_COUNT = 200;

interface Series {
  /** An expression over `snapshots`. */
  valuePence: SQL;
  /** A scalar subquery for the date on which the series starts. */
  firstDate: SQL;
}

/** Each bucket of days yields two points: its trough and its peak. */
function getBucketDayCount(dayCount: number): number {
  return dayCount <= MAX_POINT_COUNT
    ? 1
    : Math.ceil(dayCount / (MAX_POINT_COUNT / 2));
}

async function listHistory(
  executor: Executor,
  series: Series,
  range: HistoryRange,
  today: CalendarDate,
): Promise<HistoryPoint[]> {
  const rangeStart = getRangeStart(range, today) ?? '';
  const [[firstDate] = []] = await executor.values<[CalendarDate | null]>(sql`
    SELECT max(${series.firstDate}, coalesce(
      (SELECT max(date) FROM snapshots WHERE date <= ${rangeStart}), ''
    ))`);
  if (!firstDate) {
    return [];
  }
  const startDate = firstDate > rangeStart ? firstDate : rangeStart;
  const bucketDayCount = getBucketDayCount(countDaysBetween(startDate, today));
  // With min() or max(), SQLite takes the other columns from the same row.
  const rows = await executor.values<[CalendarDate, number]>(sql`
    WITH points AS MATERIALIZED (
      SELECT date, ${series.valuePence} AS pence,
        CAST(julianday(date) / ${bucketDayCount} AS INTEGER) AS bucket
      FROM snapshots WHERE date BETWEEN ${firstDate} AND ${today}
    )
    SELECT date, min(pence) FROM points GROUP BY bucket
    UNION SELECT date, max(pence) FROM points GROUP BY bucket
    UNION SELECT date, pence FROM points
      WHERE date IN (${firstDate}, (SELECT max(date) FROM points))
    ORDER BY date`);
  return rows.map(([date, valuePence]) => ({ date, valuePence }));
}

/**
 * Returns about 200 points at most, oldest first. The first is the last
 * snapshot on or before the start of `range`, so a line can start at the edge.
 */
export function listNetWorthHistory(
  executor: Executor,
  range: HistoryRange,
  today: CalendarDate,
): Promise<HistoryPoint[]> {
  const series = {
    valuePence: sql`net_worth_pence`,
    firstDate: sql`(SELECT min(date) FROM snapshots)`,
  };
  return listHistory(executor, series, range, today);
}

/** As `listNetWorthHistory`, for one holding. A debt's values are positive. */
export function listHoldingHistory(
  executor: Executor,
  holdingId: string,
  range: HistoryRange,
  today: CalendarDate,
): Promise<HistoryPoint[]> {
  const sharePence = selectSharePence(holdingId, sql`snapshots.date`);
  const series = {
    valuePence: sql`abs(coalesce(${sharePence}, 0))`,
    firstDate: sql`(
      SELECT min(date) FROM entries
      WHERE holding_id = ${holdingId} AND NOT is_allowance_only
    )`,
  };
  return listHistory(executor, series, range, today);
}
