import { readStoredRecords } from '../../src/db/csvQueries';
import { listGoals } from '../../src/db/goalRepository';
import type { AddHoldingInput } from '../../src/domain/ledger/ledgerInputs';
import type { OperationContext } from '../../src/operations/operation';
import { createTestContext } from './createTestContext';
import { seedGoal, seedHolding } from './goalFixtures';

export async function createContextWithGoal({ now }: { now?: string } = {}) {
  const context = await createTestContext({ now });
  await seedGoal(context);
  return context;
}

/** Adds a cash holding of £1,000, unless `overrides` say otherwise. */
export async function addTestHolding(
  context: OperationContext,
  overrides: Partial<AddHoldingInput> = {},
) {
  const [goal] = await context.database.read(listGoals);
  const { holdingId } = await seedHolding(context, goal, {
    name: 'Saver',
    balancePence: 100_000,
    ...overrides,
  });
  return holdingId;
}

/** Returns net worth in pence by snapshot date. */
export async function readNetWorthByDate(context: OperationContext) {
  const { snapshotsByDate } = await context.database.read(readStoredRecords);
  return Object.fromEntries(snapshotsByDate);
}
