import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Figure } from '../../components/Figure/Figure';
import { GradientHeader } from '../../components/GradientHeader/GradientHeader';
import { HistoryChart } from '../../components/HistoryChart/HistoryChart';
import { IconButton } from '../../components/IconButton/IconButton';
import { QueryView } from '../../components/QueryView/QueryView';
import { RangePills } from '../../components/RangePills/RangePills';
import { Text } from '../../components/Text/Text';
import type { HistoryPoint, HistoryRange } from '../../domain/history';
import type { NetWorthSummary } from '../../domain/valuedHolding';
import { useFormatter } from '../../hooks/useFormatter';
import { useNetWorthHistory } from '../../hooks/useHistory';
import { useApplySettings } from '../../hooks/useSettings';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { ChangeChip } from './ChangeChip';
import { DateTile } from './DateTile';
import { themedStyles } from './styles';

function PrivacyButton(): ReactNode {
  const { isMasked } = useFormatter();
  const applySettings = useApplySettings();
  return (
    <IconButton
      icon={isMasked ? 'eye-off-outline' : 'eye-outline'}
      accessibilityLabel={isMasked ? 'Show amounts' : 'Hide amounts'}
      variant="onGradient"
      onPress={() => applySettings({ privacyMode: !isMasked })}
    />
  );
}

interface HeadlineProps {
  summary: NetWorthSummary;
  scrubbedPoint: HistoryPoint | null;
}

function Headline({ summary, scrubbedPoint }: HeadlineProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { formatPounds } = useFormatter();

  return (
    <View>
      <View style={styles.headlineRow}>
        <View style={styles.flexible}>
          <Text role="heading" weight="medium" color="textOnGradient">
            Net worth
          </Text>
          <Figure
            testID="net-worth"
            text={formatPounds(
              scrubbedPoint?.valuePence ?? summary.netWorthPence,
            )}
          />
        </View>
        <View style={styles.headlineActions}>
          <PrivacyButton />
          <DateTile />
        </View>
      </View>
      <ChangeChip
        summary={summary}
        scrubbedDate={scrubbedPoint?.date ?? null}
      />
    </View>
  );
}

/** Holds the scrubbed point, so that scrubbing re-renders nothing below it. */
export function NetWorthHeader({
  summary,
}: {
  summary: NetWorthSummary;
}): ReactNode {
  const styles = useStyles(themedStyles);
  const { colorScheme } = useTheme();
  const [range, setRange] = useState<HistoryRange>('1Y');
  const [scrubbedPoint, setScrubbedPoint] = useState<HistoryPoint | null>(null);
  const historyQuery = useNetWorthHistory(range);

  return (
    <GradientHeader style={styles.header}>
      <Headline summary={summary} scrubbedPoint={scrubbedPoint} />
      <View style={styles.chart}>
        <QueryView query={historyQuery}>
          {points => (
            <HistoryChart
              points={points}
              subject="Net worth"
              color={colorScheme === 'dark' ? 'accent' : 'textPrimary'}
              onScrub={setScrubbedPoint}
            />
          )}
        </QueryView>
      </View>
      <View style={styles.ranges}>
        <RangePills value={range} onChange={setRange} />
      </View>
    </GradientHeader>
  );
}
