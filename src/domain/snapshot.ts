import type { CalendarDate } from './calendarDate';

export interface Snapshot {
  id: string;
  date: CalendarDate;
  netWorthPence: number;
  /** Pence by holding id, negative for liabilities. Sums to `netWorthPence`. */
  perHolding: Record<string, number>;
}
