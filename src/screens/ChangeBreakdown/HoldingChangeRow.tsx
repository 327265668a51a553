import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CategoryBadge } from '../../components/CategoryBadge/CategoryBadge';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import {
  getNetChangePence,
  type HoldingChange,
} from '../../domain/changeBreakdown';
import type { Formatter } from '../../domain/formatter';
import { isLiability } from '../../domain/holding';
import { useFormatter } from '../../hooks/useFormatter';

function describeChange(change: HoldingChange, formatter: Formatter): string {
  const isDebt =
    change.holding !== null && isLiability(change.holding.category);
  const [inwardLabel, outwardLabel] = isDebt
    ? ['repaid', 'borrowed']
    : ['paid in', 'taken out'];
  const [gainLabel, lossLabel] = isDebt
    ? ['less owed', 'more owed']
    : ['growth', 'fall'];
  const parts = [
    { pence: change.addedPence, label: 'added' },
    {
      pence: change.contributionsPence,
      label: change.contributionsPence > 0 ? inwardLabel : outwardLabel,
    },
    {
      pence: change.growthPence,
      label: change.growthPence > 0 ? gainLabel : lossLabel,
    },
    { pence: change.removedPence, label: 'removed' },
  ];
  return parts
    .filter(({ pence }) => pence !== 0)
    .map(
      ({ pence, label }) =>
        `${formatter.formatPounds(Math.abs(pence))} ${label}`,
    )
    .join(' · ');
}

export function HoldingChangeRow({
  change,
}: {
  change: HoldingChange;
}): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { holding, holdingId } = change;
  const figures = {
    subtitle: describeChange(change, formatter),
    value: formatter.formatSignedPounds(getNetChangePence(change)),
  };

  return holding ? (
    <ListRow
      {...figures}
      leading={<CategoryBadge category={holding.category} />}
      title={holding.name}
      onPress={() => navigation.navigate('HoldingDetail', { holdingId })}
    />
  ) : (
    <ListRow
      {...figures}
      leading={<IconBadge icon="trash-can-outline" tone="grey" />}
      title="Deleted holding"
    />
  );
}
