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
