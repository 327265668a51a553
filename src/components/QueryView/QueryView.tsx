import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRefetchFailedQueries } from '../../hooks/useRefetchFailedQueries';
import type { QueryState } from '../../types/queryState';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { IconBadge } from '../IconBadge/IconBadge';
import { Spinner } from '../Spinner/Spinner';
import { styles } from './styles';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Renders the loading state, the error state with a retry, or the data. */
export function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): ReactNode {
  const refetchFailedQueries = useRefetchFailedQueries();

  // An error wins over cached data, which would be a figure from before a write.
  if (query.isError) {
    return (
      <View style={styles.container}>
        <EmptyState
          illustration={
            <IconBadge icon="alert-circle-outline" tone="red" size={64} />
          }
          title="That didn’t load"
          message="Your records are still on this phone.">
          <Button label="Try again" onPress={refetchFailedQueries} />
        </EmptyState>
      </View>
    );
  }
  if (query.data === undefined) {
    return (
      <View style={styles.container}>
        <Spinner accessibilityLabel="Loading" />
      </View>
    );
  }
  return children(query.data);
}
