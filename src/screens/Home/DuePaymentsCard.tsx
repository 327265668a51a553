import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card/ListCard';
import { Heading } from '../../components/Heading/Heading';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import { Pill } from '../../components/Pill/Pill';
import { QueryView } from '../../components/QueryView/QueryView';
import type { DuePayment } from '../../domain/duePayments';
import { useHoldings } from '../../hooks/useHoldings';
import { useDuePayments } from '../../hooks/useRecurringContributions';
import { DuePaymentRow } from './DuePaymentRow';
import { useResolveDuePayments } from './useResolveDuePayments';

const MAX_ROW_COUNT = 2;

/** A schedule is resolved in date order, so each shows only its oldest. */
function listVisiblePayments(payments: readonly DuePayment[]): DuePayment[] {
  const scheduleIds = payments.map(row => row.recurringContributionId);
  return payments
    .filter(
      (row, index) =>
        scheduleIds.indexOf(row.recurringContributionId) === index,
    )
    .slice(0, MAX_ROW_COUNT);
}

function DuePaymentList({ payments }: { payments: DuePayment[] }): ReactNode {
  const navigation = useNavigation();
  const { data: holdings = [] } = useHoldings();
  const { resolvePayments, isBusy } = useResolveDuePayments();
  const visiblePayments = listVisiblePayments(payments);
  const hasHiddenPayments = payments.length > visiblePayments.length;
  const openReview = (): void => navigation.navigate('DuePayments');
  const openForm = (duePayment: DuePayment): void =>
    navigation.navigate('DuePaymentForm', { duePayment });

  /** Without a price, the units that a payment bought must be typed. */
  function needsQuantity({ holding }: DuePayment): boolean {
    return (
      holding.ticker !== null &&
      !holdings.some(({ id, price }) => id === holding.id && price !== null)
    );
  }

  function confirmPayment(payment: DuePayment): void {
    if (needsQuantity(payment)) {
      openForm(payment);
    } else {
      resolvePayments([payment], true);
    }
  }

  const canConfirmAll =
    payments.length > 1 &&
    !hasHiddenPayments &&
    !payments.some(row => row.isPossibleDuplicate || needsQuantity(row));

  return (
    <>
      <Heading
        title={payments.length === 1 ? 'Payment due' : 'Payments due'}
        trailing={
          canConfirmAll && (
            <Pill
              label="Confirm all"
              icon="check-all"
              isDisabled={isBusy}
              onPress={() => resolvePayments(payments, true)}
            />
          )
        }
      />
      <ListCard>
        {visiblePayments.map(payment => (
          <DuePaymentRow
            key={payment.recurringContributionId}
            payment={payment}
            isDisabled={isBusy}
            onConfirm={() => confirmPayment(payment)}
            onChange={() => openForm(payment)}
            onSkip={() => resolvePayments([payment], false)}
          />
        ))}
        {hasHiddenPayments && (
          <ListRow
            leading={<IconBadge icon="check-all" tone="grey" />}
            title={`Review all ${payments.length}`}
            hasChevron
            isDisabled={isBusy}
            onPress={openReview}
          />
        )}
      </ListCard>
    </>
  );
}

/** Renders nothing while no payment is due. */
export function DuePaymentsCard(): ReactNode {
  const { data = [], isError } = useDuePayments();
  return (
    <QueryView query={{ data, isError }}>
      {payments =>
        payments.length > 0 && <DuePaymentList payments={payments} />
      }
    </QueryView>
  );
}
