import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card/ListCard';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import type { GoalPlan } from '../../domain/goalPlan';
import {
  calculateMonthlyBonusPence,
  sumRecurringPence,
} from '../../domain/monthlyAmounts';
import { useFormatter } from '../../hooks/useFormatter';
import { useAllRecurringContributions } from '../../hooks/useRecurringContributions';
import { useToday } from '../../hooks/useToday';
import { formatNeededPounds } from '../../utils/formatGoal';

/** Shows what already covers the required monthly amount, if anything does. */
export function MonthlySources({ plan }: { plan: GoalPlan }): ReactNode {
  const formatter = useFormatter();
  const { data: recurringContributions = [] } = useAllRecurringContributions();
  const recurringPence = sumRecurringPence(
    recurringContributions,
    plan.countedHoldings,
  );
  const bonusPence = calculateMonthlyBonusPence(plan, useToday());
  const shortfallPence = plan.requiredMonthlyPence - recurringPence;

  if (recurringPence === 0 && bonusPence === 0) {
    return null;
  }
  return (
    <ListCard>
      {recurringPence > 0 && (
        <ListRow
          leading={<IconBadge icon="calendar-sync-outline" tone="violet" />}
          title={`Your monthly payments add ${formatter.formatPounds(recurringPence)}`}
          subtitle={
            shortfallPence > 0
              ? `${formatNeededPounds(shortfallPence, formatter)} a month less than needed`
              : 'That covers what’s needed'
          }
        />
      )}
      {bonusPence > 0 && (
        <ListRow
          leading={<IconBadge icon="gift-outline" tone="green" />}
          title={`A bonus can cover ${formatter.formatPounds(bonusPence)} a month`}
          subtitle="From the government, on what you pay into your Lifetime ISA"
        />
      )}
    </ListCard>
  );
}
