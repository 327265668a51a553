import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Figure } from '../../components/Figure/Figure';
import { Text } from '../../components/Text/Text';
import { addMonths, type CalendarDate } from '../../domain/calendarDate';
import type { GoalPlan } from '../../domain/goalPlan';
import {
  calculateFutureValuePence,
  calculateGapPence,
  findMonthCountToTarget,
} from '../../domain/goalProjection';
import { MAX_TARGET_MONTH_COUNT } from '../../domain/limits';
import { roundDownToPound } from '../../domain/money';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { formatMonthAndYear } from '../../utils/formatDate';
import { formatNeededPounds } from '../../utils/formatGoal';
import { styles } from './styles';

interface ProjectionOutcomeProps {
  plan: GoalPlan;
  monthlyPence: number;
}

function describeArrival(inputs: GoalPlan, today: CalendarDate): string {
  const monthCount = findMonthCountToTarget(inputs);
  if (monthCount === null) {
    return `At this pace you wouldn’t get there within ${MAX_TARGET_MONTH_COUNT / 12} years.`;
  }
  if (monthCount === 0) {
    return calculateGapPence(inputs) === 0
      ? 'You already have enough.'
      : 'You have enough today, but its value would fall.';
  }
  return monthCount === inputs.monthCount
    ? 'That gets you there on time.'
    : `At this pace you’d get there in ${formatMonthAndYear(addMonths(today, monthCount))}.`;
}

export function ProjectionOutcome({
  plan,
  monthlyPence,
}: ProjectionOutcomeProps): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const inputs = { ...plan, monthlyPence };
  const gapPence = calculateGapPence(inputs);
  // Rounded down, so that it and the rounded-up gap add up to the target.
  const projectedPence = roundDownToPound(calculateFutureValuePence(inputs));

  return (
    <View style={styles.outcome}>
      <View style={styles.outcomeColumns}>
        <View accessible style={styles.projectedColumn}>
          <Text variant="caption" color="textSecondary">
            You’d have
          </Text>
          <Figure
            variant="section"
            text={formatter.formatPounds(projectedPence)}
          />
        </View>
        <View accessible style={styles.gapColumn}>
          <Text variant="caption" color="textSecondary" align="right">
            {gapPence > 0 ? 'Gap' : 'No gap'}
          </Text>
          <Figure
            variant="section"
            align="right"
            color={gapPence > 0 ? 'negative' : 'positive'}
            text={
              gapPence > 0
                ? `${formatNeededPounds(gapPence, formatter)} short`
                : 'On track'
            }
          />
        </View>
      </View>
      <Text variant="caption" color="textSecondary">
        {describeArrival(inputs, today)}
      </Text>
    </View>
  );
}
