import type { ReactNode } from 'react';

import type { QueryState } from '../../types/queryState';
import { EmptyState } from '../EmptyState/EmptyState';
import { QueryView } from '../QueryView/QueryView';
import { Sheet } from '../Sheet/Sheet';

interface RecordSheetProps<Data> {
  title: string;
  /** Its data is null when the record no longer exists. */
  query: QueryState<Data | null>;
  children(data: Data): ReactNode;
}

/** Renders a form once its record has loaded, and a sheet that can be closed until then. */
export function RecordSheet<Data>({
  title,
  query,
  children,
}: RecordSheetProps<Data>): ReactNode {
  if (query.data !== undefined && query.data !== null) {
    return children(query.data);
  }
  return (
    <Sheet title={title}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            title="This has been deleted"
            message="Close this to go back."
          />
        )}
      </QueryView>
    </Sheet>
  );
}
