import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { StopAgeStepper } from '../../components/StopAgeStepper/StopAgeStepper';
import type { RetirementProjection } from '../../domain/retirement';
import type { RetirementOutlook } from '../../hooks/useRetirementPlan';
import { useStyles } from '../../hooks/useStyles';
import { BalanceChart } from './BalanceChart';
import { Headline, ScrubHeadline } from './Headline';
import type { Milestone } from './milestones';
import { themedStyles } from './styles';

export interface OverviewProps {
  outlook: RetirementOutlook;
  stopAge: number;
  projection: RetirementProjection;
  milestones: Milestone[];
  isFunded: boolean;
  /** Receives null to return to the default stop age. */
  onStopAgeChange(stopAge: number | null): void;
}

/** Holds the scrub state, so that a scrub re-renders nothing else. */
export function Overview({
  outlook,
  stopAge,
  projection,
  milestones,
  isFunded,
  onStopAgeChange,
}: OverviewProps): ReactNode {
  const styles = useStyles(themedStyles);
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const scrubbedBalances =
    scrubIndex === null ? undefined : projection.balances[scrubIndex];

  return (
    <>
      <View>
        <Headline
          outlook={outlook}
          stopAge={stopAge}
          isFunded={isFunded}
          onReset={() => onStopAgeChange(null)}
        />
        {/* An overlay, so that the chart's position is fixed during a scrub. */}
        {scrubbedBalances && (
          <View style={styles.scrubHeadline}>
            <ScrubHeadline balances={scrubbedBalances} />
          </View>
        )}
      </View>
      <Card>
        <BalanceChart
          projection={projection}
          milestones={milestones}
          onScrub={setScrubIndex}
        />
        <StopAgeStepper
          stopAge={stopAge}
          currentAge={outlook.inputs.currentAge}
          onChange={onStopAgeChange}
        />
      </Card>
    </>
  );
}
