import { reopenPeriod } from '../domain/ledger/holdingChanges';
import type {
  AddHoldingInput,
  UpdateHoldingInput,
} from '../domain/ledger/ledgerInputs';
import {
  applyClosure,
  applyHoldingUpdate,
  applyNewHolding,
} from './ledger/applyHoldings';
import { loadLedger } from './ledger/ledgerSession';
import { writeLedger } from './ledger/writeLedger';
import type { OperationContext, Undoable } from './operation';

interface HoldingReference {
  holdingId: string;
}

export async function addHolding(
  context: OperationContext,
  input: AddHoldingInput,
): Promise<HoldingReference> {
  let holdingId = '';
  await writeLedger(context, async session => {
    holdingId = await applyNewHolding(session, input);
  });
  return { holdingId };
}

export async function updateHolding(
  context: OperationContext,
  input: UpdateHoldingInput,
): Promise<void> {
  await writeLedger(context, session => applyHoldingUpdate(session, input));
}

export function closeHolding(
  context: OperationContext,
  { holdingId }: HoldingReference,
): Promise<Undoable> {
  return writeLedger(context, session => applyClosure(session, holdingId));
}

export function reopenHolding(
  context: OperationContext,
  { holdingId }: HoldingReference,
): Promise<Undoable> {
  return writeLedger(context, async session =>
    reopenPeriod(session, await loadLedger(session, holdingId)),
  );
}

/** Deletes the holding's entries. Snapshots before today keep their totals. */
export async function deleteHolding(
  context: OperationContext,
  { holdingId }: HoldingReference,
): Promise<void> {
  await writeLedger(context, async session => {
    const ledger = await loadLedger(session, holdingId);
    ledger.removal = 'deleted';
  });
}
