import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../src/services/notifications';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The answer to the system prompt, which shows only while undetermined. */
  promptResult: 'granted' | 'denied';
  promptCount: number;
  systemSettingsOpenCount: number;
  scheduled: ScheduledNotification[];
}

export function createFakeNotifications(): FakeNotifications {
  const notifications: FakeNotifications = {
    permission: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
    systemSettingsOpenCount: 0,
    scheduled: [],
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'undetermined') {
        notifications.promptCount += 1;
        notifications.permission = notifications.promptResult;
      }
      return notifications.permission;
    },
    async openSystemSettings() {
      notifications.systemSettingsOpenCount += 1;
    },
    async replaceScheduled(scheduled) {
      notifications.scheduled = scheduled;
    },
  };
  return notifications;
}
