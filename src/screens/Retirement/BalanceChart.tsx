import {
  Canvas,
  CornerPathEffect,
  DashPathEffect,
  Group,
  Line,
  Path,
  vec,
} from '@shopify/react-native-skia';
import { memo, type ReactNode, useMemo } from 'react';

import { ChartAxis } from '../../components/ChartAxis/ChartAxis';
import { ChartCursor } from '../../components/ChartCursor/ChartCursor';
import {
  ChartLegend,
  type LegendItem,
} from '../../components/ChartLegend/ChartLegend';
import { ScrubArea } from '../../components/ScrubArea/ScrubArea';
import { Text } from '../../components/Text/Text';
import type { Formatter } from '../../domain/formatter';
import type { RetirementProjection } from '../../domain/retirement';
import { useChartScrub } from '../../hooks/useChartScrub';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import type { Theme } from '../../styles/theme';
import { getToneColors } from '../../styles/tones';
import {
  calculateBarX,
  createBalancePaths,
  MARKER_ROW_HEIGHT,
  placeMarkers,
  SHORTFALL_STRIP_HEIGHT,
  type BalancePaths,
} from './balanceChartGeometry';
import type { Milestone } from './milestones';
import { themedStyles } from './styles';

const BARS_HEIGHT = 124;

interface BalanceChartProps {
  projection: RetirementProjection;
  milestones: Milestone[];
  /** Must be stable. Receives an index into `projection.balances`, or null. */
  onScrub(index: number | null): void;
}

function describeBalances(
  { balances }: RetirementProjection,
  milestones: Milestone[],
  { formatPounds }: Formatter,
): string {
  const descriptions = balances
    .filter(
      ({ age }, index) =>
        index === 0 ||
        index === balances.length - 1 ||
        milestones.some(milestone => milestone.age === age),
    )
    .map(
      ({ age, savingsPence, pensionPence }) =>
        `${formatPounds(savingsPence + pensionPence)} at ${age}`,
    );
  return `Savings and pensions by age: ${descriptions.join(', ')}`;
}

/** Omits a series that has no bar. */
function listSeries(
  paths: BalancePaths,
  theme: Theme,
): Array<LegendItem & { path: string }> {
  return [
    {
      label: 'Savings',
      path: paths.savings,
      color: getToneColors('green', theme).tint,
    },
    {
      label: 'Pensions',
      path: paths.pension,
      color: getToneColors('violet', theme).tint,
    },
    {
      label: 'Debts',
      path: paths.debt,
      color: getToneColors('orange', theme).tint,
    },
    {
      label: 'Not covered',
      path: paths.shortfall,
      color: theme.colors.negative,
    },
  ].filter(({ path }) => path !== '');
}

function BalanceChartView({
  projection,
  milestones,
  onScrub,
}: BalanceChartProps): ReactNode {
  const styles = useStyles(themedStyles);
  const theme = useTheme();
  const formatter = useFormatter();
  const { width, onLayout } = useLayoutWidth();
  const { balances } = projection;

  const xPositions = useMemo(
    () =>
      balances.map((_, index) => calculateBarX(index, balances.length, width)),
    [balances, width],
  );
  const { gesture, activeIndex } = useChartScrub({
    xPositions,
    onIndexChange: onScrub,
    testID: 'balance-chart-drag',
  });
  const markers = placeMarkers(
    milestones.filter(({ kind }) => kind !== 'lifetimeIsaAccess'),
    balances,
    width,
  );
  const top = markers.length * MARKER_ROW_HEIGHT + 2;
  const height = top + BARS_HEIGHT;
  const paths = createBalancePaths(projection, { width, top, bottom: height });

  const { colors } = theme;
  const series = listSeries(paths, theme);

  return (
    <>
      <ScrubArea
        gesture={gesture}
        accessibilityLabel={describeBalances(projection, milestones, formatter)}
        height={height}
        onLayout={onLayout}>
        {width > 0 && (
          <>
            <Canvas style={styles.canvas}>
              <Group>
                <CornerPathEffect r={1.5} />
                {series.map(({ label, path, color }) => (
                  <Path key={label} path={path} color={color} />
                ))}
              </Group>
              {markers.map(({ kind, x, y }) => (
                <Line
                  key={kind}
                  p1={vec(x, y + 2)}
                  p2={vec(x, height - SHORTFALL_STRIP_HEIGHT)}
                  color={
                    kind === 'stop' ? colors.textPrimary : colors.textSecondary
                  }
                  strokeWidth={kind === 'stop' ? 1.25 : 1}>
                  <DashPathEffect
                    intervals={kind === 'stop' ? [3, 3] : [1, 3]}
                  />
                </Line>
              ))}
              <ChartCursor
                activeIndex={activeIndex}
                xPositions={xPositions}
                top={top}
                height={BARS_HEIGHT}
                color={colors.textPrimary}
              />
            </Canvas>
            {markers.map(({ kind, age, label, labelPosition }) => (
              <Text
                key={kind}
                variant="tag"
                color={kind === 'stop' ? 'textPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={1.1}
                style={[styles.markerLabel, labelPosition]}>
                {label} · {age}
              </Text>
            ))}
          </>
        )}
      </ScrubArea>
      <ChartAxis
        values={balances.map(({ age }) => age)}
        xPositions={xPositions}
        interval={10}
      />
      <ChartLegend items={series} />
    </>
  );
}

export const BalanceChart = memo(BalanceChartView);
