import { z } from 'zod';

import type { CalendarDate } from '../../domain/calendarDate';
import { formatMoneyInput } from '../../domain/formatter';
import type { GoalAmounts } from '../../domain/goal';
import {
  createRateSchema,
  moneySchema,
  positiveMoneySchema,
} from '../../domain/inputSchemas';
import { getAnnualStatePensionPence } from '../../domain/retirementInputs';
import {
  MAX_INFLATION_RATE_PCT,
  retirementSettingsShape,
} from '../../domain/settings/retirementSettings';
import {
  DEFAULT_SETTINGS,
  type Settings,
} from '../../domain/settings/settings';
import type { RetirementPlan } from '../../hooks/useRetirementPlan';

export const assumptionsSchema = z.object({
  annualSpendPence: positiveMoneySchema,
  monthlySavingsPence: moneySchema,
  monthlyPensionPence: moneySchema,
  inflationRatePct: createRateSchema(0, MAX_INFLATION_RATE_PCT),
  annualStatePensionPence: moneySchema,
  taxRegion: retirementSettingsShape.taxRegion.unwrap(),
  retirementHoldingOverrides:
    retirementSettingsShape.retirementHoldingOverrides.unwrap(),
});

type AssumptionsText = z.input<typeof assumptionsSchema>;
type PlanAmounts = Pick<RetirementPlan, 'goalPlan' | 'monthlyAmounts'>;

export function createInitialText(
  { goalPlan, monthlyAmounts }: PlanAmounts,
  settings: Settings,
  today: CalendarDate,
): AssumptionsText {
  return {
    annualSpendPence: formatMoneyInput(goalPlan.goal.annualSpendPence ?? 0),
    monthlySavingsPence: formatMoneyInput(monthlyAmounts.savingsPence),
    monthlyPensionPence: formatMoneyInput(monthlyAmounts.pensionPence),
    inflationRatePct: String(settings.inflationRatePct),
    annualStatePensionPence: formatMoneyInput(
      getAnnualStatePensionPence(settings, today),
    ),
    taxRegion: settings.taxRegion,
    retirementHoldingOverrides: settings.retirementHoldingOverrides,
  };
}

/**
 * An amount that equals its default is not stored, so it keeps following the
 * required amount, the recurring contributions or the full State Pension.
 */
export function splitAssumptions(
  values: z.output<typeof assumptionsSchema>,
  { goalPlan, monthlyAmounts }: PlanAmounts,
  today: CalendarDate,
): { goalAmounts: GoalAmounts; settingChanges: Partial<Settings> } {
  const { annualSpendPence, monthlySavingsPence, ...settingValues } = values;
  const isFullStatePension =
    values.annualStatePensionPence ===
    getAnnualStatePensionPence(DEFAULT_SETTINGS, today);
  return {
    goalAmounts: {
      ...(annualSpendPence !== goalPlan.goal.annualSpendPence && {
        annualSpendPence,
      }),
      ...(monthlySavingsPence !== monthlyAmounts.savingsPence && {
        chosenMonthlyPence: monthlySavingsPence,
      }),
    },
    settingChanges: {
      ...settingValues,
      ...(values.monthlyPensionPence ===
        monthlyAmounts.recurringPensionPence && { monthlyPensionPence: null }),
      ...(isFullStatePension && { annualStatePensionPence: null }),
    },
  };
}
