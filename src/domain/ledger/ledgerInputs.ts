import type { CalendarDate } from '../calendarDate';
import type { PaymentSource } from '../entry';
import type { Holding } from '../holding';
import type { PriceQuote } from '../price';

export type HoldingDetails = Pick<
  Holding,
  'name' | 'category' | 'wrapper' | 'isaType' | 'goalId' | 'countsTowardGoal'
>;

export interface ManualValue {
  ticker?: null;
  balancePence: number;
}

export interface PricedValue {
  ticker: string;
  quantity: string;
  /** The quote that verified `ticker`. Omitted when offline. */
  quote?: PriceQuote | null;
  /** A price that the user typed, in pounds. Takes precedence over `quote`. */
  manualPriceGbp?: string | null;
}

export type HoldingInput = HoldingDetails & (ManualValue | PricedValue);

export type AddHoldingInput = HoldingInput & {
  /** "Paid in since 6 April". Ignored outside ISAs and pensions. */
  taxYearContributionPence?: number | null;
  /** How `taxYearContributionPence` was paid into a pension. */
  paymentSource?: PaymentSource | null;
};

export type UpdateHoldingInput = AddHoldingInput & { holdingId: string };

export interface ValuationInput {
  holdingId: string;
  valuePence: number;
  date: CalendarDate;
  note?: string | null;
}

export interface PaymentFields {
  /** Before tax relief: `paymentSource: 'bank'` records it ÷ 0.8. */
  amountPence: number;
  date: CalendarDate;
  note?: string | null;
  /** Ignored where it does not apply to the receiving holding. */
  paymentSource?: PaymentSource | null;
}

/** On a liability a contribution is a repayment, and a withdrawal a loan. */
export interface PaymentInput extends PaymentFields {
  holdingId: string;
  type: 'contribution' | 'withdrawal';
  /** Unsigned units of a priced holding. Defaults to amount ÷ price. */
  quantity?: string | null;
  /** Leaves a manual holding's value as it is. */
  isAlreadyInBalance?: boolean;
}

export interface TransferInput extends PaymentFields {
  fromHoldingId: string;
  toHoldingId: string;
  /** Unsigned units of a priced holding. Each defaults to amount ÷ price. */
  fromQuantity?: string | null;
  toQuantity?: string | null;
}

/** An omitted field keeps its value. Applies to both entries of a transfer. */
export interface UpdateEntryInput extends Partial<PaymentFields> {
  entryId: string;
  /**
   * Unsigned units of this entry. Omitted, they scale with the amount. Null
   * resets them to amount ÷ price.
   */
  quantity?: string | null;
  /** The same, for the other entry of a transfer. */
  counterpartQuantity?: string | null;
}
