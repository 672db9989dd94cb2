import { QueryClient } from '@tanstack/react-query';

export const RECORD_QUERY_KEY = 'records';
export const MEDIA_QUERY_KEY = 'media';

/** Queries read the local database, so they ignore the network and cache nothing after unmounting. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export async function refreshRecordQueries(
  queryClient: QueryClient,
): Promise<void> {
  const queryKey = [RECORD_QUERY_KEY];
  // Invalidation joins a first load instead of restarting it, and that load may predate the commit.
  const loadingQueries = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: 'fetching',
    predicate: query => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
  await queryClient.invalidateQueries({
    predicate: query => loadingQueries.includes(query),
  });
}

export function retryFailedMediaQueries(queryClient: QueryClient): void {
  queryClient.invalidateQueries({
    queryKey: [MEDIA_QUERY_KEY],
    predicate: query => query.state.status === 'error',
  });
}
