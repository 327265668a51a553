import { useDailySnapshot } from '../hooks/useDailySnapshot';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useReminderSync } from '../hooks/useReminderSync';
import { useSharedFileCleanup } from '../hooks/useSharedFileCleanup';

/** Background work that needs the database. A component, so that it re-renders alone. */
export function AppEffects(): null {
  useDailySnapshot();
  useSharedFileCleanup();
  useEntitlementSync();
  useReminderSync();
  return null;
}
