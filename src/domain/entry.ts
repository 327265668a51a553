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
  /** Shared by the withdrawal and the contribution of a transfer. */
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
