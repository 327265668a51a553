import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card/ListCard';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import type { Goal } from '../../domain/goal';
import { useIsPro } from '../../hooks/useIsPro';
import { useGoalActions } from './useGoalActions';
import { useRetirementSummary } from './useRetirementSummary';

export function PlanLinks({ goal }: { goal: Goal }): ReactNode {
  const navigation = useNavigation();
  const retirementSummary = useRetirementSummary();
  const isPro = useIsPro();
  const { openNewGoalForm } = useGoalActions(goal);

  return (
    <ListCard>
      <ListRow
        title="When could I retire?"
        subtitle={retirementSummary}
        leading={<IconBadge icon="beach" tone="violet" />}
        hasChevron
        onPress={() => navigation.navigate('Retirement')}
      />
      <ListRow
        title="If markets disappoint"
        subtitle="See the range of outcomes"
        leading={<IconBadge icon="chart-bell-curve-cumulative" tone="cyan" />}
        hasChevron
        onPress={() => navigation.navigate('MonteCarlo', { subject: 'goal' })}
      />
      <ListRow
        title="Add goal"
        tag={isPro ? undefined : 'PRO'}
        subtitle="Save for something else too"
        leading={<IconBadge icon="flag-plus-outline" tone="amber" />}
        hasChevron
        onPress={openNewGoalForm}
      />
    </ListCard>
  );
}
