import type { CalendarDate } from './calendarDate';
import type { TaxTreatment } from './holding';
import type { TaxYear } from './taxYear';

export const ENTRY_TYPES = [
  'contribution',
  'withdrawal',
  'valuation',
  'added',
  'removed',
] as const;
export const PAYMENT_SOURCES = [
  'bank',
  'salary',
  'employer',
  'lifetime_isa_bonus',
] as const;

export type EntryType = (typeof ENTRY_TYPES)[number];
export type PaymentSource = (typeof PAYMENT_SOURCES)[number];

export interface Entry {
  id: string;
  holdingId: string;
  type: EntryType;
  /** Never negative. Gross of tax relief on a pension contribution. */
  amountPence: number;
  date: CalendarDate;
  taxYear: TaxYear;
  note: string | null;
  /** Orders the entries of one holding on one date. */
  sequence: number;
  /** Signed decimal string. Null on a manual holding. */
  quantityDelta: string | null;
  /** Unit price on `date`. Null on a manual holding and before any price. */
  priceGbp: string | null;
  /**
   * Signed change that the entry makes to the holding's value, derived from the
   * entries before it. A repayment is negative, because it lowers the debt.
   */
  changePence: number;
  /** True on a `removed` entry that takes out everything in the holding. */
  isClosing: boolean;
  /** Shared by both entries of a transfer. Null once either holding is deleted. */
  transferId: string | null;
  /**
   * Tax treatment of the other holding in a transfer. Stored so that allowance
   * use stays the same after that holding is deleted.
   */
  counterpartTaxTreatment: TaxTreatment | null;
  /** Set on pension contributions and on a Lifetime ISA bonus. */
  paymentSource: PaymentSource | null;
  /** "Paid in since 6 April": uses allowance and does not change the value. */
  isAllowanceOnly: boolean;
}

export interface EntryWithCounterpart {
  entry: Entry;
  /** The other entry of a transfer. */
  counterpart: Entry | null;
}
