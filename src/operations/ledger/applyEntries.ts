import { findEntry } from '../../db/entryRepository';
import type { EntryWithCounterpart } from '../../domain/entry';
import {
  addPayment,
  addTransfer,
  addValuation,
} from '../../domain/ledger/addEntries';
import { editEntry, removeEntry } from '../../domain/ledger/editEntries';
import { LedgerError } from '../../domain/ledger/ledgerError';
import type {
  PaymentInput,
  TransferInput,
  UpdateEntryInput,
  ValuationInput,
} from '../../domain/ledger/ledgerInputs';
import { type LedgerSession, loadLedger } from './ledgerSession';

export async function applyValuation(
  session: LedgerSession,
  input: ValuationInput,
): Promise<void> {
  const ledger = await loadLedger(session, input.holdingId, input.date);
  addValuation(session, ledger, input);
}

export async function applyPayment(
  session: LedgerSession,
  input: PaymentInput,
): Promise<void> {
  const ledger = await loadLedger(session, input.holdingId, input.date);
  addPayment(session, ledger, input);
}

export async function applyTransfer(
  session: LedgerSession,
  input: TransferInput,
): Promise<void> {
  const source = await loadLedger(session, input.fromHoldingId, input.date);
  const target = await loadLedger(session, input.toHoldingId, input.date);
  addTransfer(session, source, target, input);
}

async function getStoredEntry(
  session: LedgerSession,
  entryId: string,
): Promise<EntryWithCounterpart> {
  const stored = await findEntry(session.executor, entryId);
  if (!stored) {
    throw new LedgerError('notFound');
  }
  return stored;
}

export async function applyEntryUpdate(
  session: LedgerSession,
  { entryId, counterpartQuantity, ...changes }: UpdateEntryInput,
): Promise<void> {
  const { entry, counterpart } = await getStoredEntry(session, entryId);
  const date = changes.date ?? entry.date;
  const ledger = await loadLedger(session, entry.holdingId, date);
  editEntry(session, ledger, entry.id, changes);
  if (counterpart) {
    const otherLedger = await loadLedger(session, counterpart.holdingId, date);
    editEntry(session, otherLedger, counterpart.id, {
      ...changes,
      quantity: counterpartQuantity,
    });
  }
}

export async function applyEntryDeletion(
  session: LedgerSession,
  entryId: string,
): Promise<void> {
  const { entry, counterpart } = await getStoredEntry(session, entryId);
  for (const { id, holdingId } of counterpart
    ? [entry, counterpart]
    : [entry]) {
    removeEntry(await loadLedger(session, holdingId, entry.date), id);
  }
}
