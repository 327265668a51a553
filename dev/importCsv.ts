import { readStoredRecords } from '../src/db/csvQueries';
import { listGoals } from '../src/db/goalRepository';
import { toCalendarDate } from '../src/domain/calendarDate';
import {
  planSuggestionsInSlices,
  type SeriesPlan,
} from '../src/domain/import/importPlan';
import type { StoredRecords } from '../src/domain/import/importTarget';
import { parseImportFile } from '../src/domain/import/parseImportFile';
import { importBalances } from '../src/operations/importBalances';
import type { OperationContext, Undoable } from '../src/operations/operation';
import { runToCompletion } from '../src/utils/slicedComputation';

/** Plans `content` with every suggestion accepted, as the review does. */
export async function planCsv(
  context: OperationContext,
  content: string | Uint8Array,
): Promise<{ plans: SeriesPlan[]; records: StoredRecords }> {
  const today = toCalendarDate(context.clock.now());
  const result = parseImportFile(Buffer.from(content), { today });
  if (!result.ok) {
    throw new Error(`expected a readable file, received "${result.message}"`);
  }
  const records = await context.database.read(readStoredRecords);
  const plans = runToCompletion(
    planSuggestionsInSlices(result.file.series, records),
  );
  return { plans, records };
}

export async function importCsv(
  context: OperationContext,
  content: string | Uint8Array,
): Promise<Undoable> {
  const { plans } = await planCsv(context, content);
  const [goal] = await context.database.read(listGoals);
  return importBalances(context, {
    assignments: plans,
    goalId: goal?.id ?? '',
  });
}
