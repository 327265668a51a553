import type { IsoInstant } from '../../domain/calendarDate';
import type { Entry } from '../../domain/entry';
import { countOnOrBefore } from '../../domain/ledger/ledger';
import {
  type LedgerSession,
  loadLedger,
  type TrackedLedger,
} from './ledgerSession';

/**
 * What a session did to one ledger. Snapshots and derived fields are left out:
 * they follow from the entries, so the undo recomputes them like any change.
 */
export interface LedgerUndo {
  holdingId: string;
  wasCreated: boolean;
  archivedAt: IsoInstant | null;
  writtenEntryIds: Set<string>;
  /** The stored versions of edited and deleted entries, oldest first. */
  replacedEntries: Entry[];
}

export function createLedgerUndo(ledger: TrackedLedger): LedgerUndo {
  const storedEntries = new Set(ledger.storedEntries);
  const keptEntries = new Set(ledger.entries);
  const writtenEntries = ledger.entries.filter(row => !storedEntries.has(row));
  return {
    holdingId: ledger.holding.id,
    wasCreated: ledger.storedHolding === null,
    archivedAt: ledger.storedHolding?.archivedAt ?? null,
    writtenEntryIds: new Set(writtenEntries.map(entry => entry.id)),
    replacedEntries: ledger.storedEntries.filter(row => !keptEntries.has(row)),
  };
}

/** `sequence` is the entry's index among the entries of its date. */
function restoreEntry(entries: Entry[], entry: Entry): void {
  const dayEndIndex = countOnOrBefore(entries, entry.date);
  let dayStartIndex = dayEndIndex;
  while (entries[dayStartIndex - 1]?.date === entry.date) {
    dayStartIndex--;
  }
  const index = Math.min(dayStartIndex + entry.sequence, dayEndIndex);
  entries.splice(index, 0, entry);
}

export async function applyLedgerUndo(
  session: LedgerSession,
  undo: LedgerUndo,
): Promise<void> {
  const ledger = await loadLedger(session, undo.holdingId);
  if (undo.wasCreated) {
    ledger.removal = 'erased';
    return;
  }
  const replacedIds = new Set(undo.replacedEntries.map(entry => entry.id));
  ledger.holding = {
    ...ledger.holding,
    archivedAt: undo.archivedAt ?? ledger.holding.archivedAt,
  };
  ledger.entries = ledger.entries.filter(
    entry => !undo.writtenEntryIds.has(entry.id) && !replacedIds.has(entry.id),
  );
  undo.replacedEntries.forEach(entry => restoreEntry(ledger.entries, entry));
}
