import { z } from 'zod';

import type { CalendarDate } from './calendarDate';
import type { ConfirmedPayment } from './duePayments';
import { formatMoneyInput } from './formatter';
import type { Holding } from './holding';
import { createOptionalSchema, positiveMoneySchema } from './inputSchemas';
import {
  getApplicablePaymentSource,
  getDefaultPaymentSource,
} from './ledger/payments';
import { quantitySchema } from './priceInputSchemas';
import type {
  RecurringContribution,
  RecurringContributionDetails,
} from './recurringContribution';
import { calculateNextDueDate } from './recurringSchedule';
import { paymentSourceSchema } from './valueSchemas';

const DAY_MESSAGE = 'Enter a day from 1 to 31';

export const dayOfMonthSchema = z
  .string()
  .trim()
  .regex(/^(0?[1-9]|[12]\d|3[01])$/, DAY_MESSAGE)
  .transform(Number);

const recurringFieldsSchema = z.object({
  amount: positiveMoneySchema,
  paymentSource: paymentSourceSchema,
  dayOfMonth: dayOfMonthSchema,
  endDate: z.string().nullable(),
  isPaused: z.boolean(),
});

export type RecurringValues = z.input<typeof recurringFieldsSchema>;

/** `previous` is null for a new recurring contribution. */
export function createRecurringFormSchema(
  previous: RecurringContribution | null,
  today: CalendarDate,
): z.ZodType<RecurringContributionDetails, RecurringValues> {
  return recurringFieldsSchema.transform(({ amount, ...fields }, context) => {
    const { dayOfMonth, endDate } = fields;
    const isEndTooEarly =
      previous === null &&
      endDate !== null &&
      endDate < calculateNextDueDate(dayOfMonth, null, today);
    if (isEndTooEarly) {
      const message = 'Choose a date on or after the first payment';
      context.addIssue({ code: 'custom', message, path: ['endDate'] });
    }
    return { ...fields, amountPence: amount };
  });
}

export function toRecurringValues(
  holding: Holding,
  recurring: RecurringContribution | null,
): RecurringValues {
  return {
    amount: recurring ? formatMoneyInput(recurring.amountPence) : '',
    paymentSource: recurring
      ? getApplicablePaymentSource(holding, recurring.paymentSource)
      : getDefaultPaymentSource(holding),
    dayOfMonth: String(recurring?.dayOfMonth ?? ''),
    endDate: recurring?.endDate ?? null,
    isPaused: recurring?.isPaused ?? false,
  };
}

export const duePaymentFormSchema = z
  .object({
    amount: positiveMoneySchema,
    paymentSource: paymentSourceSchema,
    quantity: createOptionalSchema(quantitySchema),
    date: z.string(),
  })
  .transform(({ amount, ...fields }): ConfirmedPayment => ({
    ...fields,
    amountPence: amount,
  }));
