import { useDailySnapshot } from '../hooks/useDailySnapshot';

/** Background work that needs the database. A component, so that it re-renders alone. */
export function AppEffects(): null {
  useDailySnapshot();
  return null;
}
