import { insertRows } from '../../src/db/bulkRows';
import { recurringContributions, snapshots } from '../../src/db/schema';
import {
  addDays,
  addMonths,
  type CalendarDate,
  getMonthEnd,
  toCalendarDate,
} from '../../src/domain/calendarDate';
import { calculateNextDueDate } from '../../src/domain/recurringSchedule';
import { addGoal } from '../../src/operations/goalOperations';
import { applyTransfer } from '../../src/operations/ledger/applyEntries';
import { applyClosure } from '../../src/operations/ledger/applyHoldings';
import type { LedgerSession } from '../../src/operations/ledger/ledgerSession';
import { writeLedger } from '../../src/operations/ledger/writeLedger';
import type { OperationContext } from '../../src/operations/operation';
import type { RecurringPlan, Scenario } from './scenario';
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

function writeRecurringContributions(
  { database, clock, generateId }: OperationContext,
  plans: readonly RecurringPlan[],
  idByName: ReadonlyMap<string, string>,
): Promise<void> {
  const today = toCalendarDate(clock.now());
  const rows = plans.map(({ holdingName, isDue, ...plan }) => {
    const startDate = addDays(isDue ? addMonths(today, -1) : today, 1);
    return {
      paymentSource: null,
      ...plan,
      id: generateId(),
      holdingId: idByName.get(holdingName) ?? '',
      nextDueDate: calculateNextDueDate(plan.dayOfMonth, null, startDate),
      endDate: null,
      isPaused: false,
      createdAt: clock.now().toISOString(),
    };
  });
  return database.transaction(executor =>
    insertRows(executor, recurringContributions, rows),
  );
}

/** Returns the holdings' ids by name. */
async function writeHistory(
  session: LedgerSession,
  { holdings, transfers = [], seed = 1 }: Scenario,
  timeline: Timeline,
  goalIds: readonly string[],
): Promise<Map<string, string>> {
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
  return idByName;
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
  let idByName = new Map<string, string>();
  await writeLedger(context, async session => {
    const dailySnapshots = openedDaysAgo.map(daysAgo => ({
      date: timeline.getDate(daysAgo),
      netWorthPence: 0,
      isBackfilled: false,
    }));
    await insertRows(session.executor, snapshots, dailySnapshots);
    idByName = await writeHistory(session, scenario, timeline, goalIds);
  });
  await writeRecurringContributions(
    context,
    scenario.recurringContributions ?? [],
    idByName,
  );
}
