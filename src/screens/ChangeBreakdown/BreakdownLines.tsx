import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '../../components/Card/ListCard';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import { Text } from '../../components/Text/Text';
import {
  type ChangeBreakdown,
  GROWTH_SOURCES,
  type GrowthSource,
} from '../../domain/changeBreakdown';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../utils/formatCount';
import { themedStyles } from './styles';

const GROWTH_SOURCE_LABELS: Record<GrowthSource, string> = {
  investments: 'Investments',
  property: 'Property and vehicles',
  cash: 'Cash balances',
  debts: 'Debts',
  deleted: 'Deleted holdings',
};

function GrowthSources({
  breakdown,
}: {
  breakdown: ChangeBreakdown;
}): ReactNode {
  const styles = useStyles(themedStyles);
  const { formatSignedPounds } = useFormatter();
  const { growthPenceBySource } = breakdown;
  const sources = GROWTH_SOURCES.filter(
    source => growthPenceBySource[source] !== 0,
  );

  return (
    sources.length > 0 && (
      <View style={styles.growthSources}>
        {sources.map(source => (
          <View key={source} accessible style={styles.growthSource}>
            <Text variant="caption" color="textSecondary">
              {GROWTH_SOURCE_LABELS[source]}
            </Text>
            <Text variant="caption" weight="medium">
              {formatSignedPounds(growthPenceBySource[source])}
            </Text>
          </View>
        ))}
      </View>
    )
  );
}

export function BreakdownLines({
  breakdown,
}: {
  breakdown: ChangeBreakdown;
}): ReactNode {
  const { formatSignedPounds } = useFormatter();

  function describeHoldingCount(line: 'addedPence' | 'removedPence'): string {
    const { length } = breakdown.holdingChanges.filter(
      change => change[line] !== 0,
    );
    return length === 0 ? 'None' : formatCount(length, 'holding');
  }

  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon="tray-arrow-down" tone="violet" />}
        title="Contributions"
        subtitle="Paid in and debt paid off"
        value={formatSignedPounds(breakdown.contributionsPence)}
      />
      <View>
        <ListRow
          leading={
            <IconBadge
              icon={breakdown.growthPence < 0 ? 'trending-down' : 'trending-up'}
              tone={breakdown.growthPence < 0 ? 'red' : 'green'}
            />
          }
          title="Market growth"
          subtitle="Prices, interest, valuations"
          value={formatSignedPounds(breakdown.growthPence)}
        />
        <GrowthSources breakdown={breakdown} />
      </View>
      <ListRow
        leading={<IconBadge icon="plus" tone="cyan" />}
        title="Assets added"
        subtitle={describeHoldingCount('addedPence')}
        value={formatSignedPounds(breakdown.addedPence)}
      />
      <ListRow
        leading={<IconBadge icon="minus" tone="red" />}
        title="Assets removed"
        subtitle={describeHoldingCount('removedPence')}
        value={formatSignedPounds(-breakdown.removedPence)}
      />
    </ListCard>
  );
}
