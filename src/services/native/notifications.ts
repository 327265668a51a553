import notifee, {
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';

import type { Notifications, ScheduledNotification } from '../notifications';

const CHANNEL = { id: 'reminders', name: 'Reminders' };
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

function isAuthorized(status: AuthorizationStatus): boolean {
  return (
    status === AuthorizationStatus.AUTHORIZED ||
    status === AuthorizationStatus.PROVISIONAL
  );
}

async function scheduleNotification(
  notification: ScheduledNotification,
): Promise<void> {
  const { id, title, body, url, fireAt } = notification;
  // createTriggerNotification throws for a timestamp that is not in the future.
  if (fireAt.getTime() <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { url },
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    },
    // Without `alarmManager`, Android needs no exact alarm permission.
    { type: TriggerType.TIMESTAMP, timestamp: fireAt.getTime() },
  );
}

export const notifications: Notifications = {
  async getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (isAuthorized(authorizationStatus)) {
      return 'granted';
    }
    // Android reports DENIED before the first request too.
    const isUndetermined =
      Platform.OS === 'android'
        ? (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) === null
        : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
    return isUndetermined ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission({
      badge: false,
    });
    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return isAuthorized(authorizationStatus) ? 'granted' : 'denied';
  },

  openSystemSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),

  async replaceScheduled(scheduledNotifications) {
    await notifee.cancelTriggerNotifications();
    await notifee.createChannel(CHANNEL);
    for (const notification of scheduledNotifications) {
      await scheduleNotification(notification);
    }
  },
};
