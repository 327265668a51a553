import { type SQL, sql } from 'drizzle-orm';

import { type CalendarDate, toCalendarDate } from '../domain/calendarDate';
import type { Holding } from '../domain/holding';
import { calculatePositionPence } from '../domain/ledger/replayEntries';
import { getPriceKey, toPriceId, type Price } from '../domain/price';
import {
  type HoldingEventType,
  type NetWorthSummary,
  summariseNetWorth,
  type ValuedHolding,
} from '../domain/valuedHolding';
import type { Executor } from './database';
import { listHoldings } from './holdingRepository';
import { listPrices } from './priceRepository';
import {
  findSnapshotTotalBefore,
  selectSharePence,
} from './snapshotRepository';

export interface Portfolio {
  /** Oldest first, closed holdings included. */
  holdings: ValuedHolding[];
  summary: NetWorthSummary;
}

type Activity = [
  holdingId: string,
  lastUpdatedOn: CalendarDate | null,
  lastValuedOn: CalendarDate | null,
  previousValuePence: number | null,
  netFlowPence: number,
];

function selectLastEntryDate(condition: SQL): SQL {
  return sql`(
    SELECT date FROM entries WHERE holding_id = holdings.id AND ${condition}
    ORDER BY date DESC LIMIT 1
  )`;
}

async function readActivityByHolding(
  executor: Executor,
  previousDate: CalendarDate | null,
): Promise<Map<string, Activity>> {
  const rows = await executor.values<Activity>(sql`
    SELECT id,
      ${selectLastEntryDate(sql`NOT is_allowance_only`)},
      CASE WHEN ticker IS NULL
        THEN ${selectLastEntryDate(sql`type IN ('valuation', 'added')`)} END,
      abs(${selectSharePence(sql`holdings.id`, previousDate)}),
      (SELECT coalesce(sum(change_pence), 0) FROM entries
        WHERE holding_id = holdings.id AND date > ${previousDate}
          AND type <> 'valuation')
    FROM holdings`);
  return new Map(rows.map(row => [row[0], row]));
}

async function listHoldingEventTypes(
  executor: Executor,
  previousDate: CalendarDate | null,
): Promise<HoldingEventType[]> {
  const rows = await executor.values<[HoldingEventType]>(sql`
    SELECT DISTINCT type FROM entries
    WHERE date > ${previousDate} AND type IN ('added', 'removed')
      AND change_pence <> 0`);
  return rows.flat();
}

function toValuedHolding(
  holding: Holding,
  priceById: ReadonlyMap<string, Price>,
  activity: Activity | undefined,
): ValuedHolding {
  const priceKey = getPriceKey(holding);
  const price = (priceKey && priceById.get(toPriceId(priceKey))) ?? null;
  const valuePence = calculatePositionPence(
    { balancePence: holding.manualValuePence ?? 0, quantity: holding.quantity },
    price?.priceGbp ?? null,
  );
  const [, updatedOn, valuedOn, previousValuePence = null, netFlowPence = 0] =
    activity ?? [];
  const lastUpdatedOn = updatedOn ?? toCalendarDate(holding.createdAt);
  // Extends the row in place, because copying it doubles this function's time.
  return Object.assign(holding, {
    valuePence,
    price,
    lastUpdatedOn,
    lastValuedOn: valuedOn ?? lastUpdatedOn,
    previousValuePence,
    growthPence:
      previousValuePence === null
        ? null
        : valuePence - previousValuePence - netFlowPence,
  });
}

export async function readPortfolio(
  executor: Executor,
  today: CalendarDate,
): Promise<Portfolio> {
  const previousSnapshot = await findSnapshotTotalBefore(executor, today);
  const previousDate = previousSnapshot?.date ?? null;
  const prices = await listPrices(executor);
  const priceById = new Map(prices.map(price => [toPriceId(price), price]));
  const activityByHolding = await readActivityByHolding(executor, previousDate);
  const holdings = (await listHoldings(executor)).map(holding =>
    toValuedHolding(holding, priceById, activityByHolding.get(holding.id)),
  );
  const eventTypes = await listHoldingEventTypes(executor, previousDate);
  const summary = summariseNetWorth(holdings, previousSnapshot, eventTypes);
  return { holdings, summary };
}
