import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { memo, type ReactNode } from 'react';

import { CardSegment } from '../../components/Card/CardSegment';
import { CategoryBadge } from '../../components/CategoryBadge/CategoryBadge';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import { CATEGORY_APPEARANCES } from '../../config/categories';
import { getWrapperTag } from '../../config/wrappers';
import { formatSignedPercent, type Formatter } from '../../domain/formatter';
import { calculateGrowthPct } from '../../domain/holdingGroups';
import { CATEGORY_RULES } from '../../domain/holdingRules';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { formatFreshness } from '../../utils/formatFreshness';
import type { Holding } from '../../domain/holding';
import type { HoldingItem } from './holdingListItems';

const QUANTITY_SIGNIFICANT_DIGITS = 4;

/** Short enough for one line. Holding Detail shows the exact quantity. */
function describePosition(
  { category, quantity, ticker }: Holding,
  formatter: Formatter,
): string {
  if (
    quantity === null ||
    CATEGORY_RULES[category].tickerPolicy !== 'required'
  ) {
    return ticker ?? '';
  }
  const exactQuantity = new Big(quantity);
  const integerDigitCount = exactQuantity.e + 1;
  const roundedQuantity = exactQuantity.prec(
    Math.max(integerDigitCount, QUANTITY_SIGNIFICANT_DIGITS),
  );
  return `${formatter.formatQuantity(roundedQuantity.toFixed())} ${ticker}`;
}

export const HoldingRow = memo(function HoldingRow({
  holding,
  isFirst,
  isLast,
}: Pick<HoldingItem, 'holding' | 'isFirst' | 'isLast'>): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const freshness = formatFreshness(holding, useToday());
  const { category, ticker } = holding;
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
        subtitle={
          ticker === null || isClosed
            ? freshness
            : `${describePosition(holding, formatter)} · ${freshness}`
        }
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
});
