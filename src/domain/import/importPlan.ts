import {
  mapInSlices,
  type SlicedComputation,
} from '../../utils/slicedComputation';
import type { CalendarDate } from '../calendarDate';
import type { GoalType } from '../goal';
import type { HistoryPoint } from '../history';
import { type Category, toNetWorthPence } from '../holding';
import { isGoalInclusionAmbiguous } from '../holdingRules';
import { countOnOrBefore } from '../ledger/ledger';
import type { UnreadableCell } from './cell';
import {
  type ImportTarget,
  type SeriesAssignment,
  type StoredRecords,
  suggestAssignments,
} from './importTarget';
import { CLOSED_MARKER } from './labels';
import { mergeReadings } from './mergeReadings';
import type { ImportedSeries } from './parseImportFile';
import { isClosedMarker, type Reading, toBalances } from './readings';
import { suggestWrapper } from './suggestCategory';

/** What importing one series would do. */
export interface SeriesPlan extends SeriesAssignment {
  valuations: Reading[];
  /** Set when the file or the user marks a new holding as closed. */
  closingDate: CalendarDate | null;
  /** The cells that are unreadable or that conflict with stored entries. */
  leftOutCells: UnreadableCell[];
  /** Signed changes to net worth, each from its date on. */
  netWorthSteps: HistoryPoint[];
}

const MAX_POINT_COUNT = 200;

/** A priced holding's value is quantity × price, so it takes no balances. */
export function isPricedTarget(target: ImportTarget): boolean {
  return target.type === 'existing' && target.holding.ticker !== null;
}

export function getTargetCategory(target: ImportTarget): Category | null {
  if (target.type === 'skip') {
    return null;
  }
  return target.type === 'new' ? target.category : target.holding.category;
}

/** Treats the user's closing date like a "closed" cell on that date. */
function appendClosure(readings: Reading[], target: ImportTarget): Reading[] {
  const [last] = readings.slice(-1);
  if (!last || target.type !== 'new' || !target.closingDate) {
    return readings;
  }
  const cell = { ...last.cell, text: CLOSED_MARKER };
  return readings.concat({ date: target.closingDate, valuePence: 0, cell });
}

/** Returns the file's first date after `series` ends, if it ends early. */
export function findDateAfterSeries(
  series: ImportedSeries,
  seriesList: ImportedSeries[],
): CalendarDate | undefined {
  const lastDate = series.readings[series.readings.length - 1]?.date ?? '';
  return seriesList
    .flatMap(
      ({ readings }) =>
        readings[countOnOrBefore(readings, lastDate)]?.date ?? [],
    )
    .sort()[0];
}

/** Splits off the "closed" cells that end `valuations`. */
function splitClosure(
  valuations: Reading[],
): Pick<SeriesPlan, 'valuations' | 'closingDate'> {
  const openCount = valuations.map(isClosedMarker).lastIndexOf(false) + 1;
  return {
    valuations: valuations.slice(0, openCount),
    closingDate: valuations[openCount]?.date ?? null,
  };
}

export function planSeries(
  { series, target }: SeriesAssignment,
  records: Omit<StoredRecords, 'holdings'>,
): SeriesPlan {
  const emptyPlan: SeriesPlan = {
    series,
    target,
    valuations: [],
    closingDate: null,
    leftOutCells: [],
    netWorthSteps: [],
  };
  const category = getTargetCategory(target);
  if (category === null || isPricedTarget(target)) {
    return emptyPlan;
  }

  const { readings, unreadableCells } = toBalances(series, category);
  const entries =
    target.type === 'existing'
      ? records.entriesByHoldingId.get(target.holding.id)
      : [];
  const { valuations, rejectedCells, valueSteps } = mergeReadings(
    appendClosure(readings, target),
    entries ?? [],
    records.snapshotsByDate,
  );
  return {
    ...emptyPlan,
    ...(target.type === 'new' ? splitClosure(valuations) : { valuations }),
    leftOutCells: unreadableCells.concat(rejectedCells),
    netWorthSteps: valueSteps.map(({ date, valuePence }) => ({
      date,
      valuePence: toNetWorthPence(category, valuePence),
    })),
  };
}

export function* planSuggestionsInSlices(
  seriesList: ImportedSeries[],
  records: StoredRecords,
): SlicedComputation<SeriesPlan[]> {
  return yield* mapInSlices(
    suggestAssignments(seriesList, records),
    assignment => planSeries(assignment, records),
  );
}

/** True for a new holding whose `countsTowardGoal` has no safe default. */
export function hasGoalQuestion(
  { series, target, valuations, closingDate }: SeriesPlan,
  goalType: GoalType,
): boolean {
  if (target.type !== 'new' || valuations.length === 0 || closingDate) {
    return false;
  }
  const { category } = target;
  return isGoalInclusionAmbiguous(
    { category, ...suggestWrapper(series.name, category) },
    goalType,
  );
}

/** Returns net worth as it would be after `plans`, evenly downsampled. */
export function projectNetWorthHistory(
  plans: SeriesPlan[],
  { snapshotsByDate }: StoredRecords,
): HistoryPoint[] {
  const stepsByDate = new Map<CalendarDate, number>();
  for (const { date, valuePence } of plans.flatMap(
    plan => plan.netWorthSteps,
  )) {
    stepsByDate.set(date, (stepsByDate.get(date) ?? 0) + valuePence);
  }
  const dates = [
    ...new Set([...snapshotsByDate.keys(), ...stepsByDate.keys()]),
  ].sort();

  let storedPence = 0;
  let importedPence = 0;
  const stride = Math.ceil(dates.length / MAX_POINT_COUNT);
  return dates
    .map(date => {
      storedPence = snapshotsByDate.get(date) ?? storedPence;
      importedPence += stepsByDate.get(date) ?? 0;
      return { date, valuePence: storedPence + importedPence };
    })
    .filter((_, index) => index % stride === 0 || index === dates.length - 1);
}
