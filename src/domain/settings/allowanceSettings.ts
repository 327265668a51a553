import { z } from 'zod';

import type { TaxYear } from '../taxYear';
import { getUkFigures } from '../ukFigures';
import { penceSchema, taxYearSchema } from '../valueSchemas';

/**
 * Each value applies from its tax year until the next key. Null means the
 * statutory limit.
 */
const limitOverridesSchema = z
  .record(taxYearSchema, penceSchema.nullable())
  .default({});

export const allowanceSettingsShape = {
  isaLimitOverrides: limitOverridesSchema,
  pensionLimitOverrides: limitOverridesSchema,
  /** Gross totals by past tax year. Only these years are carried forward. */
  confirmedPensionTotals: z.record(taxYearSchema, penceSchema).default({}),
  isCarryForwardEnabled: z.boolean().default(true),
  isAllowanceReminderEnabled: z.boolean().default(false),
};

export type AllowanceSettings = z.infer<
  z.ZodObject<typeof allowanceSettingsShape>
>;

export type AllowanceLimitKind = 'isa' | 'pension';

export function getStatutoryLimitPence(
  kind: AllowanceLimitKind,
  taxYear: TaxYear,
): number {
  return getUkFigures(taxYear)[`${kind}LimitPence`];
}

export function getAllowanceLimitPence(
  settings: AllowanceSettings,
  kind: AllowanceLimitKind,
  taxYear: TaxYear,
): number {
  const overrides = settings[`${kind}LimitOverrides`];
  const latestTaxYear = Object.keys(overrides)
    .filter(firstTaxYear => firstTaxYear <= taxYear)
    .sort()
    .pop();
  const overridePence = latestTaxYear ? overrides[latestTaxYear] : null;
  return overridePence ?? getStatutoryLimitPence(kind, taxYear);
}

/**
 * Returns the settings change that applies `limitPence` from `taxYear` on. A
 * `limitPence` equal to the statutory limit follows later statutory changes.
 */
export function createAllowanceLimitChange(
  settings: AllowanceSettings,
  kind: AllowanceLimitKind,
  taxYear: TaxYear,
  limitPence: number,
): Partial<AllowanceSettings> {
  const key = `${kind}LimitOverrides` as const;
  const pastOverrides = Object.entries(settings[key]).filter(
    ([firstTaxYear]) => firstTaxYear < taxYear,
  );
  const isStatutory = limitPence === getStatutoryLimitPence(kind, taxYear);
  return {
    [key]: {
      ...Object.fromEntries(pastOverrides),
      [taxYear]: isStatutory ? null : limitPence,
    },
  };
}
