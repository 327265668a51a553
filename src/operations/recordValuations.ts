import type { HoldingUpdate } from '../domain/bulkUpdate';
import { applyPayment, applyValuation } from './ledger/applyEntries';
import { writeLedger } from './ledger/writeLedger';
import type { OperationContext, Undoable } from './operation';

/** Records every update as of today. One refusal rejects them all. */
export function recordValuations(
  context: OperationContext,
  updates: readonly HoldingUpdate[],
): Promise<Undoable> {
  return writeLedger(context, async session => {
    const date = session.today;
    for (const update of updates) {
      const { holdingId, valuePence, contributionPence } = update;
      // The contribution goes first, because the new value includes it.
      if (contributionPence !== null) {
        await applyPayment(session, {
          holdingId,
          date,
          type: 'contribution',
          amountPence: contributionPence,
          paymentSource: update.paymentSource,
        });
      }
      if (valuePence !== null) {
        await applyValuation(session, { holdingId, date, valuePence });
      }
    }
  });
}
