import { z } from 'zod';

import { MAX_AGE, MIN_AGE } from '../limits';
import { growthRatePctSchema } from '../valueSchemas';
import { allowanceSettingsShape } from './allowanceSettings';
import { retirementSettingsShape } from './retirementSettings';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/**
 * Every field has a default, so a record stored before a field existed still
 * parses. The lock flag and the Pro receipt id are in the keychain instead.
 */
export const settingsSchema = z.object({
  birthDate: z.iso.date().nullable().default(null),
  growthRatePct: growthRatePctSchema.default(5),
  pensionAccessAge: z.int().min(MIN_AGE).max(MAX_AGE).default(57),
  privacyMode: z.boolean().default(false),
  appearance: z.enum(APPEARANCES).default('system'),
  selectedGoalId: z.string().nullable().default(null),
  lastBackupAt: z.iso.datetime().nullable().default(null),
  isMonthlyReminderEnabled: z.boolean().default(false),
  stalePromptDismissedOn: z.iso.date().nullable().default(null),
  ...allowanceSettingsShape,
  ...retirementSettingsShape,
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
