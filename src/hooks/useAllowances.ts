import type { UseQueryResult } from '@tanstack/react-query';

import {
  listAllowanceEntries,
  listAllowanceFlows,
} from '../db/allowanceRepository';
import type {
  AllowanceEntry,
  AllowanceFlow,
} from '../domain/allowances/allowanceUsage';
import type { TaxYear } from '../domain/taxYear';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useAllowanceFlows(
  options: { isEnabled?: boolean; excludedEntryId?: string } = {},
): UseQueryResult<AllowanceFlow[]> {
  const { isEnabled, excludedEntryId } = options;
  return useDatabaseQuery(
    ['allowanceFlows', excludedEntryId],
    database =>
      database.read(executor => listAllowanceFlows(executor, excludedEntryId)),
    { isEnabled },
  );
}

export interface AllowanceYear {
  taxYear: TaxYear;
  entries: AllowanceEntry[];
  /** Of every tax year. */
  flows: AllowanceFlow[];
}

/** The result names its `taxYear`, since it is kept while another one loads. */
export function useAllowanceYear(
  taxYear: TaxYear,
): UseQueryResult<AllowanceYear> {
  return useDatabaseQuery(['allowanceYear', taxYear], database =>
    database.read(async executor => ({
      taxYear,
      entries: await listAllowanceEntries(executor, taxYear),
      flows: await listAllowanceFlows(executor),
    })),
  );
}
