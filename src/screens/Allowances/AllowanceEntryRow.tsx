import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CategoryBadge } from '../../components/CategoryBadge/CategoryBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import type { AllowanceEntry } from '../../domain/allowances/allowanceUsage';
import type { Formatter } from '../../domain/formatter';
import { getPaidPence } from '../../domain/ledger/payments';
import { useFormatter } from '../../hooks/useFormatter';
import { formatShortDate } from '../../utils/formatDate';

function describeEntry(
  entry: AllowanceEntry,
  { formatExact }: Formatter,
): string | null {
  if (entry.type === 'withdrawal') {
    return 'Taken out of a flexible ISA';
  }
  if (entry.paymentSource === 'bank') {
    const paidPence = getPaidPence(entry);
    const reliefPence = entry.amountPence - paidPence;
    return `${formatExact(paidPence)} + ${formatExact(reliefPence)} tax relief`;
  }
  if (entry.isAllowanceOnly) {
    return 'Paid in since 6 April';
  }
  if (entry.paymentSource === 'employer') {
    return 'From your employer';
  }
  if (entry.paymentSource === 'salary') {
    return 'From salary';
  }
  return entry.counterpartTaxTreatment === null ? null : 'Transfer';
}

export function AllowanceEntryRow({
  entry,
}: {
  entry: AllowanceEntry;
}): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  // Its own date as the reference omits the year, which the heading gives.
  const date = formatShortDate(entry.date, entry.date);
  const description = describeEntry(entry, formatter);
  const { holding, type, amountPence } = entry;

  return (
    <ListRow
      leading={<CategoryBadge category={holding.category} />}
      title={holding.name}
      subtitle={description === null ? date : `${date} · ${description}`}
      value={formatter.formatExact(
        type === 'withdrawal' ? -amountPence : amountPence,
      )}
      onPress={() =>
        navigation.navigate('HoldingDetail', { holdingId: holding.id })
      }
    />
  );
}
