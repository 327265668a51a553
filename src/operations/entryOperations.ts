import type {
  PaymentInput,
  TransferInput,
  UpdateEntryInput,
  ValuationInput,
} from '../domain/ledger/ledgerInputs';
import {
  applyEntryDeletion,
  applyEntryUpdate,
  applyPayment,
  applyTransfer,
  applyValuation,
} from './ledger/applyEntries';
import { writeLedger } from './ledger/writeLedger';
import type { OperationContext, Undoable } from './operation';

export function recordValuation(
  context: OperationContext,
  input: ValuationInput,
): Promise<Undoable> {
  return writeLedger(context, session => applyValuation(session, input));
}

export function recordPayment(
  context: OperationContext,
  input: PaymentInput,
): Promise<Undoable> {
  return writeLedger(context, session => applyPayment(session, input));
}

export function recordTransfer(
  context: OperationContext,
  input: TransferInput,
): Promise<Undoable> {
  return writeLedger(context, session => applyTransfer(session, input));
}

export function updateEntry(
  context: OperationContext,
  input: UpdateEntryInput,
): Promise<Undoable> {
  return writeLedger(context, session => applyEntryUpdate(session, input));
}

/** Deletes both entries of a transfer. */
export function deleteEntry(
  context: OperationContext,
  { entryId }: { entryId: string },
): Promise<Undoable> {
  return writeLedger(context, session => applyEntryDeletion(session, entryId));
}
