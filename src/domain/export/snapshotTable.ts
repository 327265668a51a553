/**
 * The snapshots file has dates down and holdings across, which the importer
 * reads back. Debts are negative, so each row's holdings sum to its net worth.
 */
import { type CalendarDate, toCalendarDate } from '../calendarDate';
import type { Holding } from '../holding';
import { getHoldingLabels } from '../import/holdingLabels';
import { CLOSED_MARKER, DELETED_HOLDING_NAME } from '../import/labels';
import type { Snapshot } from '../snapshot';
import { formatHeader, NEWLINE, toCsvPounds, toCsvText } from './csvFormat';

/** The dates of a holding's first and last stored share. */
export interface ShareSpan {
  holdingId: string;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export interface SnapshotColumn {
  holdingId: string;
  label: string;
  firstDate: CalendarDate;
  closingDate: CalendarDate | null;
}

/** Includes deleted holdings, whose last share is the £0 of their deletion. */
export function listSnapshotColumns(
  holdings: Holding[],
  spans: ShareSpan[],
): SnapshotColumn[] {
  const spansById = new Map(spans.map(span => [span.holdingId, span]));
  const storedIds = new Set(holdings.map(({ id }) => id));
  const owners = [
    ...holdings.map(({ id, name, archivedAt, createdAt }) => ({
      id,
      name,
      archivedAt,
      firstDate: spansById.get(id)?.firstDate ?? toCalendarDate(createdAt),
      closingDate: archivedAt && toCalendarDate(archivedAt),
    })),
    ...spans
      .filter(({ holdingId }) => !storedIds.has(holdingId))
      .map(({ holdingId, firstDate, lastDate }) => ({
        id: holdingId,
        name: DELETED_HOLDING_NAME,
        archivedAt: lastDate,
        firstDate,
        closingDate: lastDate,
      })),
  ];
  const labels = getHoldingLabels(owners);
  return owners.map(({ id, name, firstDate, closingDate }) => ({
    holdingId: id,
    label: labels.get(id) ?? name,
    firstDate,
    closingDate,
  }));
}

export function formatSnapshotHeader(columns: SnapshotColumn[]): string {
  const labels = columns.map(({ label }) => toCsvText(label));
  return formatHeader(['Date', 'Net worth', ...labels]);
}

function formatShare(
  { holdingId, firstDate, closingDate }: SnapshotColumn,
  { date, perHolding }: Snapshot,
): string {
  const pence = perHolding[holdingId];
  if (pence !== undefined) {
    return toCsvPounds(pence);
  }
  if (date < firstDate || (closingDate !== null && date > closingDate)) {
    return '';
  }
  return date === closingDate && date > firstDate ? CLOSED_MARKER : '0.00';
}

/** No cell here can need quoting, so rows are joined directly, for speed. */
export function formatSnapshotRows(
  columns: SnapshotColumn[],
  snapshots: Snapshot[],
): string {
  return snapshots
    .map(snapshot => {
      const shares = columns.map(column => formatShare(column, snapshot));
      const total = toCsvPounds(snapshot.netWorthPence);
      return [snapshot.date, total].concat(shares).join(',') + NEWLINE;
    })
    .join('');
}
