import type { UseQueryResult } from '@tanstack/react-query';

import { type Portfolio, readPortfolio } from '../db/portfolioQueries';
import type { NetWorthSummary, ValuedHolding } from '../domain/valuedHolding';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

function usePortfolioQuery<Data>(
  key: readonly string[],
  select: (portfolio: Portfolio) => Data,
): UseQueryResult<Data> {
  const today = useToday();
  return useDatabaseQuery([...key, today], async database =>
    select(await database.read(executor => readPortfolio(executor, today))),
  );
}

/** Oldest first, closed holdings included. */
export function useHoldings(): UseQueryResult<ValuedHolding[]> {
  return usePortfolioQuery(['holdings'], portfolio => portfolio.holdings);
}

/** The data is null once the holding is deleted. */
export function useHolding(
  holdingId: string,
): UseQueryResult<ValuedHolding | null> {
  return usePortfolioQuery(
    ['holding', holdingId],
    ({ holdings }) => holdings.find(({ id }) => id === holdingId) ?? null,
  );
}

export function useNetWorthSummary(): UseQueryResult<NetWorthSummary> {
  return usePortfolioQuery(['netWorthSummary'], portfolio => portfolio.summary);
}
