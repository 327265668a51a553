import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice/Notice';
import { Pill } from '../../components/Pill/Pill';
import { QueryView } from '../../components/QueryView/QueryView';
import { ScrollScreen } from '../../components/Screen/ScrollScreen';
import { Text } from '../../components/Text/Text';
import { formatRate } from '../../domain/formatter';
import { isGoalDue } from '../../domain/goalPlan';
import { useSelectedGoalPlan } from '../../hooks/useGoalPlans';
import { DueGoalCard } from './DueGoalCard';
import { GoalHoldings } from './GoalHoldings';
import { MonthlySources } from './MonthlySources';
import { PlanHeader } from './PlanHeader';
import { PlanLinks } from './PlanLinks';
import { SavingsCard } from './SavingsCard';
import { styles } from './styles';

export function PlanScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <QueryView query={useSelectedGoalPlan()}>
      {plan => (
        <ScrollScreen fullBleedHeader={<PlanHeader plan={plan} />}>
          {plan.isReadOnly && (
            <Notice
              icon="lock-outline"
              title="This goal is read-only"
              message="Nothing has been deleted. Changing more than one goal needs Pro.">
              <Pill
                label="See Pro"
                variant="primary"
                onPress={() => navigation.navigate('Paywall')}
              />
            </Notice>
          )}
          {isGoalDue(plan) ? (
            <DueGoalCard plan={plan} />
          ) : (
            <SavingsCard plan={plan} />
          )}
          {plan.status === 'saving' && <MonthlySources plan={plan} />}
          <PlanLinks goal={plan.goal} />
          <GoalHoldings plan={plan} />
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.disclaimer}>
            These are estimates, not advice. They assume{' '}
            {formatRate(plan.growthRatePct)} growth a year.
          </Text>
        </ScrollScreen>
      )}
    </QueryView>
  );
}
