import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { CardSegment } from '../../components/Card/CardSegment';
import { ListCard } from '../../components/Card/ListCard';
import { Heading } from '../../components/Heading/Heading';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import { Pill } from '../../components/Pill/Pill';
import { Text } from '../../components/Text/Text';
import { formatRate } from '../../domain/formatter';
import { projectRetirement, type RetirementRow } from '../../domain/retirement';
import { getFallbackStopAge } from '../../domain/retirementInputs';
import { END_AGE } from '../../domain/retirementYear';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useFormatter } from '../../hooks/useFormatter';
import type { RetirementOutlook } from '../../hooks/useRetirementPlan';
import { useStyles } from '../../hooks/useStyles';
import { listMilestones } from './milestones';
import { Overview } from './Overview';
import { RealismSwitches } from './RealismSwitches';
import { Remedies } from './Remedies';
import { ShortfallNotice } from './ShortfallNotice';
import { themedStyles } from './styles';
import { ColumnHeadings, YearRow } from './YearRow';

type TableItem = 'headings' | RetirementRow;

const STICKY_INDICES = [0];

/** Returns the unfunded age to suggest changes for, or null if there is none. */
function getRemedyAge(
  outlook: RetirementOutlook,
  stopAge: number,
  isFunded: boolean,
): number | null {
  if (!isFunded) {
    return stopAge;
  }
  const fallbackAge = getFallbackStopAge(outlook.sources);
  return outlook.defaultStopAge > fallbackAge ? fallbackAge : null;
}

export function ProjectionList({
  outlook,
}: {
  outlook: RetirementOutlook;
}): ReactNode {
  const { inputs, sources } = outlook;
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const paddingBottom = useBottomPadding();
  const { formatPounds } = useFormatter();
  const [triedAge, setTriedAge] = useState<number | null>(null);
  const [expandedAge, setExpandedAge] = useState<number | null>(null);
  const stopAge = Math.max(
    inputs.currentAge,
    triedAge ?? outlook.defaultStopAge,
  );

  const projection = useMemo(
    () => projectRetirement(inputs, stopAge),
    [inputs, stopAge],
  );
  const milestones = useMemo(
    () => listMilestones(inputs, stopAge, projection.balances),
    [inputs, stopAge, projection],
  );
  const items = useMemo(
    (): TableItem[] => ['headings', ...projection.rows],
    [projection],
  );
  const isFunded = projection.rows.every(row => row.shortfallPence === 0);
  const remedyAge = getRemedyAge(outlook, stopAge, isFunded);
  const toggleRow = useCallback(
    (age: number) => setExpandedAge(current => (current === age ? null : age)),
    [],
  );

  const header = (
    <View style={styles.header}>
      <Overview
        outlook={outlook}
        stopAge={stopAge}
        projection={projection}
        milestones={milestones}
        isFunded={isFunded}
        onStopAgeChange={setTriedAge}
      />
      <ShortfallNotice
        inputs={inputs}
        stopAge={stopAge}
        rows={projection.rows}
      />
      <Heading
        title="Make it realistic"
        trailing={
          <Pill
            label="Adjust"
            accessibilityLabel="Adjust the rates"
            onPress={() => navigation.navigate('RetirementAssumptions')}
          />
        }
      />
      <RealismSwitches sources={sources} />
      {remedyAge !== null && <Remedies inputs={inputs} stopAge={remedyAge} />}
      <ListCard>
        <ListRow
          leading={<IconBadge icon="chart-bell-curve-cumulative" tone="cyan" />}
          title="If markets disappoint"
          subtitle={`The odds of stopping at ${stopAge}`}
          hasChevron
          onPress={() =>
            navigation.navigate('MonteCarlo', {
              subject: 'retirement',
              stopAge,
            })
          }
        />
      </ListCard>
      <Text variant="caption" color="textSecondary" style={styles.note}>
        Estimates, not advice. Assumes {formatRate(inputs.growthRatePct)}{' '}
        growth, and{' '}
        {formatPounds(inputs.monthlySavingsPence + inputs.monthlyPensionPence)}{' '}
        a month paid in until you stop.
      </Text>
      <Heading title="Year by year" />
    </View>
  );

  return (
    <FlashList
      data={items}
      extraData={expandedAge}
      keyExtractor={item => (item === 'headings' ? item : String(item.age))}
      getItemType={item => (item === 'headings' ? item : 'year')}
      stickyHeaderIndices={STICKY_INDICES}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={header}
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
