import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryBadge } from '../../components/CategoryBadge/CategoryBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import { Pill } from '../../components/Pill/Pill';
import type { DuePayment } from '../../domain/duePayments';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { formatRecentDate } from '../../utils/formatDate';
import {
  formatDuePaymentRemark,
  formatPaymentDetails,
} from '../../utils/formatRecurring';
import { styles } from './styles';

interface DuePaymentRowProps {
  payment: DuePayment;
  isDisabled: boolean;
  onConfirm(): void;
  onChange(): void;
  onSkip(): void;
}

export function DuePaymentRow({
  payment,
  isDisabled,
  onConfirm,
  onChange,
  onSkip,
}: DuePaymentRowProps): ReactNode {
  const { holding, amountPence, isPossibleDuplicate } = payment;
  const { formatExact } = useFormatter();
  const date = formatRecentDate(payment.dueDate, useToday());
  const details = formatPaymentDetails(payment.paymentSource, date);
  const actions = [
    { label: 'Skip', onPress: onSkip, isSuggested: isPossibleDuplicate },
    { label: 'Change', onPress: onChange, isSuggested: false },
    { label: 'Confirm', onPress: onConfirm, isSuggested: !isPossibleDuplicate },
  ];

  return (
    <View>
      <ListRow
        leading={<CategoryBadge category={holding.category} />}
        title={holding.name}
        tag={formatDuePaymentRemark(payment)}
        subtitle={details}
        value={formatExact(amountPence)}
      />
      <View style={styles.paymentActions}>
        {actions.map(({ label, onPress, isSuggested }) => (
          <Pill
            key={label}
            label={label}
            accessibilityLabel={`${label} ${holding.name}, ${details}`}
            variant={isSuggested ? 'primary' : 'fill'}
            isDisabled={isDisabled}
            onPress={onPress}
          />
        ))}
      </View>
    </View>
  );
}
