import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '../../components/Card/ListCard';
import { Heading } from '../../components/Heading/Heading';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import { Pill } from '../../components/Pill/Pill';
import { Text } from '../../components/Text/Text';
import { formatRate } from '../../domain/formatter';
import { getFallbackStopAge } from '../../domain/retirementInputs';
import type {
  RetirementOutlook,
  RetirementPlan,
} from '../../hooks/useRetirementPlan';
import { useStyles } from '../../hooks/useStyles';
import { AssumptionSwitches } from './AssumptionSwitches';
import { FundingOptions } from './FundingOptions';
import { KeyAssumptions } from './KeyAssumptions';
import { Overview, type OverviewProps } from './Overview';
import { ShortfallNotice } from './ShortfallNotice';
import { themedStyles } from './styles';

/** Returns the unfunded age to suggest changes for, or null if there is none. */
function getUnfundedStopAge(
  outlook: RetirementOutlook,
  stopAge: number,
  isFunded: boolean,
): number | null {
  if (!isFunded) {
    return stopAge;
  }
  const fallbackAge = getFallbackStopAge(outlook.sources);
  return outlook.defaultStopAge > fallbackAge ? fallbackAge : null;
}

/** Everything above the table. */
export function ProjectionHeader({
  plan,
  ...props
}: Omit<OverviewProps, 'isFunded'> & { plan: RetirementPlan }): ReactNode {
  const { outlook, projection, stopAge } = props;
  const { inputs, sources } = outlook;
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const isFunded = projection.rows.every(row => row.shortfallPence === 0);
  const unfundedStopAge = getUnfundedStopAge(outlook, stopAge, isFunded);

  return (
    <View style={styles.header}>
      <Overview {...props} isFunded={isFunded} />
      <ShortfallNotice
        inputs={inputs}
        stopAge={stopAge}
        rows={projection.rows}
      />
      <KeyAssumptions
        plan={plan}
        hasWorkingYears={stopAge > inputs.currentAge}
      />
      <Heading
        title="Make it realistic"
        trailing={
          <Pill
            label="Adjust"
            accessibilityLabel="Adjust the rates"
            onPress={() => navigation.navigate('RetirementAssumptions')}
          />
        }
      />
      <AssumptionSwitches sources={sources} />
      {unfundedStopAge !== null && (
        <FundingOptions inputs={inputs} stopAge={unfundedStopAge} />
      )}
      <ListCard>
        <ListRow
          leading={<IconBadge icon="chart-bell-curve-cumulative" tone="cyan" />}
          title="If markets disappoint"
          subtitle={`Your odds at ${stopAge}`}
          hasChevron
          onPress={() =>
            navigation.navigate('MonteCarlo', {
              subject: 'retirement',
              stopAge,
            })
          }
        />
      </ListCard>
      <Text variant="caption" color="textSecondary" style={styles.note}>
        Estimates, not advice. Assumes {formatRate(inputs.growthRatePct)} growth
        a year.
      </Text>
      <Heading title="Year by year" />
    </View>
  );
}
