import { addMonths, type CalendarDate } from './calendarDate';

export const HISTORY_RANGES = ['1M', '6M', '1Y', 'All'] as const;
export type HistoryRange = (typeof HISTORY_RANGES)[number];

export interface HistoryPoint {
  date: CalendarDate;
  valuePence: number;
}

const RANGE_MONTH_COUNTS = { '1M': 1, '6M': 6, '1Y': 12 } as const;

/** Returns null for `All`, which has no lower bound. */
export function getRangeStart(
  range: HistoryRange,
  today: CalendarDate,
): CalendarDate | null {
  return range === 'All' ? null : addMonths(today, -RANGE_MONTH_COUNTS[range]);
}
