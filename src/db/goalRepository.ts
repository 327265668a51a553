import { asc, eq, sql } from 'drizzle-orm';

import type { Goal } from '../domain/goal';
import type { Executor } from './database';
import { goals } from './schema';

/** Oldest first. */
export function listGoals(executor: Executor): Promise<Goal[]> {
  return executor
    .select()
    .from(goals)
    .orderBy(asc(goals.createdAt), sql`rowid`);
}

export async function findGoal(
  executor: Executor,
  goalId: string,
): Promise<Goal | null> {
  const [goal] = await executor
    .select()
    .from(goals)
    .where(eq(goals.id, goalId));
  return goal ?? null;
}

export async function insertGoal(
  executor: Executor,
  goal: Goal,
): Promise<void> {
  await executor.insert(goals).values(goal);
}

export async function updateGoalFields(
  executor: Executor,
  goalId: string,
  changes: Partial<Omit<Goal, 'id' | 'createdAt'>>,
): Promise<void> {
  await executor.update(goals).set(changes).where(eq(goals.id, goalId));
}

/** Rejects while a holding still belongs to the goal. */
export async function deleteGoalById(
  executor: Executor,
  goalId: string,
): Promise<void> {
  await executor.delete(goals).where(eq(goals.id, goalId));
}
