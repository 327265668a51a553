import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { CardSegment } from '../../components/Card/CardSegment';
import { CategoryBadge } from '../../components/CategoryBadge/CategoryBadge';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import { CATEGORY_APPEARANCES } from '../../config/categories';
import { getWrapperTag } from '../../config/wrappers';
import { formatSignedPercent } from '../../domain/formatter';
import { calculateGrowthPct } from '../../domain/holdingGroups';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { formatFreshness } from '../../utils/formatFreshness';
import type { HoldingItem } from './holdingListItems';

export const HoldingRow = memo(function HoldingRow({
  holding,
  isFirst,
  isLast,
}: Pick<HoldingItem, 'holding' | 'isFirst' | 'isLast'>): ReactNode {
  const navigation = useNavigation();
  const { formatPounds, formatQuantity } = useFormatter();
  const freshness = formatFreshness(holding, useToday());
  const { category, quantity, ticker } = holding;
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
          quantity === null || isClosed
            ? freshness
            : `${formatQuantity(quantity)} ${ticker} · ${freshness}`
        }
        value={isClosed ? undefined : formatPounds(holding.valuePence)}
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
