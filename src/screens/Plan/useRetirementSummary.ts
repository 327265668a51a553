import { useRetirementPlan } from '../../hooks/useRetirementPlan';

/** One line for a row that opens the Retirement screen. */
export function useRetirementSummary(): string {
  const plan = useRetirementPlan().data;
  if (!plan?.outlook) {
    return 'Find your earliest age';
  }
  const { earliestStopAge, inputs } = plan.outlook;
  if (earliestStopAge === null) {
    return 'Not at this pace. See what would help';
  }
  if (earliestStopAge === inputs.currentAge) {
    return 'You could stop now';
  }
  return plan.monthlyAmounts.savingsSource === 'recurring'
    ? `From age ${earliestStopAge}, with your monthly payments`
    : `At this pace, from age ${earliestStopAge}`;
}
