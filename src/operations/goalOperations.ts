import type { Executor } from '../db/database';
import {
  deleteGoalById,
  findGoal,
  insertGoal,
  listGoals,
  updateGoalFields,
} from '../db/goalRepository';
import { listHoldings, updateHoldingGoal } from '../db/holdingRepository';
import { toCalendarDate } from '../domain/calendarDate';
import type { Goal, GoalAmounts, GoalDetails } from '../domain/goal';
import {
  assertTargetDateInRange,
  goalAmountsSchema,
  goalDetailsSchema,
  reassignHoldings,
} from '../domain/goalRules';
import type { Holding } from '../domain/holding';
import type { OperationContext, Undoable } from './operation';

interface GoalInput {
  details: GoalDetails;
  /** Holdings of other goals to move to this one. */
  holdingIds?: readonly string[];
}

async function requireGoal(executor: Executor, goalId: string): Promise<Goal> {
  const goal = await findGoal(executor, goalId);
  if (goal === null) {
    throw new Error(`No goal has goalId "${goalId}"`);
  }
  return goal;
}

async function writeGoalAssignments(
  executor: Executor,
  holdings: readonly Holding[],
): Promise<void> {
  for (const { id, goalId, countsTowardGoal } of holdings) {
    await updateHoldingGoal(executor, id, { goalId, countsTowardGoal });
  }
}

/** Must run before a change to `goal.type` is stored, as it compares the two. */
async function assignHoldings(
  executor: Executor,
  goal: Goal,
  holdingIds: readonly string[],
): Promise<void> {
  const holdings = await listHoldings(executor);
  const storedGoals = await listGoals(executor);
  const changedHoldings = reassignHoldings(
    holdings,
    storedGoals,
    goal,
    holdingIds,
  ).filter((holding, index) => holding !== holdings[index]);
  await writeGoalAssignments(executor, changedHoldings);
}

export async function addGoal(
  { database, clock, generateId }: OperationContext,
  { details, holdingIds = [] }: GoalInput,
): Promise<Goal> {
  const goal: Goal = {
    ...goalDetailsSchema.parse(details),
    id: generateId(),
    chosenMonthlyPence: null,
    createdAt: clock.now().toISOString(),
  };
  assertTargetDateInRange(goal.targetDate, toCalendarDate(goal.createdAt));

  await database.transaction(async executor => {
    await insertGoal(executor, goal);
    await assignHoldings(executor, goal, holdingIds);
  });
  return goal;
}

/** Accepts a past `targetDate` as long as it is unchanged. */
export async function updateGoal(
  { database, clock }: OperationContext,
  { goalId, details, holdingIds = [] }: GoalInput & { goalId: string },
): Promise<void> {
  const changes = goalDetailsSchema.parse(details);

  await database.transaction(async executor => {
    const goal = await requireGoal(executor, goalId);
    if (changes.targetDate !== goal.targetDate) {
      assertTargetDateInRange(changes.targetDate, toCalendarDate(clock.now()));
    }
    await assignHoldings(executor, { ...goal, ...changes }, holdingIds);
    await updateGoalFields(executor, goalId, changes);
  });
}

/** Needs a different goal as its destination, so the last goal always stays. */
export async function deleteGoal(
  { database }: OperationContext,
  { goalId, destinationGoalId }: { goalId: string; destinationGoalId: string },
): Promise<Undoable> {
  if (destinationGoalId === goalId) {
    throw new RangeError(
      `destinationGoalId must differ from goalId "${goalId}"`,
    );
  }
  return database.transaction(async executor => {
    const goal = await requireGoal(executor, goalId);
    const destination = await requireGoal(executor, destinationGoalId);
    const holdings = (await listHoldings(executor)).filter(
      holding => holding.goalId === goalId,
    );
    await assignHoldings(
      executor,
      destination,
      holdings.map(({ id }) => id),
    );
    await deleteGoalById(executor, goalId);
    return { undo: context => restoreGoal(context, goal, holdings) };
  });
}

function restoreGoal(
  { database }: OperationContext,
  goal: Goal,
  holdings: readonly Holding[],
): Promise<void> {
  return database.transaction(async executor => {
    await insertGoal(executor, goal);
    await writeGoalAssignments(executor, holdings);
  });
}

/** An omitted amount is left unchanged. */
export async function setGoalAmounts(
  { database }: OperationContext,
  input: { goalId: string } & GoalAmounts,
): Promise<void> {
  const amounts = goalAmountsSchema.parse(input);
  await database.transaction(executor =>
    updateGoalFields(executor, input.goalId, amounts),
  );
}

export function setCountsTowardGoal(
  { database }: OperationContext,
  input: { holdingId: string; countsTowardGoal: boolean },
): Promise<void> {
  const { holdingId, countsTowardGoal } = input;
  return database.transaction(executor =>
    updateHoldingGoal(executor, holdingId, { countsTowardGoal }),
  );
}
