import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { Figure } from '../../components/Figure/Figure';
import type { IconName } from '../../components/Icon/Icon';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { Text } from '../../components/Text/Text';
import type { NetWorthSummary } from '../../domain/valuedHolding';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import type { Tone } from '../../styles/tones';
import { themedStyles } from './styles';

/** Below this window width the badges leave too little room for the totals. */
const MIN_WIDTH_FOR_BADGES = 360;

interface BalanceCardProps {
  label: string;
  totalPence: number;
  icon: IconName;
  tone: Tone;
}

function BalanceCard({
  label,
  totalPence,
  icon,
  tone,
}: BalanceCardProps): ReactNode {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const isStacked = useIsLargeText();
  const hasBadge = useWindowDimensions().width >= MIN_WIDTH_FOR_BADGES;
  const total = useFormatter().formatPounds(totalPence);

  return (
    <Card
      accessibilityLabel={`${label} ${total}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Holdings' })}
      style={[styles.balanceCard, !isStacked && styles.flexible]}>
      {hasBadge && <IconBadge icon={icon} tone={tone} size={34} />}
      <View style={styles.flexible}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Figure variant="subheading" text={total} />
      </View>
    </Card>
  );
}

export function BalanceCards({
  summary,
}: {
  summary: NetWorthSummary;
}): ReactNode {
  const styles = useStyles(themedStyles);
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.balanceCards, !isStacked && styles.row]}>
      <BalanceCard
        label="Own"
        totalPence={summary.assetsPence}
        icon="arrow-up"
        tone="green"
      />
      <BalanceCard
        label="Owe"
        totalPence={summary.liabilitiesPence}
        icon="arrow-down"
        tone="red"
      />
    </View>
  );
}
