import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { ListCard } from '../../components/Card/ListCard';
import { Heading } from '../../components/Heading/Heading';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import {
  findAffordableAnnualSpendPence,
  findRequiredMonthlySavingsPence,
} from '../../domain/retirementFunding';
import type { RetirementInputs } from '../../domain/retirementYear';
import { useFormatter } from '../../hooks/useFormatter';

interface FundingOptionsProps {
  inputs: RetirementInputs;
  /** An age that `inputs` do not fund. */
  stopAge: number;
}

function FundingOptionsView({
  inputs,
  stopAge,
}: FundingOptionsProps): ReactNode {
  const navigation = useNavigation();
  const { formatPounds } = useFormatter();
  const monthlyPence = findRequiredMonthlySavingsPence(inputs, stopAge);
  const spendPence = findAffordableAnnualSpendPence(inputs, stopAge);
  const rowProps = {
    hasChevron: true,
    onPress: () => navigation.navigate('RetirementAssumptions'),
  };

  return (
    <>
      <Heading title={`To stop at ${stopAge}`} />
      <ListCard>
        {monthlyPence !== null && (
          <ListRow
            {...rowProps}
            leading={<IconBadge icon="piggy-bank-outline" tone="green" />}
            title={`Save ${formatPounds(monthlyPence)} a month`}
            subtitle={`Instead of ${formatPounds(inputs.monthlySavingsPence)}`}
          />
        )}
        {spendPence !== null && (
          <ListRow
            {...rowProps}
            leading={<IconBadge icon="basket-outline" tone="amber" />}
            title={`${monthlyPence === null ? 'Spend' : 'Or spend'} ${formatPounds(spendPence)} a year`}
            subtitle={`Instead of ${formatPounds(inputs.annualSpendPence)}`}
          />
        )}
        {inputs.monthlyPensionPence === 0 &&
          stopAge >= inputs.pensionAccessAge && (
            <ListRow
              {...rowProps}
              leading={<IconBadge icon="beach" tone="violet" />}
              title="Add your pension payments"
              subtitle="None are counted yet"
            />
          )}
        {monthlyPence === null && spendPence === null && (
          <ListRow
            {...rowProps}
            leading={<IconBadge icon="wallet-outline" tone="cyan" />}
            title="Check what’s included"
            subtitle="There’s nothing you could spend at this age"
          />
        )}
      </ListCard>
    </>
  );
}

export const FundingOptions = memo(FundingOptionsView);
