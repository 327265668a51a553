import {
  compareCellPositions,
  type UnreadableCell,
} from '../../domain/import/cell';
import type { SeriesPlan } from '../../domain/import/importPlan';
import type { ImportedFile } from '../../domain/import/parseImportFile';

interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type ReviewItem =
  | { type: 'heading'; title: string; description: string }
  | ({ type: 'series'; plan: SeriesPlan } & CardPosition)
  | ({ type: 'cell'; cell: UnreadableCell } & CardPosition);

function getCardPosition(index: number, rows: unknown[]): CardPosition {
  return { isFirst: index === 0, isLast: index === rows.length - 1 };
}

/** Returns the holdings and then the cells that are left out, in file order. */
export function listReviewItems(
  file: ImportedFile,
  plans: SeriesPlan[],
): ReviewItem[] {
  const cells = file.unreadableCells
    .concat(plans.flatMap(plan => plan.leftOutCells))
    .sort(compareCellPositions);
  const cellHeading: ReviewItem = {
    type: 'heading',
    title: 'Left out',
    description:
      'You can fix these cells and import the file again. Nothing is added twice.',
  };
  return [
    {
      type: 'heading',
      title: 'Holdings',
      description: 'Tap one to change its category, match it or skip it.',
    },
    ...plans.map((plan, index): ReviewItem => ({
      type: 'series',
      plan,
      ...getCardPosition(index, plans),
    })),
    ...(cells.length > 0 ? [cellHeading] : []),
    ...cells.map((cell, index): ReviewItem => ({
      type: 'cell',
      cell,
      ...getCardPosition(index, cells),
    })),
  ];
}
