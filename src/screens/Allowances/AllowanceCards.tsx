import type { ReactNode } from 'react';

import {
  calculateMonthlyFillPence,
  summariseAllowances,
} from '../../domain/allowances/allowanceSummary';
import {
  type AllowanceFlow,
  calculateUsedPence,
} from '../../domain/allowances/allowanceUsage';
import { getTaxYear, type TaxYear } from '../../domain/taxYear';
import { useFormatter } from '../../hooks/useFormatter';
import { useHoldings } from '../../hooks/useHoldings';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { AllowanceCard } from './AllowanceCard';
import { CarryForwardLink } from './CarryForwardLink';

interface AllowanceCardsProps {
  flows: AllowanceFlow[];
  taxYear: TaxYear;
}

export function AllowanceCards({
  flows,
  taxYear,
}: AllowanceCardsProps): ReactNode {
  const today = useToday();
  const { formatPounds } = useFormatter();
  const { data: holdings = [] } = useHoldings();
  const settings = useSettings();
  const { isa, lifetimeIsa, pension } = summariseAllowances(
    flows,
    settings,
    taxYear,
  );
  const isCurrent = taxYear === getTaxYear(today);
  const hasOpenLifetimeIsa = holdings.some(
    holding => holding.isaType === 'lifetime' && holding.archivedAt === null,
  );
  const isPensionTotalConfirmed =
    pension.usedPence > calculateUsedPence(flows, 'pension', taxYear);

  function getIsaCaption(): string | undefined {
    if (!isCurrent || isa.remainingPence === 0) {
      return undefined;
    }
    const monthlyPence = calculateMonthlyFillPence(isa.remainingPence, today);
    return monthlyPence === null
      ? 'Use it by 5 April'
      : `${formatPounds(monthlyPence)} a month fills it`;
  }

  return (
    <>
      <AllowanceCard
        kind="isa"
        allowance={isa}
        isCurrent={isCurrent}
        caption={getIsaCaption()}
      />
      {(lifetimeIsa.usedPence > 0 || (isCurrent && hasOpenLifetimeIsa)) && (
        <AllowanceCard
          kind="lifetimeIsa"
          allowance={lifetimeIsa}
          isCurrent={isCurrent}
          caption="Part of your ISA limit"
        />
      )}
      <AllowanceCard
        kind="pension"
        allowance={pension}
        isCurrent={isCurrent}
        caption={
          isPensionTotalConfirmed
            ? 'The total you confirmed'
            : 'Includes tax relief'
        }>
        {isCurrent && (
          <CarryForwardLink carriedForwardPence={pension.carriedForwardPence} />
        )}
      </AllowanceCard>
    </>
  );
}
