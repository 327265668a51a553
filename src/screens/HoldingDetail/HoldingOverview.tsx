import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Figure } from '../../components/Figure/Figure';
import { HistoryChart } from '../../components/HistoryChart/HistoryChart';
import { QueryView } from '../../components/QueryView/QueryView';
import { RangePills } from '../../components/RangePills/RangePills';
import { Tag } from '../../components/Tag/Tag';
import { Text } from '../../components/Text/Text';
import { CATEGORY_APPEARANCES } from '../../config/categories';
import { getWrapperTag } from '../../config/wrappers';
import type { HistoryPoint, HistoryRange } from '../../domain/history';
import { isLiability } from '../../domain/holding';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useFormatter } from '../../hooks/useFormatter';
import { useHoldingHistory } from '../../hooks/useHistory';
import { useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { formatLongDate } from '../../utils/formatDate';
import { formatFreshness } from '../../utils/formatFreshness';
import { themedStyles } from './styles';
import { useHeaderTint } from './useHeaderTint';

const WATERMARK_SIZE = 168;

interface ValueHeaderProps {
  holding: ValuedHolding;
  scrubbedPoint: HistoryPoint | null;
}

function ValueHeader({ holding, scrubbedPoint }: ValueHeaderProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { formatPounds } = useFormatter();
  const today = useToday();
  const { background: backgroundColor, tint } = useHeaderTint(holding);
  const { category } = holding;
  const tag = isLiability(category) ? 'Owed' : getWrapperTag(holding);

  return (
    <View>
      <View style={[styles.overscrollFill, { backgroundColor }]} />
      <View style={[styles.header, { backgroundColor }]}>
        <MaterialDesignIcons
          aria-hidden
          allowFontScaling={false}
          name={CATEGORY_APPEARANCES[category].icon}
          color={tint}
          size={WATERMARK_SIZE}
          style={styles.watermark}
        />
        <View style={styles.nameLine}>
          <Text role="heading" weight="medium" style={styles.name}>
            {holding.name}
          </Text>
          {tag !== undefined && <Tag label={tag} variant="surface" />}
        </View>
        <Figure
          testID="holding-value"
          text={formatPounds((scrubbedPoint ?? holding).valuePence)}
        />
        <Text variant="caption" color="textOnGradient">
          {scrubbedPoint
            ? formatLongDate(scrubbedPoint.date)
            : formatFreshness(holding, today)}
        </Text>
      </View>
    </View>
  );
}

/** Owns the scrub state, so that scrubbing does not render the entry list. */
export function HoldingOverview({
  holding,
}: {
  holding: ValuedHolding;
}): ReactNode {
  const styles = useStyles(themedStyles);
  const [range, setRange] = useState<HistoryRange>(
    holding.archivedAt === null ? '1Y' : 'All',
  );
  const [scrubbedPoint, setScrubbedPoint] = useState<HistoryPoint | null>(null);
  const historyQuery = useHoldingHistory(holding.id, range);

  return (
    <>
      <ValueHeader holding={holding} scrubbedPoint={scrubbedPoint} />
      <View style={styles.chart}>
        <QueryView query={historyQuery}>
          {points => (
            <HistoryChart
              points={points}
              subject={holding.name}
              color={isLiability(holding.category) ? 'negative' : 'accent'}
              onScrub={setScrubbedPoint}
            />
          )}
        </QueryView>
      </View>
      <RangePills value={range} onChange={setRange} />
    </>
  );
}
