import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useRefetchFailedQueries } from '../../hooks/useRefetchFailedQueries';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { IconBadge } from '../IconBadge/IconBadge';
import { styles } from './styles';

/** The part of a query result that a hook combining several queries returns. */
export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Renders the loading state, the error state with a retry, or the data. */
export function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { colors } = useTheme();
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
        <ActivityIndicator aria-label="Loading" color={colors.textSecondary} />
      </View>
    );
  }
  return children(query.data);
}
