import { CATEGORY_APPEARANCES } from '../../config/categories';
import {
  isPricedTarget,
  type SeriesPlan,
} from '../../domain/import/importPlan';
import type { ReadingList } from '../../domain/import/readings';
import { formatCount } from '../../utils/formatCount';
import { formatLongDate } from '../../utils/formatDate';

/** Two lines: `8 balances` and `31 October 2026 to 31 December 2026`. */
export function describeReadings(lists: ReadingList[]): string {
  const count = lists.reduce((sum, { readings }) => sum + readings.length, 0);
  const dates = lists
    .flatMap(({ readings }) => [...readings.slice(0, 1), ...readings.slice(-1)])
    .map(({ date }) => date)
    .sort();
  const [firstDate = ''] = dates;
  const [lastDate = ''] = dates.slice(-1);
  const period =
    firstDate === lastDate
      ? formatLongDate(firstDate)
      : `${formatLongDate(firstDate)} to ${formatLongDate(lastDate)}`;
  return `${formatCount(count, 'balance')}\n${period}`;
}

/** Says where a series goes, or why it is not imported. */
export function describePlan(plan: SeriesPlan): string {
  const { series, target, valuations } = plan;
  if (target.type === 'skip') {
    return series.isSummary ? 'Skipped: not a holding' : 'Skipped';
  }
  if (isPricedTarget(target)) {
    return 'Skipped: follows a live price';
  }
  const countText =
    valuations.length === 0
      ? 'nothing new'
      : formatCount(valuations.length, 'balance');
  if (target.type === 'existing') {
    const { name } = target.holding;
    return `${name === series.name ? 'Matched' : `Into ${name}`} · ${countText}`;
  }
  const { label } = CATEGORY_APPEARANCES[target.category];
  return `${label} · ${countText}`;
}
