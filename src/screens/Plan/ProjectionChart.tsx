import {
  Canvas,
  Circle,
  DashPathEffect,
  Line,
  Path,
  vec,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text/Text';
import type { GoalPlan } from '../../domain/goalPlan';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useTheme } from '../../hooks/useTheme';
import { applyOpacity, getToneColors } from '../../styles/tones';
import { formatMonthAndYear } from '../../utils/formatDate';
import { buildProjectionGeometry, MARKER_RADIUS } from './projectionGeometry';
import { CHART_HEIGHT, styles } from './styles';

const GAP_OPACITY = 0.35;

interface ProjectionChartProps {
  plan: GoalPlan;
  monthlyPence: number;
}

export function ProjectionChart({
  plan,
  monthlyPence,
}: ProjectionChartProps): ReactNode {
  const theme = useTheme();
  const { colors } = theme;
  const { formatPounds } = useFormatter();
  const { width, onLayout } = useLayoutWidth();
  const { targetY, targetLabelAlign, endPoint, line, area, gapArea } =
    buildProjectionGeometry(plan, monthlyPence, width, CHART_HEIGHT);
  const target = formatPounds(plan.targetPence);
  const targetMonth = formatMonthAndYear(plan.goal.targetDate);

  return (
    <View
      accessible
      role="img"
      aria-label={`Projection from ${formatPounds(plan.currentPence)} today, which ${gapArea === null ? 'meets' : 'misses'} the target of ${target} by ${targetMonth}`}
      onLayout={onLayout}
      style={styles.chart}>
      <Text
        variant="caption"
        // On the right it lies over the tinted area, which lowers its contrast.
        color={targetLabelAlign === 'right' ? 'textPrimary' : 'textSecondary'}
        align={targetLabelAlign}
        style={[
          styles.targetLabel,
          { transform: [{ translateY: targetY - 2 }] },
        ]}>
        Target {target}
      </Text>
      <View style={styles.canvas}>
        {width > 0 && (
          <Canvas style={styles.canvas}>
            <Path
              path={area}
              color={getToneColors('green', theme).background}
            />
            {gapArea !== null && (
              <Path
                path={gapArea}
                color={applyOpacity(
                  getToneColors('red', theme).tint,
                  GAP_OPACITY,
                )}
              />
            )}
            <Line
              p1={vec(0, targetY)}
              p2={vec(width, targetY)}
              color={colors.textSecondary}
              strokeWidth={1}>
              <DashPathEffect intervals={[3, 4]} />
            </Line>
            <Path
              path={line}
              color={colors.accent}
              style="stroke"
              strokeJoin="round"
              strokeWidth={2.5}
            />
            <Circle c={endPoint} r={MARKER_RADIUS} color={colors.accent} />
          </Canvas>
        )}
      </View>
      <View style={styles.axis}>
        <Text variant="caption" color="textSecondary">
          Today
        </Text>
        <Text variant="caption" color="textSecondary">
          {targetMonth}
        </Text>
      </View>
    </View>
  );
}
