import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackedBar } from '../../components/Bar/StackedBar';
import { Card } from '../../components/Card/Card';
import { ListCard } from '../../components/Card/ListCard';
import { Heading } from '../../components/Heading/Heading';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import { Pill } from '../../components/Pill/Pill';
import { QueryView } from '../../components/QueryView/QueryView';
import { Text } from '../../components/Text/Text';
import {
  type ChangeLines,
  getPresetPeriod,
} from '../../domain/changeBreakdown';
import { useChangeBreakdown } from '../../hooks/useChangeBreakdown';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsPro } from '../../hooks/useIsPro';
import { useProGate } from '../../hooks/useProGate';
import { useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { themedStyles } from './styles';

function SummaryCard({
  lines,
  onPress,
}: {
  lines: ChangeLines;
  onPress(): void;
}): ReactNode {
  const styles = useStyles(themedStyles);
  const { formatSignedPounds } = useFormatter();
  const { contributionsPence, growthPence } = lines;
  const contributionsLabel =
    contributionsPence < 0 ? 'You took out' : 'You paid in';
  const contributions = formatSignedPounds(contributionsPence);
  const growth = formatSignedPounds(growthPence);

  return (
    <Card
      accessibilityLabel={`What moved in the past month: ${contributionsLabel} ${contributions}, growth ${growth}`}
      onPress={onPress}>
      <StackedBar
        accessibilityLabel="Payments beside growth"
        segments={[
          {
            key: 'contributions',
            weight: Math.abs(contributionsPence),
            tone: 'violet',
          },
          {
            key: 'growth',
            weight: Math.abs(growthPence),
            tone: growthPence < 0 ? 'red' : 'green',
          },
        ]}
      />
      <View style={styles.breakdownFigures}>
        <View>
          <Text variant="caption" color="textSecondary">
            {contributionsLabel}
          </Text>
          <Text weight="bold">{contributions}</Text>
        </View>
        <View style={styles.trailingFigure}>
          <Text variant="caption" color="textSecondary">
            Growth
          </Text>
          <Text weight="bold">{growth}</Text>
        </View>
      </View>
    </Card>
  );
}

function PastMonthSummary({ onPress }: { onPress(): void }): ReactNode {
  const query = useChangeBreakdown(getPresetPeriod('1M', useToday()));
  return (
    <>
      <Heading
        title="What moved"
        trailing={<Pill label="Past month" onPress={onPress} />}
      />
      <QueryView query={query}>
        {lines => <SummaryCard lines={lines} onPress={onPress} />}
      </QueryView>
    </>
  );
}

export function ChangeBreakdownCard(): ReactNode {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const runWithPro = useProGate();
  const openBreakdown = (): void =>
    runWithPro(() => navigation.navigate('ChangeBreakdown'));

  return isPro ? (
    <PastMonthSummary onPress={openBreakdown} />
  ) : (
    <ListCard>
      <ListRow
        leading={<IconBadge icon="chart-waterfall" tone="cyan" />}
        title="What moved"
        tag="PRO"
        subtitle="Was it your saving, or the market?"
        hasChevron
        onPress={openBreakdown}
      />
    </ListCard>
  );
}
