import { z } from 'zod';

import type { CalendarDate } from '../../domain/calendarDate';
import { formatMoneyInput } from '../../domain/formatter';
import type { GoalAmounts } from '../../domain/goal';
import type { GoalPlan } from '../../domain/goalPlan';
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

export function createInitialText(
  goalPlan: GoalPlan,
  settings: Settings,
  today: CalendarDate,
): AssumptionsText {
  return {
    annualSpendPence: formatMoneyInput(goalPlan.goal.annualSpendPence ?? 0),
    monthlySavingsPence: formatMoneyInput(goalPlan.monthlyPence),
    monthlyPensionPence: formatMoneyInput(settings.monthlyPensionPence),
    inflationRatePct: String(settings.inflationRatePct),
    annualStatePensionPence: formatMoneyInput(
      getAnnualStatePensionPence(settings, today),
    ),
    taxRegion: settings.taxRegion,
    retirementHoldingOverrides: settings.retirementHoldingOverrides,
  };
}

/**
 * An unchanged monthly amount is not written, so it keeps following the goal's
 * required amount. A full State Pension keeps following the tax year's figure.
 */
export function splitAssumptions(
  values: z.output<typeof assumptionsSchema>,
  goalPlan: GoalPlan,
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
      ...(monthlySavingsPence !== goalPlan.monthlyPence && {
        chosenMonthlyPence: monthlySavingsPence,
      }),
    },
    settingChanges: {
      ...settingValues,
      ...(isFullStatePension && { annualStatePensionPence: null }),
    },
  };
}
