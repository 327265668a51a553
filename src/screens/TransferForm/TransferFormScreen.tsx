import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { FormLayout } from '../../components/Form/FormLayout';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { RecordSheet } from '../../components/LedgerForm/RecordSheet';
import { Sheet } from '../../components/Sheet/Sheet';
import { CATEGORIES } from '../../domain/holding';
import { groupOpenHoldings } from '../../domain/holdingGroups';
import { useHoldings } from '../../hooks/useHoldings';
import type { ScreenProps } from '../../navigation/types';
import { TransferForm } from './TransferForm';

function SingleHoldingSheet(): ReactNode {
  const navigation = useNavigation();
  return (
    <Sheet title="Transfer">
      <FormLayout
        footer={
          <Button
            label="Add a holding"
            onPress={() => navigation.navigate('HoldingForm')}
          />
        }>
        <EmptyState
          illustration={
            <IconBadge icon="swap-horizontal" tone="violet" size={64} />
          }
          title="You need two holdings"
          message="Add the one that the money is going to or coming from."
        />
      </FormLayout>
    </Sheet>
  );
}

export function TransferFormScreen({
  route,
}: ScreenProps<'TransferForm'>): ReactNode {
  return (
    <RecordSheet title="Transfer" query={useHoldings()}>
      {allHoldings => {
        const holdings = groupOpenHoldings(allHoldings, CATEGORIES).flatMap(
          group => group.holdings,
        );
        const holding = holdings.find(
          ({ id }) => id === route.params.holdingId,
        );
        return holding && holdings.length > 1 ? (
          <TransferForm initialHolding={holding} holdings={holdings} />
        ) : (
          <SingleHoldingSheet />
        );
      }}
    </RecordSheet>
  );
}
