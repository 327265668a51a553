import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  createBirthDateSchema,
  growthRateSchema,
} from '../../domain/inputSchemas';
import type { Settings } from '../../domain/settings/settings';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';

export type ProfileFormHandle = UseFormReturn<
  { birthDate: string | null; growthRatePct: string },
  unknown,
  Pick<Settings, 'birthDate' | 'growthRatePct'>
>;

export function useProfileForm(): ProfileFormHandle {
  const { birthDate, growthRatePct } = useSettings();
  const schema = z.object({
    birthDate: createBirthDateSchema(useToday()).nullable(),
    growthRatePct: growthRateSchema,
  });
  return useForm({
    defaultValues: { birthDate, growthRatePct: String(growthRatePct) },
    resolver: zodResolver(schema),
  });
}
