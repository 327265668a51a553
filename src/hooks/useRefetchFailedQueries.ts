import { useQueryClient } from '@tanstack/react-query';

export function useRefetchFailedQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: query => query.state.status === 'error',
    });
}
