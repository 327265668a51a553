import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '../../components/Bar/ProgressBar';
import { Card } from '../../components/Card/Card';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { Notice } from '../../components/Notice/Notice';
import { Text } from '../../components/Text/Text';
import type { Allowance } from '../../domain/allowances/allowanceSummary';
import {
  ALLOWANCE_NAMES,
  type AllowanceKind,
} from '../../domain/allowances/allowanceUsage';
import { roundDownToPound, roundUpToPound } from '../../domain/money';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { themedStyles } from './styles';

const ISA_ADVICE = 'Ask your provider how to put it right.';

const APPEARANCES = {
  isa: {
    title: 'ISA',
    icon: 'sprout-outline',
    tone: 'green',
    excessAdvice: ISA_ADVICE,
  },
  lifetimeIsa: {
    title: 'Lifetime ISA',
    icon: 'home-heart',
    tone: 'cyan',
    excessAdvice: ISA_ADVICE,
  },
  pension: {
    title: 'Pension',
    icon: 'beach',
    tone: 'violet',
    excessAdvice: 'You may owe tax on it, unless carry forward covers it.',
  },
} as const;

interface AllowanceCardProps {
  kind: AllowanceKind;
  allowance: Allowance;
  isCurrent: boolean;
  caption?: string;
  children?: ReactNode;
}

export function AllowanceCard({
  kind,
  allowance,
  isCurrent,
  caption,
  children,
}: AllowanceCardProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { formatPounds, formatExact, isMasked } = useFormatter();
  const { title, icon, tone, excessAdvice } = APPEARANCES[kind];
  const { limitPence, usedPence, remainingPence, excessPence } = allowance;
  const allowanceName = `${ALLOWANCE_NAMES[kind]} allowance`;
  // Whole pounds are rounded so that paying what is shown never passes the limit.
  const remainingText = formatPounds(roundDownToPound(remainingPence));
  const usedText = formatPounds(roundUpToPound(usedPence));
  // The limits are public, so the bar's length would disclose the amount.
  const usedFraction = isMasked ? 0 : usedPence / Math.max(1, limitPence);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.cardLine}>
        <View style={styles.cardTitle}>
          <IconBadge icon={icon} tone={tone} />
          <Text weight="medium" style={styles.shrinkable}>
            {title}
          </Text>
        </View>
        <View style={styles.figureLine}>
          <Text variant="section" testID={`${kind}-remaining`}>
            {remainingText}
          </Text>
          <Text variant="caption" color="textSecondary">
            {isCurrent ? 'left' : 'unused'}
          </Text>
        </View>
      </View>
      <ProgressBar
        fraction={usedFraction}
        tone={excessPence > 0 ? 'red' : tone}
        accessibilityLabel={`${allowanceName} ${isMasked ? 'hidden' : 'used'}`}
      />
      <View accessible style={styles.cardLine}>
        <Text variant="caption" color="textSecondary">
          {usedText} of {formatPounds(limitPence)}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      {excessPence > 0 && (
        <Notice
          kind="warning"
          title={`${formatExact(excessPence)} over your ${allowanceName}`}
          message={excessAdvice}
        />
      )}
      {children}
    </Card>
  );
}
