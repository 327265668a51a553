import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card/ListCard';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import { Notice } from '../../components/Notice/Notice';
import { Pill } from '../../components/Pill/Pill';
import type { RetirementMonthlyAmounts } from '../../domain/monthlyAmounts';
import { useFormatter } from '../../hooks/useFormatter';
import type { RetirementPlan } from '../../hooks/useRetirementPlan';
import { formatNeededPounds } from '../../utils/formatGoal';

function MonthlyAmounts({
  savingsPence,
  savingsSource,
  pensionPence,
}: RetirementMonthlyAmounts): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { formatPounds } = formatter;
  const openAssumptions = (): void =>
    navigation.navigate('RetirementAssumptions');

  if (savingsSource === 'required' && savingsPence > 0) {
    const pensionClause =
      pensionPence > 0
        ? `, with ${formatPounds(pensionPence)} into pensions on top`
        : '';
    return (
      <Notice
        icon="piggy-bank-outline"
        title={`If you save ${formatNeededPounds(savingsPence, formatter)} a month`}
        message={`This assumes the amount your goal needs${pensionClause}. Saving less could mean stopping later.`}>
        <Pill
          label="Enter what I save"
          variant="primary"
          onPress={openAssumptions}
        />
      </Notice>
    );
  }
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon="piggy-bank-outline" tone="green" />}
        title={`Paying in ${formatPounds(savingsPence + pensionPence)} a month`}
        subtitle={`${formatPounds(savingsPence)} to savings, ${formatPounds(pensionPence)} to pensions`}
        hasChevron
        onPress={openAssumptions}
      />
    </ListCard>
  );
}

interface KeyAssumptionsProps {
  plan: RetirementPlan;
  /** False when the stop age is the current age. */
  hasWorkingYears: boolean;
}

/** The assumptions that could mislead if they stayed in the sheet. */
export function KeyAssumptions({
  plan: { goalPlan, holdings, monthlyAmounts },
  hasWorkingYears,
}: KeyAssumptionsProps): ReactNode {
  const includesDeposit =
    goalPlan.goal.type === 'house' &&
    holdings.some(item => item.isIncluded && item.balance !== 'pension');

  return (
    <>
      {hasWorkingYears && <MonthlyAmounts {...monthlyAmounts} />}
      {includesDeposit && (
        <Notice
          kind="warning"
          title="This counts your house deposit"
          message="If you’ll spend it on a home, leave those holdings out in Assumptions."
        />
      )}
    </>
  );
}
