import { readSnapshotTotals } from '../db/csvQueries';
import type { Entry } from '../domain/entry';
import {
  isPricedTarget,
  planSeries,
  type SeriesPlan,
} from '../domain/import/importPlan';
import type { SeriesAssignment } from '../domain/import/importTarget';
import type { Reading } from '../domain/import/readings';
import { suggestWrapper } from '../domain/import/suggestCategory';
import { addValuation } from '../domain/ledger/addEntries';
import {
  createProgressReporter,
  createStageReporter,
  type ProgressListener,
} from '../utils/progress';
import { applyClosure, applyNewHolding } from './ledger/applyHoldings';
import { type LedgerSession, loadLedger } from './ledger/ledgerSession';
import { writeLedger } from './ledger/writeLedger';
import type { OperationContext, Undoable } from './operation';

export interface ImportBalancesInput {
  assignments: SeriesAssignment[];
  /** The goal of the new holdings. */
  goalId: string;
  onProgress?: ProgressListener;
}

/** The remainder of the progress bar is `writeLedger` saving the rows. */
const APPLY_PROGRESS_FRACTION = 0.3;

async function loadMatchedEntries(
  session: LedgerSession,
  assignments: SeriesAssignment[],
): Promise<Map<string, Entry[]>> {
  const entriesByHoldingId = new Map<string, Entry[]>();
  for (const { series, target } of assignments) {
    if (target.type === 'existing' && !isPricedTarget(target)) {
      const { entries } = await loadLedger(
        session,
        target.holding.id,
        series.readings[0]?.date,
      );
      entriesByHoldingId.set(target.holding.id, entries);
    }
  }
  return entriesByHoldingId;
}

async function applyValuations(
  session: LedgerSession,
  holdingId: string,
  valuations: Reading[],
): Promise<void> {
  const ledger = await loadLedger(session, holdingId, valuations[0]?.date);
  valuations.forEach(valuation => addValuation(session, ledger, valuation));
}

async function applyPlan(
  session: LedgerSession,
  { series, target, valuations, closingDate }: SeriesPlan,
  goalId: string,
): Promise<void> {
  const [opening] = valuations;
  if (opening === undefined || target.type === 'skip') {
    return;
  }
  if (target.type === 'existing') {
    return applyValuations(session, target.holding.id, valuations);
  }

  const holdingId = await applyNewHolding(
    session,
    {
      name: series.name,
      category: target.category,
      ...suggestWrapper(series.name, target.category),
      goalId,
      countsTowardGoal: target.countsTowardGoal ?? true,
      balancePence: opening.valuePence,
    },
    opening.date,
  );
  await applyValuations(session, holdingId, valuations.slice(1));
  if (closingDate) {
    await applyClosure(session, holdingId, closingDate);
  }
}

/**
 * Records a file's balances in one transaction. Each series is planned again
 * inside it, because entries may have changed since the review.
 */
export function importBalances(
  context: OperationContext,
  { assignments, goalId, onProgress }: ImportBalancesInput,
): Promise<Undoable> {
  const reportProgress = createProgressReporter(onProgress);
  return writeLedger(
    context,
    async session => {
      const records = {
        entriesByHoldingId: await loadMatchedEntries(session, assignments),
        snapshotsByDate: await readSnapshotTotals(session.executor),
      };
      for (const [index, assignment] of assignments.entries()) {
        await applyPlan(session, planSeries(assignment, records), goalId);
        await reportProgress(
          (APPLY_PROGRESS_FRACTION * (index + 1)) / assignments.length,
        );
      }
    },
    createStageReporter(reportProgress, APPLY_PROGRESS_FRACTION, 1),
  );
}
