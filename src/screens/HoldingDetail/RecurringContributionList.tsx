import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card/ListCard';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import { QueryView } from '../../components/QueryView/QueryView';
import type { CalendarDate } from '../../domain/calendarDate';
import type { Holding } from '../../domain/holding';
import { getApplicablePaymentSource } from '../../domain/ledger/payments';
import type { RecurringContribution } from '../../domain/recurringContribution';
import { findUpcomingDate } from '../../domain/recurringSchedule';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecurringContributions } from '../../hooks/useRecurringContributions';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../utils/formatDate';
import {
  formatDayOfMonth,
  formatPaymentDetails,
  getRecurringTitle,
} from '../../utils/formatRecurring';

function describeStatus(
  recurring: RecurringContribution,
  today: CalendarDate,
): string {
  if (recurring.isPaused) {
    return 'Paused';
  }
  const upcomingDate = findUpcomingDate(recurring, today);
  return upcomingDate
    ? `Next ${formatShortDate(upcomingDate, today)}`
    : 'Ended';
}

interface RecurringRowProps {
  holding: Holding;
  recurring: RecurringContribution;
  onPress(): void;
}

function RecurringRow({
  holding,
  recurring,
  onPress,
}: RecurringRowProps): ReactNode {
  const { formatExact } = useFormatter();
  const today = useToday();
  const isActive = findUpcomingDate(recurring, today) !== null;

  return (
    <ListRow
      leading={
        <IconBadge
          icon={recurring.isPaused ? 'pause' : 'calendar-sync-outline'}
          tone={isActive ? 'violet' : 'grey'}
        />
      }
      title={`Monthly on the ${formatDayOfMonth(recurring.dayOfMonth)}`}
      subtitle={formatPaymentDetails(
        getApplicablePaymentSource(holding, recurring.paymentSource),
        describeStatus(recurring, today),
      )}
      value={formatExact(recurring.amountPence)}
      valueColor={isActive ? 'textPrimary' : 'textSecondary'}
      onPress={onPress}
    />
  );
}

export function RecurringContributionList({
  holding,
}: {
  holding: Holding;
}): ReactNode {
  const navigation = useNavigation();
  const query = useRecurringContributions(holding.id);
  const noun = getRecurringTitle(holding.category).toLowerCase();

  function openForm(recurringContributionId?: string): void {
    navigation.navigate('RecurringContributionForm', {
      holdingId: holding.id,
      recurringContributionId,
    });
  }

  return (
    <QueryView query={{ data: query.data ?? [], isError: query.isError }}>
      {recurringContributions => (
        <ListCard>
          {recurringContributions.map(recurring => (
            <RecurringRow
              key={recurring.id}
              holding={holding}
              recurring={recurring}
              onPress={() => openForm(recurring.id)}
            />
          ))}
          <ListRow
            leading={<IconBadge icon="plus" tone="grey" />}
            title={`Add a ${noun}`}
            hasChevron
            onPress={() => openForm()}
          />
        </ListCard>
      )}
    </QueryView>
  );
}
