import { z } from 'zod';

export const retirementSettingsShape = {
  monthlyPensionPence: z.int().nonnegative().default(0),
};
