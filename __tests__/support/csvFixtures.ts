import { readStoredRecords } from '../../src/db/csvQueries';
import { listGoals } from '../../src/db/goalRepository';
import { toCalendarDate } from '../../src/domain/calendarDate';
import { planSeries } from '../../src/domain/import/importPlan';
import { suggestAssignments } from '../../src/domain/import/importTarget';
import { parseImportFile } from '../../src/domain/import/parseImportFile';
import type { AddHoldingInput } from '../../src/domain/ledger/ledgerInputs';
import { importBalances } from '../../src/operations/importBalances';
import type { OperationContext } from '../../src/operations/operation';
import { createTestContext } from './createTestContext';
import { seedGoal, seedHolding } from './goalFixtures';

export async function createContextWithGoal({ now }: { now?: string } = {}) {
  const context = await createTestContext({ now });
  await seedGoal(context);
  return context;
}

async function getFirstGoalId(context: OperationContext) {
  const [goal] = await context.database.read(listGoals);
  return goal?.id ?? '';
}

/** Adds a cash holding of £1,000, unless `overrides` say otherwise. */
export async function addTestHolding(
  context: OperationContext,
  overrides: Partial<AddHoldingInput> = {},
) {
  const goal = { id: await getFirstGoalId(context) };
  const { holdingId } = await seedHolding(context, goal, {
    name: 'Saver',
    balancePence: 100_000,
    ...overrides,
  });
  return holdingId;
}

/** Plans `content` with every suggestion accepted, as the review does. */
export async function planCsv(
  context: OperationContext,
  content: string | Uint8Array,
) {
  const today = toCalendarDate(context.clock.now());
  const result = parseImportFile(Buffer.from(content), { today });
  if (!result.ok) {
    throw new Error(`expected a readable file, received "${result.message}"`);
  }
  const records = await context.database.read(readStoredRecords);
  const plans = suggestAssignments(result.file.series, records).map(
    assignment => planSeries(assignment, records),
  );
  return { plans, records };
}

export async function importCsv(
  context: OperationContext,
  content: string | Uint8Array,
) {
  const { plans } = await planCsv(context, content);
  const goalId = await getFirstGoalId(context);
  return importBalances(context, { assignments: plans, goalId });
}

/** Returns net worth in pence by snapshot date. */
export async function readNetWorthByDate(context: OperationContext) {
  const { snapshotsByDate } = await context.database.read(readStoredRecords);
  return Object.fromEntries(snapshotsByDate);
}
