import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { DEEP_LINK_URLS } from '../config/deepLinkUrls';
import { summariseAllowances } from '../domain/allowances/allowanceSummary';
import { toLocalDate } from '../domain/calendarDate';
import {
  listAllowanceReminders,
  listMonthlyReminders,
  type Reminder,
} from '../domain/reminders';
import { addTaxYears, getTaxYear } from '../domain/taxYear';
import { subscribeToForeground } from '../services/appLifecycle';
import type { ScheduledNotification } from '../services/notifications';
import { useAllowanceFlows } from './useAllowances';
import { useIsPro } from './useIsPro';
import { useNotificationPermission } from './useReminder';
import { useServices } from './useServices';
import { useSettings } from './useSettings';
import { useToast } from './useToast';
import { useToday } from './useToday';

const REMINDER_HOUR = 10;

function toNotification(reminder: Reminder): ScheduledNotification {
  const { date, target, ...content } = reminder;
  return {
    ...content,
    fireAt: toLocalDate(date, REMINDER_HOUR),
    url: DEEP_LINK_URLS[target],
  };
}

/** Returns the reminders that are turned on, or null while records load. */
function useEnabledReminders(): Reminder[] | null {
  const settings = useSettings();
  const today = useToday();
  const isAllowanceEnabled = useIsPro() && settings.isAllowanceReminderEnabled;
  const { data: flows } = useAllowanceFlows({ isEnabled: isAllowanceEnabled });

  return useMemo(() => {
    const monthlyReminders = settings.isMonthlyReminderEnabled
      ? listMonthlyReminders(today)
      : [];
    if (!isAllowanceEnabled) {
      return monthlyReminders;
    }
    if (flows === undefined) {
      return null;
    }
    // Next year's are included in case the app is not opened before then.
    const taxYears = [getTaxYear(today), addTaxYears(getTaxYear(today), 1)];
    const allowanceReminders = taxYears.flatMap(taxYear =>
      listAllowanceReminders(
        taxYear,
        summariseAllowances(flows, settings, taxYear),
      ),
    );
    return [...allowanceReminders, ...monthlyReminders];
  }, [flows, isAllowanceEnabled, settings, today]);
}

/** Keeps the system's scheduled notifications equal to the enabled reminders. */
export function useReminderSync(): void {
  const { appLifecycle, clock, notifications } = useServices();
  const { showErrorToast } = useToast();
  const reminders = useEnabledReminders();
  const { data: permission, refetch } = useNotificationPermission();

  const { mutate: scheduleReminders } = useMutation({
    mutationFn: (enabledReminders: Reminder[]) =>
      notifications.replaceScheduled(
        enabledReminders
          .map(toNotification)
          .filter(({ fireAt }) => fireAt > clock.now()),
      ),
    onError: () => showErrorToast('Your reminders couldn’t be updated.'),
    // Mutations of one scope run in order, so the latest list is the one kept.
    scope: { id: 'reminders' },
  });

  useEffect(() => {
    if (reminders !== null && permission !== undefined) {
      scheduleReminders(permission === 'granted' ? reminders : []);
    }
  }, [reminders, permission, scheduleReminders]);

  // The user may have changed the permission in the system settings.
  useEffect(
    () => subscribeToForeground(appLifecycle, refetch),
    [appLifecycle, refetch],
  );
}
