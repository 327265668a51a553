import { useRetirementPlan } from '../../hooks/useRetirementPlan';

/** One line for a row that opens the Retirement screen. */
export function useRetirementSummary(): string {
  const outlook = useRetirementPlan().data?.outlook;
  if (!outlook) {
    return 'Find your earliest age';
  }
  const { earliestStopAge, inputs } = outlook;
  if (earliestStopAge === null) {
    return 'Not at this pace. See what would help';
  }
  return earliestStopAge === inputs.currentAge
    ? 'You could stop now'
    : `At this pace, from age ${earliestStopAge}`;
}
