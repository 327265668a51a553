import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryBadge } from '../../components/CategoryBadge/CategoryBadge';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { Text } from '../../components/Text/Text';
import type { Goal } from '../../domain/goal';
import { toNetWorthPence } from '../../domain/holding';
import {
  getTargetCategory,
  hasGoalQuestion,
  isPricedTarget,
  type SeriesPlan,
} from '../../domain/import/importPlan';
import type { ImportTarget } from '../../domain/import/importTarget';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../utils/formatDate';
import { describePlan } from './describeImport';
import { themedStyles } from './styles';

interface SeriesRowProps {
  plan: SeriesPlan;
  goal: Goal;
  /** Marks an unanswered goal question as an error. */
  isAnswerRequired: boolean;
  onPress(): void;
  onChangeTarget(target: ImportTarget): void;
}

export function SeriesRow({
  plan,
  goal,
  isAnswerRequired,
  onPress,
  onChangeTarget,
}: SeriesRowProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { formatPounds } = useFormatter();
  const today = useToday();
  const { series, target, valuations } = plan;
  const category = isPricedTarget(target) ? null : getTargetCategory(target);
  const newTag = plan.closingDate ? 'Closed' : 'New';
  const [latest] = valuations.slice(-1);

  return (
    <>
      <ListRow
        leading={
          category ? (
            <CategoryBadge category={category} />
          ) : (
            <IconBadge icon="minus" tone="grey" />
          )
        }
        title={series.name}
        titleColor={category ? undefined : 'textSecondary'}
        tag={target.type === 'new' ? newTag : undefined}
        subtitle={describePlan(plan)}
        value={
          latest && category
            ? formatPounds(toNetWorthPence(category, latest.valuePence))
            : undefined
        }
        valueCaption={latest && formatShortDate(latest.date, today)}
        onPress={onPress}
      />
      {target.type === 'new' && hasGoalQuestion(plan, goal.type) && (
        <View style={styles.goalQuestion}>
          <Text variant="caption" weight="medium">
            Count it toward “{goal.name}”?
          </Text>
          <SegmentedControl
            accessibilityLabel={`Count ${series.name} toward your goal`}
            segments={[
              {
                value: true,
                label: 'Yes',
                accessibilityLabel: `Count ${series.name}`,
              },
              {
                value: false,
                label: 'No',
                accessibilityLabel: `Don’t count ${series.name}`,
              },
            ]}
            value={target.countsTowardGoal}
            onChange={countsTowardGoal =>
              onChangeTarget({ ...target, countsTowardGoal })
            }
          />
          {isAnswerRequired && target.countsTowardGoal === null && (
            <Text variant="caption" color="negative">
              Choose Yes or No. It’s in your net worth either way.
            </Text>
          )}
        </View>
      )}
    </>
  );
}
