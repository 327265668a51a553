import { type ReactNode, useMemo } from 'react';

import { Card } from '../../components/Card/Card';
import { QueryView } from '../../components/QueryView/QueryView';
import { addMonths, getYear } from '../../domain/calendarDate';
import type { GoalPlan } from '../../domain/goalPlan';
import { roundUpToPound } from '../../domain/money';
import {
  type GoalSimulation,
  simulateGoalPathsInSlices,
  TARGET_SUCCESS_RATE,
} from '../../domain/monteCarlo';
import { useFormatter } from '../../hooks/useFormatter';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { useUndoToast } from '../../hooks/useUndoToast';
import { setGoalAmounts } from '../../operations/goalOperations';
import { formatMonthAndYear } from '../../utils/formatDate';
import { formatNeededPounds } from '../../utils/formatGoal';
import { ChanceHeadline } from './ChanceHeadline';
import { ConfidenceCard } from './ConfidenceCard';
import { OutcomeRange } from './OutcomeRange';
import { RiskProfileChoice } from './RiskProfileChoice';
import { useSimulation } from './useSimulation';

interface GoalResultsProps {
  plan: GoalPlan;
  simulation: GoalSimulation;
}

function GoalConfidence({ plan, simulation }: GoalResultsProps): ReactNode {
  const { formatPounds } = useFormatter();
  const { showSaveErrorToast } = useToast();
  const showUndoToast = useUndoToast();
  const runOperation = useRunOperation();
  const monthlyPence = roundUpToPound(simulation.confidentMonthlyPence);

  if (simulation.successRate >= TARGET_SUCCESS_RATE) {
    return (
      <ConfidenceCard
        title="You’re at 9 in 10 or better"
        subtitle={
          monthlyPence === 0
            ? 'Even with nothing more paid in'
            : `That takes ${formatPounds(monthlyPence)} a month`
        }
      />
    );
  }

  async function applyMonthlyAmount(): Promise<void> {
    const { id: goalId, chosenMonthlyPence } = plan.goal;
    await runOperation(setGoalAmounts, {
      goalId,
      chosenMonthlyPence: monthlyPence,
    });
    showUndoToast('Plan updated', {
      undo: context => setGoalAmounts(context, { goalId, chosenMonthlyPence }),
    });
  }

  const action = {
    label: 'Use',
    accessibilityLabel: 'Use this monthly amount',
    onPress: () => applyMonthlyAmount().catch(showSaveErrorToast),
  };
  return (
    <ConfidenceCard
      title={`Save ${formatPounds(monthlyPence)} a month`}
      subtitle="To make it 9 in 10"
      action={plan.isReadOnly ? undefined : action}
    />
  );
}

function GoalResults({ plan, simulation }: GoalResultsProps): ReactNode {
  const { bands, successRate } = simulation;
  const formatter = useFormatter();
  const today = useToday();
  const years = useMemo(
    () => bands.map(band => getYear(addMonths(today, band.monthCount))),
    [bands, today],
  );
  const monthly = formatNeededPounds(plan.monthlyPence, formatter);
  const targetDate = formatMonthAndYear(plan.goal.targetDate);

  return (
    <>
      <ChanceHeadline
        successRate={successRate}
        outcome={`Saving ${monthly} a month, you’d have ${formatter.formatPounds(plan.targetPence)} by ${targetDate}`}
      />
      <Card>
        <OutcomeRange
          bands={bands}
          axisValues={years}
          targetPence={plan.targetPence}
          defaultIndex={bands.length - 1}
          describeBand={band =>
            `In ${formatMonthAndYear(addMonths(today, band.monthCount))} you’d have`
          }
        />
      </Card>
      <GoalConfidence plan={plan} simulation={simulation} />
      <RiskProfileChoice growthRatePct={plan.growthRatePct} />
    </>
  );
}

/** `plan` must not be due yet. */
export function GoalOutcomes({ plan }: { plan: GoalPlan }): ReactNode {
  const { targetPence, currentPence, monthCount, growthRatePct, monthlyPence } =
    plan;
  const query = useSimulation('goal', simulateGoalPathsInSlices, {
    targetPence,
    currentPence,
    monthCount,
    growthRatePct,
    monthlyPence,
  });
  return (
    <QueryView query={query}>
      {simulation => <GoalResults plan={plan} simulation={simulation} />}
    </QueryView>
  );
}
