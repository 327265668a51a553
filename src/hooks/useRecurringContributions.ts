import type { UseQueryResult } from '@tanstack/react-query';

import {
  listAllRecurringContributions,
  listRecurringContributions,
  readDuePayments,
} from '../db/recurringContributionRepository';
import type { DuePayment } from '../domain/duePayments';
import type { RecurringContribution } from '../domain/recurringContribution';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

/** Oldest first. */
export function useRecurringContributions(
  holdingId: string,
): UseQueryResult<RecurringContribution[]> {
  return useDatabaseQuery(['recurringContributions', holdingId], database =>
    database.read(executor => listRecurringContributions(executor, holdingId)),
  );
}

export function useAllRecurringContributions(): UseQueryResult<
  RecurringContribution[]
> {
  return useDatabaseQuery(['allRecurringContributions'], database =>
    database.read(listAllRecurringContributions),
  );
}

/** Those of every holding, oldest first. */
export function useDuePayments(): UseQueryResult<DuePayment[]> {
  const today = useToday();
  return useDatabaseQuery(['duePayments', today], database =>
    database.read(executor => readDuePayments(executor, today)),
  );
}
