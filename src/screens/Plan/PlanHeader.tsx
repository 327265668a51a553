import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Figure } from '../../components/Figure/Figure';
import { GoalRing } from '../../components/GoalRing/GoalRing';
import { GradientHeader } from '../../components/GradientHeader/GradientHeader';
import { Pill } from '../../components/Pill/Pill';
import { Text } from '../../components/Text/Text';
import type { GoalPlan } from '../../domain/goalPlan';
import { useFormatter } from '../../hooks/useFormatter';
import { formatMonthAndYear } from '../../utils/formatDate';
import { formatGoalHeadline } from '../../utils/formatGoal';
import { styles } from './styles';
import { useGoalActions } from './useGoalActions';

const STATUS_CAPTIONS: Record<GoalPlan['status'], string> = {
  saving: 'To get there on time',
  alreadyOnTrack: 'Nothing more to save',
  reached: 'Your date has arrived',
  missed: 'Your date has arrived',
};

export function PlanHeader({ plan }: { plan: GoalPlan }): ReactNode {
  const { goal } = plan;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { openGoalSwitcher } = useGoalActions(goal);

  return (
    <GradientHeader>
      <View style={styles.headerActions}>
        <Pill
          label={goal.name}
          accessibilityLabel={`Switch goal, ${goal.name}`}
          variant="onGradient"
          trailingIcon="chevron-down"
          onPress={openGoalSwitcher}
        />
        <View style={styles.fixedWidth}>
          {plan.isReadOnly ? (
            <Pill label="Read-only" variant="onGradient" icon="lock-outline" />
          ) : (
            <Pill
              label="Edit goal"
              variant="onGradient"
              onPress={() =>
                navigation.navigate('GoalForm', { goalId: goal.id })
              }
            />
          )}
        </View>
      </View>
      <View style={styles.summary}>
        <View style={styles.summaryText}>
          <Text role="heading" weight="medium" color="textOnGradient">
            {STATUS_CAPTIONS[plan.status]}
          </Text>
          <Figure {...formatGoalHeadline(plan, formatter)} />
          <Text variant="caption" color="textOnGradient">
            {formatter.formatPounds(plan.currentPence)} of{' '}
            {formatter.formatPounds(plan.targetPence)} by{' '}
            {formatMonthAndYear(goal.targetDate)}
          </Text>
        </View>
        <GoalRing
          progressPct={plan.progressPct}
          size={76}
          color="textPrimary"
          trackColor="fillOnGradient"
        />
      </View>
    </GradientHeader>
  );
}
