import { CATEGORY_APPEARANCES } from '../../config/categories';
import type { Holding } from '../../domain/holding';
import type { SeriesPlan } from '../../domain/import/importPlan';
import {
  createNewTarget,
  IMPORT_CATEGORIES,
  type ImportTarget,
} from '../../domain/import/importTarget';
import { type DialogOption, useDialogs } from '../../hooks/useDialogs';
import { describeReadings } from './describeImport';

function getHoldingId({ target }: SeriesPlan): string | null {
  return target.type === 'existing' ? target.holding.id : null;
}

function listTypeOptions(
  { target }: SeriesPlan,
  hasAvailableHoldings: boolean,
): DialogOption<ImportTarget['type']>[] {
  const options: DialogOption<ImportTarget['type']>[] = [
    {
      value: 'new',
      label: 'Add as a new holding',
      description: 'Choose its category',
      icon: 'plus',
    },
    {
      value: 'existing',
      label: 'Add to a holding you have',
      description: 'Newer values are kept',
      icon: 'call-merge',
    },
    { value: 'skip', label: 'Skip', icon: 'minus-circle-outline' },
  ];
  return options
    .filter(({ value }) => value !== 'existing' || hasAvailableHoldings)
    .map(option => ({ ...option, isSelected: option.value === target.type }));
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
    const type = await chooseOption({
      title: plan.series.name,
      message: describeReadings([plan.series]),
      options: listTypeOptions(plan, availableHoldings.length > 0),
    });
    if (type === 'new') {
      return chooseCategory(plan);
    }
    if (type === 'existing') {
      return chooseHolding(plan, availableHoldings);
    }
    return type && { type };
  };
}
