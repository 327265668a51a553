import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  type GoalFormOutput,
  goalFormSchema,
  type GoalFormValues,
} from '../../domain/goalFormSchema';

export type GoalFormHandle = UseFormReturn<
  GoalFormValues,
  unknown,
  GoalFormOutput
>;

export function useGoalForm(defaultValues: GoalFormValues): GoalFormHandle {
  return useForm({ defaultValues, resolver: zodResolver(goalFormSchema) });
}
