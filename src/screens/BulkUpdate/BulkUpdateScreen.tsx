import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { QueryView } from '../../components/QueryView/QueryView';
import { ScrollScreen } from '../../components/Screen/ScrollScreen';
import { listManualHoldings } from '../../domain/bulkUpdate';
import { useHoldings } from '../../hooks/useHoldings';
import { BulkUpdateForm } from './BulkUpdateForm';

function NoManualHoldings(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<IconBadge icon="update" tone="cyan" size={64} />}
      title="Nothing to update"
      message="Savings, pensions and debts that you value yourself appear here. Anything with a ticker follows its price.">
      <Button
        label="Add a holding"
        onPress={() => navigation.navigate('HoldingForm')}
      />
    </EmptyState>
  );
}

export function BulkUpdateScreen(): ReactNode {
  const query = useHoldings();
  const holdings = listManualHoldings(query.data ?? []);

  if (query.isSuccess && holdings.length > 0) {
    // The form has a row for each holding, so a different set starts a new one.
    const formKey = holdings.map(holding => holding.id).join();
    return <BulkUpdateForm key={formKey} holdings={holdings} />;
  }
  return (
    <ScrollScreen fixedHeader={<NavigationHeader title="Update all" />}>
      <QueryView query={query}>{() => <NoManualHoldings />}</QueryView>
    </ScrollScreen>
  );
}
