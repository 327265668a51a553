import type { CalendarDate, IsoInstant } from './calendarDate';

export const GOAL_TYPES = ['retirement', 'house', 'fire', 'custom'] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

export interface Goal {
  id: string;
  name: string;
  type: GoalType;
  targetPence: number;
  targetDate: CalendarDate;
  annualSpendPence: number | null;
  /** Null means exactly the required monthly amount. */
  chosenMonthlyPence: number | null;
  /** Null means the growth rate in the settings. */
  growthRatePct: number | null;
  createdAt: IsoInstant;
}

/** The fields that the user sets in the goal form. */
export type GoalDetails = Omit<Goal, 'id' | 'createdAt' | 'chosenMonthlyPence'>;

export type GoalAmounts = Partial<
  Pick<Goal, 'annualSpendPence' | 'chosenMonthlyPence'>
>;

export type GoalReference = Pick<Goal, 'id' | 'type'>;

/** Years of spending in a FIRE target, which is a 4% withdrawal rate. */
export const ANNUAL_SPEND_MULTIPLE = 25;

export const GOAL_TYPE_LABELS: Record<
  GoalType,
  { label: string; defaultName: string }
> = {
  retirement: { label: 'Retirement', defaultName: 'Retirement' },
  house: { label: 'House deposit', defaultName: 'House deposit' },
  fire: { label: 'FIRE', defaultName: 'Financial independence' },
  custom: { label: 'Custom', defaultName: 'My goal' },
};
