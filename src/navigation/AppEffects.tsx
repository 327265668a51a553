import { useAutomaticPriceRefresh } from '../hooks/useAutomaticPriceRefresh';
import { useDailySnapshot } from '../hooks/useDailySnapshot';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useReminderSync } from '../hooks/useReminderSync';
import { useSharedFileCleanup } from '../hooks/useSharedFileCleanup';
import { useWidgetSummarySync } from '../hooks/useWidgetSummarySync';

/** Background work that needs the database. A component, so that it re-renders alone. */
export function AppEffects(): null {
  useDailySnapshot();
  useSharedFileCleanup();
  useEntitlementSync();
  useReminderSync();
  useWidgetSummarySync();
  useAutomaticPriceRefresh();
  return null;
}
