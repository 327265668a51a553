import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryBadge } from '../../components/CategoryBadge/CategoryBadge';
import { Heading } from '../../components/Heading/Heading';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import type { CalendarDate } from '../../domain/calendarDate';
import type { DuePayment } from '../../domain/duePayments';
import { getTaxYear } from '../../domain/taxYear';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../utils/formatDate';
import {
  formatDuePaymentRemark,
  formatPaymentDetails,
} from '../../utils/formatRecurring';
import { styles } from './styles';

interface DuePaymentSwitchProps {
  payment: DuePayment;
  /** That of the row above. A heading marks each change of tax year. */
  previousDueDate: CalendarDate | undefined;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function DuePaymentSwitch({
  payment,
  previousDueDate,
  ...switchProps
}: DuePaymentSwitchProps): ReactNode {
  const { holding, dueDate, amountPence, paymentSource } = payment;
  const { formatExact } = useFormatter();
  const today = useToday();
  const taxYear = getTaxYear(dueDate);
  const hasHeading =
    previousDueDate === undefined || getTaxYear(previousDueDate) !== taxYear;

  return (
    <View style={styles.row}>
      {hasHeading && (
        <View style={styles.taxYear}>
          <Heading level="group" title={`${taxYear} tax year`} />
        </View>
      )}
      <SwitchRow
        {...switchProps}
        isFlush
        leading={<CategoryBadge category={holding.category} />}
        title={holding.name}
        subtitle={formatPaymentDetails(
          paymentSource,
          formatShortDate(dueDate, today),
        )}
        tag={formatDuePaymentRemark(payment)}
        value={formatExact(amountPence)}
        valueColor={switchProps.isOn ? 'textPrimary' : 'textSecondary'}
      />
    </View>
  );
}
