import { type ReactNode, useState } from 'react';

import { QueryView } from '../../components/QueryView/QueryView';
import { Screen } from '../../components/Screen/Screen';
import { getTaxYear, type TaxYear } from '../../domain/taxYear';
import { useAllowanceYear } from '../../hooks/useAllowances';
import { useIsPro } from '../../hooks/useIsPro';
import { useToday } from '../../hooks/useToday';
import { AllowanceList } from './AllowanceList';
import { AllowancesUpsell } from './AllowancesUpsell';

function AllowanceTracker(): ReactNode {
  const currentTaxYear = getTaxYear(useToday());
  // Null follows the calendar, so that the screen moves on by itself on 6 April.
  const [pastTaxYear, setPastTaxYear] = useState<TaxYear | null>(null);
  const query = useAllowanceYear(pastTaxYear ?? currentTaxYear);

  return (
    <Screen>
      <QueryView query={query}>
        {year => (
          <AllowanceList
            year={year}
            onSelectTaxYear={taxYear =>
              setPastTaxYear(taxYear === currentTaxYear ? null : taxYear)
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function AllowancesScreen(): ReactNode {
  return useIsPro() ? <AllowanceTracker /> : <AllowancesUpsell />;
}
