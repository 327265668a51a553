import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { CardSegment } from '../../components/Card/CardSegment';
import { projectRetirement, type RetirementRow } from '../../domain/retirement';
import { END_AGE } from '../../domain/retirementYear';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type {
  RetirementOutlook,
  RetirementPlan,
} from '../../hooks/useRetirementPlan';
import { useStyles } from '../../hooks/useStyles';
import { listMilestones } from './milestones';
import { ProjectionHeader } from './ProjectionHeader';
import { themedStyles } from './styles';
import { ColumnHeadings, YearRow } from './YearRow';

type TableItem = 'headings' | RetirementRow;

const STICKY_INDICES = [0];

export function ProjectionList({
  plan,
  outlook,
}: {
  plan: RetirementPlan;
  outlook: RetirementOutlook;
}): ReactNode {
  const { inputs } = outlook;
  const styles = useStyles(themedStyles);
  const paddingBottom = useBottomPadding();
  const [selectedAge, setSelectedAge] = useState<number | null>(null);
  const [expandedAge, setExpandedAge] = useState<number | null>(null);
  const stopAge = Math.max(
    inputs.currentAge,
    selectedAge ?? outlook.defaultStopAge,
  );

  const projection = useMemo(
    () => projectRetirement(inputs, stopAge),
    [inputs, stopAge],
  );
  const milestones = useMemo(
    () => listMilestones(outlook, stopAge, projection.balances),
    [outlook, stopAge, projection],
  );
  const items = useMemo(
    (): TableItem[] => ['headings', ...projection.rows],
    [projection],
  );
  const toggleRow = useCallback(
    (age: number) => setExpandedAge(current => (current === age ? null : age)),
    [],
  );

  const changeStopAge = (age: number | null): void =>
    setSelectedAge(age === outlook.defaultStopAge ? null : age);

  return (
    <FlashList
      data={items}
      extraData={expandedAge}
      keyExtractor={item => (item === 'headings' ? item : String(item.age))}
      getItemType={item => (item === 'headings' ? item : 'year')}
      stickyHeaderIndices={STICKY_INDICES}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <ProjectionHeader
          plan={plan}
          outlook={outlook}
          stopAge={stopAge}
          projection={projection}
          milestones={milestones}
          onStopAgeChange={changeStopAge}
        />
      }
      renderItem={({ item }) => (
        <View style={styles.tableItem}>
          <CardSegment
            isFirst={item === 'headings'}
            isLast={item !== 'headings' && item.age === END_AGE - 1}>
            {item === 'headings' ? (
              <ColumnHeadings />
            ) : (
              <YearRow
                row={item}
                milestones={milestones}
                isExpanded={item.age === expandedAge}
                onToggle={toggleRow}
              />
            )}
          </CardSegment>
        </View>
      )}
    />
  );
}
