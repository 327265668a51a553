import { z } from 'zod';

export const allowanceSettingsShape = {
  isCarryForwardEnabled: z.boolean().default(true),
  isAllowanceReminderEnabled: z.boolean().default(false),
};
