import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { getTaxTreatment } from '../../domain/holding';
import { useDialogs } from '../../hooks/useDialogs';
import { useHoldings } from '../../hooks/useHoldings';

export function EmptyContributions({
  isCurrent,
}: {
  isCurrent: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const { data: holdings = [] } = useHoldings();
  const wrappedHoldings = holdings.filter(
    holding =>
      holding.archivedAt === null && getTaxTreatment(holding) !== 'taxable',
  );

  async function chooseHolding(
    onChoose: (holdingId: string) => void,
  ): Promise<void> {
    const holdingId = await chooseOption({
      title: 'Where did you pay in?',
      options: wrappedHoldings.map(({ id, name }) => ({
        value: id,
        label: name,
      })),
    });
    if (holdingId !== null) {
      onChoose(holdingId);
    }
  }

  const openPaymentForm = (holdingId: string): void =>
    navigation.navigate('PaymentForm', { holdingId });
  const openAllowanceField = (holdingId: string): void =>
    navigation.navigate('HoldingForm', {
      holdingId,
      shouldFocusAllowance: true,
    });

  return (
    <Card>
      <EmptyState
        illustration={
          <IconBadge icon="tray-arrow-down" tone="green" size={56} />
        }
        title={isCurrent ? 'Nothing paid in yet' : 'Nothing recorded'}
        message="What you pay into an ISA or pension shows here and counts toward its allowance.">
        {wrappedHoldings.length > 0 ? (
          <>
            <Button
              label="Add a contribution"
              onPress={() => chooseHolding(openPaymentForm)}
            />
            {isCurrent && (
              <Button
                label="Enter a total since 6 April"
                variant="text"
                onPress={() => chooseHolding(openAllowanceField)}
              />
            )}
          </>
        ) : (
          <Button
            label="Add an ISA or pension"
            onPress={() =>
              navigation.navigate('HoldingForm', { category: 'isa_fund' })
            }
          />
        )}
      </EmptyState>
    </Card>
  );
}
