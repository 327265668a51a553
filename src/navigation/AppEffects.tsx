import { useDailySnapshot } from '../hooks/useDailySnapshot';
import { useSharedFileCleanup } from '../hooks/useSharedFileCleanup';

/** Background work that needs the database. A component, so that it re-renders alone. */
export function AppEffects(): null {
  useDailySnapshot();
  useSharedFileCleanup();
  return null;
}
