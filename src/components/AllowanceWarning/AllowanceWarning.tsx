import type { ReactNode } from 'react';

import { listExcessesAfterContribution } from '../../domain/allowances/allowanceSummary';
import {
  ALLOWANCE_NAMES,
  type AllowanceHolding,
} from '../../domain/allowances/allowanceUsage';
import type { CalendarDate } from '../../domain/calendarDate';
import type { PaymentSource } from '../../domain/entry';
import { getTaxTreatment, type TaxTreatment } from '../../domain/holding';
import { getTaxYear } from '../../domain/taxYear';
import { useAllowanceFlows } from '../../hooks/useAllowances';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsPro } from '../../hooks/useIsPro';
import { useSettings } from '../../hooks/useSettings';
import { Notice } from '../Notice/Notice';

interface AllowanceWarningProps {
  /** The holding that receives the payment. */
  holding: AllowanceHolding;
  /** Gross of tax relief. Null while the field is empty or invalid. */
  amountPence: number | null;
  date: CalendarDate;
  paymentSource?: PaymentSource | null;
  /** That of the source holding, in a transfer. */
  counterpartTaxTreatment?: TaxTreatment | null;
  /** The saved contribution that this payment replaces. */
  editedEntryId?: string;
}

/** Renders nothing unless the payment would leave a Pro user above a limit. */
export function AllowanceWarning({
  holding,
  amountPence,
  date,
  paymentSource = null,
  counterpartTaxTreatment = null,
  editedEntryId,
}: AllowanceWarningProps): ReactNode {
  const settings = useSettings();
  const { formatExact } = useFormatter();
  const isEnabled = useIsPro() && getTaxTreatment(holding) !== 'taxable';
  const { data: flows } = useAllowanceFlows({
    isEnabled,
    excludedEntryId: editedEntryId,
  });
  if (!isEnabled || flows === undefined || !amountPence) {
    return null;
  }

  const taxYear = getTaxYear(date);
  const excessPhrases = listExcessesAfterContribution(flows, settings, {
    type: 'contribution',
    holding,
    amountPence,
    taxYear,
    paymentSource,
    counterpartTaxTreatment,
  }).map(
    ({ kind, excessPence }) =>
      `${formatExact(excessPence)} over your ${ALLOWANCE_NAMES[kind]} allowance`,
  );
  if (excessPhrases.length === 0) {
    return null;
  }
  return (
    <Notice
      kind="warning"
      message={`This would put you ${excessPhrases.join(' and ')} for ${taxYear}.`}
    />
  );
}
