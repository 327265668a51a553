import type { ReactNode } from 'react';

import { CategoryBadge } from '../../components/CategoryBadge/CategoryBadge';
import { Heading } from '../../components/Heading/Heading';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import { Text } from '../../components/Text/Text';
import { isLiability, toNetWorthPence } from '../../domain/holding';
import type { RetirementHolding } from '../../domain/retirementInputs';
import { useDeferredRows } from '../../hooks/useDeferredRows';
import { useFormatter } from '../../hooks/useFormatter';

const BALANCE_LABELS: Record<RetirementHolding['balance'], string> = {
  savings: 'Savings',
  lifetimeIsa: 'Savings, locked at first',
  pension: 'Pension',
};

interface IncludedHoldingsProps {
  holdings: RetirementHolding[];
  overrides: Record<string, boolean>;
  onChange(overrides: Record<string, boolean>): void;
}

export function IncludedHoldings({
  holdings,
  overrides,
  onChange,
}: IncludedHoldingsProps): ReactNode {
  const { formatPounds } = useFormatter();
  const rows = useDeferredRows(holdings);
  return (
    <>
      <Heading title="What’s included" />
      <Text variant="caption" color="textSecondary">
        {holdings.length === 0
          ? 'Nothing yet. Add your savings and pensions on the Holdings tab.'
          : 'Property, vehicles and mortgages are always left out.'}
      </Text>
      {rows.map(({ holding, balance, isIncluded }) => {
        const { id, category, name, valuePence } = holding;
        const label = isLiability(category) ? 'Debt' : BALANCE_LABELS[balance];
        return (
          <SwitchRow
            key={id}
            isFlush
            leading={<CategoryBadge category={category} />}
            title={name}
            subtitle={`${formatPounds(toNetWorthPence(category, valuePence))} · ${label}`}
            isOn={overrides[id] ?? isIncluded}
            onChange={isOn => onChange({ ...overrides, [id]: isOn })}
          />
        );
      })}
    </>
  );
}
