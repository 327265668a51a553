import type { CalendarDate, IsoInstant } from './calendarDate';
import type { PaymentSource } from './entry';

export type RecurringContributionDetails = Pick<
  RecurringContribution,
  'amountPence' | 'paymentSource' | 'dayOfMonth' | 'endDate' | 'isPaused'
>;

export interface RecurringContribution {
  id: string;
  holdingId: string;
  /** The amount that the user pays, before any pension tax relief. */
  amountPence: number;
  paymentSource: PaymentSource | null;
  /** 1 to 31. A shorter month uses its last day. */
  dayOfMonth: number;
  /** The earliest occurrence that is neither confirmed nor skipped. */
  nextDueDate: CalendarDate;
  endDate: CalendarDate | null;
  isPaused: boolean;
  createdAt: IsoInstant;
}
