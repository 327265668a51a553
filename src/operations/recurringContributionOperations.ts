import type { Executor } from '../db/database';
import {
  deleteRecurringContributionById,
  findRecurringContribution,
  upsertRecurringContribution,
} from '../db/recurringContributionRepository';
import { toCalendarDate } from '../domain/calendarDate';
import {
  compareDueDates,
  type ConfirmedPayment,
  getOccurrenceId,
  type Occurrence,
  type Resolution,
} from '../domain/duePayments';
import { addPayment } from '../domain/ledger/addEntries';
import { findValueStatementIndex } from '../domain/ledger/ledger';
import { LedgerError } from '../domain/ledger/ledgerError';
import {
  validateDate,
  validatePaymentAmount,
} from '../domain/ledger/ledgerValidation';
import type {
  RecurringContribution,
  RecurringContributionDetails,
} from '../domain/recurringContribution';
import {
  calculateNextDueDate,
  getFollowingOccurrence,
  listDueDates,
} from '../domain/recurringSchedule';
import { type LedgerSession, loadLedger } from './ledger/ledgerSession';
import { writeLedger } from './ledger/writeLedger';
import type { OperationContext, Undoable } from './operation';

const ENTRY_NOTE = 'Monthly';

interface SaveRecurringContributionInput {
  holdingId: string;
  /** Omitted for a new one. */
  recurringContributionId?: string;
  details: RecurringContributionDetails;
}

async function getRecurringContribution(
  executor: Executor,
  id: string,
): Promise<RecurringContribution> {
  const recurring = await findRecurringContribution(executor, id);
  if (recurring === null) {
    throw new LedgerError('notFound');
  }
  return recurring;
}

/**
 * Replaces `saved` with `previous`, or deletes it if there is none. Rejects if
 * the cursor has moved since, because an occurrence would be due twice.
 */
async function revertRecurringContribution(
  executor: Executor,
  saved: RecurringContribution,
  previous: RecurringContribution | null,
): Promise<void> {
  const current = await getRecurringContribution(executor, saved.id);
  if (current.nextDueDate !== saved.nextDueDate) {
    throw new Error(
      `nextDueDate must be ${saved.nextDueDate} to undo, found ${current.nextDueDate}`,
    );
  }
  await (previous
    ? upsertRecurringContribution(executor, previous)
    : deleteRecurringContributionById(executor, saved.id));
}

export function saveRecurringContribution(
  { database, clock, generateId }: OperationContext,
  {
    holdingId,
    recurringContributionId,
    details,
  }: SaveRecurringContributionInput,
): Promise<Undoable> {
  return database.transaction(async executor => {
    const now = clock.now();
    const previous = recurringContributionId
      ? await getRecurringContribution(executor, recurringContributionId)
      : null;
    const saved: RecurringContribution = {
      ...details,
      id: previous?.id ?? generateId(),
      holdingId,
      amountPence: validatePaymentAmount(details.amountPence),
      nextDueDate: calculateNextDueDate(
        details.dayOfMonth,
        previous,
        toCalendarDate(now),
      ),
      createdAt: previous?.createdAt ?? now.toISOString(),
    };
    await upsertRecurringContribution(executor, saved);
    return {
      undo: context =>
        context.database.transaction(undoExecutor =>
          revertRecurringContribution(undoExecutor, saved, previous),
        ),
    };
  });
}

/** Keeps the payments that were already confirmed. */
export function deleteRecurringContribution(
  { database }: OperationContext,
  { recurringContributionId: id }: { recurringContributionId: string },
): Promise<Undoable> {
  return database.transaction(async executor => {
    const deleted = await getRecurringContribution(executor, id);
    await deleteRecurringContributionById(executor, id);
    return {
      undo: context =>
        context.database.transaction(undoExecutor =>
          upsertRecurringContribution(undoExecutor, deleted),
        ),
    };
  });
}

async function applyConfirmedPayment(
  session: LedgerSession,
  holdingId: string,
  occurrence: Occurrence,
  payment: ConfirmedPayment,
): Promise<void> {
  const date = validateDate(payment.date, session.today);
  const ledger = await loadLedger(session, holdingId, date);
  // Date order puts the payment before a later value, but not a same-day one.
  const isAlreadyInBalance =
    findValueStatementIndex(ledger.entries, date) !== -1;
  addPayment(
    session,
    ledger,
    { ...payment, type: 'contribution', note: ENTRY_NOTE, isAlreadyInBalance },
    { id: getOccurrenceId(occurrence) },
  );
}

async function applyResolution(
  session: LedgerSession,
  { payment, ...occurrence }: Resolution,
): Promise<void> {
  const { executor, today } = session;
  const { recurringContributionId, dueDate } = occurrence;
  const previous = await getRecurringContribution(
    executor,
    recurringContributionId,
  );
  if (!listDueDates(previous, today).includes(dueDate)) {
    throw new LedgerError('notDue', previous.holdingId);
  }
  if (payment !== null) {
    await applyConfirmedPayment(
      session,
      previous.holdingId,
      occurrence,
      payment,
    );
  }
  const nextDueDate = getFollowingOccurrence(dueDate, previous.dayOfMonth);
  const saved = { ...previous, nextDueDate };
  await upsertRecurringContribution(executor, saved);
  session.onUndo(undoExecutor =>
    revertRecurringContribution(undoExecutor, saved, previous),
  );
}

/**
 * Confirms or skips occurrences in one transaction, and rejects if one is not
 * due. Resolving an occurrence skips the earlier ones of its schedule.
 */
export function resolveDuePayments(
  context: OperationContext,
  resolutions: readonly Resolution[],
): Promise<Undoable> {
  return writeLedger(context, async session => {
    for (const resolution of [...resolutions].sort(compareDueDates)) {
      await applyResolution(session, resolution);
    }
  });
}
