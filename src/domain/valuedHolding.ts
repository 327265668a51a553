import type { CalendarDate } from './calendarDate';
import type { EntryType } from './entry';
import { type Holding, isLiability, toNetWorthPence } from './holding';
import type { Price } from './price';
import type { SnapshotTotal } from './snapshot';

export interface ValuedHolding extends Holding {
  /** Positive for liabilities too. 0 when closed or never priced. */
  valuePence: number;
  price: Price | null;
  /** Date of the latest entry that affects the value. */
  lastUpdatedOn: CalendarDate;
  /** Date of the latest stated value. `lastUpdatedOn` on a priced holding. */
  lastValuedOn: CalendarDate;
  /** `valuePence` in the latest snapshot before today. Null if added since. */
  previousValuePence: number | null;
  /** The change since `previousValuePence`, less money and units moved. */
  growthPence: number | null;
}

export type HoldingEventType = Extract<EntryType, 'added' | 'removed'>;

export interface NetWorthSummary {
  assetsPence: number;
  /** Positive. */
  liabilitiesPence: number;
  netWorthPence: number;
  /** The latest snapshot before today. */
  previousSnapshot: SnapshotTotal | null;
  /** What has happened since `previousSnapshot` that is no gain or loss. */
  holdingEventTypes: HoldingEventType[];
}

/** A deleted holding leaves no entry, only its share of earlier totals. */
function hasDeletedHolding(
  holdings: readonly ValuedHolding[],
  previousSnapshot: SnapshotTotal | null,
): boolean {
  const remainingPence = holdings.reduce(
    (sum, { category, previousValuePence }) =>
      sum + toNetWorthPence(category, previousValuePence ?? 0),
    0,
  );
  return remainingPence !== (previousSnapshot?.netWorthPence ?? 0);
}

export function summariseNetWorth(
  holdings: readonly ValuedHolding[],
  previousSnapshot: SnapshotTotal | null,
  recordedEventTypes: readonly HoldingEventType[],
): NetWorthSummary {
  let assetsPence = 0;
  let liabilitiesPence = 0;
  for (const holding of holdings) {
    if (isLiability(holding.category)) {
      liabilitiesPence += holding.valuePence;
    } else {
      assetsPence += holding.valuePence;
    }
  }
  const netWorthPence = assetsPence - liabilitiesPence;
  const eventTypes = new Set(recordedEventTypes);
  if (hasDeletedHolding(holdings, previousSnapshot)) {
    eventTypes.add('removed');
  }
  return {
    assetsPence,
    liabilitiesPence,
    netWorthPence,
    previousSnapshot,
    holdingEventTypes: [...eventTypes].sort(),
  };
}
