import type { UseQueryResult } from '@tanstack/react-query';

import { findEntry, listEntries } from '../db/entryRepository';
import type { Entry, EntryWithCounterpart } from '../domain/entry';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Newest first. */
export function useEntries(holdingId: string): UseQueryResult<Entry[]> {
  return useDatabaseQuery(['entries', holdingId], async database =>
    (
      await database.read(executor => listEntries(executor, holdingId))
    ).reverse(),
  );
}

/** The data is null once the entry is deleted. */
export function useEntry(
  entryId: string,
): UseQueryResult<EntryWithCounterpart | null> {
  return useDatabaseQuery(['entry', entryId], database =>
    database.read(executor => findEntry(executor, entryId)),
  );
}
