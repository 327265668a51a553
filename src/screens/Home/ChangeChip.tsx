import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import type { CalendarDate } from '../../domain/calendarDate';
import { type Formatter, formatSignedPercent } from '../../domain/formatter';
import { calculateChangePct } from '../../domain/money';
import type { NetWorthSummary } from '../../domain/valuedHolding';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { formatLongDate, formatPastDay } from '../../utils/formatDate';
import { themedStyles } from './styles';

interface ChipContent {
  icon: IconName;
  emphasis?: string;
  text: string;
}

function describeChange(
  { netWorthPence, previousSnapshot, holdingEventTypes }: NetWorthSummary,
  today: CalendarDate,
  formatter: Formatter,
): ChipContent {
  if (previousSnapshot === null) {
    return { icon: 'flag-variant-outline', text: 'Your history starts today' };
  }
  const sinceText = `since ${formatPastDay(previousSnapshot.date, today)}`;
  const changePence = netWorthPence - previousSnapshot.netWorthPence;
  if (changePence === 0) {
    return { icon: 'trending-neutral', text: `No change ${sinceText}` };
  }
  // A change of under £1 would round to "£0".
  const formatChange =
    Math.abs(changePence) < 100
      ? formatter.formatSignedExact
      : formatter.formatSignedPounds;
  // A trend arrow and a percentage would present these as a gain or a loss.
  if (holdingEventTypes.length > 0) {
    return {
      icon: 'swap-vertical',
      emphasis: formatChange(changePence),
      text: `${sinceText}, with holdings ${holdingEventTypes.join(' and ')}`,
    };
  }
  const changePct = calculateChangePct(
    previousSnapshot.netWorthPence,
    netWorthPence,
  );
  return {
    icon: changePence > 0 ? 'trending-up' : 'trending-down',
    emphasis: formatChange(changePence),
    text:
      changePct === null
        ? sinceText
        : `(${formatSignedPercent(changePct)}) ${sinceText}`,
  };
}

interface ChangeChipProps {
  summary: NetWorthSummary;
  scrubbedDate: CalendarDate | null;
}

export function ChangeChip({
  summary,
  scrubbedDate,
}: ChangeChipProps): ReactNode {
  const styles = useStyles(themedStyles);
  const formatter = useFormatter();
  const today = useToday();
  const { icon, emphasis, text }: ChipContent =
    scrubbedDate === null
      ? describeChange(summary, today, formatter)
      : { icon: 'calendar-blank-outline', text: formatLongDate(scrubbedDate) };

  return (
    <View accessible style={styles.chip}>
      <Icon name={icon} size={16} />
      <Text variant="caption" weight="medium" style={styles.shrinkable}>
        {emphasis !== undefined && (
          <Text variant="caption" weight="bold">
            {emphasis}{' '}
          </Text>
        )}
        {text}
      </Text>
    </View>
  );
}
