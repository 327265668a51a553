import { z } from 'zod';

import { addMonths, type CalendarDate } from './calendarDate';
import type { PaymentSource } from './entry';
import { previewAmounts } from './entryForms';
import {
  CATEGORIES,
  type Category,
  isLiability,
  toNetWorthPence,
} from './holding';
import { createOptionalSchema, moneySchema } from './inputSchemas';
import { getDefaultPaymentSource } from './ledger/payments';
import type { ValuedHolding } from './valuedHolding';
import { paymentSourceSchema } from './valueSchemas';

const YEARLY_CATEGORIES: readonly Category[] = ['property', 'vehicle'];

export interface HoldingUpdate {
  holdingId: string;
  /** Includes the contribution. Null adds the contribution to the last value. */
  valuePence: number | null;
  /** Before tax relief. A repayment on a liability. */
  contributionPence: number | null;
  paymentSource: PaymentSource | null;
}

const rowSchema = z.object({
  value: createOptionalSchema(moneySchema),
  contribution: createOptionalSchema(moneySchema),
  paymentSource: paymentSourceSchema,
});

/** `rows` is keyed by holding id. A row that is left blank gives no update. */
export const bulkUpdateSchema = z
  .object({ rows: z.record(z.string(), rowSchema) })
  .transform(({ rows }): HoldingUpdate[] =>
    Object.entries(rows)
      .map(([holdingId, row]) => ({
        holdingId,
        valuePence: row.value,
        contributionPence: row.contribution || null,
        paymentSource: row.paymentSource,
      }))
      .filter(row => row.valuePence !== null || row.contributionPence !== null),
  );

export type BulkUpdateValues = z.input<typeof bulkUpdateSchema>;
type RowValues = z.input<typeof rowSchema>;

/** Ordered by category and then by age, so the order is the same every month. */
export function listManualHoldings(
  holdings: readonly ValuedHolding[],
): ValuedHolding[] {
  return CATEGORIES.flatMap(category =>
    holdings.filter(
      holding =>
        holding.category === category &&
        holding.ticker === null &&
        holding.archivedAt === null,
    ),
  );
}

export function createBulkUpdateValues(
  holdings: readonly ValuedHolding[],
): BulkUpdateValues {
  const rows = holdings.map((holding): [string, RowValues] => [
    holding.id,
    {
      value: '',
      contribution: '',
      paymentSource: getDefaultPaymentSource(holding),
    },
  ]);
  return { rows: Object.fromEntries(rows) };
}

/** Returns the change in the holding's value, or null if `row` records nothing. */
export function previewChangePence(
  holding: ValuedHolding,
  row: RowValues | undefined,
): number | null {
  if (!row || (row.value === '' && row.contribution === '')) {
    return null;
  }
  if (row.value.trim() !== '') {
    const { data: valuePence } = moneySchema.safeParse(row.value);
    return valuePence === undefined ? null : valuePence - holding.valuePence;
  }
  const { grossPence } = previewAmounts(
    { amount: row.contribution, paymentSource: row.paymentSource },
    holding,
  );
  if (!grossPence) {
    return null;
  }
  return isLiability(holding.category) ? -grossPence : grossPence;
}

export interface BulkUpdatePreview {
  updatedCount: number;
  netWorthChangePence: number;
}

export function previewBulkUpdate(
  holdings: readonly ValuedHolding[],
  rows: BulkUpdateValues['rows'],
): BulkUpdatePreview {
  const preview = { updatedCount: 0, netWorthChangePence: 0 };
  for (const holding of holdings) {
    const changePence = previewChangePence(holding, rows[holding.id]);
    if (changePence !== null) {
      preview.updatedCount++;
      preview.netWorthChangePence += toNetWorthPence(
        holding.category,
        changePence,
      );
    }
  }
  return preview;
}

/** Returns the manual holdings valued over a month ago, or a year for some. */
export function listStaleHoldings(
  holdings: readonly ValuedHolding[],
  today: CalendarDate,
): ValuedHolding[] {
  const monthAgo = addMonths(today, -1);
  const yearAgo = addMonths(today, -12);
  return listManualHoldings(holdings).filter(
    ({ category, lastValuedOn }) =>
      lastValuedOn <
      (YEARLY_CATEGORIES.includes(category) ? yearAgo : monthAgo),
  );
}

/** A dismissal lasts for a month. */
export function isStalePromptDismissed(
  dismissedOn: CalendarDate | null,
  today: CalendarDate,
): boolean {
  return dismissedOn !== null && today < addMonths(dismissedOn, 1);
}
