import { useEffect } from 'react';

import { announceMessage } from '../utils/announceMessage';

/**
 * Speaks `message` on mount and whenever it changes. Use it instead of
 * `aria-live` or `role="alert"`, which VoiceOver ignores.
 */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      announceMessage(message);
    }
  }, [message]);
}
