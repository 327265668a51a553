export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface ScheduledNotification {
  id: string;
  /** Neither `title` nor `body` may contain an amount. */
  title: string;
  body: string;
  fireAt: Date;
  /** The deep link that a tap opens. */
  url: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Cancels every scheduled notification, then schedules `notifications`. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
}
