import type { PaymentSource } from '../../src/domain/entry';
import type { GoalType } from '../../src/domain/goal';
import type { Category, IsaType, Wrapper } from '../../src/domain/holding';

/** Dates are relative to today, so that a scenario suits any clock. */
export interface Scenario {
  /** The first is the default goal of every holding. */
  goals: ScenarioGoal[];
  holdings: HoldingPlan[];
  transfers?: TransferPlan[];
  recurringContributions?: RecurringPlan[];
  historyDayCount: number;
  /** By default the app was opened on weekdays only. */
  hasWeekendSnapshots?: boolean;
  seed?: number;
  age?: number;
  isPro?: boolean;
}

export interface ScenarioGoal {
  name: string;
  type: GoalType;
  targetPence: number;
  monthCount: number;
  annualSpendPence?: number;
  growthRatePct?: number;
}

/** A random walk that keeps `persistence` of its deviation each day. */
export interface ValueTrend {
  growthPct: number;
  dailyVolatilityPct: number;
  persistence: number;
  /** 0 to 1: how much of the walk it shares with other holdings. */
  marketCorrelation: number;
}

export interface PaymentPlan {
  daysAgo: number;
  /** Negative for a withdrawal. */
  amountPence: number;
  note?: string;
  paymentSource?: PaymentSource;
}

export interface HoldingPlan {
  name: string;
  category: Category;
  wrapper?: Wrapper;
  isaType?: IsaType;
  /** A ticker of the fake price source. */
  ticker?: string;
  goalIndex?: number;
  countsTowardGoal?: boolean;
  /** The value today. The opening value is calculated back from it. */
  valuePence: number;
  trend?: ValueTrend;
  monthlyPayment?: Omit<PaymentPlan, 'daysAgo'> & { dayOfMonth: number };
  payments?: PaymentPlan[];
  valuations?: { intervalDayCount: number; lastDaysAgo: number };
  openedDaysAgo?: number;
  closedDaysAgo?: number;
}

export interface TransferPlan extends PaymentPlan {
  fromName: string;
  toName: string;
}

export interface RecurringPlan {
  holdingName: string;
  amountPence: number;
  dayOfMonth: number;
  paymentSource?: PaymentSource;
  /** Leaves the latest occurrence unconfirmed. */
  isDue?: boolean;
}
