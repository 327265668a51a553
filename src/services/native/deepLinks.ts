import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Linking } from 'react-native';

import type { DeepLinks } from '../deepLinks';

function getNotificationUrl(notification?: Notification): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Merges opened URLs and notification taps into one source. */
export function createDeepLinks(): DeepLinks {
  const listeners = new Set<(url: string) => void>();
  // On iOS, the tap that launches the app arrives as an event, which can
  // precede the first subscription.
  let undeliveredUrl: string | null = null;

  function emitUrl(url: string): void {
    undeliveredUrl = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  }

  async function handleNotificationEvent(event: Event): Promise<void> {
    const url = getNotificationUrl(event.detail.notification);
    if (event.type === EventType.PRESS && url !== null) {
      emitUrl(url);
    }
  }

  Linking.addEventListener('url', event => emitUrl(event.url));
  notifee.onForegroundEvent(handleNotificationEvent);
  // Android delivers a tap here when the app is running in the background.
  notifee.onBackgroundEvent(handleNotificationEvent);

  return {
    async getInitialUrl() {
      const initialNotification = await notifee.getInitialNotification();
      return (
        getNotificationUrl(initialNotification?.notification) ??
        (await Linking.getInitialURL())
      );
    },
    subscribe(listener) {
      listeners.add(listener);
      if (undeliveredUrl !== null) {
        emitUrl(undeliveredUrl);
      }
      return () => listeners.delete(listener);
    },
  };
}
