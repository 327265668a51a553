import type { CalendarDate } from '../calendarDate';
import type { Entry } from '../entry';
import { CATEGORIES, type Category, type Holding } from '../holding';
import { CATEGORY_RULES } from '../holdingRules';
import { getHoldingLabels } from './holdingLabels';
import { DELETED_HOLDING_NAME, toLabelKey } from './labels';
import type { ImportedSeries } from './parseImportFile';
import { suggestCategory } from './suggestCategory';

/** What the app already holds, against which a file is compared. */
export interface StoredRecords {
  holdings: Holding[];
  /** Each list is ordered by date, then by sequence. */
  entriesByHoldingId: Map<string, Entry[]>;
  /** Net worth in pence, in date order. */
  snapshotsByDate: Map<CalendarDate, number>;
}

/** Where the balances under one name go. */
export type ImportTarget =
  | { type: 'skip' }
  | { type: 'existing'; holding: Holding }
  | {
      type: 'new';
      category: Category;
      /** Null until the user answers. Ignored where a default is safe. */
      countsTowardGoal: boolean | null;
      /** Set when the user says that the holding no longer exists. */
      closingDate?: CalendarDate;
    };

export interface SeriesAssignment {
  series: ImportedSeries;
  target: ImportTarget;
}

/** The categories that a holding without a ticker can have. */
export const IMPORT_CATEGORIES = CATEGORIES.filter(
  category => CATEGORY_RULES[category].tickerPolicy !== 'required',
);

export function createNewTarget(category: Category): ImportTarget {
  return { type: 'new', category, countsTowardGoal: null };
}

function isInStoredSnapshots(
  { name, readings }: ImportedSeries,
  { snapshotsByDate }: StoredRecords,
): boolean {
  return (
    name.startsWith(DELETED_HOLDING_NAME) &&
    readings.every(({ date }) => snapshotsByDate.has(date))
  );
}

/**
 * Matches each series to the holding with its name, or to a new holding. Skips
 * totals, and deleted holdings whose history the snapshots still include.
 */
export function suggestAssignments(
  seriesList: ImportedSeries[],
  records: StoredRecords,
): SeriesAssignment[] {
  const labels = getHoldingLabels(records.holdings);
  const holdingsByKey = new Map(
    records.holdings.map(holding => [
      toLabelKey(labels.get(holding.id) ?? ''),
      holding,
    ]),
  );
  const suggestTarget = (series: ImportedSeries): ImportTarget => {
    const holding = holdingsByKey.get(toLabelKey(series.name));
    if (holding) {
      return { type: 'existing', holding };
    }
    return series.isSummary || isInStoredSnapshots(series, records)
      ? { type: 'skip' }
      : createNewTarget(suggestCategory(series.name, series.readings));
  };
  return seriesList.map(series => ({ series, target: suggestTarget(series) }));
}
