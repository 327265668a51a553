import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ChartLegend } from '../../components/ChartLegend/ChartLegend';
import { Text } from '../../components/Text/Text';
import type { PercentileBand } from '../../domain/monteCarlo';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { FanChart, type FanChartProps } from './FanChart';
import { listPercentileSeries } from './percentileSeries';
import { styles } from './styles';

interface OutcomeRangeProps extends Omit<FanChartProps, 'onScrub'> {
  /** The band whose figures are shown while the chart is not being scrubbed. */
  defaultIndex: number;
  describeBand(band: PercentileBand): string;
}

/** The fan chart, with the three percentiles at one point in time. */
export function OutcomeRange({
  defaultIndex,
  describeBand,
  ...chartProps
}: OutcomeRangeProps): ReactNode {
  const theme = useTheme();
  const { formatCompact } = useFormatter();
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const band = chartProps.bands[scrubIndex ?? defaultIndex];

  return (
    <>
      <FanChart {...chartProps} onScrub={setScrubIndex} />
      {band && (
        <View style={styles.readout}>
          <Text weight="semiBold">{describeBand(band)}</Text>
          {listPercentileSeries(theme).map(
            ({ key, label, description, color }) => (
              <View key={key} accessible style={styles.readoutLine}>
                <ChartLegend
                  items={[{ label: `${label}: ${description}`, color }]}
                />
                <Text weight="bold">{formatCompact(band[key])}</Text>
              </View>
            ),
          )}
        </View>
      )}
    </>
  );
}
