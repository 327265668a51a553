import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { Text } from '../../components/Text/Text';
import type { GoalPlan } from '../../domain/goalPlan';
import { styles } from './styles';

const REACHED_CONTENT = {
  badge: { icon: 'flag-checkered', tone: 'green' },
  title: 'You did it',
  message: 'You’ve met your target. Set a new date and amount to keep going.',
} as const;

const MISSED_CONTENT = {
  badge: { icon: 'calendar-arrow-right', tone: 'amber' },
  title: 'Not there yet',
  message:
    'Give yourself more time, and see the monthly amount that gets you there.',
} as const;

export function DueGoalCard({ plan }: { plan: GoalPlan }): ReactNode {
  const navigation = useNavigation();
  const { badge, title, message } =
    plan.status === 'reached' ? REACHED_CONTENT : MISSED_CONTENT;

  return (
    <Card style={styles.messageCard}>
      <IconBadge {...badge} size={48} />
      <Text role="heading" variant="section">
        {title}
      </Text>
      {!plan.isReadOnly && (
        <>
          <Text color="textSecondary">{message}</Text>
          <Button
            label="Choose a new date"
            onPress={() =>
              navigation.navigate('GoalForm', {
                goalId: plan.goal.id,
                shouldExtendDate: true,
              })
            }
          />
        </>
      )}
    </Card>
  );
}
