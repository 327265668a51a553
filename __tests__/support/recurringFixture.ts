import {
  listRecurringContributions,
  readDuePayments,
} from '../../src/db/recurringContributionRepository';
import { createResolution } from '../../src/domain/duePayments';
import {
  resolveDuePayments,
  saveRecurringContribution,
} from '../../src/operations/recurringContributionOperations';
import { createLedgerFixture } from './ledgerFixture';

const DEFAULT_DETAILS = {
  amountPence: 100_00,
  paymentSource: null,
  dayOfMonth: 20,
  endDate: null,
  isPaused: false,
};

/** By default £100 on the 20th. */
export function seedRecurring(context, holdingId, overrides = {}) {
  const details = { ...DEFAULT_DETAILS, ...overrides };
  return saveRecurringContribution(context, { holdingId, details });
}

/** The ledger fixture on 11 January 2027, with shorthands for due payments. */
export async function createRecurringFixture() {
  const ledger = await createLedgerFixture();
  const { context } = ledger;
  const getDuePayments = () =>
    context.database.read(executor =>
      readDuePayments(executor, ledger.getToday()),
    );
  const getRecurring = async holdingId =>
    (
      await context.database.read(executor =>
        listRecurringContributions(executor, holdingId),
      )
    )[0];
  const resolvePayments = (payments, isConfirmed) =>
    resolveDuePayments(
      context,
      payments.map(payment => createResolution(payment, isConfirmed)),
    );

  return {
    ...ledger,
    getDuePayments,
    getRecurring,
    resolvePayments,
    addRecurring: (holdingId, overrides = {}) =>
      seedRecurring(context, holdingId, overrides),
    editRecurring: async (holdingId, overrides) =>
      saveRecurringContribution(context, {
        holdingId,
        recurringContributionId: (await getRecurring(holdingId)).id,
        details: { ...DEFAULT_DETAILS, ...overrides },
      }),
    confirmDuePayments: async () =>
      resolvePayments(await getDuePayments(), true),
    /** Returns one field of each due payment, oldest first. */
    getDueFields: async key =>
      (await getDuePayments()).map(payment => payment[key]),
  };
}
