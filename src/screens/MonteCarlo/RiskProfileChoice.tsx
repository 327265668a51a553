import type { ReactNode } from 'react';

import { Heading } from '../../components/Heading/Heading';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { Text } from '../../components/Text/Text';
import { formatRate } from '../../domain/formatter';
import { VOLATILITY_PCT_BY_RISK_PROFILE } from '../../domain/settings/retirementSettings';
import { useApplySettings, useSettings } from '../../hooks/useSettings';
import { formatCount } from '../../utils/formatCount';
import { PATH_COUNT } from './useSimulation';

const SEGMENTS = [
  { value: 'cautious', label: 'Cautious' },
  { value: 'balanced', label: 'Balanced' },
  { value: 'shares', label: 'All shares' },
] as const;

export function RiskProfileChoice({
  growthRatePct,
}: {
  growthRatePct: number;
}): ReactNode {
  const { riskProfile } = useSettings();
  const applySettings = useApplySettings();
  const volatilityPct = VOLATILITY_PCT_BY_RISK_PROFILE[riskProfile];
  return (
    <>
      <Heading title="How you invest" />
      <SegmentedControl
        accessibilityLabel="How you invest"
        segments={SEGMENTS}
        value={riskProfile}
        onChange={value => applySettings({ riskProfile: value })}
      />
      <Text variant="caption" color="textSecondary">
        From {formatCount(PATH_COUNT, 'simulated market')} that grow{' '}
        {formatRate(growthRatePct)} in a middling year and typically swing{' '}
        {formatRate(volatilityPct)} either way. Estimates, not advice.
      </Text>
    </>
  );
}
