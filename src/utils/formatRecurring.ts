import type { DuePayment, Resolution } from '../domain/duePayments';
import type { PaymentSource } from '../domain/entry';
import { type Category, isLiability } from '../domain/holding';
import { formatCount } from './formatCount';

const SOURCE_LABELS: Record<PaymentSource, string> = {
  bank: 'Plus tax relief',
  salary: 'Salary',
  employer: 'Employer',
  lifetime_isa_bonus: 'Government bonus',
};

const ORDINAL_SUFFIXES: Partial<Record<number, string>> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};

/** `1st`, `22nd` */
export function formatDayOfMonth(dayOfMonth: number): string {
  return `${dayOfMonth}${ORDINAL_SUFFIXES[dayOfMonth] ?? 'th'}`;
}

export function getRecurringTitle(category: Category): string {
  return isLiability(category) ? 'Monthly repayment' : 'Monthly payment';
}

/** Joins `details` and the label of `paymentSource` into a row's subtitle. */
export function formatPaymentDetails(
  paymentSource: PaymentSource | null,
  ...details: (string | false)[]
): string {
  return [...details, paymentSource && SOURCE_LABELS[paymentSource]]
    .filter(Boolean)
    .join(' · ');
}

/** Says what the user should know before confirming `payment`, if anything. */
export function formatDuePaymentRemark(
  payment: DuePayment,
): string | undefined {
  if (payment.isPossibleDuplicate) {
    return 'Already recorded?';
  }
  return payment.isCapped ? 'All that’s owed' : undefined;
}

/** `Payment skipped`, `3 payments confirmed`, `2 confirmed, 1 skipped` */
export function formatResolutions(resolutions: readonly Resolution[]): string {
  const { length: count } = resolutions;
  const skippedCount = resolutions.filter(({ payment }) => !payment).length;
  if (skippedCount > 0 && skippedCount < count) {
    return `${count - skippedCount} confirmed, ${skippedCount} skipped`;
  }
  const subject = count === 1 ? 'Payment' : formatCount(count, 'payment');
  return `${subject} ${skippedCount === 0 ? 'confirmed' : 'skipped'}`;
}
