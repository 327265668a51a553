import { upsertRows } from '../../db/bulkRows';
import {
  deleteEntries,
  updateTransferCounterparts,
} from '../../db/entryRepository';
import { deleteHoldings } from '../../db/holdingRepository';
import { entries, holdings, snapshotShares } from '../../db/schema';
import {
  addToSnapshotTotals,
  deleteShares,
  deleteUnusedBackfilledSnapshots,
  ensureSnapshots,
} from '../../db/snapshotRepository';
import {
  createProgressReporter,
  createStageReporter,
  type ProgressReporter,
} from '../../utils/progress';
import type { OperationContext, Undoable } from '../operation';
import {
  createLedgerSession,
  type LedgerSession,
  type UndoStep,
} from './ledgerSession';
import { calculateSessionChanges, type LedgerChanges } from './sessionChanges';
import { applyLedgerUndo, createLedgerUndo } from './undoLedger';

/** The other entry of a transfer stays, so no other holding's value changes. */
async function deleteRemovedHoldings(session: LedgerSession): Promise<void> {
  const holdingIds = [...session.ledgers.values()]
    .filter(ledger => ledger.removal)
    .map(ledger => ledger.holding.id);
  for (const holdingId of holdingIds) {
    await updateTransferCounterparts(session.executor, holdingId, {
      transferId: null,
    });
  }
  await deleteHoldings(session.executor, holdingIds);
}

async function saveSession(
  session: LedgerSession,
  reportProgress: ProgressReporter,
): Promise<void> {
  const { executor, today } = session;
  const changes = await calculateSessionChanges(
    session,
    createStageReporter(reportProgress, 0, 0.3),
  );
  const collectRows = <Key extends keyof LedgerChanges>(
    key: Key,
  ): LedgerChanges[Key][number][] =>
    changes.flatMap<LedgerChanges[Key][number]>(change => change[key]);

  const savedEntries = collectRows('savedEntries');
  const savedShares = collectRows('savedShares');
  await upsertRows(executor, holdings, collectRows('savedHoldings'));
  await deleteEntries(executor, collectRows('deletedEntryIds'));
  await upsertRows(
    executor,
    entries,
    savedEntries,
    createStageReporter(reportProgress, 0.3, 0.8),
  );
  await deleteRemovedHoldings(session);
  await deleteShares(executor, collectRows('deletedShares'));
  await upsertRows(
    executor,
    snapshotShares,
    savedShares,
    createStageReporter(reportProgress, 0.8, 0.95),
  );
  const usedDates = [...savedEntries, ...savedShares].map(row => row.date);
  await ensureSnapshots(executor, today, usedDates);
  await addToSnapshotTotals(executor, collectRows('totalSteps'));
  await deleteUnusedBackfilledSnapshots(executor, collectRows('vacatedDates'));
}

/**
 * The only path by which holdings, entries and snapshots change. `applyChanges`
 * edits working copies with the `apply…` functions, in any date order. They are
 * then validated and saved once, all in one transaction.
 *
 * The undo reverses the entries and the new holdings, and keeps any unrelated
 * change made since. It does not reverse prices, details or a deleted holding.
 */
export function writeLedger(
  context: OperationContext,
  applyChanges: (session: LedgerSession) => Promise<unknown>,
  reportSaveProgress = createProgressReporter(),
): Promise<Undoable> {
  return context.database.transaction(async executor => {
    const undoSteps: UndoStep[] = [];
    const session = createLedgerSession(context, executor, step =>
      undoSteps.unshift(step),
    );
    await applyChanges(session);
    await saveSession(session, reportSaveProgress);

    const ledgerUndos = [...session.ledgers.values()].map(createLedgerUndo);
    return {
      undo: async undoContext => {
        await writeLedger(undoContext, async undoSession => {
          for (const ledgerUndo of ledgerUndos) {
            await applyLedgerUndo(undoSession, ledgerUndo);
          }
          for (const step of undoSteps) {
            await step(undoSession.executor);
          }
        });
      },
    };
  });
}
