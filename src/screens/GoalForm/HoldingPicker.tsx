import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { CategoryBadge } from '../../components/CategoryBadge/CategoryBadge';
import type { GoalFormHandle } from '../../components/GoalFields/useGoalForm';
import { Icon } from '../../components/Icon/Icon';
import { getRowLabel, RowContent } from '../../components/ListRow/RowContent';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import type { Goal } from '../../domain/goal';
import { toNetWorthPence } from '../../domain/holding';
import { isGoalInclusionAmbiguous } from '../../domain/holdingRules';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useDeferredRows } from '../../hooks/useDeferredRows';
import { useFormatter } from '../../hooks/useFormatter';
import { useHoldings } from '../../hooks/useHoldings';
import { styles } from './styles';

interface HoldingPickerProps {
  form: GoalFormHandle;
  /** Undefined for a new goal. */
  goalId: string | undefined;
  goals: readonly Goal[];
}

/** Lists the open holdings of other goals, any of which can move to this one. */
export function HoldingPicker({
  form: { control },
  goalId,
  goals,
}: HoldingPickerProps): ReactNode {
  const { formatPounds } = useFormatter();
  const { data: allHoldings = [] } = useHoldings();
  const { field } = useController({ control, name: 'holdingIds' });
  const goalType = useWatch({ control, name: 'type' });
  const holdings = useDeferredRows(
    allHoldings.filter(
      holding => holding.archivedAt === null && holding.goalId !== goalId,
    ),
  );

  function renderHolding(holding: ValuedHolding): ReactNode {
    const isSelected = field.value.includes(holding.id);
    const value = formatPounds(
      toNetWorthPence(holding.category, holding.valuePence),
    );
    const detail =
      isSelected && isGoalInclusionAmbiguous(holding, goalType)
        ? 'not counted until you switch it on in Plan'
        : goals.find(({ id }) => id === holding.goalId)?.name;
    const content = { title: holding.name, subtitle: `${value} · ${detail}` };
    const toggledIds = isSelected
      ? field.value.filter(id => id !== holding.id)
      : [...field.value, holding.id];

    return (
      <Touchable
        key={holding.id}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={getRowLabel(content)}
        haptic="toggle"
        onPress={() => field.onChange(toggledIds)}
        style={styles.holdingRow}>
        <RowContent
          {...content}
          leading={<CategoryBadge category={holding.category} />}
        />
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'accent' : 'textSecondary'}
          size={24}
        />
      </Touchable>
    );
  }

  if (holdings.length === 0) {
    return null;
  }
  return (
    <View style={styles.picker}>
      <Text role="heading" weight="semiBold">
        Move holdings here
      </Text>
      <Text variant="caption" color="textSecondary">
        Each holding belongs to one goal, so nothing is counted twice.
      </Text>
      {holdings.map(renderHolding)}
    </View>
  );
}
