import { listGoals } from '../db/goalRepository';
import { ensureSnapshots } from '../db/snapshotRepository';
import { toCalendarDate } from '../domain/calendarDate';
import type { OperationContext } from './operation';

/** Writes nothing before onboarding, so that an empty app has no records. */
export function writeDailySnapshot({
  database,
  clock,
}: OperationContext): Promise<void> {
  return database.transaction(async executor => {
    if ((await listGoals(executor)).length > 0) {
      await ensureSnapshots(executor, toCalendarDate(clock.now()));
    }
  });
}
