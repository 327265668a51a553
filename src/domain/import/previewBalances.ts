import type { CalendarDate } from '../calendarDate';
import type { UnreadableCell } from './cell';
import type { ImportedFile } from './parseImportFile';
import { toBalances } from './readings';
import { suggestCategory } from './suggestCategory';

interface BalancePreview {
  /** Sorted by date, then by holding. */
  balances: Array<{ date: CalendarDate; holding: string; valuePence: number }>;
  unreadableCells: UnreadableCell[];
  ignoredLabels: string[];
}

/** Returns what `file` holds if every suggested category is accepted. */
export function previewBalances(file: ImportedFile): BalancePreview {
  const holdings = file.series
    .filter(series => !series.isSummary)
    .map(series => ({
      name: series.name,
      ...toBalances(series, suggestCategory(series.name, series.readings)),
    }));
  const balances = holdings.flatMap(({ name, readings }) =>
    readings.map(({ date, valuePence }) => ({
      date,
      holding: name,
      valuePence,
    })),
  );
  return {
    balances: balances.sort(
      (first, second) =>
        first.date.localeCompare(second.date, 'en-GB') ||
        first.holding.localeCompare(second.holding, 'en-GB'),
    ),
    unreadableCells: file.unreadableCells.concat(
      holdings.flatMap(holding => holding.unreadableCells),
    ),
    ignoredLabels: file.ignoredLabels.concat(
      file.series.filter(series => series.isSummary).map(({ name }) => name),
    ),
  };
}
