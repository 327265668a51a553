import { createContext } from 'react';

import type { Database } from '../db/database';
import { useRequiredContext } from './useRequiredContext';

export const DatabaseContext = createContext<Database | null>(null);
DatabaseContext.displayName = 'DatabaseContext';

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext);
}
