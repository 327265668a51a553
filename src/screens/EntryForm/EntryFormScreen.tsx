import type { ReactNode } from 'react';

import { RecordSheet } from '../../components/LedgerForm/RecordSheet';
import type { Entry } from '../../domain/entry';
import { useEntry } from '../../hooks/useEntries';
import { useHoldings } from '../../hooks/useHoldings';
import type { ScreenProps } from '../../navigation/types';
import { EntryForm } from './EntryForm';
import type { EntrySide } from './entrySide';

export function EntryFormScreen({
  route,
}: ScreenProps<'EntryForm'>): ReactNode {
  const entryQuery = useEntry(route.params.entryId);
  const { data: holdings, isError } = useHoldings();

  function findSide(entry: Entry | null): EntrySide | null {
    const holding = holdings?.find(({ id }) => id === entry?.holdingId);
    return entry && holding ? { entry, holding } : null;
  }

  return (
    <RecordSheet
      title="Edit entry"
      query={{
        data: holdings && entryQuery.data,
        isError: isError || entryQuery.isError,
      }}>
      {({ entry, counterpart }) => {
        const side = findSide(entry);
        return (
          side && (
            <EntryForm side={side} counterpartSide={findSide(counterpart)} />
          )
        );
      }}
    </RecordSheet>
  );
}
