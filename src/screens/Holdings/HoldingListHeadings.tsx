import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackedBar } from '../../components/Bar/StackedBar';
import { Heading } from '../../components/Heading/Heading';
import { Text } from '../../components/Text/Text';
import { CATEGORY_APPEARANCES } from '../../config/categories';
import type { HoldingGroup } from '../../domain/holdingGroups';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { CATEGORY_TONES } from '../../styles/tones';
import type { GroupItem, SectionItem } from './holdingListItems';
import { themedStyles } from './styles';

function describeAllocation(
  groups: readonly HoldingGroup[],
  totalPence: number,
): string {
  const shares = groups.map(group => {
    const sharePct = Math.round((group.totalPence / (totalPence || 1)) * 100);
    return `${CATEGORY_APPEARANCES[group.category].groupLabel} ${sharePct}%`;
  });
  return `Allocation: ${shares.join(', ')}`;
}

export function SectionHeading({ item }: { item: SectionItem }): ReactNode {
  const { title, groups, hasAllocationBar } = item;
  const styles = useStyles(themedStyles);
  const { formatPounds } = useFormatter();
  const totalPence = groups.reduce((sum, group) => sum + group.totalPence, 0);
  const hasTotal = groups.length > 0;

  return (
    <View
      style={[
        hasAllocationBar ? styles.firstSectionHeading : styles.sectionHeading,
        !hasTotal && styles.headingAboveCard,
      ]}>
      <Heading
        title={title}
        trailing={
          hasTotal && <Text variant="section">{formatPounds(totalPence)}</Text>
        }
      />
      {hasAllocationBar && (
        <StackedBar
          accessibilityLabel={describeAllocation(groups, totalPence)}
          segments={groups.map(group => ({
            key: group.category,
            weight: group.totalPence,
            tone: CATEGORY_TONES[group.category],
          }))}
        />
      )}
    </View>
  );
}

export function GroupHeading({ item }: { item: GroupItem }): ReactNode {
  const styles = useStyles(themedStyles);
  const { formatPounds } = useFormatter();

  return (
    <View style={[styles.groupHeading, styles.headingAboveCard]}>
      <Heading
        level="group"
        title={item.title}
        trailing={
          <Text variant="caption" color="textSecondary">
            {formatPounds(item.totalPence)}
          </Text>
        }
      />
    </View>
  );
}
