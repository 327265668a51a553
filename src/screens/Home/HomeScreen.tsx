import type { ReactNode } from 'react';

import { QueryView } from '../../components/QueryView/QueryView';
import { ScrollScreen } from '../../components/Screen/ScrollScreen';
import { useHoldings, useNetWorthSummary } from '../../hooks/useHoldings';
import { BalanceCards } from './BalanceCards';
import { ChangeBreakdownCard } from './ChangeBreakdownCard';
import { FirstHoldingCard } from './FirstHoldingCard';
import { NetWorthHeader } from './NetWorthHeader';

export function HomeScreen(): ReactNode {
  const summaryQuery = useNetWorthSummary();
  const hasHoldings = useHoldings().data?.length !== 0;

  return (
    <QueryView query={summaryQuery}>
      {summary => (
        <ScrollScreen fullBleedHeader={<NetWorthHeader summary={summary} />}>
          {hasHoldings ? (
            <BalanceCards summary={summary} />
          ) : (
            <FirstHoldingCard />
          )}
          {hasHoldings && <ChangeBreakdownCard />}
        </ScrollScreen>
      )}
    </QueryView>
  );
}
