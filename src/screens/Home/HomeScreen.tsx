import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PriceNotices } from '../../components/PriceNotices/PriceNotices';
import { PriceRefreshControl } from '../../components/PriceRefreshControl/PriceRefreshControl';
import { QueryView } from '../../components/QueryView/QueryView';
import { ScrollScreen } from '../../components/Screen/ScrollScreen';
import { useHoldings, useNetWorthSummary } from '../../hooks/useHoldings';
import { BalanceCards } from './BalanceCards';
import { ChangeBreakdownCard } from './ChangeBreakdownCard';
import { DuePaymentsCard } from './DuePaymentsCard';
import { FirstHoldingCard } from './FirstHoldingCard';
import { GoalCards } from './GoalCards';
import { NetWorthHeader } from './NetWorthHeader';
import { StaleValuesPrompt } from './StaleValuesPrompt';

export function HomeScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const summaryQuery = useNetWorthSummary();
  const holdings = useHoldings().data ?? [];
  const hasHoldings = holdings.length > 0;

  return (
    <QueryView query={summaryQuery}>
      {summary => (
        <ScrollScreen
          fullBleedHeader={<NetWorthHeader summary={summary} />}
          refreshControl={
            <PriceRefreshControl progressViewOffset={insets.top} />
          }>
          {hasHoldings ? (
            <BalanceCards summary={summary} />
          ) : (
            <FirstHoldingCard />
          )}
          <PriceNotices holdings={holdings} />
          <StaleValuesPrompt holdings={holdings} />
          <GoalCards />
          <DuePaymentsCard />
          {hasHoldings && <ChangeBreakdownCard />}
        </ScrollScreen>
      )}
    </QueryView>
  );
}
