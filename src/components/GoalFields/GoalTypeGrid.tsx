import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { GOAL_TYPE_BADGES } from '../../config/goalTypes';
import { GOAL_TYPE_LABELS, GOAL_TYPES, type GoalType } from '../../domain/goal';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { IconBadge } from '../IconBadge/IconBadge';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { themedStyles } from './styles';

/** Below this window width, a full-size badge leaves a label too little room. */
const NARROW_WIDTH = 360;

interface GoalTypeGridProps {
  selectedType: GoalType;
  onSelect(type: GoalType): void;
}

export function GoalTypeGrid({
  selectedType,
  onSelect,
}: GoalTypeGridProps): ReactNode {
  const styles = useStyles(themedStyles);
  const isLargeText = useIsLargeText();
  const badgeSize = useWindowDimensions().width < NARROW_WIDTH ? 26 : 38;

  return (
    <View role="radiogroup" aria-label="Goal type" style={styles.typeGrid}>
      {GOAL_TYPES.map(type => (
        <Touchable
          key={type}
          role="radio"
          aria-label={GOAL_TYPE_LABELS[type].label}
          aria-checked={type === selectedType}
          haptic="selection"
          onPress={() => onSelect(type)}
          style={[
            styles.typeTile,
            isLargeText && styles.fullWidthTile,
            type === selectedType && styles.selectedTile,
          ]}>
          <IconBadge {...GOAL_TYPE_BADGES[type]} size={badgeSize} />
          <Text
            weight={type === selectedType ? 'semiBold' : 'medium'}
            style={styles.typeLabel}>
            {GOAL_TYPE_LABELS[type].label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
