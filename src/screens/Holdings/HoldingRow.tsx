import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { CardSegment } from '../../components/Card/CardSegment';
import { CategoryBadge } from '../../components/CategoryBadge/CategoryBadge';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import { CATEGORY_APPEARANCES } from '../../config/categories';
import { getWrapperTag } from '../../config/wrappers';
import type { CalendarDate } from '../../domain/calendarDate';
import { formatSignedPercent, type Formatter } from '../../domain/formatter';
import { calculateGrowthPct } from '../../domain/holdingGroups';
import { CATEGORY_RULES } from '../../domain/holdingRules';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { formatFreshness } from '../../utils/formatFreshness';
import { roundQuantity } from '../../utils/roundQuantity';
import type { HoldingItem } from './holdingListItems';

const MAX_SUBTITLE_LINE_LENGTH = 30;

function describeHolding(
  holding: ValuedHolding,
  formatter: Formatter,
  today: CalendarDate,
): string {
  const { category, quantity, ticker, archivedAt } = holding;
  const freshness = formatFreshness(holding, today);
  if (ticker === null || quantity === null || archivedAt !== null) {
    return freshness;
  }
  // Savers count shares and coins, but not the units of a fund.
  const position =
    CATEGORY_RULES[category].tickerPolicy === 'required'
      ? `${formatter.formatQuantity(roundQuantity(quantity))} ${ticker}`
      : ticker;
  const line = `${position} · ${freshness}`;
  return line.length > MAX_SUBTITLE_LINE_LENGTH
    ? `${position}\n${freshness}`
    : line;
}

function HoldingRowView({
  holding,
  isFirst,
  isLast,
}: Pick<HoldingItem, 'holding' | 'isFirst' | 'isLast'>): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { category } = holding;
  const isClosed = holding.archivedAt !== null;
  const growthPct = calculateGrowthPct(holding);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={
          isClosed ? (
            <IconBadge icon={CATEGORY_APPEARANCES[category].icon} tone="grey" />
          ) : (
            <CategoryBadge category={category} />
          )
        }
        title={holding.name}
        tag={getWrapperTag(holding)}
        subtitle={describeHolding(holding, formatter, today)}
        value={
          isClosed ? undefined : formatter.formatPounds(holding.valuePence)
        }
        valueCaption={
          growthPct === null ? undefined : formatSignedPercent(growthPct)
        }
        valueCaptionColor={(growthPct ?? 0) < 0 ? 'negative' : 'positive'}
        hasChevron={isClosed}
        onPress={() =>
          navigation.navigate('HoldingDetail', { holdingId: holding.id })
        }
      />
    </CardSegment>
  );
}

export const HoldingRow = memo(HoldingRowView);
