import { z } from 'zod';

import { createOptionalSchema, moneySchema } from '../inputSchemas';
import type { AllowanceSettings } from '../settings/allowanceSettings';
import type { TaxYear } from '../taxYear';
import type { CarryForwardYear } from './carryForward';

export interface PensionTotalsForm<Total> {
  isEnabled: boolean;
  totals: Record<TaxYear, Total>;
}

/** A blank total parses to null, which leaves its year unconfirmed. */
export function createPensionTotalsSchema(
  years: readonly CarryForwardYear[],
): z.ZodType<PensionTotalsForm<number | null>, PensionTotalsForm<string>> {
  const totalSchemas = years.map(({ taxYear, recordedPence }) => {
    const totalSchema = moneySchema.refine(
      pence => pence >= recordedPence,
      'That’s less than you’ve recorded for this year',
    );
    return [taxYear, createOptionalSchema(totalSchema)] as const;
  });
  return z.object({
    isEnabled: z.boolean(),
    totals: z.object(Object.fromEntries(totalSchemas)),
  });
}

/** Keeps the totals of the years that `form` does not list. */
export function createCarryForwardChange(
  settings: AllowanceSettings,
  form: PensionTotalsForm<number | null>,
): Pick<AllowanceSettings, 'isCarryForwardEnabled' | 'confirmedPensionTotals'> {
  const totals = { ...settings.confirmedPensionTotals, ...form.totals };
  return {
    isCarryForwardEnabled: form.isEnabled,
    confirmedPensionTotals: Object.fromEntries(
      Object.entries(totals).filter(
        (entry): entry is [TaxYear, number] => entry[1] !== null,
      ),
    ),
  };
}
