import { CATEGORY_APPEARANCES } from '../../config/categories';
import type { CalendarDate } from '../../domain/calendarDate';
import type { Holding } from '../../domain/holding';
import {
  findDateAfterSeries,
  type SeriesPlan,
} from '../../domain/import/importPlan';
import {
  createNewTarget,
  IMPORT_CATEGORIES,
  type ImportTarget,
} from '../../domain/import/importTarget';
import { type DialogOption, useDialogs } from '../../hooks/useDialogs';
import { formatLongDate } from '../../utils/formatDate';
import { describeReadings } from './describeImport';

function getHoldingId({ target }: SeriesPlan): string | null {
  return target.type === 'existing' ? target.holding.id : null;
}

/** A target, or the name of the list in which to choose one. */
type Choice = ImportTarget | 'category' | 'holding';

function listChoices(
  { target }: SeriesPlan,
  hasAvailableHoldings: boolean,
  closingDate: CalendarDate | undefined,
): DialogOption<Choice>[] {
  const choices: Array<DialogOption<Choice> | false> = [
    {
      value: 'category',
      label: 'Add as a new holding',
      description: 'Choose its category',
      icon: 'plus',
      isSelected: target.type === 'new' && !target.closingDate,
    },
    target.type === 'new' &&
      closingDate !== undefined && {
        value: { ...target, closingDate },
        label: 'Add as a closed holding',
        description: `Counts until ${formatLongDate(closingDate)}`,
        icon: 'archive-outline',
        isSelected: Boolean(target.closingDate),
      },
    hasAvailableHoldings && {
      value: 'holding',
      label: 'Add to a holding you have',
      description: 'Newer values are kept',
      icon: 'call-merge',
      isSelected: target.type === 'existing',
    },
    {
      value: { type: 'skip' },
      label: 'Skip',
      icon: 'minus-circle-outline',
      isSelected: target.type === 'skip',
    },
  ];
  return choices.filter(choice => choice !== false);
}

/** Returns a function that asks where a series goes. It gives null on cancel. */
export function useTargetPicker(
  plans: SeriesPlan[],
  holdings: Holding[],
): (plan: SeriesPlan) => Promise<ImportTarget | null> {
  const { chooseOption } = useDialogs();

  function chooseCategory({
    target,
  }: SeriesPlan): Promise<ImportTarget | null> {
    return chooseOption({
      title: 'Category',
      message:
        'Shares and crypto come in as funds, because a file has no ticker or quantity.',
      options: IMPORT_CATEGORIES.map(category => ({
        value: createNewTarget(category),
        label: CATEGORY_APPEARANCES[category].label,
        icon: CATEGORY_APPEARANCES[category].icon,
        isSelected: target.type === 'new' && target.category === category,
      })),
    });
  }

  function chooseHolding(
    plan: SeriesPlan,
    availableHoldings: Holding[],
  ): Promise<ImportTarget | null> {
    return chooseOption<ImportTarget>({
      title: 'Which holding?',
      options: availableHoldings.map(holding => ({
        value: { type: 'existing', holding },
        label: holding.name,
        icon: CATEGORY_APPEARANCES[holding.category].icon,
        tag: holding.archivedAt === null ? undefined : 'Closed',
        isSelected: holding.id === getHoldingId(plan),
      })),
    });
  }

  return async plan => {
    const takenIds = new Set(
      plans.filter(otherPlan => otherPlan !== plan).map(getHoldingId),
    );
    const availableHoldings = holdings.filter(
      ({ id, ticker }) => ticker === null && !takenIds.has(id),
    );
    const closingDate = findDateAfterSeries(
      plan.series,
      plans.map(({ series }) => series),
    );
    const choice = await chooseOption({
      title: plan.series.name,
      message: describeReadings([plan.series]),
      options: listChoices(plan, availableHoldings.length > 0, closingDate),
    });
    if (choice === 'category') {
      return chooseCategory(plan);
    }
    return choice === 'holding'
      ? chooseHolding(plan, availableHoldings)
      : choice;
  };
}
