import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { QueryView } from '../../components/QueryView/QueryView';
import { ScrollScreen } from '../../components/Screen/ScrollScreen';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { type GoalPlan, isGoalDue } from '../../domain/goalPlan';
import {
  type RetirementOutlook,
  useRetirementPlan,
} from '../../hooks/useRetirementPlan';
import type { ScreenProps } from '../../navigation/types';
import { GoalOutcomes } from './GoalOutcomes';
import { RetirementOutcomes } from './RetirementOutcomes';

const SUBJECT_SEGMENTS = [
  { value: 'goal', label: 'Your goal' },
  { value: 'retirement', label: 'Retirement' },
] as const;

function GoalSubject({ plan }: { plan: GoalPlan }): ReactNode {
  return isGoalDue(plan) ? (
    <EmptyState
      illustration={<IconBadge icon="flag-checkered" tone="cyan" size={64} />}
      title="Your goal’s date has arrived"
      message="Choose a new date on Plan to see the range of outcomes."
    />
  ) : (
    <GoalOutcomes plan={plan} />
  );
}

function RetirementSubject({
  outlook,
  stopAge,
}: {
  outlook: RetirementOutlook | null;
  stopAge?: number;
}): ReactNode {
  const navigation = useNavigation();
  return outlook === null ? (
    <EmptyState
      illustration={<IconBadge icon="beach" tone="violet" size={64} />}
      title="Start with your retirement"
      message="We need your date of birth and what you’d spend each year.">
      <Button
        label="Set up retirement"
        onPress={() => navigation.navigate('Retirement')}
      />
    </EmptyState>
  ) : (
    <RetirementOutcomes
      inputs={outlook.inputs}
      initialStopAge={stopAge ?? outlook.defaultStopAge}
    />
  );
}

export function MonteCarloScreen({
  route: { params },
}: ScreenProps<'MonteCarlo'>): ReactNode {
  const [subject, setSubject] = useState(params?.subject ?? 'goal');
  const query = useRetirementPlan();

  return (
    <ScrollScreen
      fixedHeader={<NavigationHeader title="If markets disappoint" />}>
      <SegmentedControl
        accessibilityLabel="Outcomes for"
        segments={SUBJECT_SEGMENTS}
        value={subject}
        onChange={setSubject}
      />
      <QueryView query={query}>
        {({ goalPlan, outlook }) =>
          subject === 'goal' ? (
            <GoalSubject plan={goalPlan} />
          ) : (
            <RetirementSubject outlook={outlook} stopAge={params?.stopAge} />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
