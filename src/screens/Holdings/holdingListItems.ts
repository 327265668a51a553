import { CATEGORY_APPEARANCES } from '../../config/categories';
import { ASSET_CATEGORIES, LIABILITY_CATEGORIES } from '../../domain/holding';
import {
  groupOpenHoldings,
  type HoldingGroup,
} from '../../domain/holdingGroups';
import type { ValuedHolding } from '../../domain/valuedHolding';

export interface SectionItem {
  type: 'section';
  key: string;
  title: string;
  /** Empty for the closed holdings, which have no total. */
  groups: HoldingGroup[];
  hasAllocationBar: boolean;
}

export interface GroupItem {
  type: 'group';
  key: string;
  title: string;
  totalPence: number;
}

export interface HoldingItem {
  type: 'holding';
  key: string;
  holding: ValuedHolding;
  isFirst: boolean;
  isLast: boolean;
}

export type HoldingListItem = SectionItem | GroupItem | HoldingItem;

function createHoldingItems(holdings: readonly ValuedHolding[]): HoldingItem[] {
  return holdings.map((holding, index) => ({
    type: 'holding',
    key: holding.id,
    holding,
    isFirst: index === 0,
    isLast: index === holdings.length - 1,
  }));
}

function createGroupItems({
  category,
  holdings,
  totalPence,
}: HoldingGroup): HoldingListItem[] {
  const title = CATEGORY_APPEARANCES[category].groupLabel;
  return [
    { type: 'group', key: category, title, totalPence },
    ...createHoldingItems(holdings),
  ];
}

/** Flattens the Own, Owe and Closed sections for a virtualised list. */
export function createHoldingListItems(
  holdings: readonly ValuedHolding[],
): HoldingListItem[] {
  const assetGroups = groupOpenHoldings(holdings, ASSET_CATEGORIES);
  const liabilityGroups = groupOpenHoldings(holdings, LIABILITY_CATEGORIES);
  const closedHoldings = holdings.filter(holding => holding.archivedAt);
  const sections = [
    {
      title: 'Own',
      groups: assetGroups,
      items: assetGroups.flatMap(createGroupItems),
    },
    {
      title: 'Owe',
      groups: liabilityGroups,
      items: liabilityGroups.flatMap(createGroupItems),
    },
    { title: 'Closed', groups: [], items: createHoldingItems(closedHoldings) },
  ];

  return sections
    .filter(section => section.items.length > 0)
    .flatMap(({ title, groups, items }): HoldingListItem[] => [
      {
        type: 'section',
        key: title,
        title,
        groups,
        hasAllocationBar: groups === assetGroups,
      },
      ...items,
    ]);
}
