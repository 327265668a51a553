import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Figure } from '../../components/Figure/Figure';
import { Pill } from '../../components/Pill/Pill';
import { Text } from '../../components/Text/Text';
import { addMonths } from '../../domain/calendarDate';
import type { AgeBalances } from '../../domain/retirement';
import { END_AGE } from '../../domain/retirementYear';
import { useFormatter } from '../../hooks/useFormatter';
import type { RetirementOutlook } from '../../hooks/useRetirementPlan';
import { useStyles } from '../../hooks/useStyles';
import { formatMonthAndYear } from '../../utils/formatDate';
import { themedStyles } from './styles';

interface HeadlineProps {
  outlook: RetirementOutlook;
  stopAge: number;
  isFunded: boolean;
  onReset(): void;
}

function getHeadlineText({ outlook, stopAge }: HeadlineProps): {
  caption: string;
  figure: string;
} {
  const isNow = stopAge === outlook.inputs.currentAge;
  const figure = isNow ? 'Now' : String(stopAge);
  if (stopAge !== outlook.defaultStopAge) {
    return {
      caption: isNow ? 'If you stop working' : 'If you stop working at',
      figure,
    };
  }
  if (outlook.earliestStopAge === null) {
    return { caption: 'At this pace', figure: 'No age works yet' };
  }
  return {
    caption: isNow ? 'You could stop working' : 'You could stop working at',
    figure,
  };
}

export function Headline(props: HeadlineProps): ReactNode {
  const { outlook, stopAge, isFunded, onReset } = props;
  const { inputs, sources, earliestStopAge } = outlook;
  const styles = useStyles(themedStyles);
  const { formatPounds } = useFormatter();
  const { caption, figure } = getHeadlineText(props);
  const isDefaultAge = stopAge === outlook.defaultStopAge;
  const hasAge = !isDefaultAge || earliestStopAge !== null;
  // The projection counts whole years from today, not from a birthday.
  const stopDate = addMonths(sources.today, (stopAge - inputs.currentAge) * 12);
  const spending = [
    `Spending ${formatPounds(inputs.annualSpendPence)} a year`,
    inputs.taxRules !== undefined && 'after tax',
    inputs.inflationRatePct !== undefined && 'in today’s money',
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <>
      <Text weight="medium" color="textSecondary">
        {caption}
      </Text>
      <View style={styles.figureLine}>
        <Text testID="stop-age" variant={hasAge ? 'display' : 'title'}>
          {figure}
        </Text>
        {hasAge && (
          <Pill
            label={
              stopAge === inputs.currentAge
                ? `at ${stopAge}`
                : `in ${formatMonthAndYear(stopDate)}`
            }
          />
        )}
        {!isDefaultAge && (
          <View style={styles.resetAction}>
            <Pill
              label="Reset"
              icon="restore"
              variant="primary"
              accessibilityLabel="Reset the age"
              onPress={onReset}
            />
          </View>
        )}
      </View>
      <Text variant="caption" color="textSecondary">
        {spending},{' '}
        {isFunded
          ? `with money lasting to ${END_AGE}`
          : 'the money wouldn’t last'}
        .
      </Text>
    </>
  );
}

export function ScrubHeadline({
  balances,
}: {
  balances: AgeBalances;
}): ReactNode {
  const { age, savingsPence, pensionPence } = balances;
  const { formatCompact, formatPounds } = useFormatter();
  return (
    <>
      <Text weight="medium" color="textSecondary">
        At {age} you’d have
      </Text>
      <Figure text={formatPounds(savingsPence + pensionPence)} />
      <Text variant="caption" color="textSecondary">
        Savings {formatCompact(savingsPence)} · Pensions{' '}
        {formatCompact(pensionPence)}
      </Text>
    </>
  );
}
