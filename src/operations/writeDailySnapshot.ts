import { ensureSnapshots } from '../db/snapshotRepository';
import { toCalendarDate } from '../domain/calendarDate';
import type { OperationContext } from './operation';

export function writeDailySnapshot({
  database,
  clock,
}: OperationContext): Promise<void> {
  return database.transaction(executor =>
    ensureSnapshots(executor, toCalendarDate(clock.now())),
  );
}
