import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { GoalRing } from '../../components/GoalRing/GoalRing';
import { Icon } from '../../components/Icon/Icon';
import { QueryView } from '../../components/QueryView/QueryView';
import { Text } from '../../components/Text/Text';
import type { GoalPlan } from '../../domain/goalPlan';
import { useFormatter } from '../../hooks/useFormatter';
import { useGoalPlans } from '../../hooks/useGoalPlans';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import { formatMonthAndYear } from '../../utils/formatDate';
import { formatGoalHeadline } from '../../utils/formatGoal';
import { styles } from './styles';

const STATUS_CAPTIONS: Record<GoalPlan['status'], string> = {
  saving: 'gets you there on time',
  alreadyOnTrack: 'with nothing more to save',
  reached: 'Time to aim for something new',
  missed: 'Choose a new date to carry on',
};

function GoalCard({ plan }: { plan: GoalPlan }): ReactNode {
  const { goal, progressPct } = plan;
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const { showSaveErrorToast } = useToast();
  const { text, suffix } = formatGoalHeadline(plan, useFormatter());
  const title = `${goal.name} · ${formatMonthAndYear(goal.targetDate)}`;
  const caption = STATUS_CAPTIONS[plan.status];

  function openPlan(): void {
    updateSettings({ selectedGoalId: goal.id }).then(
      () => navigation.navigate('Tabs', { screen: 'Plan' }),
      showSaveErrorToast,
    );
  }

  return (
    <Card
      accessibilityLabel={`${title}, ${progressPct}% there, ${[text, suffix, caption].filter(Boolean).join(' ')}`}
      onPress={openPlan}
      style={styles.goalCard}>
      <GoalRing progressPct={progressPct} />
      <View style={styles.goalCardText}>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="section">
          {text}
          {suffix !== undefined && (
            <Text weight="medium" color="textSecondary" style={styles.suffix}>
              {' '}
              {suffix}
            </Text>
          )}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Card>
  );
}

export function GoalCards(): ReactNode {
  return (
    <QueryView query={useGoalPlans()}>
      {plans => plans.map(plan => <GoalCard key={plan.goal.id} plan={plan} />)}
    </QueryView>
  );
}
