import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Figure } from '../../components/Figure/Figure';
import { Text } from '../../components/Text/Text';
import { describeChance, describeFrequency } from './describeChance';

interface ChanceHeadlineProps {
  successRate: number;
  /** The start of a sentence that `describeFrequency` completes. */
  outcome: string;
}

export function ChanceHeadline({
  successRate,
  outcome,
}: ChanceHeadlineProps): ReactNode {
  return (
    <View>
      <Figure
        testID="success-chance"
        text={describeChance(successRate)}
        suffix="chance"
        suffixColor="textSecondary"
      />
      <Text color="textSecondary">
        {outcome} {describeFrequency(successRate)}.
      </Text>
    </View>
  );
}
