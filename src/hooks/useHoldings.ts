import type { UseQueryResult } from '@tanstack/react-query';

import { type Portfolio, readPortfolio } from '../db/portfolioQueries';
import type { NetWorthSummary, ValuedHolding } from '../domain/valuedHolding';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

function usePortfolioQuery<Data>(
  select: (portfolio: Portfolio) => Data,
): UseQueryResult<Data> {
  const today = useToday();
  return useDatabaseQuery(
    ['portfolio', today],
    database => database.read(executor => readPortfolio(executor, today)),
    { select },
  );
}

/** Oldest first, closed holdings included. */
export function useHoldings(): UseQueryResult<ValuedHolding[]> {
  return usePortfolioQuery(portfolio => portfolio.holdings);
}

/** The data is null once the holding is deleted. */
export function useHolding(
  holdingId: string,
): UseQueryResult<ValuedHolding | null> {
  return usePortfolioQuery(
    ({ holdings }) => holdings.find(({ id }) => id === holdingId) ?? null,
  );
}

export function useNetWorthSummary(): UseQueryResult<NetWorthSummary> {
  return usePortfolioQuery(portfolio => portfolio.summary);
}
