import type { CalendarDate } from '../calendarDate';
import { toNetWorthPence } from '../holding';
import type { SnapshotShare } from '../snapshot';
import { countOnOrBefore, type Ledger } from './ledger';
import { calculatePositionPence, type Position } from './replayEntries';

/** The cached price, and the date from which it values the holding. */
export type DatedPrice = Pick<SnapshotShare, 'date' | 'priceGbp'>;

export interface ShareChanges {
  savedShares: SnapshotShare[];
  deletedShares: SnapshotShare[];
  /** By how much the difference from the stored net worth steps on each date. */
  totalSteps: [CalendarDate, number][];
}

const NO_SHARE = { netWorthPence: 0, priceGbp: null };

function listDatesFrom(
  fromDate: CalendarDate,
  records: readonly { date: CalendarDate }[],
): CalendarDate[] {
  const dates = new Set(records.map(record => record.date)).add(fromDate);
  return [...dates].filter(date => date >= fromDate).sort();
}

/**
 * Recomputes one holding's shares from `fromDate` and compares them with the
 * stored ones. Each share keeps its recorded price, which scales it by new
 * quantity ÷ old quantity without rounding drift, even from a quantity of 0.
 */
export function calculateShareChanges(
  { holding, shares }: Pick<Ledger, 'holding' | 'shares'>,
  positions: readonly Position[],
  fromDate: CalendarDate,
  currentPrice: DatedPrice | null,
): ShareChanges {
  const changes: ShareChanges = {
    savedShares: [],
    deletedShares: [],
    totalSteps: [],
  };
  const currentPrices = currentPrice ? [currentPrice] : [];
  let shareIndex = shares.filter(share => share.date < fromDate).length;
  let positionIndex = countOnOrBefore(positions, fromDate);
  let stored: Omit<DatedPrice, 'date'> & { netWorthPence: number } =
    shares[shareIndex - 1] ?? NO_SHARE;
  let { netWorthPence: previousPence, priceGbp: previousPriceGbp } = stored;
  let previousDifferencePence = 0;

  for (const date of listDatesFrom(fromDate, [
    ...shares,
    ...positions,
    ...currentPrices,
  ])) {
    const storedShare =
      shares[shareIndex]?.date === date ? shares[shareIndex++] : undefined;
    stored = storedShare ?? stored;
    while (positions[positionIndex]?.date === date) {
      positionIndex++;
    }
    const position = positions[positionIndex - 1];
    const priceSource =
      date === currentPrice?.date ? currentPrice : storedShare;
    const priceGbp = priceSource ? priceSource.priceGbp : previousPriceGbp;
    const netWorthPence = toNetWorthPence(
      holding.category,
      calculatePositionPence(position, priceGbp ?? position?.priceGbp ?? null),
    );

    if (netWorthPence === previousPence && priceGbp === previousPriceGbp) {
      if (storedShare) {
        changes.deletedShares.push(storedShare);
      }
    } else if (
      storedShare?.netWorthPence !== netWorthPence ||
      storedShare.priceGbp !== priceGbp
    ) {
      const holdingId = holding.id;
      changes.savedShares.push({ holdingId, date, netWorthPence, priceGbp });
    }

    const differencePence = netWorthPence - stored.netWorthPence;
    if (differencePence !== previousDifferencePence) {
      changes.totalSteps.push([
        date,
        differencePence - previousDifferencePence,
      ]);
    }
    previousPence = netWorthPence;
    previousPriceGbp = priceGbp;
    previousDifferencePence = differencePence;
  }
  return changes;
}
