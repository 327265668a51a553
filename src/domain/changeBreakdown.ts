/**
 * Splits a change in net worth. Every amount is signed by its effect on net
 * worth, so a repayment is a positive contribution and a new debt is a negative
 * `addedPence`. For each holding, and so for the totals:
 *
 *   end - start = contributions + growth + added - removed
 *
 * Growth is the residual, which is why the lines always reconcile to the penny.
 */
import { addDays, type CalendarDate } from './calendarDate';
import type { EntryType } from './entry';
import { getRangeStart, type HistoryRange } from './history';
import { type Category, type Holding, toNetWorthPence } from './holding';
import type { Snapshot } from './snapshot';
import { getTaxYear, getTaxYearStart } from './taxYear';

export type PresetPeriod = HistoryRange | 'taxYear';

/** Both dates are included. A null `startDate` means all history. */
export interface Period {
  startDate: CalendarDate | null;
  endDate: CalendarDate;
}

export const GROWTH_SOURCES = [
  'investments',
  'property',
  'cash',
  'debts',
  'deleted',
] as const;
export type GrowthSource = (typeof GROWTH_SOURCES)[number];

const GROWTH_SOURCE_BY_CATEGORY: Record<Category, GrowthSource> = {
  cash: 'cash',
  isa_fund: 'investments',
  pension: 'investments',
  stock: 'investments',
  crypto: 'investments',
  property: 'property',
  vehicle: 'property',
  mortgage: 'debts',
  loan: 'debts',
  credit_card: 'debts',
};

export interface ChangeLines {
  startPence: number;
  endPence: number;
  contributionsPence: number;
  growthPence: number;
  addedPence: number;
  removedPence: number;
}

export interface HoldingChange extends ChangeLines {
  holdingId: string;
  /** Null when the holding has been deleted. */
  holding: Holding | null;
}

export interface ChangeBreakdown extends ChangeLines {
  /** The date of `startPence`. Null when no snapshot precedes the period. */
  baselineDate: CalendarDate | null;
  growthPenceBySource: Record<GrowthSource, number>;
  /** Holdings with any movement, the largest absolute change first. */
  holdingChanges: HoldingChange[];
}

/** The sums of `Entry.changePence` over one holding's entries in the period. */
export type EntryTotals = Partial<Record<EntryType, number>>;

interface ChangeBreakdownInputs {
  baseline: Snapshot | null;
  finalSnapshot: Snapshot | null;
  holdings: Holding[];
  entryTotalsByHoldingId: ReadonlyMap<string, EntryTotals>;
}

export function getPresetPeriod(
  preset: PresetPeriod,
  today: CalendarDate,
): Period {
  if (preset === 'taxYear') {
    return { startDate: getTaxYearStart(getTaxYear(today)), endDate: today };
  }
  // A day later than the chart's range, so its baseline is the chart's first point.
  const rangeStart = getRangeStart(preset, today);
  return { startDate: rangeStart && addDays(rangeStart, 1), endDate: today };
}

export function getNetChangePence(lines: ChangeLines): number {
  return lines.endPence - lines.startPence;
}

type Movements = Pick<
  ChangeLines,
  'contributionsPence' | 'addedPence' | 'removedPence'
>;

function calculateMovements(
  category: Category,
  totals: EntryTotals = {},
): Movements {
  const { contribution = 0, withdrawal = 0, added = 0, removed = 0 } = totals;
  return {
    contributionsPence: toNetWorthPence(category, contribution + withdrawal),
    addedPence: toNetWorthPence(category, added),
    removedPence: toNetWorthPence(category, 0 - removed),
  };
}

/** A deleted holding has no entries left, so only its shares are known. */
function inferMovements(startPence: number, endPence: number): Movements {
  return {
    contributionsPence: 0,
    addedPence: startPence === 0 ? endPence : 0,
    removedPence: endPence === 0 ? startPence : 0,
  };
}

function listHoldingChanges(inputs: ChangeBreakdownInputs): HoldingChange[] {
  const startShares = inputs.baseline?.perHolding ?? {};
  const endShares = inputs.finalSnapshot?.perHolding ?? {};
  const holdingById = new Map(
    inputs.holdings.map(holding => [holding.id, holding]),
  );
  const holdingIds = new Set([
    ...holdingById.keys(),
    ...Object.keys({ ...startShares, ...endShares }),
  ]);

  return [...holdingIds].map(holdingId => {
    const holding = holdingById.get(holdingId) ?? null;
    const startPence = startShares[holdingId] ?? 0;
    const endPence = endShares[holdingId] ?? 0;
    const movements = holding
      ? calculateMovements(
          holding.category,
          inputs.entryTotalsByHoldingId.get(holdingId),
        )
      : inferMovements(startPence, endPence);
    const { contributionsPence, addedPence, removedPence } = movements;
    const growthPence =
      endPence - startPence - contributionsPence - addedPence + removedPence;
    return {
      holdingId,
      holding,
      startPence,
      endPence,
      growthPence,
      ...movements,
    };
  });
}

function hasMovement(change: HoldingChange): boolean {
  const { contributionsPence, growthPence, addedPence, removedPence } = change;
  return [contributionsPence, growthPence, addedPence, removedPence].some(
    pence => pence !== 0,
  );
}

export function calculateChangeBreakdown(
  inputs: ChangeBreakdownInputs,
): ChangeBreakdown {
  const changes = listHoldingChanges(inputs);
  const sumLine = (line: keyof ChangeLines): number =>
    changes.reduce((sum, change) => sum + change[line], 0);

  const growthPenceBySource = {
    investments: 0,
    property: 0,
    cash: 0,
    debts: 0,
    deleted: 0,
  };
  for (const { holding, growthPence } of changes) {
    const source = holding
      ? GROWTH_SOURCE_BY_CATEGORY[holding.category]
      : 'deleted';
    growthPenceBySource[source] += growthPence;
  }

  return {
    baselineDate: inputs.baseline?.date ?? null,
    startPence: sumLine('startPence'),
    endPence: sumLine('endPence'),
    contributionsPence: sumLine('contributionsPence'),
    growthPence: sumLine('growthPence'),
    addedPence: sumLine('addedPence'),
    removedPence: sumLine('removedPence'),
    growthPenceBySource,
    holdingChanges: changes
      .filter(hasMovement)
      .sort(
        (left, right) =>
          Math.abs(getNetChangePence(right)) -
          Math.abs(getNetChangePence(left)),
      ),
  };
}
