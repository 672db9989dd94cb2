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

export function refreshRecordQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [RECORD_QUERY_KEY] });
}

export function retryFailedMediaQueries(queryClient: QueryClient): void {
  queryClient.invalidateQueries({
    queryKey: [MEDIA_QUERY_KEY],
    predicate: query => query.state.status === 'error',
  });
}
