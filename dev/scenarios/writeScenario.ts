import { insertRows } from '../../src/db/bulkRows';
import { snapshots } from '../../src/db/schema';
import {
  addDays,
  addMonths,
  type CalendarDate,
  getMonthEnd,
  toCalendarDate,
} from '../../src/domain/calendarDate';
import { addGoal } from '../../src/operations/goalOperations';
import { applyTransfer } from '../../src/operations/ledger/applyEntries';
import { applyClosure } from '../../src/operations/ledger/applyHoldings';
import type { LedgerSession } from '../../src/operations/ledger/ledgerSession';
import { writeLedger } from '../../src/operations/ledger/writeLedger';
import type { OperationContext } from '../../src/operations/operation';
import type { Scenario } from './scenario';
import {
  createRandom,
  generateShocks,
  generateUnitValues,
  TRENDS,
} from './trends';
import { type Timeline, writeHolding } from './writeHolding';

function listDaysAgo(dayCount: number): number[] {
  return Array.from({ length: dayCount }, (_, index) => dayCount - index);
}

function createTimeline(today: CalendarDate, dayCount: number): Timeline {
  const dates = Array.from({ length: dayCount + 1 }, (_, daysAgo) =>
    addDays(today, -daysAgo),
  );
  const getDate = (daysAgo: number): CalendarDate => dates[daysAgo] ?? today;
  const marketDaysAgo = listDaysAgo(dayCount).filter(
    daysAgo => ![0, 6].includes(new Date(getDate(daysAgo)).getUTCDay()),
  );
  return { getDate, dayCount, marketDaysAgo };
}

async function writeGoals(
  context: OperationContext,
  scenario: Scenario,
  today: CalendarDate,
): Promise<string[]> {
  const goalIds: string[] = [];
  for (const { monthCount, ...plan } of scenario.goals) {
    const details = {
      annualSpendPence: null,
      growthRatePct: null,
      targetDate: getMonthEnd(addMonths(today, monthCount)),
      ...plan,
    };
    goalIds.push((await addGoal(context, { details })).id);
  }
  return goalIds;
}

async function writeHistory(
  session: LedgerSession,
  { holdings, transfers = [], seed = 1 }: Scenario,
  timeline: Timeline,
  goalIds: readonly string[],
): Promise<void> {
  const random = createRandom(seed);
  const marketShocks = generateShocks(random, timeline.dayCount + 1);
  const idByName = new Map<string, string>();
  for (const plan of holdings) {
    const trend = plan.trend ?? TRENDS.flat;
    const holdingId = await writeHolding(session, plan, {
      goalId: goalIds[plan.goalIndex ?? 0] ?? '',
      timeline,
      transfers,
      unitValues: generateUnitValues(trend, marketShocks, random),
    });
    idByName.set(plan.name, holdingId);
    if (plan.closedDaysAgo !== undefined) {
      const date = timeline.getDate(plan.closedDaysAgo);
      await applyClosure(session, holdingId, date);
    }
  }
  for (const { fromName, toName, daysAgo, ...payment } of transfers) {
    await applyTransfer(session, {
      ...payment,
      fromHoldingId: idByName.get(fromName) ?? '',
      toHoldingId: idByName.get(toName) ?? '',
      date: timeline.getDate(daysAgo),
    });
  }
}

/** Writes the scenario's records into an empty database. */
export async function writeScenario(
  context: OperationContext,
  scenario: Scenario,
): Promise<void> {
  if (scenario.goals.length === 0) {
    return;
  }
  const today = toCalendarDate(context.clock.now());
  const goalIds = await writeGoals(context, scenario, today);
  const timeline = createTimeline(today, scenario.historyDayCount);
  const openedDaysAgo = scenario.hasWeekendSnapshots
    ? listDaysAgo(timeline.dayCount)
    : timeline.marketDaysAgo;
  await writeLedger(context, async session => {
    const dailySnapshots = openedDaysAgo.map(daysAgo => ({
      date: timeline.getDate(daysAgo),
      netWorthPence: 0,
      isBackfilled: false,
    }));
    await insertRows(session.executor, snapshots, dailySnapshots);
    await writeHistory(session, scenario, timeline, goalIds);
  });
}
