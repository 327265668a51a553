import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { NotificationPermission } from '../services/notifications';
import { useServices } from './useServices';
import { useSettings, useUpdateSettings } from './useSettings';
import { useToast } from './useToast';

export type ReminderKind = 'allowance' | 'monthly';

const SETTING_KEYS = {
  allowance: 'isAllowanceReminderEnabled',
  monthly: 'isMonthlyReminderEnabled',
} as const;

const CONFIRMATIONS: Record<ReminderKind, string> = {
  allowance: 'We’ll remind you 30 and 7 days before 5 April.',
  monthly: 'We’ll remind you on the 1st of each month.',
};

interface ReminderControl {
  /**
   * `blocked` means that the user asked for the reminder and the system refuses
   * notifications. It becomes `on` once they are allowed.
   */
  status: 'off' | 'on' | 'blocked';
  /** Turning it on asks for permission. Reports a failure in a toast. */
  setIsEnabled(isEnabled: boolean): Promise<void>;
}

export function useNotificationPermission(): UseQueryResult<NotificationPermission> {
  const { notifications } = useServices();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });
}

export function useReminder(kind: ReminderKind): ReminderControl {
  const { notifications } = useServices();
  const isRequested = useSettings()[SETTING_KEYS[kind]];
  const updateSettings = useUpdateSettings();
  const { data: permission, refetch } = useNotificationPermission();
  const { showToast, showSaveErrorToast } = useToast();

  async function enableReminder(): Promise<void> {
    const answer = await notifications.requestPermission();
    await refetch();
    await updateSettings({ [SETTING_KEYS[kind]]: true });
    if (answer === 'granted') {
      showToast(CONFIRMATIONS[kind]);
    }
  }

  function setIsEnabled(isEnabled: boolean): Promise<void> {
    const update = isEnabled
      ? enableReminder()
      : updateSettings({ [SETTING_KEYS[kind]]: false });
    return update.catch(showSaveErrorToast);
  }

  // A backup restored on a new phone has the setting before any permission.
  if (
    !isRequested ||
    permission === undefined ||
    permission === 'undetermined'
  ) {
    return { status: 'off', setIsEnabled };
  }
  return { status: permission === 'granted' ? 'on' : 'blocked', setIsEnabled };
}
