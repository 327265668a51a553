import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Figure } from '../../components/Figure/Figure';
import { HistoryChart } from '../../components/HistoryChart/HistoryChart';
import { Text } from '../../components/Text/Text';
import type { HistoryPoint } from '../../domain/history';
import {
  projectNetWorthHistory,
  type SeriesPlan,
} from '../../domain/import/importPlan';
import type { StoredRecords } from '../../domain/import/importTarget';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { formatLongDate } from '../../utils/formatDate';
import { themedStyles } from './styles';

const SUBJECT = 'Net worth after this import';

interface ReviewChartProps {
  plans: SeriesPlan[];
  records: StoredRecords;
}

export function ReviewChart({ plans, records }: ReviewChartProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { formatPounds } = useFormatter();
  const [scrubbedPoint, setScrubbedPoint] = useState<HistoryPoint | null>(null);
  const points = useMemo(
    () => projectNetWorthHistory(plans, records),
    [plans, records],
  );
  const shownPoint = scrubbedPoint ?? points[points.length - 1];

  return (
    <View>
      <Text weight="medium" color="textSecondary">
        {scrubbedPoint ? formatLongDate(scrubbedPoint.date) : SUBJECT}
      </Text>
      <Figure text={formatPounds(shownPoint?.valuePence ?? 0)} />
      <View style={styles.chart}>
        <HistoryChart
          points={points}
          subject={SUBJECT}
          onScrub={setScrubbedPoint}
        />
      </View>
    </View>
  );
}
