import type { CalendarDate } from './calendarDate';
import type { Entry, PaymentSource } from './entry';
import { type Holding, isLiability } from './holding';
import {
  countOnOrBefore,
  findPreviousIndex,
  findValueStatementIndex,
  isPricedEntry,
  isValueStatement,
} from './ledger/ledger';
import type { PaymentInput } from './ledger/ledgerInputs';
import {
  calculateGrossPence,
  getApplicablePaymentSource,
} from './ledger/payments';
import type { RecurringContribution } from './recurringContribution';
import { listDueDates } from './recurringSchedule';

const ENTRY_ID_PREFIX = 'recurring:';

export interface Occurrence {
  recurringContributionId: string;
  dueDate: CalendarDate;
}

export interface DuePayment extends Occurrence {
  holding: Holding;
  /** Before tax relief. */
  amountPence: number;
  paymentSource: PaymentSource | null;
  /** True when `amountPence` was reduced to what is left of a debt. */
  isCapped: boolean;
  /** True when a value stated on or after `dueDate` already includes it. */
  isInBalance: boolean;
  /** True when an entry that the user made may be this same payment. */
  isPossibleDuplicate: boolean;
}

export type ConfirmedPayment = Pick<
  PaymentInput,
  'amountPence' | 'date' | 'paymentSource' | 'quantity'
>;

export interface Resolution extends Occurrence {
  /** Null skips the occurrence. */
  payment: ConfirmedPayment | null;
}

/** Confirms `duePayment` as it is scheduled, or skips it. */
export function createResolution(
  duePayment: DuePayment,
  isConfirmed: boolean,
): Resolution {
  const { recurringContributionId, dueDate, amountPence, paymentSource } =
    duePayment;
  return {
    recurringContributionId,
    dueDate,
    payment: isConfirmed ? { amountPence, date: dueDate, paymentSource } : null,
  };
}

/** The id of the entry that confirms `occurrence`, so there is at most one. */
export function getOccurrenceId(occurrence: Occurrence): string {
  return `${ENTRY_ID_PREFIX}${occurrence.recurringContributionId}:${occurrence.dueDate}`;
}

function isOpenOn(entries: readonly Entry[], date: CalendarDate): boolean {
  const index = findPreviousIndex(entries, countOnOrBefore(entries, date));
  return entries[index]?.isClosing === false;
}

/** Returns the index at which confirming a payment on `date` inserts it. */
function findPaymentIndex(
  entries: readonly Entry[],
  date: CalendarDate,
): number {
  const statementIndex = findValueStatementIndex(entries, date);
  return statementIndex === -1
    ? countOnOrBefore(entries, date)
    : statementIndex;
}

/** Reduces each repayment so that the debt is never negative on any date. */
function capRepayments(
  payments: readonly DuePayment[],
  holding: Holding,
  entries: readonly Entry[],
): DuePayment[] {
  // A repayment lowers the balance only as far as the next stated value.
  const repaidPenceByStatement = new Map<Entry | undefined, number>();

  return payments.map(payment => {
    const laterEntries = entries.slice(
      findPaymentIndex(entries, payment.dueDate),
    );
    const statement = laterEntries.find(isValueStatement);
    let balancePence = laterEntries.reduce(
      (pence, entry) => pence - entry.changePence,
      holding.manualValuePence ?? 0,
    );
    let lowestPence = balancePence;
    for (const entry of laterEntries) {
      if (entry === statement) {
        break;
      }
      balancePence += entry.changePence;
      lowestPence = Math.min(lowestPence, balancePence);
    }
    const repaidPence = repaidPenceByStatement.get(statement) ?? 0;
    const amountPence = Math.min(
      payment.amountPence,
      lowestPence - repaidPence,
    );
    repaidPenceByStatement.set(statement, repaidPence + amountPence);
    return {
      ...payment,
      amountPence,
      isCapped: amountPence < payment.amountPence,
    };
  });
}

/** A raised quantity may include the units that a payment bought. */
function canDuplicate(entry: Entry, payment: DuePayment): boolean {
  const isSameKind =
    entry.type === 'contribution'
      ? entry.paymentSource === payment.paymentSource
      : entry.type === 'added' &&
        isPricedEntry(entry) &&
        entry.quantityDelta !== '0';
  return (
    isSameKind &&
    entry.date >= payment.dueDate &&
    !entry.id.startsWith(ENTRY_ID_PREFIX)
  );
}

/**
 * Flags each payment that the user's own later entries cover by at least half.
 * Entries are allocated to the newest payment first, so that resolving an older
 * payment cannot free an entry for another.
 */
function flagDuplicates(
  payments: readonly DuePayment[],
  entries: readonly Entry[],
): DuePayment[] {
  const allocatedPenceByEntry = new Map<Entry, number>();

  function flagDuplicate(payment: DuePayment): DuePayment {
    const { amountPence, paymentSource } = payment;
    const grossPence = calculateGrossPence(amountPence, paymentSource);
    let coveredPence = 0;
    for (const entry of entries.filter(row => canDuplicate(row, payment))) {
      const allocatedPence = allocatedPenceByEntry.get(entry) ?? 0;
      const sharePence = Math.min(
        entry.amountPence - allocatedPence,
        grossPence - coveredPence,
      );
      allocatedPenceByEntry.set(entry, allocatedPence + sharePence);
      coveredPence += sharePence;
    }
    return { ...payment, isPossibleDuplicate: coveredPence * 2 >= grossPence };
  }

  return [...payments].reverse().map(flagDuplicate).reverse();
}

export function compareDueDates(first: Occurrence, second: Occurrence): number {
  if (first.dueDate === second.dueDate) {
    return 0;
  }
  return first.dueDate < second.dueDate ? -1 : 1;
}

/**
 * Returns the payments due on one holding, oldest first. Omits the dates on
 * which it was closed or, for a debt, paid off. `entries` is oldest first and
 * starts before the earliest due date.
 */
export function listDuePayments(
  holding: Holding,
  recurringContributions: readonly RecurringContribution[],
  entries: readonly Entry[],
  today: CalendarDate,
): DuePayment[] {
  if (holding.archivedAt !== null) {
    return [];
  }
  const lastValuedOn = entries.filter(isValueStatement).pop()?.date ?? '';
  const payments = recurringContributions
    .flatMap(recurring =>
      listDueDates(recurring, today).map(dueDate => ({
        recurringContributionId: recurring.id,
        dueDate,
        holding,
        amountPence: recurring.amountPence,
        paymentSource: getApplicablePaymentSource(
          holding,
          recurring.paymentSource,
        ),
        isCapped: false,
        isInBalance: dueDate <= lastValuedOn,
        isPossibleDuplicate: false,
      })),
    )
    .filter(payment => isOpenOn(entries, payment.dueDate))
    .sort(compareDueDates);
  const cappedPayments = isLiability(holding.category)
    ? capRepayments(payments, holding, entries)
    : payments;
  return flagDuplicates(
    cappedPayments.filter(payment => payment.amountPence > 0),
    entries,
  );
}
