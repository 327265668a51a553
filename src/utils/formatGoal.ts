import type { Formatter } from '../domain/formatter';
import type { GoalPlan } from '../domain/goalPlan';
import { roundUpToPound } from '../domain/money';

/** Rounds up, because an amount that is still needed must not be understated. */
export function formatNeededPounds(
  pence: number,
  formatter: Formatter,
): string {
  return formatter.formatPounds(roundUpToPound(pence));
}

export function formatGoalHeadline(
  plan: GoalPlan,
  formatter: Formatter,
): { text: string; suffix?: string } {
  switch (plan.status) {
    case 'saving':
      return {
        text: formatNeededPounds(plan.requiredMonthlyPence, formatter),
        suffix: 'a month',
      };
    case 'alreadyOnTrack':
      return { text: 'Already on track' };
    case 'reached':
      return { text: 'Reached' };
    case 'missed':
      return {
        text: `${formatNeededPounds(plan.remainingPence, formatter)} short`,
      };
  }
}
