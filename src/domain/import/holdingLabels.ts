import type { Holding } from '../holding';
import {
  normaliseName,
  createLabelGenerator,
  isDateHeading,
  isSummaryLabel,
} from './labels';

/**
 * Returns a distinct column heading for each holding id. The export writes
 * these labels and the import matches them, so two holdings with one name, or
 * one named "Total", read back as themselves. Open holdings are labelled first.
 */
export function getHoldingLabels(
  holdings: Pick<Holding, 'id' | 'name' | 'archivedAt'>[],
): Map<string, string> {
  const generateLabel = createLabelGenerator(
    name => isSummaryLabel(name) || isDateHeading(name),
  );
  return new Map(
    [
      ...holdings.filter(holding => holding.archivedAt === null),
      ...holdings.filter(holding => holding.archivedAt !== null),
    ].map(({ id, name }) => [id, generateLabel(normaliseName(name))]),
  );
}
