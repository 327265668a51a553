import type { ReactNode } from 'react';

import type { ColorName } from '../../styles/theme';
import { ProgressRing } from '../ProgressRing/ProgressRing';
import { Text } from '../Text/Text';

interface GoalRingProps {
  progressPct: number;
  size?: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function GoalRing({
  progressPct,
  ...ringProps
}: GoalRingProps): ReactNode {
  return (
    <ProgressRing {...ringProps} fraction={progressPct / 100}>
      <Text weight="bold" maxFontSizeMultiplier={1.1}>
        {progressPct}%
      </Text>
    </ProgressRing>
  );
}
