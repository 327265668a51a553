import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { IconButton } from '../../components/IconButton/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { QueryView } from '../../components/QueryView/QueryView';
import { Screen } from '../../components/Screen/Screen';
import {
  type RetirementPlan,
  useRetirementPlan,
} from '../../hooks/useRetirementPlan';
import { MissingInputsForm } from './MissingInputsForm';
import { ProjectionList } from './ProjectionList';

function RetirementContent(plan: RetirementPlan): ReactNode {
  const { goalPlan, outlook } = plan;
  if (outlook !== null) {
    return <ProjectionList plan={plan} outlook={outlook} />;
  }
  if (goalPlan.isReadOnly && !goalPlan.goal.annualSpendPence) {
    return (
      <EmptyState
        illustration={<IconBadge icon="lock-outline" tone="grey" size={64} />}
        title="This goal is read-only"
        message="It has no yearly spending. Switch to your first goal on Plan to see when you could retire."
      />
    );
  }
  return <MissingInputsForm goal={goalPlan.goal} />;
}

export function RetirementScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useRetirementPlan();
  return (
    <Screen>
      <NavigationHeader
        title="Retirement"
        trailing={
          query.data?.outlook && (
            <IconButton
              icon="tune-variant"
              accessibilityLabel="Assumptions"
              onPress={() => navigation.navigate('RetirementAssumptions')}
            />
          )
        }
      />
      <QueryView query={query}>
        {plan => <RetirementContent {...plan} />}
      </QueryView>
    </Screen>
  );
}
